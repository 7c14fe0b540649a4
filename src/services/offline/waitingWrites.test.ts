import { buildErrorReply } from '../../testing/mockApi';
import {
  APPLIED,
  buildMovement,
  buildRequest,
  MOVEMENTS,
  ServiceHarness,
} from '../../testing/serviceHarness';
import { discardWrite } from './discardWrite';
import { queryClient } from './queryClient';
import { getWrites, saveRecordIdAlias } from './queueStorage';
import { submitWrite } from './submitWrite';

const KEY_REUSED = buildErrorReply(422, 'idempotency_key_reused');

let app;

beforeEach(async () => {
  app = await ServiceHarness.start();
});

afterEach(() => app.stop());

describe('an edit of a waiting write', () => {
  test('keeps its key, time and position through a restart', async () => {
    await app.queueOffline(buildMovement(1), buildMovement(59), buildMovement(3));
    const { id, occurredAt } = getWrites()[1];
    await jest.advanceTimersByTimeAsync(100);

    await submitWrite(buildMovement(2), id);
    await app.restart();

    expect(getWrites()).toMatchObject([
      { body: { quantity: 1 } },
      { id, occurredAt, body: { quantity: 2 } },
      { body: { quantity: 3 } },
    ]);
  });

  test('moves to Failed sync when the original had arrived', async () => {
    app.server.on(MOVEMENTS, KEY_REUSED);
    await app.queueOffline(buildMovement(59));

    await submitWrite(buildMovement(5), getWrites()[0].id);
    await app.reconnect();

    expect(getWrites()).toMatchObject([{ failure: { code: 'idempotency_key_reused' } }]);
  });

  test('is refused and not stored once the original is acknowledged', async () => {
    await app.queueOffline(buildMovement(59));
    const [{ id }] = getWrites();
    await app.reconnect();
    await app.queueOffline();

    const edit = submitWrite(buildMovement(5), id);

    await expect(edit).rejects.toMatchObject({ code: 'idempotency_key_reused' });
    expect(getWrites()).toEqual([]);
  });

  test("waits for the original's request in flight, also under an alias of its record", async () => {
    await saveRecordIdAlias('generated', 'lager');
    const releaseReply = app.holdReply(MOVEMENTS);
    void submitWrite(buildMovement(59, 'generated'));
    await jest.advanceTimersByTimeAsync(1500);

    const edit = submitWrite(buildMovement(5), getWrites()[0].id).catch((error) => error);
    await releaseReply(APPLIED);

    expect(await edit).toMatchObject({ code: 'idempotency_key_reused' });
    expect(app.getSentQuantities()).toEqual([59]);
  });

  test("gives a new item's name to its dependents", async () => {
    const creation = buildRequest('createItem', 'lager');
    await app.queueOffline(creation, buildMovement(1));

    await submitWrite({ ...creation, recordLabel: 'Stout' }, getWrites()[0].id);

    expect(getWrites().map((write) => write.recordLabel)).toEqual(['Stout', 'Stout']);
  });
});

describe('a discard of a waiting write', () => {
  test('deletes one that was never attempted', async () => {
    await app.queueOffline(buildMovement(1), buildMovement(59));

    const outcome = await discardWrite(getWrites()[1]);

    expect(outcome).toBe('discarded');
    expect(getWrites()).toMatchObject([{ body: { quantity: 1 } }]);
  });

  test('reports that an attempted one may be applied, and invalidates the caches', async () => {
    await app.queueOffline(buildMovement(59));
    queryClient.setQueryData(['item', 'lager'], { quantity: 100 });

    const outcome = await discardWrite(getWrites()[0]);

    expect(outcome).toBe('mayBeApplied');
    expect(queryClient.getQueryState(['item', 'lager'])?.isInvalidated).toBe(true);
  });

  test('reports one whose request in flight was applied', async () => {
    const releaseReply = app.holdReply(MOVEMENTS);
    void submitWrite(buildMovement(59));
    await jest.advanceTimersByTimeAsync(1500);

    const discarding = discardWrite(getWrites()[0]);
    await releaseReply(APPLIED);

    expect(await discarding).toBe('applied');
  });
});
