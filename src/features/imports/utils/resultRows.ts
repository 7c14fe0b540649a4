import { i18n } from '../../../i18n';
import type { ImportedCustomer, ImportedItem, RefusedRow, SkippedRow } from '../../../services/api';
import { formatDayMonth } from '../../../utils/dateFormat';
import { formatInteger } from '../../../utils/numbers';
import { formatPhone } from '../../../utils/phone';
import { joinDetails } from '../../../utils/text';
import { formatUnit, getCategoryLabel } from '../../stock';
import type { ImportResult, RowOutcome } from './types';

export interface ResultRow {
  rowNumber: number;
  title: string;
  subtitle: string;
  amount?: { value: string; caption: string };
}

/** The counts of the whole file. The listed rows stop at the first 200 of each outcome. */
export function countRows(result: ImportResult): Record<RowOutcome, number> {
  return { created: result.createdCount, skipped: result.skippedCount, refused: result.errorCount };
}

/** The outcome to list first: refused rows need attention, and an empty list tells nothing. */
export function getDefaultOutcome(result: ImportResult): RowOutcome {
  if (result.errorCount > 0) return 'refused';
  return result.createdCount === 0 && result.skippedCount > 0 ? 'skipped' : 'created';
}

export function listResultRows(result: ImportResult, outcome: RowOutcome): ResultRow[] {
  if (outcome === 'refused') return result.errors.map(describeRefusedRow);
  if (outcome === 'skipped') return result.skipped.map(describeSkippedRow);
  return result.created.map((row) => ('phone' in row ? describeCustomer(row) : describeItem(row)));
}

function formatRowNumber(rowNumber: number): string {
  return i18n.t('imports.row', { rowNumber });
}

function describeRefusedRow({ rowNumber, column, code, value, rowLabel }: RefusedRow): ResultRow {
  const columnName = i18n.t(`imports.columns.${column ?? 'unknown'}`);
  const reason = i18n.t(`imports.rowErrors.${code}`, { column: columnName });
  const showsCell = value !== '' && value !== rowLabel;
  return {
    rowNumber,
    title: joinDetails(formatRowNumber(rowNumber), rowLabel),
    subtitle: showsCell ? i18n.t('imports.cellProblem', { value, reason }) : reason,
  };
}

function describeSkippedRow({ rowNumber, code, value }: SkippedRow): ResultRow {
  return {
    rowNumber,
    title: joinDetails(formatRowNumber(rowNumber), value),
    subtitle: i18n.t(`imports.skipReasons.${code}`),
  };
}

function describeItem({
  rowNumber,
  name,
  category,
  quantity,
  unit,
  archived,
}: ImportedItem): ResultRow {
  return {
    rowNumber,
    title: name,
    subtitle: joinDetails(
      formatRowNumber(rowNumber),
      getCategoryLabel(category),
      archived && i18n.t('imports.archived'),
    ),
    amount: { value: formatInteger(quantity), caption: formatUnit(unit, quantity) },
  };
}

function describeCustomer({
  rowNumber,
  name,
  phone,
  birthday,
  points,
}: ImportedCustomer): ResultRow {
  return {
    rowNumber,
    title: name ?? formatPhone(phone),
    subtitle: joinDetails(
      formatRowNumber(rowNumber),
      name && formatPhone(phone),
      birthday && formatDayMonth(birthday),
    ),
    amount: { value: formatInteger(points), caption: i18n.t('imports.points', { count: points }) },
  };
}
