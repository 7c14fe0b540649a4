import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { getWrites, saveWrites } from '../../../services/offline/queueStorage';
import { usePhotoQueueStore } from '../../../stores/photoQueue';
import { useWriteQueueStore } from '../../../stores/writeQueue';
import { press } from '../../../testing/interactions';
import { buildErrorReply } from '../../../testing/mockApi';
import { mockBackend } from '../../../testing/mockBackend';
import { BANGSAR, WORKER } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';

const COMMON_FIELDS = {
  version: 1,
  recordId: 'stout',
  recordLabel: 'Stout',
  outletId: BANGSAR.id,
  occurredAt: '2025-03-04T05:48:00.000Z',
  ownerId: WORKER.id,
  authorName: WORKER.displayName,
  wasSent: true,
  serverErrorCount: 0,
};
const STOCK_OUT = {
  ...COMMON_FIELDS,
  id: 'stock-out',
  sequence: 2,
  kind: 'createMovement',
  body: { type: 'out', reason: 'sale', quantity: 5 },
  failure: { code: 'insufficient_stock', details: { available: 3 } },
};
const NEW_ITEM = {
  ...COMMON_FIELDS,
  id: 'new-item',
  sequence: 1,
  kind: 'createItem',
  body: { outletId: BANGSAR.id, name: 'Stout', category: 'beer', unit: 'can', openingQuantity: 12 },
  failure: { code: 'item_exists', details: { itemId: 'existing' } },
};
const DEPENDENT = { ...STOCK_OUT, failure: { code: 'dependency_failed', details: {} } };

let server;

async function openSync(...writes) {
  await act(() => saveWrites(writes));
  await press('Account');
  await press(/^Sync/);
}

beforeEach(async () => {
  server = mockBackend(WORKER);
  await renderApp(WORKER);
});

test('with nothing waiting, it says that everything is sent and when', async () => {
  await openSync();

  expect(screen.getByRole('heading', { name: 'Everything is sent' })).toBeOnTheScreen();
  expect(screen.getByText(/^Last synced: Today, /)).toBeOnTheScreen();
});

test('a failed write shows what it was, when, where and why', async () => {
  await openSync(STOCK_OUT);

  expect(screen.getByText('Stock Out 5 · Stout')).toBeOnTheScreen();
  expect(screen.getByText('4 Mar 2025, 1:48 pm · Bangsar')).toBeOnTheScreen();
  expect(screen.getByText('Only 3 in stock')).toBeOnTheScreen();
});

test('a failed visit names its customer', async () => {
  const failure = { code: 'customer_deleted', details: {} };
  const body = { outletId: BANGSAR.id, spendSen: 1800 };

  await openSync({ ...STOCK_OUT, kind: 'logVisit', recordLabel: 'Jason Wong', body, failure });

  expect(screen.getByText('Visit of RM18.00 · Jason Wong')).toBeOnTheScreen();
});

test('Discard says which later changes go with a new item, and Keep keeps them', async () => {
  await openSync(NEW_ITEM, DEPENDENT);

  await press('Discard');

  expect(screen.getByText(/neither will the later change that waits for it/)).toBeOnTheScreen();
  await press('Keep');
  expect(getWrites()).toHaveLength(2);
});

test('Discard warns that a write with server errors may have been saved', async () => {
  await openSync({ ...STOCK_OUT, failure: { code: 'server_error', details: {} } });

  await press('Discard');

  expect(screen.getByText(/It may have reached the server/)).toBeOnTheScreen();
  await press('Keep');
});

test.each([
  ['Stock Out 5', 1],
  ['Stock Out 7', 0],
])('Discard of the waiting %s shows %i warnings of an attempt', async (title, expectedCount) => {
  server.on('POST /items/stout/movements', buildErrorReply(429, 'throttled'));
  const attemptedWrite = { ...STOCK_OUT, failure: null };
  const body = { ...STOCK_OUT.body, quantity: 7 };
  await openSync(attemptedWrite, {
    ...attemptedWrite,
    id: 'next',
    sequence: 3,
    wasSent: false,
    body,
  });
  await press(new RegExp(title));

  await press('Discard');

  expect(screen.queryAllByText(/It may have reached the server/)).toHaveLength(expectedCount);
  await press('Keep');
});

test('a count that is too old cannot be sent as today', async () => {
  const body = { type: 'correction', reason: 'count', countedQuantity: 5 };
  const failure = { code: 'validation_error', details: { occurredAt: [{ code: 'too_old' }] } };

  await openSync({ ...STOCK_OUT, body, failure });

  expect(screen.getByText(/Discard it and count again/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send as today' })).toBeNull();
});

test('keeping what was saved of an edited new item releases its later changes', async () => {
  server.on('POST /items/stout/movements', buildErrorReply(429, 'throttled'));
  const failure = { code: 'idempotency_key_reused', details: {} };
  await openSync({ ...NEW_ITEM, failure }, DEPENDENT);

  await press('Keep what was saved');

  expect(getWrites()).toMatchObject([{ id: 'stock-out', failure: null }]);
});

test('a discard that cannot be stored says so and keeps the write', async () => {
  await openSync(STOCK_OUT);
  await press('Discard');
  AsyncStorage.multiRemove.mockRejectedValueOnce(new Error('disk I/O error'));

  await press('Discard');

  expect(await screen.findByText(/could not be saved on the phone/)).toBeOnTheScreen();
  expect(screen.getByText('Only 3 in stock')).toBeOnTheScreen();
});

test('an existing item is not used until the opening quantity is decided', async () => {
  await openSync(NEW_ITEM, DEPENDENT);
  await press('Use the existing item');

  await press('Apply');

  expect(await screen.findByText('Choose one')).toBeOnTheScreen();
  expect(getWrites()).toEqual([NEW_ITEM, DEPENDENT]);
});

test.each([
  [4, 0],
  [5, 1],
])(
  'after %i server errors, %i writes can be moved to Failed sync',
  async (errorCount, expectedCount) => {
    server.on('POST /items/stout/movements', buildErrorReply(429, 'throttled'));

    await openSync({ ...STOCK_OUT, failure: null, serverErrorCount: errorCount });

    expect(screen.queryAllByRole('button', { name: 'Move to Failed sync' })).toHaveLength(
      expectedCount,
    );
  },
);

test('an unreadable write keeps the Failed sync bar visible, and is explained', async () => {
  act(() => useWriteQueueStore.setState({ unreadableKeys: ['queue/write/damaged'] }));

  await press(/^Failed sync/);

  expect(screen.getByText('1 saved change cannot be read')).toBeOnTheScreen();
});

test('a failed photo raises the Failed sync bar, gives its reason and can be discarded', async () => {
  const failure = { code: 'payload_too_large', details: {} };
  const upload = { ...COMMON_FIELDS, id: 'upload', itemId: 'stout', itemName: 'Stout', failure };
  act(() => usePhotoQueueStore.setState({ uploads: [upload] }));
  await press(/^Failed sync/);
  expect(screen.getByText('This is too large to send')).toBeOnTheScreen();

  await press('Discard');
  await press('Discard');

  expect(screen.queryByText('Photo · Stout')).toBeNull();
});
