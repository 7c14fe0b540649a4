import { buildPointsEntry, buildVisit } from '../../../testing/customerRecords';
import { describeEntry, groupVisits, isEntryReversible, previewVoid } from './history';

test("a void's top-up is described in the app's own words", () => {
  const entry = buildPointsEntry({ type: 'adjust', visitId: 'visit-1', reason: 'Server text' });

  expect(describeEntry(entry).note).toBe('Covers points already used from a voided visit');
});

test("each day's visits to one outlet are listed together", () => {
  const visits = [
    buildVisit({ id: 'a', localDate: '2027-03-04', outletId: 'bangsar' }),
    buildVisit({ id: 'b', localDate: '2027-03-04', outletId: 'cheras' }),
    buildVisit({ id: 'c', localDate: '2027-03-04', outletId: 'bangsar' }),
    buildVisit({ id: 'd', localDate: '2027-03-03', outletId: 'bangsar' }),
  ];

  expect(groupVisits(visits).map(({ id }) => id)).toEqual(['a', 'c', 'b', 'd']);
});

test.each([{ reversalOfId: 'entry-0' }, { reversedById: 'entry-2' }])(
  'an entry with %j cannot be reversed',
  (fields) => {
    expect(isEntryReversible(buildPointsEntry(fields), true)).toBe(false);
  },
);

test('a worker cannot reverse an adjustment', () => {
  expect(isEntryReversible(buildPointsEntry({ type: 'adjust' }), false)).toBe(false);
});

test.each([
  [459, { balanceAfter: 45, shortfall: 0 }],
  [59, { balanceAfter: 0, shortfall: 355 }],
])('correcting 459 points to 45 from a balance of %i gives %j', (balance, preview) => {
  expect(previewVoid(balance, { voidedPoints: 459, correctedPoints: 45 })).toEqual(preview);
});
