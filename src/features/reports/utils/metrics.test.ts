import { buildStockReport, buildStockRow, buildVisitReport } from '../../../testing/reports';
import { describeBucket, listMetrics } from './metrics';

function getSpendChange(currentSen: number, previousSen: number, previousEndDate = '2026-12-31') {
  const range = { startDate: '2026-12-01', endDate: previousEndDate, visitCount: 1 };
  const comparison = {
    isUnfinished: previousEndDate !== '2026-12-31',
    current: { ...range, spendSen: currentSen },
    previous: { ...range, spendSen: previousSen },
  };
  return listMetrics({ ...buildVisitReport(), comparison })[0].change;
}

test.each([
  [11200, 'Up 12% on Dec 2026'],
  [0, 'Down 100% on Dec 2026'],
  [10001, 'Level with Dec 2026'],
])('%i sen against 10,000 reads "%s"', (currentSen, expected) => {
  expect(getSpendChange(currentSen, 10000)?.text).toBe(expected);
});

test('an unfinished period names the days that it is compared with', () => {
  expect(getSpendChange(150, 100, '2026-12-10')?.text).toBe('Up 50% on 1 Dec – 10 Dec 2026');
});

test('there is no change against a period with nothing', () => {
  expect(getSpendChange(150, 0)).toBeNull();
});

test('a period with only stock-in charts units in by default', () => {
  const report = buildStockReport([buildStockRow({ outQuantity: 0 })]);

  expect(listMetrics(report)[0].label).toBe('Units in');
});

test.each([
  ['day', 0, '12:00 am'],
  ['day', 15, '3:00 pm'],
  ['month', 31, '31 Jan'],
  ['year', 12, 'Dec 2027'],
] as const)('in a %s, bucket %i is %s', (period, bucket, expected) => {
  expect(describeBucket({ period, startDate: '2027-01-01' }, bucket).label).toBe(expected);
});
