/** Set FAULT_SEED to run another sequence of writes and faults. */
import * as sdk from '../../src/services/api/generated';
import { createApiClient } from '../support/apiClient';
import { Arrange } from '../support/arrange';
import { startServer } from '../support/server';
import { ADMIN } from '../support/staff';
import { createTemplateDatabase } from '../support/templateDatabase';
import { FaultyPhone } from './faultyPhone';
import { Workload } from './workload';

const SEED = process.env.FAULT_SEED ?? '1';
const WRITE_COUNT = 1000;
const TIMEOUT_MS = 600_000;

const submissions = [];
let dropDatabases, server, client, outlet, phone, workload, failedLabels;

function getLabels(predicate) {
  return submissions.filter(predicate).map(({ label }) => label);
}

async function submitWrites() {
  for (let index = 0; phone.storedLabels.size < WRITE_COUNT; index += 1) {
    // The first 30 of every 100 writes are made offline, so that a long queue builds up.
    phone.isOffline = index % 100 < 30;
    const { startCount } = phone;
    const label = `write ${index}`;
    const request = workload.generateRequest(label);
    const formOutcome = await phone.submit(request);
    const isStored = phone.storedLabels.has(label);
    const isValid = isStored && workload.applyRequest(request);
    submissions.push({ label, formOutcome, isStored, isValid });

    await phone.openApp();
    if (phone.startCount !== startCount) workload.forgetDuplicateIds();
  }
  phone.isOffline = false;
}

async function readLedger(listRows, path, toLedgerRow) {
  const { data } = await listRows({ client, path, query: { limit: 200 } });
  return data.results.map(toLedgerRow).reverse();
}

beforeAll(async () => {
  dropDatabases = createTemplateDatabase();
  server = await startServer();
  client = await createApiClient(server.origin, ADMIN);
  const arrange = new Arrange(server, client);
  outlet = await arrange.createOutlet();
  const { email, password } = await arrange.createWorker(outlet);
  phone = new FaultyPhone(server.origin, { email, password }, SEED);
  workload = new Workload(outlet.id, SEED);

  await submitWrites();
  await phone.drainQueue();
  // What Failed sync holds is then read from the disk.
  phone.kill();
  failedLabels = (await phone.drainQueue()).map((write) => write.recordLabel);
}, TIMEOUT_MS);

afterAll(async () => {
  phone?.kill();
  await server?.stop();
  dropDatabases?.();
}, TIMEOUT_MS);

describe('1,000 mixed writes under faults', () => {
  test('meet every kind of fault', () => {
    expect([...phone.faultCounts.keys()].sort()).toEqual([
      'diskError',
      'droppedRequest',
      'errorAfterCommit',
      'errorBeforeCommit',
      'killAfterCommit',
      'killAfterDiskAccess',
      'killBeforeDiskAccess',
      'lostReply',
      'revokedToken',
    ]);
  });

  test('are on the disk when their form says saved, and not when it says not stored', () => {
    expect(getLabels(({ formOutcome, isStored }) => formOutcome === 'saved' && !isStored)).toEqual(
      [],
    );
    expect(
      getLabels(({ formOutcome, isStored }) => formOutcome === 'notStored' && isStored),
    ).toEqual([]);
  });

  test('are applied in the order of entry', () => {
    expect([...phone.appliedLabels]).toEqual(getLabels(({ isValid }) => isValid));
  });

  test('are in Failed sync when the server refused them after their form closed', () => {
    // A write whose form was killed may have been rolled back just before.
    const interruptedLabels = getLabels(
      ({ formOutcome, isValid }) => formOutcome === 'interrupted' && !isValid,
    );

    expect(failedLabels.filter((label) => !interruptedLabels.includes(label))).toEqual(
      getLabels(({ formOutcome, isValid }) => formOutcome === 'saved' && !isValid),
    );
    expect(failedLabels.length).toBeGreaterThan(0);
  });

  test("are in each item's ledger exactly once", async () => {
    for (const { id, ledger } of workload.items) {
      const rows = await readLedger(sdk.listMovements, { itemId: id }, (movement) => [
        movement.quantityDelta,
        movement.resultingQty,
      ]);

      expect(rows).toEqual(ledger);
    }
  });

  test("are in each customer's ledger exactly once", async () => {
    for (const { id, ledger } of workload.customers) {
      const rows = await readLedger(sdk.listPointsEntries, { customerId: id }, (entry) => [
        entry.points,
        entry.balanceAfter,
      ]);

      expect(rows).toEqual(ledger);
    }
  });
});
