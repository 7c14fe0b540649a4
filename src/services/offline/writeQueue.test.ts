import AsyncStorage from '@react-native-async-storage/async-storage';

import { useConnectivityStore } from '../../stores/connectivity';
import { getSession } from '../../stores/session';
import { buildErrorReply } from '../../testing/mockApi';
import { mockAccount } from '../../testing/mockBackend';
import { ADMIN, WORKER } from '../../testing/records';
import {
  APPLIED,
  buildMovement,
  buildRequest,
  CREDENTIALS,
  MOVEMENTS,
  ONLY_THREE,
  ServiceHarness,
} from '../../testing/serviceHarness';
import { signIn, signOut } from '../session';
import { getWrites } from './queueStorage';
import { submitWrite } from './submitWrite';

let app;

beforeEach(async () => {
  app = await ServiceHarness.start();
});

afterEach(() => app.stop());

describe('a form', () => {
  test('learns that its write was applied', async () => {
    const result = await submitWrite(buildMovement(1));

    expect(result).toEqual({ isPending: false, recordId: 'lager' });
  });

  test('gets a prompt rejection, and the write is not kept', async () => {
    app.server.on(MOVEMENTS, ONLY_THREE);

    await expect(submitWrite(buildMovement(5))).rejects.toMatchObject({
      details: { available: 3 },
    });

    await app.restart();
    expect(getWrites()).toEqual([]);
  });

  test('is not shown a rejection while the write cannot be removed from the phone', async () => {
    app.server.on(MOVEMENTS, ONLY_THREE);
    AsyncStorage.multiRemove.mockRejectedValueOnce(new Error('disk I/O error'));

    const result = await submitWrite(buildMovement(5));
    await jest.advanceTimersByTimeAsync(1000);

    expect(result.isPending).toBe(true);
    expect(getWrites()).toMatchObject([{ failure: { code: 'insufficient_stock' } }]);
  });

  test('does not wait for an earlier request on the same item', async () => {
    app.holdReply(MOVEMENTS);
    void submitWrite(buildMovement(1));
    await jest.advanceTimersByTimeAsync(1500);

    const result = submitWrite(buildMovement(2));
    await jest.advanceTimersByTimeAsync(1500);

    expect(await result).toMatchObject({ isPending: true });
  });

  test('stops waiting for a slow server after 1.5 s', async () => {
    app.server.on(MOVEMENTS, () => new Promise(() => {}));

    const result = submitWrite(buildMovement(1));
    await jest.advanceTimersByTimeAsync(1500);

    expect(await result).toMatchObject({ isPending: true });
  });

  test('is told when the write could not be stored, and nothing is sent', async () => {
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

    await expect(submitWrite(buildMovement(1))).rejects.toMatchObject({ code: 'storage' });

    await jest.advanceTimersByTimeAsync(60_000);
    expect(app.getSentQuantities()).toEqual([]);
  });
});

