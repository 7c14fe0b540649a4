import { buildStockReport, buildStockRow } from '../../../../testing/reports';
import { buildReportHtml } from './html';

const FETCHED_AT = Date.parse('2027-01-31T15:59:59Z');
const EXPORTED_AT = Date.parse('2027-01-31T16:00:00Z');

function buildHtml(rows = [buildStockRow()], outletName = 'Bangsar') {
  const report = buildStockReport(rows);
  return buildReportHtml({ report, outletName, fetchedAt: FETCHED_AT }, EXPORTED_AT);
}

function buildPages(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) =>
    buildStockRow({ name: `Item ${index}` }),
  );
  return buildHtml(rows).split('<section').slice(1);
}

test('item, unit and outlet names are escaped', () => {
  const html = buildHtml(
    [buildStockRow({ name: '<b>Kopi & Teh</b>', unit: '<i>' })],
    '</title><i>',
  );

  expect(html).toContain('&lt;b&gt;Kopi &amp; Teh&lt;/b&gt;');
  expect(html).not.toContain('<i>');
});

test('the times of the export and of the figures are in Kuala Lumpur', () => {
  expect(buildHtml()).toContain(
    'Exported 1 Feb 2027, 12:00 am<br>Figures as of 31 Jan 2027, 11:59 pm',
  );
});

test('every page has column headings and its number', () => {
  const pages = buildPages(100);

  expect(
    pages.map((page) => [page.includes('<th>Closing</th>'), page.match(/Page \d of \d/)?.[0]]),
  ).toEqual([
    [true, 'Page 1 of 4'],
    [true, 'Page 2 of 4'],
    [true, 'Page 3 of 4'],
    [true, 'Page 4 of 4'],
  ]);
});

test('the total row is never alone on the last page', () => {
  const rowCounts = Array.from({ length: 50 }, (_, index) => index + 1);

  const lastPages = rowCounts.map((rowCount) => buildPages(rowCount).at(-1));

  expect(lastPages.filter((page) => !page?.includes('>Item '))).toEqual([]);
});
