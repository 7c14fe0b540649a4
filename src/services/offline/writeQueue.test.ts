import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { useConnectivityStore } from '../../stores/connectivity';
import { getSession } from '../../stores/session';
import { createFakeDevice } from '../../testing/fakeDevice';
import { API_URL, buildErrorReply } from '../../testing/mockApi';
import { mockAccount, mockBackend, storeSession } from '../../testing/mockBackend';
import { ADMIN, BANGSAR, WORKER } from '../../testing/records';
import { signIn, signOut } from '../session';
import { startServices } from '../startServices';
import { retryWrite } from './failedWrites';
import { getWrites } from './queueStorage';
import { submitWrite } from './submitWrite';

const CREDENTIALS = { email: 'staff@example.test', password: 'password' };
const MOVEMENTS = 'POST /items/lager/movements';
const APPLIED = { status: 201, body: { item: {}, movement: {} } };
const ONLY_THREE = buildErrorReply(409, 'insufficient_stock', { available: 3 });

const responseHandlers = {
  createItem: jest.fn(),
  createMovement: jest.fn(),
  registerCustomer: jest.fn(),
  logVisit: jest.fn(),
  createPointsEntry: jest.fn(),
};
let device, server, stopServices;

function buildRequest(kind, recordId, body = {}) {
  return { kind, recordId, recordLabel: recordId, outletId: BANGSAR.id, body };
}

function buildMovement(quantity, itemId = 'lager') {
  return buildRequest('createMovement', itemId, { type: 'out', reason: 'sale', quantity });
}

async function restartApp() {
  stopServices?.();
  stopServices = await startServices({ device, apiUrl: API_URL, responseHandlers });
  await jest.advanceTimersByTimeAsync(0);
}

async function queueOffline(...requests) {
  server.isUnreachable = true;
  useConnectivityStore.setState({ isOnline: false });
  for (const request of requests) await submitWrite(request);
  await jest.advanceTimersByTimeAsync(0);
}

async function reconnect() {
  server.isUnreachable = false;
  await jest.advanceTimersByTimeAsync(5000);
}

function replyInTurn(route, ...replies) {
  server.on(route, () => (replies.length > 1 ? replies.shift() : replies[0]));
}

const getSentQuantities = () => server.getRequests(MOVEMENTS).map(({ body }) => body.quantity);

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  device = createFakeDevice();
  server = mockBackend(WORKER);
  server.on(MOVEMENTS, APPLIED);
  await storeSession(device, WORKER);
  await restartApp();
});

afterEach(() => {
  stopServices();
  jest.useRealTimers();
});

describe('a form', () => {
  test('learns that its write was applied', async () => {
    const result = await submitWrite(buildMovement(1));

    expect(result).toEqual({ isPending: false, recordId: 'lager' });
  });

  test('gets a prompt rejection, and the write is not kept', async () => {
    server.on(MOVEMENTS, ONLY_THREE);

    await expect(submitWrite(buildMovement(5))).rejects.toMatchObject({
      details: { available: 3 },
    });

    await restartApp();
    expect(getWrites()).toEqual([]);
  });

  test('stops waiting for a slow server after 1.5 s', async () => {
    server.on(MOVEMENTS, () => new Promise(() => {}));

    const result = submitWrite(buildMovement(1));
    await jest.advanceTimersByTimeAsync(1500);

    expect(await result).toMatchObject({ isPending: true });
  });

  test('is told when the write could not be stored, and nothing is sent', async () => {
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

    await expect(submitWrite(buildMovement(1))).rejects.toMatchObject({ code: 'storage' });

    await jest.advanceTimersByTimeAsync(60_000);
    expect(getSentQuantities()).toEqual([]);
  });
});

