import { unparse } from 'papaparse';

import type { Report } from '../../../services/api';
import { buildMainTable, listHeadings } from './tables';

/** Excel reads a CSV as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** The library's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Has no total row, which would double a spreadsheet's sum of the column. */
export function buildReportCsv(report: Report): string {
  const table = buildMainTable(report);
  const data = table.rows.map(({ labels, figures }) => [
    ...labels,
    ...figures.map(({ column, value }) =>
      column === 'spendSen' ? (value / 100).toFixed(2) : value,
    ),
  ]);
  const csv = unparse({ fields: listHeadings(table), data }, { escapeFormulae: FORMULA_PATTERN });
  return BYTE_ORDER_MARK + csv;
}
