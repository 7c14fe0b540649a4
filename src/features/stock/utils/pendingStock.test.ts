import * as fc from 'fast-check';

import { buildItem } from '../../../testing/stockRecords';
import { addPendingItems, applyPendingMovements, replayWrites } from './pendingStock';

const formatHour = (hour) => new Date(Date.UTC(2026, 0, 5, hour)).toISOString();

function buildWrite(hour, type, quantity) {
  const body = type === 'correction' ? { type, countedQuantity: quantity } : { type, quantity };
  return { recordId: 'item-tiger', occurredAt: formatHour(hour), body };
}

test('movements add up in order', () => {
  const writes = [buildWrite(1, 'in', 5), buildWrite(2, 'out', 12)];

  const { steps } = replayWrites(buildItem({ quantity: 10 }), writes, []);

  expect(steps.map((step) => step.resultingQty)).toEqual([15, 3]);
});

test('a count of zero empties the item', () => {
  const { steps } = replayWrites(buildItem({ quantity: 10 }), [buildWrite(1, 'correction', 0)], []);

  expect(steps).toMatchObject([{ quantityDelta: -10, resultingQty: 0 }]);
});

test("a movement before the server's last count changes nothing", () => {
  const item = buildItem({ quantity: 8, lastCountedAt: formatHour(15) });

  expect(replayWrites(item, [buildWrite(14, 'out', 2)], []).item.quantity).toBe(8);
});

test('a backdated count keeps the later sales that the server has recorded', () => {
  const sales = [{ occurredAt: formatHour(15), quantityDelta: -2 }];

  const { item } = replayWrites(
    buildItem({ quantity: 8 }),
    [buildWrite(14, 'correction', 20)],
    sales,
  );

  expect(item.quantity).toBe(18);
});

test('a stock-out that the server will reject leaves the quantity', () => {
  const { item } = replayWrites(buildItem({ quantity: 3 }), [buildWrite(1, 'out', 5)], []);

  expect(item.quantity).toBe(3);
});

test('in any sending order the quantity is the latest count plus the later movements', () => {
  const movement = fc.tuple(fc.constantFrom('in', 'out'), fc.integer({ min: 1, max: 9 }));
  const count = fc.tuple(fc.constant('correction'), fc.integer({ min: 100, max: 200 }));
  const histories = fc.array(fc.oneof(movement, count), { maxLength: 10 }).chain((events) => {
    const writes = events.map((event, hour) => buildWrite(hour, ...event));
    return fc.tuple(fc.constant(events), fc.shuffledSubarray(writes, { minLength: writes.length }));
  });
  const applyEvent = (total, [type, quantity]) =>
    ({ in: total + quantity, out: total - quantity, correction: quantity })[type];

  fc.assert(
    fc.property(histories, ([events, writes]) => {
      const { item } = replayWrites(buildItem({ quantity: 100 }), writes, []);
      expect(item.quantity).toBe(events.reduce(applyEvent, 100));
    }),
    { seed: 1 },
  );
});

test('an item without a waiting write keeps its identity', () => {
  const otherItem = buildItem({ id: 'item-skol' });

  const items = applyPendingMovements([otherItem, buildItem()], [buildWrite(1, 'in', 1)], () => []);

  expect(items[0]).toBe(otherItem);
});

test('a waiting creation is listed by name', () => {
  const creation = { recordId: 'item-anchor', body: { name: 'anchor', openingQuantity: 4 } };

  expect(addPendingItems([buildItem()], [creation])).toMatchObject([
    { name: 'anchor', quantity: 4, isPending: true },
    { name: 'Tiger Beer' },
  ]);
});

test('a waiting creation that the server already lists shows once', () => {
  const creation = { recordId: 'item-tiger', body: { name: 'Tiger Beer' } };

  expect(addPendingItems([buildItem()], [creation])).toHaveLength(1);
});