describe('the sender', () => {
  test('repeats the same key and body after a lost reply', async () => {
    app.replyInTurn(MOVEMENTS, 'networkError', APPLIED);

    await submitWrite(buildMovement(1));
    await jest.advanceTimersByTimeAsync(5000);

    const [first, second] = app.server.getRequests(MOVEMENTS);
    expect(first.headers['Idempotency-Key']).toMatch(/^[0-9a-f-]{36}$/);
    expect(second).toEqual(first);
  });

  test('sends each write once when reconnect and foreground fire together', async () => {
    await app.queueOffline(buildMovement(1), buildMovement(2), buildMovement(3));

    app.server.isUnreachable = false;
    useConnectivityStore.setState({ isOnline: true });
    app.changeAppState('active');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(app.getSentQuantities()).toEqual([1, 2, 3]);
  });

  test.each([
    ['500', buildErrorReply(500, 'server_error')],
    ['503', buildErrorReply(503, 'service_unavailable')],
    ['429', buildErrorReply(429, 'throttled')],
    ["a proxy's 403 page", { status: 403, body: '<html>' }],
    ['a Wi-Fi sign-in page', { body: '<html>', headers: { 'content-type': 'text/html' } }],
    ['unexpected JSON', { body: { ok: true } }],
    ['a null body', { body: null }],
  ])('holds later writes until the first succeeds, after %s', async (_name, reply) => {
    app.replyInTurn(MOVEMENTS, reply, APPLIED);
    await app.queueOffline(buildMovement(10), buildMovement(6));

    await app.reconnect();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(app.getSentQuantities()).toEqual([10, 10, 6]);
  });

  test('does not let a new online write overtake a queued one', async () => {
    await app.queueOffline(buildMovement(1));
    app.server.isUnreachable = false;

    await submitWrite(buildMovement(2));
    await jest.advanceTimersByTimeAsync(5000);

    expect(app.getSentQuantities()).toEqual([1, 2]);
  });

  test('moves a rejected write to Failed sync and continues with the next', async () => {
    app.server.on('POST /items/stout/movements', ONLY_THREE);
    await app.queueOffline(buildMovement(5, 'stout'), buildMovement(2));

    await app.reconnect();
    await app.restart();

    expect(app.getSentQuantities()).toEqual([2]);
    expect(getWrites()).toMatchObject([
      { recordId: 'stout', failure: { code: 'insufficient_stock', details: { available: 3 } } },
    ]);
  });

  test('retries by itself, with no reconnect or foreground', async () => {
    app.replyInTurn(MOVEMENTS, buildErrorReply(500, 'server_error'), APPLIED);

    await submitWrite(buildMovement(1));
    await jest.advanceTimersByTimeAsync(1000);

    expect(getWrites()).toEqual([]);
  });

  test('continues after a response handler throws', async () => {
    app.responseHandlers.createMovement.mockImplementationOnce(() => {
      throw new TypeError('item is undefined');
    });
    await app.queueOffline(buildMovement(1), buildMovement(2));

    await app.reconnect();
    await app.restart();

    expect(app.getSentQuantities()).toEqual([1, 2]);
    expect(app.device.crashReporter.reportError).toHaveBeenCalledTimes(1);
  });

  test('sends a visit to the existing customer that its registration found', async () => {
    app.server.on('POST /customers', { body: { id: 'existing', pointsBalance: 7 } });
    app.server.on('POST /customers/existing/visits', { status: 201, body: { visit: {} } });
    await app.queueOffline(
      buildRequest('registerCustomer', 'new'),
      buildRequest('logVisit', 'new'),
    );

    await app.reconnect();

    expect(app.server.getRequests('POST /customers/existing/visits')).toHaveLength(1);
  });
});

describe('an account', () => {
  test('sends its writes once after a 401, a restart and a new sign-in', async () => {
    app.replyInTurn(MOVEMENTS, buildErrorReply(401, 'not_authenticated'), APPLIED);
    await app.queueOffline(buildMovement(1), buildMovement(2), buildMovement(3));
    await app.reconnect();
    expect(getSession()).toBeNull();

    await app.restart();
    await signIn(app.device, CREDENTIALS);
    await jest.advanceTimersByTimeAsync(0);

    expect(app.getSentQuantities()).toEqual([1, 1, 2, 3]);
    expect(getWrites()).toEqual([]);
  });

  test('learns at sign-out that its outlet choice could not be erased', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk I/O error'));

    await expect(signOut(app.device)).rejects.toThrow('disk I/O error');
  });

  test('revokes its token when it signs out', async () => {
    await signOut(app.device);
    await jest.advanceTimersByTimeAsync(0);

    const [request] = app.server.getRequests('POST /auth/logout');
    expect(request.headers.Authorization).toBe('Bearer token-staff-worker');
  });

  test("keeps a response that arrives after sign-out out of the next account's cache", async () => {
    const releaseReply = app.holdReply(MOVEMENTS);
    void submitWrite(buildMovement(1));
    await jest.advanceTimersByTimeAsync(1500);
    await signOut(app.device);
    mockAccount(app.server, ADMIN);
    await signIn(app.device, CREDENTIALS);

    await releaseReply(APPLIED);
    await app.restart();

    expect(app.responseHandlers.createMovement).not.toHaveBeenCalled();
    expect(getWrites()).toEqual([]);
  });

  test("does not send another account's writes", async () => {
    await app.queueOffline(buildMovement(1));
    await signOut(app.device);
    await app.reconnect();

    mockAccount(app.server, ADMIN);
    await signIn(app.device, CREDENTIALS);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(app.getSentQuantities()).toEqual([]);
    expect(getWrites()).toMatchObject([{ ownerId: WORKER.id, failure: null }]);
  });
});
