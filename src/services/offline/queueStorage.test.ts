import AsyncStorage from '@react-native-async-storage/async-storage';

import { useWriteQueueStore } from '../../stores/writeQueue';
import {
  APPLIED,
  buildMovement,
  MOVEMENTS,
  ONLY_THREE,
  ServiceHarness,
} from '../../testing/serviceHarness';
import { signOut } from '../session';
import { queryClient, updateCachedQueries } from './queryClient';
import { deleteUnreadableWrites, getWrites } from './queueStorage';
import { submitWrite } from './submitWrite';
import { retryWrite } from './failedWrites';
import { keepUnacknowledgedRows } from './unacknowledged';

const VERSION_1_QUEUE = [
  [
    'queue/write/b7c1a2de-0000-4000-8000-000000000002',
    '{"kind":"logVisit","recordId":"new-customer","recordLabel":"012-345 6789","outletId":"outlet-bangsar","body":{"outletId":"outlet-bangsar","spendSen":4590},"version":1,"id":"b7c1a2de-0000-4000-8000-000000000002","sequence":10,"occurredAt":"2027-03-04T06:01:00.000Z","ownerId":"staff-worker","authorName":"Farid","wasSent":false,"serverErrorCount":0,"failure":null}',
  ],
  [
    'queue/write/b7c1a2de-0000-4000-8000-000000000001',
    '{"kind":"createMovement","recordId":"lager","recordLabel":"Lager","outletId":"outlet-bangsar","body":{"type":"out","reason":"sale","quantity":5},"version":1,"id":"b7c1a2de-0000-4000-8000-000000000001","sequence":9,"occurredAt":"2027-03-04T06:00:00.000Z","ownerId":"staff-worker","authorName":"Farid","wasSent":true,"serverErrorCount":0,"failure":{"code":"insufficient_stock","details":{"available":3}}}',
  ],
  ['queue/alias/new-customer', 'existing-customer'],
];

let app;

beforeEach(async () => {
  app = await ServiceHarness.start();
});

afterEach(() => app.stop());

async function getStoredWriteKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('queue/write/'));
}

describe('a stored version 1 queue', () => {
  const VISITS = 'POST /customers/existing-customer/visits';

  beforeEach(async () => {
    app.server.on(VISITS, { status: 201, body: { visit: {} } });
    await AsyncStorage.multiSet(VERSION_1_QUEUE);
    await app.restart();
  });

  test('sends its waiting write under its key, time and replaced id', () => {
    expect(app.server.getRequests(VISITS)).toMatchObject([
      {
        headers: { 'Idempotency-Key': 'b7c1a2de-0000-4000-8000-000000000002' },
        body: {
          outletId: 'outlet-bangsar',
          spendSen: 4590,
          occurredAt: '2027-03-04T06:01:00.000Z',
        },
      },
    ]);
  });

  test('keeps its failed write in Failed sync', () => {
    expect(getWrites()).toMatchObject([
      { recordLabel: 'Lager', failure: { details: { available: 3 } } },
    ]);
  });
});

describe('an unreadable write', () => {
  test.each([
    ['truncated', '{"kind":"createMov'],
    ['null', 'null'],
    ['of a later version', VERSION_1_QUEUE[0][1].replace('"version":1', '"version":2')],
  ])('that is %s is kept, and the others are sent', async (_name, text) => {
    await app.queueOffline(buildMovement(1));
    await AsyncStorage.setItem('queue/write/unreadable', text);

    await app.restart();
    await app.reconnect();

    expect(app.getSentQuantities()).toEqual([1]);
    expect(useWriteQueueStore.getState().unreadableKeys).toEqual(['queue/write/unreadable']);
  });

  test('leaves the phone when the user discards it', async () => {
    await AsyncStorage.setItem('queue/write/unreadable', '{');
    await app.restart();

    await deleteUnreadableWrites();

    expect(await getStoredWriteKeys()).toEqual([]);
  });
});

test('the queue empties although the disk is full', async () => {
  await app.queueOffline(buildMovement(1), buildMovement(2));
  const writeToDisk = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockRejectedValue(new Error('database or disk is full'));

  await app.reconnect();

  AsyncStorage.multiSet.mockImplementation(writeToDisk);
  expect(app.getSentQuantities()).toEqual([1, 2]);
  expect(await getStoredWriteKeys()).toEqual([]);
});

describe('an applied write', () => {
  const QUERY_KEY = ['items', 'quantity'];
  const buildReply = (quantity) => ({ status: 201, body: { item: { quantity } } });
  const getShownState = () => [queryClient.getQueryData(QUERY_KEY), getWrites().length];

  async function restartOffline() {
    app.server.isUnreachable = true;
    await app.restart();
  }

  beforeEach(async () => {
    await queryClient.fetchQuery({ queryKey: QUERY_KEY, queryFn: () => 10 });
    app.responseHandlers.createMovement.mockImplementation(({ item }) =>
      updateCachedQueries(QUERY_KEY, () => item.quantity),
    );
    app.server.on(MOVEMENTS, buildReply(4));
  });

  test('counts once after a kill before the cache was stored', async () => {
    await submitWrite(buildMovement(6));

    await restartOffline();

    expect(getShownState()).toEqual([4, 0]);
  });

  test('counts once after a kill between storing the cache and deleting the write', async () => {
    await submitWrite(buildMovement(6));
    AsyncStorage.multiRemove.mockReturnValueOnce(new Promise(() => {}));
    await jest.advanceTimersByTimeAsync(2000);

    await restartOffline();

    expect(getShownState()).toEqual([4, 0]);
  });

  test('is replayed after a later write that was applied before it', async () => {
    app.replyInTurn(MOVEMENTS, ONLY_THREE, buildReply(9), buildReply(4));
    await app.queueOffline(buildMovement(5), buildMovement(1));
    app.server.isUnreachable = false;
    await jest.advanceTimersByTimeAsync(1000);
    await retryWrite(getWrites()[0]);
    await jest.advanceTimersByTimeAsync(0);

    await restartOffline();

    expect(getShownState()).toEqual([4, 0]);
  });

  test('leaves the disk once the cache is stored', async () => {
    await submitWrite(buildMovement(6));

    await jest.advanceTimersByTimeAsync(2000);

    expect(await getStoredWriteKeys()).toEqual([]);
  });

  test('leaves the disk at sign-out', async () => {
    await submitWrite(buildMovement(6));

    await signOut(app.device);

    expect(await getStoredWriteKeys()).toEqual([]);
  });
});

test('a fetched row does not replace the cached one until its write is acknowledged', async () => {
  const mergeRows = () =>
    keepUnacknowledgedRows([{ id: 'lager', quantity: 4 }], (id) => ({ id, quantity: 10 }));
  app.replyInTurn(MOVEMENTS, 'networkError', APPLIED);
  await submitWrite(buildMovement(6));

  const rowsBefore = mergeRows();
  await app.reconnect();

  expect([rowsBefore[0].quantity, mergeRows()[0].quantity]).toEqual([10, 4]);
});
