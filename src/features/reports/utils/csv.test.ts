import { buildStockReport, buildStockRow, buildVisitReport } from '../../../testing/reports';
import { buildReportCsv } from './csv';

function buildFirstRow(name: string) {
  return buildReportCsv(buildStockReport([buildStockRow({ name })])).split('\r\n')[1];
}

test('the stock CSV has a byte order mark, headings, and negative figures as numbers', () => {
  expect(buildReportCsv(buildStockReport())).toBe(
    '\uFEFFItem,Category,Unit,Opening,In,Out,Corrections,Closing\r\n' +
      'Tiger Beer 320ml,Beer,can,100,24,6,-20,98',
  );
});

test('money has two decimals and no thousands separator', () => {
  expect(buildReportCsv(buildVisitReport()).split('\r\n')[1]).toBe(
    'Bangsar,2,1,1,0,1234.50,1234,15',
  );
});

test.each([
  ['=1+1', `"'=1+1"`],
  ['+60', `"'+60"`],
  ['-20', `"'-20"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  ['=1\n+1', `"'=1\n+1"`],
  ['<b>Kopi & Teh</b>', '<b>Kopi & Teh</b>'],
  ['Kopi "O", 咖啡', '"Kopi ""O"", 咖啡"'],
])('the name %j stays text', (name, expectedCell) => {
  expect(buildFirstRow(name)).toBe(`${expectedCell},Beer,can,100,24,6,-20,98`);
});
