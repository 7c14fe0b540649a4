import { computeLineEffect } from './review';

const BEFORE_ENTRY = '2027-03-04T05:00:00Z';
const AFTER_ENTRY = '2027-03-04T07:00:00Z';
const LINE = {
  id: 'line-1',
  itemId: 'item-1',
  itemName: 'Tiger Beer 320ml',
  quantity: 9,
  enteredAt: '2027-03-04T06:00:00.000Z',
  stockAtEntry: 10,
};

test('a stock-out above the stock leaves a negative quantity', () => {
  const effect = computeLineEffect('stockOut', LINE, { quantity: 7, updatedAt: AFTER_ENTRY }, []);

  expect(effect).toEqual({ difference: -9, changeSinceCount: 0, stockAfter: -2 });
});

test('a sale after the count is not part of the difference', () => {
  const effect = computeLineEffect('stockTake', LINE, { quantity: 8, updatedAt: AFTER_ENTRY }, []);

  expect(effect).toEqual({ difference: -1, changeSinceCount: -2, stockAfter: 7 });
});

test('a waiting sale after the count is not part of the difference', () => {
  const item = { quantity: 8, updatedAt: BEFORE_ENTRY };

  const effect = computeLineEffect('stockTake', LINE, item, [{ occurredAt: AFTER_ENTRY }]);

  expect(effect).toEqual({ difference: -1, changeSinceCount: -2, stockAfter: 7 });
});

test('a sale before the count that was fetched after it lowers the expected quantity', () => {
  const effect = computeLineEffect('stockTake', LINE, { quantity: 9, updatedAt: BEFORE_ENTRY }, []);

  expect(effect).toEqual({ difference: 0, changeSinceCount: 0, stockAfter: 9 });
});
