import { buildErrorReply } from '../../testing/mockApi';
import { mockAccount } from '../../testing/mockBackend';
import { ADMIN } from '../../testing/records';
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
import { discardWrite } from './discardWrite';
import {
  abandonWrite,
  discardWrites,
  redirectDependents,
  retryWrite,
  takeOverWrites,
} from './failedWrites';
import { getWrites } from './queueStorage';
import { submitWrite } from './submitWrite';

let app;

beforeEach(async () => {
  app = await ServiceHarness.start();
});

afterEach(() => app.stop());

async function switchToAdmin() {
  await signOut(app.device);
  app.server.isUnreachable = false;
  mockAccount(app.server, ADMIN);
  await signIn(app.device, CREDENTIALS);
}

describe('Failed sync', () => {
  test('takes the movements of a rejected new item with it', async () => {
    app.server.on('POST /items', buildErrorReply(409, 'outlet_inactive'));
    await app.queueOffline(buildRequest('createItem', 'lager'), buildMovement(1));

    await app.reconnect();

    const codes = getWrites().map((write) => write.failure.code);
    expect(codes).toEqual(['outlet_inactive', 'dependency_failed']);
  });

  test('sends those movements when the item is tried again', async () => {
    const created = { status: 201, body: { id: 'lager', productId: 'product' } };
    app.replyInTurn('POST /items', buildErrorReply(409, 'outlet_inactive'), created);
    await app.queueOffline(buildRequest('createItem', 'lager'), buildMovement(1));
    await app.reconnect();

    await retryWrite(getWrites()[0]);
    await jest.advanceTimersByTimeAsync(0);

    expect(app.getSentQuantities()).toEqual([1]);
  });

  test("sends a correction under the failed write's key", async () => {
    app.replyInTurn(MOVEMENTS, ONLY_THREE, APPLIED);
    await app.queueOffline(buildMovement(5));
    await app.reconnect();

    await submitWrite(buildMovement(3), getWrites()[0].id);

    const [rejected, corrected] = app.server.getRequests(MOVEMENTS);
    expect(corrected.headers['Idempotency-Key']).toBe(rejected.headers['Idempotency-Key']);
  });

  test('keeps the failed write when its correction is rejected too', async () => {
    app.server.on(MOVEMENTS, ONLY_THREE);
    await app.queueOffline(buildMovement(5));
    await app.reconnect();

    await expect(submitWrite(buildMovement(4), getWrites()[0].id)).rejects.toThrow();

    expect(getWrites()).toMatchObject([{ body: { quantity: 5 } }]);
  });
});

describe('a rejected new item', () => {
  const EXISTING_MOVEMENTS = 'POST /items/existing/movements';
  const getExistingBodies = () =>
    app.server.getRequests(EXISTING_MOVEMENTS).map(({ body }) => body);

  beforeEach(async () => {
    app.server.on('POST /items', buildErrorReply(409, 'item_exists', { itemId: 'existing' }));
    app.server.on(EXISTING_MOVEMENTS, APPLIED);
    await app.queueOffline(buildRequest('createItem', 'lager'), buildMovement(1));
    await app.reconnect();
  });

  test('sends its opening quantity and then its movements to the existing item', async () => {
    await redirectDependents(getWrites()[0], 'existing', {
      type: 'in',
      reason: 'other',
      quantity: 12,
    });
    await jest.advanceTimersByTimeAsync(0);

    expect(getExistingBodies()).toMatchObject([
      { type: 'in', quantity: 12 },
      { type: 'out', quantity: 1 },
    ]);
    expect(getWrites()).toEqual([]);
  });

  test('sends only its movements when the opening quantity is left out', async () => {
    await redirectDependents(getWrites()[0], 'existing');
    await jest.advanceTimersByTimeAsync(0);

    expect(getExistingBodies()).toMatchObject([{ type: 'out', quantity: 1 }]);
    expect(getWrites()).toEqual([]);
  });

  test('is discarded with its movements', async () => {
    await discardWrite(getWrites()[0]);
    await app.restart();

    expect(getWrites()).toEqual([]);
  });

  test('releases its movements in the same step that stores its correction', async () => {
    app.holdReply('POST /items');

    void submitWrite(buildRequest('createItem', 'lager'), getWrites()[0].id);
    await jest.advanceTimersByTimeAsync(0);
    await app.restart();

    expect(getWrites().map((write) => write.failure)).toEqual([null, null]);
  });

  test('keeps its movements in Failed sync when its correction is rejected', async () => {
    const correction = submitWrite(buildRequest('createItem', 'lager'), getWrites()[0].id);

    await expect(correction).rejects.toMatchObject({ code: 'item_exists' });

    expect(getWrites().map((write) => write.failure.code)).toEqual([
      'item_exists',
      'dependency_failed',
    ]);
    expect(app.getSentQuantities()).toEqual([]);
  });
});

describe('a write whose request is in flight', () => {
  let releaseReply;

  beforeEach(async () => {
    releaseReply = app.holdReply(MOVEMENTS);
    void submitWrite(buildMovement(5));
    await jest.advanceTimersByTimeAsync(1500);
  });

  test('does not reach Failed sync when it was abandoned and then applied', async () => {
    const abandoning = abandonWrite(getWrites()[0]);

    await releaseReply(APPLIED);
    await abandoning;

    expect(getWrites()).toEqual([]);
  });

  test('stays discarded when it is then rejected', async () => {
    await switchToAdmin();
    const discarding = discardWrites(getWrites());

    await releaseReply(ONLY_THREE);
    await discarding;
    await app.restart();

    expect(getWrites()).toEqual([]);
  });

  test('stays with the admin who took it over when it is then rejected', async () => {
    await switchToAdmin();
    const takingOver = takeOverWrites(getWrites(), ADMIN);

    await releaseReply(ONLY_THREE);
    await takingOver;

    expect(getWrites()).toMatchObject([
      { ownerId: ADMIN.id, failure: { code: 'insufficient_stock' } },
    ]);
  });
});

test("discarding a new item leaves another account's movement of it", async () => {
  await app.queueOffline(buildRequest('createItem', 'lager'));
  await switchToAdmin();
  await app.queueOffline(buildMovement(1));

  await discardWrite(getWrites()[0]);

  expect(getWrites()).toMatchObject([{ kind: 'createMovement', ownerId: ADMIN.id }]);
});
