import { i18n } from '../../../i18n';
import type { StockReportRow } from '../../../services/api';
import { formatAmount } from '../../../utils/money';
import { formatInteger, formatSignedInteger } from '../../../utils/numbers';
import { measureText } from './measureText';

const MIN_TEXT_WIDTH_EM = 2;
const COLUMN_GAP_EM = 0.6;

export const STOCK_FIGURES = [
  'openingQuantity',
  'inQuantity',
  'outQuantity',
  'correctionQuantity',
  'closingQuantity',
] as const;

export const VISIT_FIGURES = [
  'visitCount',
  'visitorCount',
  'registrationCount',
  'crossOutletVisitCount',
  'spendSen',
  'pointsEarned',
  'pointsRedeemed',
] as const;

/** The name of a numeric field of a report's rows. */
export type FigureName = (typeof STOCK_FIGURES)[number] | (typeof VISIT_FIGURES)[number];

/** Formats a table cell. Money has no `RM`, which its column heading carries. */
export function formatFigure(name: FigureName | 'soldQuantity', value: number): string {
  if (name === 'spendSen') return formatAmount(value);
  return name === 'correctionQuantity' ? formatSignedInteger(value) : formatInteger(value);
}

export interface WeightedColumn<Name extends FigureName> {
  name: Name;
  /** The column's share of a row's width, in em. */
  weight: number;
}

/** Weights each column by its widest text, so that large figures fit on a narrow phone. */
export function weighColumns<Name extends FigureName>(
  names: readonly Name[],
  records: Record<NoInfer<Name>, number>[],
): WeightedColumn<Name>[] {
  return names.map((name) => {
    const heading = i18n.t(`reports.shortColumns.${name as FigureName}`);
    const maxWidth = records.reduce(
      (width, record) => Math.max(width, measureText(formatFigure(name, record[name]))),
      Math.max(measureText(heading), MIN_TEXT_WIDTH_EM),
    );
    return { name, weight: maxWidth + COLUMN_GAP_EM };
  });
}

export function calculatePercent(part: number, whole: number): number {
  return Math.round((part / whole) * 100);
}

/** `42%`. A share that is neither none nor all never rounds to 0% or 100%. */
export function formatShare(part: number, whole: number): string {
  const percent = calculatePercent(part, whole);
  if (percent === 0 && part > 0) return i18n.t('reports.share.nearZero');
  if (percent === 100 && part < whole) return i18n.t('reports.share.nearWhole');
  return i18n.t('reports.share.percent', { percent });
}

export function selectMostMovedRows(rows: StockReportRow[], rowCount: number): StockReportRow[] {
  const countMoved = (row: StockReportRow) => row.inQuantity + row.outQuantity;
  return [...rows]
    .sort((first, second) => countMoved(second) - countMoved(first))
    .slice(0, rowCount);
}
