import { buildMovement } from '../../../testing/stockRecords';
import { canReverse, formatMovementNote } from './movements';
import { describeStockWrite } from './stockWrites';

test.each([
  ["a worker reverses today's movement", {}, false, true],
  ['a worker cannot reverse an older movement', { localDate: '2026-01-04' }, false, false],
  ['an admin reverses an older movement', { localDate: '2026-01-04' }, true, true],
  ['a movement is reversed once', { reversed: true }, true, false],
  ['a correction is not reversed', { reversible: false }, true, false],
])('%s', (_name, fields, isAdmin, expected) => {
  expect(canReverse(buildMovement(fields), { isAdmin, today: '2026-01-05' })).toBe(expected);
});

test("a transfer's note names the other outlet", () => {
  const movement = buildMovement({ transferId: 'transfer-1', note: 'Cheras' });

  expect(formatMovementNote(movement)).toBe('To Cheras');
});

test('a queued count of zero is described with its value', () => {
  const body = { type: 'correction', countedQuantity: 0 };

  const { title } = describeStockWrite({ kind: 'createMovement', recordLabel: 'Skol', body });

  expect(title).toBe('Count 0 · Skol');
});