describe('the sender', () => {
  test('repeats the same key and body after a lost reply', async () => {
    replyInTurn(MOVEMENTS, 'networkError', APPLIED);

    await submitWrite(buildMovement(1));
    await jest.advanceTimersByTimeAsync(5000);

    const [first, second] = server.getRequests(MOVEMENTS);
    expect(first.headers['Idempotency-Key']).toMatch(/^[0-9a-f-]{36}$/);
    expect(second).toEqual(first);
  });

  test('sends each write once when reconnect and foreground fire together', async () => {
    await queueOffline(buildMovement(1), buildMovement(2), buildMovement(3));
    const [, notifyAppState] = AppState.addEventListener.mock.calls.at(-1);

    server.isUnreachable = false;
    useConnectivityStore.setState({ isOnline: true });
    notifyAppState('active');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getSentQuantities()).toEqual([1, 2, 3]);
  });

  test.each([
    ['500', buildErrorReply(500, 'server_error')],
    ['503', buildErrorReply(503, 'service_unavailable')],
    ['429', buildErrorReply(429, 'throttled')],
    ["a proxy's 403 page", { status: 403, body: '<html>' }],
    ['a Wi-Fi sign-in page', { body: '<html>', headers: { 'content-type': 'text/html' } }],
    ['unexpected JSON', { body: { ok: true } }],
  ])('holds later writes until the first succeeds, after %s', async (_name, reply) => {
    replyInTurn(MOVEMENTS, reply, APPLIED);
    await queueOffline(buildMovement(10), buildMovement(6));

    await reconnect();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getSentQuantities()).toEqual([10, 10, 6]);
  });

  test('does not let a new online write overtake a queued one', async () => {
    await queueOffline(buildMovement(1));
    server.isUnreachable = false;

    await submitWrite(buildMovement(2));
    await jest.advanceTimersByTimeAsync(5000);

    expect(getSentQuantities()).toEqual([1, 2]);
  });

  test('moves a rejected write to Failed sync and continues with the next', async () => {
    server.on('POST /items/stout/movements', ONLY_THREE);
    await queueOffline(buildMovement(5, 'stout'), buildMovement(2));

    await reconnect();
    await restartApp();

    expect(getSentQuantities()).toEqual([2]);
    expect(getWrites()).toMatchObject([
      { recordId: 'stout', failure: { code: 'insufficient_stock', details: { available: 3 } } },
    ]);
  });

  test('sends a visit to the existing customer that its registration found', async () => {
    server.on('POST /customers', { body: { id: 'existing', pointsBalance: 7 } });
    server.on('POST /customers/existing/visits', { status: 201, body: { visit: {} } });
    await queueOffline(buildRequest('registerCustomer', 'new'), buildRequest('logVisit', 'new'));

    await reconnect();

    expect(server.getRequests('POST /customers/existing/visits')).toHaveLength(1);
  });
});

describe('an account', () => {
  test('sends its writes once after a 401, a restart and a new sign-in', async () => {
    replyInTurn(MOVEMENTS, buildErrorReply(401, 'not_authenticated'), APPLIED);
    await queueOffline(buildMovement(1), buildMovement(2), buildMovement(3));
    await reconnect();
    expect(getSession()).toBeNull();

    await restartApp();
    await signIn(device, CREDENTIALS);
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentQuantities()).toEqual([1, 1, 2, 3]);
    expect(getWrites()).toEqual([]);
  });

  test("does not send another account's writes", async () => {
    await queueOffline(buildMovement(1));
    await signOut(device);
    await reconnect();

    mockAccount(server, ADMIN);
    await signIn(device, CREDENTIALS);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getSentQuantities()).toEqual([]);
    expect(getWrites()).toMatchObject([{ ownerId: WORKER.id, failure: null }]);
  });
});

describe('Failed sync', () => {
  test('takes the movements of a rejected new item with it', async () => {
    server.on('POST /items', buildErrorReply(409, 'outlet_inactive'));
    await queueOffline(buildRequest('createItem', 'lager'), buildMovement(1));

    await reconnect();

    const codes = getWrites().map((write) => write.failure.code);
    expect(codes).toEqual(['outlet_inactive', 'dependency_failed']);
  });

  test('sends those movements when the item is tried again', async () => {
    const created = { status: 201, body: { id: 'lager', productId: 'product' } };
    replyInTurn('POST /items', buildErrorReply(409, 'outlet_inactive'), created);
    await queueOffline(buildRequest('createItem', 'lager'), buildMovement(1));
    await reconnect();

    await retryWrite(getWrites()[0]);
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentQuantities()).toEqual([1]);
  });

  test("sends a correction under the failed write's key", async () => {
    replyInTurn(MOVEMENTS, ONLY_THREE, APPLIED);
    await queueOffline(buildMovement(5));
    await reconnect();

    await submitWrite(buildMovement(3), getWrites()[0].id);

    const [rejected, corrected] = server.getRequests(MOVEMENTS);
    expect(corrected.headers['Idempotency-Key']).toBe(rejected.headers['Idempotency-Key']);
  });

  test('keeps the failed write when its correction is rejected too', async () => {
    server.on(MOVEMENTS, ONLY_THREE);
    await queueOffline(buildMovement(5));
    await reconnect();

    await expect(submitWrite(buildMovement(4), getWrites()[0].id)).rejects.toThrow();

    expect(getWrites()).toMatchObject([{ body: { quantity: 5 } }]);
  });
});
