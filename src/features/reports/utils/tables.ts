/** A report as tables of labels and numbers, which the PDF and the CSV both render. */
import { i18n } from '../../../i18n';
import type {
  BestSeller,
  Report,
  StockReport,
  StockReportRow,
  VisitReport,
} from '../../../services/api';
import { formatUnit, getCategoryLabel } from '../../stock';
import { STOCK_FIGURES, VISIT_FIGURES, type FigureName } from './figures';
import { describeBucket } from './metrics';

export type LabelColumn = 'item' | 'category' | 'unit' | 'reason' | 'outlet' | Report['period'];
export type FigureColumn = FigureName | 'soldQuantity';

export interface TableRow {
  labels: string[];
  figures: { column: FigureColumn; value: number }[];
}

export interface Table {
  title: string;
  labelColumns: LabelColumn[];
  figureColumns: readonly FigureColumn[];
  rows: TableRow[];
  totalRow?: TableRow;
}

/** One row per item, or per outlet. */
export function buildMainTable(report: Report): Table {
  return report.type === 'stock' ? buildItemTable(report) : buildOutletTable(report);
}

/** The tables of the PDF that have rows, in order. */
export function listTables(report: Report): Table[] {
  const tables =
    report.type === 'stock'
      ? [
          buildCategoryTable(report),
          buildReasonTable(report),
          buildBestSellerTable(report),
          buildItemTable(report),
        ]
      : [buildOutletTable(report), buildSeriesTable(report)];
  return tables.filter((table) => table.rows.length > 0);
}

export function listHeadings({ labelColumns, figureColumns }: Table): string[] {
  return [...labelColumns, ...figureColumns].map((column) => i18n.t(`reports.columns.${column}`));
}

function listItemLabels({ name, category, unit }: BestSeller | StockReportRow): string[] {
  return [name, getCategoryLabel(category), formatUnit(unit, 1)];
}

function buildItemTable({ rows, totals }: StockReport): Table {
  return buildTable({
    title: i18n.t('reports.stock.byItem'),
    labelColumns: ['item', 'category', 'unit'],
    figureColumns: STOCK_FIGURES,
    records: rows,
    getLabels: listItemLabels,
    totals,
  });
}

function buildCategoryTable({ categories, totals }: StockReport): Table {
  return buildTable({
    title: i18n.t('reports.stock.byCategory'),
    labelColumns: ['category'],
    figureColumns: STOCK_FIGURES,
    records: categories,
    getLabels: (row) => [getCategoryLabel(row.category)],
    totals,
  });
}

function buildReasonTable({ outReasons, totals }: StockReport): Table {
  return buildTable({
    title: i18n.t('reports.stock.byReason'),
    labelColumns: ['reason'],
    figureColumns: ['outQuantity'],
    records: outReasons,
    getLabels: (row) => [i18n.t(`stock.reasons.${row.reason}`)],
    totals,
  });
}

function buildBestSellerTable({ bestSellers }: StockReport): Table {
  return buildTable({
    title: i18n.t('reports.stock.bestSellers'),
    labelColumns: ['item', 'category', 'unit'],
    figureColumns: ['soldQuantity'],
    records: bestSellers,
    getLabels: listItemLabels,
  });
}

function buildOutletTable({ rows, totals }: VisitReport): Table {
  return buildTable({
    title: i18n.t('reports.visits.byOutlet'),
    labelColumns: ['outlet'],
    figureColumns: VISIT_FIGURES,
    records: rows,
    getLabels: (row) => [row.name],
    totals,
  });
}

function buildSeriesTable(report: VisitReport): Table {
  return buildTable({
    title: i18n.t(`reports.visits.overTime.${report.period}`),
    labelColumns: [report.period],
    figureColumns: ['visitCount', 'spendSen'],
    records: report.series.filter((point) => point.visitCount > 0),
    getLabels: (point) => [describeBucket(report, point.bucket).label],
    totals: report.totals,
  });
}

interface TableDefinition<Column extends FigureColumn, Row> {
  title: string;
  labelColumns: LabelColumn[];
  figureColumns: readonly Column[];
  records: Row[];
  getLabels: (record: Row) => string[];
  totals?: Record<NoInfer<Column>, number>;
}

function buildTable<Column extends FigureColumn, Row extends Record<Column, number>>({
  records,
  getLabels,
  totals,
  ...table
}: TableDefinition<Column, Row>): Table {
  const listFigures = (record: Record<Column, number>) =>
    table.figureColumns.map((column) => ({ column, value: record[column] }));
  const totalLabels = table.labelColumns.map((_, index) =>
    index === 0 ? i18n.t('reports.total') : '',
  );
  return {
    ...table,
    rows: records.map((record) => ({ labels: getLabels(record), figures: listFigures(record) })),
    totalRow: totals && { labels: totalLabels, figures: listFigures(totals) },
  };
}
