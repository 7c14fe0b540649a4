/** iOS does not repeat a table's headings across pages, so each page gets a table of its own. */
import { formatFigure } from '../figures';
import type { FigureColumn, LabelColumn, Table, TableRow } from '../tables';
import {
  CELL_PADDING_X,
  CELL_PADDING_Y,
  CONTENT_HEIGHT,
  CONTENT_WIDTH,
  FONT_SIZE,
  LINE_HEIGHT,
  OVERVIEW_HEIGHT,
  ROW_BORDER_WIDTH,
  TABLE_HEADING_HEIGHT,
  TABLE_TITLE_HEIGHT,
} from './dimensions';
import { wrapText } from './wrapText';

const TABLE_HEAD_HEIGHT = TABLE_TITLE_HEIGHT + TABLE_HEADING_HEIGHT;
const DEFAULT_COLUMN_WIDTH = 70;
const COLUMN_WIDTHS: Partial<Record<LabelColumn | FigureColumn, number>> = {
  category: 86,
  unit: 62,
  crossOutletVisitCount: 96,
  spendSen: 96,
};
/** A table starts on the next page unless this many of its rows fit. */
const MIN_LEADING_ROW_COUNT = 8;

export interface PrintedRow {
  /** The lines of each label. */
  labels: string[][];
  figures: string[];
  height: number;
  isTotal: boolean;
}

/** The rows of `table` that are on one page. */
export interface TableFragment {
  table: Table;
  rows: PrintedRow[];
  isContinuation: boolean;
}

export type Page = TableFragment[];

/** The first page leaves `OVERVIEW_HEIGHT` free above its tables. */
export function paginateTables(tables: Table[]): Page[] {
  let page: Page = [];
  const pages = [page];
  let freeHeight = CONTENT_HEIGHT - OVERVIEW_HEIGHT;

  function startPage(): void {
    page = [];
    pages.push(page);
    freeHeight = CONTENT_HEIGHT;
  }

  function startFragment(table: Table, isContinuation: boolean): TableFragment {
    const fragment = { table, rows: [], isContinuation };
    page.push(fragment);
    freeHeight -= TABLE_HEAD_HEIGHT;
    return fragment;
  }

  for (const table of tables) {
    const rows = layOutRows(table);
    const leadingRows = rows.slice(0, MIN_LEADING_ROW_COUNT);
    if (TABLE_HEAD_HEIGHT + sumHeights(leadingRows) > freeHeight) startPage();

    let fragment = startFragment(table, false);
    for (const [index, row] of rows.entries()) {
      const nextRow = rows[index + 1];
      // The total row never starts a page alone.
      if (sumHeights(nextRow?.isTotal ? [row, nextRow] : [row]) > freeHeight) {
        startPage();
        fragment = startFragment(table, true);
      }
      fragment.rows.push(row);
      freeHeight -= row.height;
    }
  }
  return pages;
}

/** The first column takes the width that the others leave. */
export function listColumnWidths({ labelColumns, figureColumns }: Table): number[] {
  const widths = [...labelColumns.slice(1), ...figureColumns].map(
    (column) => COLUMN_WIDTHS[column] ?? DEFAULT_COLUMN_WIDTH,
  );
  return [widths.reduce((remainder, width) => remainder - width, CONTENT_WIDTH), ...widths];
}

function layOutRows(table: Table): PrintedRow[] {
  const widthsEm = listColumnWidths(table).map((width) => (width - 2 * CELL_PADDING_X) / FONT_SIZE);

  function layOutRow(row: TableRow): PrintedRow {
    const labels = row.labels.map((label, index) => wrapText(label, widthsEm[index] ?? 0));
    const lineCount = Math.max(...labels.map((lines) => lines.length));
    return {
      labels,
      figures: row.figures.map(({ column, value }) => formatFigure(column, value)),
      height: lineCount * LINE_HEIGHT + 2 * CELL_PADDING_Y + ROW_BORDER_WIDTH,
      isTotal: row === table.totalRow,
    };
  }

  return [...table.rows, ...(table.totalRow ? [table.totalRow] : [])].map(layOutRow);
}

function sumHeights(rows: PrintedRow[]): number {
  return rows.reduce((sum, row) => sum + row.height, 0);
}
