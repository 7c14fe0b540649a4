import { randomUUID } from 'node:crypto';

import { queryClient } from '../../../services/offline';
import { buildListReply } from '../../../testing/mockApi';
import { BANGSAR } from '../../../testing/records';
import { ServiceHarness } from '../../../testing/serviceHarness';
import { buildItem, buildMovement } from '../../../testing/stockRecords';
import { stockResponseHandlers } from '../index';
import { buildOutletItemsQuery, findCachedItem, productStockQuery } from './itemQueries';
import { buildHistoryQuery, getCachedMovements } from './movementQueries';

let harness;

beforeEach(async () => {
  harness = await ServiceHarness.start();
});

afterEach(() => harness.stop());

function buildProducts(productCount, outletCount) {
  return Array.from({ length: productCount }, (_, index) => ({
    id: randomUUID(),
    name: `Product ${index} `.padEnd(60, 'x'),
    category: 'frozen_food',
    unit: 'bottle',
    barcode: '9556001234567',
    packSize: 24,
    photoUrl: `/photos/${randomUUID()}.jpg`,
    thumbnailUrl: `/thumbnails/${randomUUID()}.jpg`,
    totalQuantity: 500,
    outlets: Array.from({ length: outletCount }, () => ({
      itemId: randomUUID(),
      outletId: randomUUID(),
      quantity: 100,
      lowThreshold: 12,
    })),
  }));
}

test('5 outlets of 300 items outlast browsing and an offline start', async () => {
  const movements = Array.from({ length: 50 }, () => buildMovement({ id: randomUUID() }));
  harness.server.on('GET /products', buildListReply(buildProducts(300, 5)));
  await queryClient.fetchQuery(productStockQuery);
  for (let index = 0; index < 20; index += 1) {
    harness.server.on(`GET /items/${index}/movements`, buildListReply(movements));
    await queryClient.fetchInfiniteQuery(buildHistoryQuery(String(index)));
  }

  harness.server.isUnreachable = true;
  await harness.restart();

  expect(queryClient.getQueryData(productStockQuery.queryKey)).toHaveLength(300);
});

describe('a response replayed over newer data', () => {
  const oldResult = { item: buildItem({ quantity: 9 }), movement: buildMovement() };

  beforeEach(async () => {
    const item = buildItem({ quantity: 10, updatedAt: '2026-01-05T04:00:01Z' });
    const reversal = buildMovement({ id: 'reversal', reversalOfId: 'movement-1' });
    const movements = [reversal, buildMovement({ reversed: true })];
    harness.server.on('GET /items', buildListReply([item]));
    harness.server.on('GET /items/item-tiger/movements', buildListReply(movements));
    await queryClient.fetchQuery(buildOutletItemsQuery(BANGSAR.id));
    await queryClient.fetchInfiniteQuery(buildHistoryQuery('item-tiger'));
  });

  test('leaves the quantity as it is after a movement', () => {
    stockResponseHandlers.createMovement(oldResult);

    expect(findCachedItem('item-tiger').quantity).toBe(10);
  });

  test('leaves the quantity as it is after a creation', () => {
    stockResponseHandlers.createItem(oldResult.item);

    expect(findCachedItem('item-tiger').quantity).toBe(10);
  });

  test('leaves the history as it is', () => {
    stockResponseHandlers.createMovement(oldResult);

    expect(getCachedMovements('item-tiger')).toMatchObject([
      { id: 'reversal' },
      { id: 'movement-1', reversed: true },
    ]);
  });
});
