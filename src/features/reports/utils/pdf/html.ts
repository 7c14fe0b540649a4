import { i18n } from '../../../../i18n';
import type { Report } from '../../../../services/api';
import { describeReport, type ScopedReport } from '../scopedReport';
import { listHeadings, listTables } from '../tables';
import { PAGE_WIDTH } from './dimensions';
import { markup, type Markup } from './markup';
import { renderOverview } from './overview';
import { listColumnWidths, paginateTables, type PrintedRow, type TableFragment } from './paginate';
import { STYLE_SHEET } from './styleSheet';

export function countReportPages(report: Report): number {
  return paginateTables(listTables(report)).length;
}

/** The document that is printed to an A4 PDF. `exportedAt` is in epoch milliseconds. */
export function buildReportHtml(source: ScopedReport, exportedAt: number): string {
  const title = describeReport(source);
  const pages = paginateTables(listTables(source.report));
  const sections = pages.map(
    (fragments, index) => markup`
      <section class="page">
        ${index === 0 ? renderOverview(source, exportedAt) : ''}
        ${fragments.map(renderTable)}
        <footer class="spread muted">
          <span class="truncated">${title}</span>
          <span>${i18n.t('reports.pdf.pageNumber', { page: index + 1, total: pages.length })}</span>
        </footer>
      </section>`,
  );

  return markup`<!DOCTYPE html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=${PAGE_WIDTH}">
        <title>${title}</title>
        <style>${STYLE_SHEET}</style>
      </head>
      <body>${sections}</body>
    </html>`.source;
}

function renderTable({ table, rows, isContinuation }: TableFragment): Markup {
  const { title, labelColumns } = table;
  const columns = listColumnWidths(table).map((width) => markup`<col style="width: ${width}px">`);
  const headings = listHeadings(table).map((heading, index) =>
    index < labelColumns.length
      ? markup`<th class="label">${heading}</th>`
      : markup`<th>${heading}</th>`,
  );
  return markup`
    <h2>${isContinuation ? i18n.t('reports.pdf.continued', { title }) : title}</h2>
    <table>
      <colgroup>${columns}</colgroup>
      <thead><tr>${headings}</tr></thead>
      <tbody>${rows.map(renderRow)}</tbody>
    </table>`;
}

function renderRow({ labels, figures, isTotal }: PrintedRow): Markup {
  const cells = [
    ...labels.map((lines) => markup`<td class="label">${lines.join('\n')}</td>`),
    ...figures.map((figure) => markup`<td>${figure}</td>`),
  ];
  return isTotal ? markup`<tr class="total">${cells}</tr>` : markup`<tr>${cells}</tr>`;
}
