import { buildStockReport } from '../../../testing/reports';
import { buildFileName } from './scopedReport';

test.each([
  ['Bangsar', 'month', 'stock-bangsar-2027-01.pdf'],
  ['All outlets', 'year', 'stock-all-outlets-2027.pdf'],
  ['../SS2 / PJ', 'day', 'stock-ss2-pj-2027-01-01.pdf'],
  ['蒲种 店', 'month', 'stock-蒲种-店-2027-01.pdf'],
  ['***', 'month', 'stock-2027-01.pdf'],
] as const)('the file for %j by %s is named %s', (outletName, period, expected) => {
  const report = { ...buildStockReport(), period };

  expect(buildFileName({ report, outletName, fetchedAt: 0 }, 'pdf')).toBe(expected);
});
