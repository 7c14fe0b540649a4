/** Moves writes into and out of Failed sync. A creation takes the writes that depend on it along. */
import type { ErrorDescription, MovementCreateRequest, StaffProfile } from '../api';
import { stampOccurrence } from './clock';
import { deleteWrites, findWrite, getWrites, saveRecordIdAlias, saveWrites } from './queueStorage';
import { lockRecords } from './recordLocks';
import { findDependents, type QueuedWrite } from './writes';

/** After this many server errors, the user may move a waiting write to Failed sync. */
export const MAX_SERVER_ERROR_COUNT = 5;

const DEPENDENCY_FAILURE: ErrorDescription = { code: 'dependency_failed', details: {} };

/** The caller holds the record's lock. */
export async function failWrite(
  write: QueuedWrite,
  { code, details }: ErrorDescription,
): Promise<void> {
  const dependents = findDependents(write, getWrites());
  await saveWrites([
    { ...write, failure: { code, details } },
    ...dependents.map((dependent) => ({ ...dependent, failure: DEPENDENCY_FAILURE })),
  ]);
}

/** Moves a write that keeps getting server errors to Failed sync, so that later ones are sent. */
export function abandonWrite(write: QueuedWrite): Promise<void> {
  return changeWrite(write, (current) => failWrite(current, { code: 'server_error', details: {} }));
}

export function retryWrite(write: QueuedWrite): Promise<void> {
  return changeWrite(write, (current) =>
    saveWrites([current, ...findDependents(current, getWrites())].map(clearFailure)),
  );
}

/** Sends a write that is too old for the server as if it occurred now. Its key stays the same. */
export function redateWrite(write: QueuedWrite): Promise<void> {
  return changeWrite(write, (current) => {
    const redatedWrite = { ...current, occurredAt: stampOccurrence() };
    return saveWrites([redatedWrite, ...findDependents(current, getWrites())].map(clearFailure));
  });
}

/** Drops a correction whose original was applied after all, and sends its dependents. */
export function dropCorrection(write: QueuedWrite): Promise<void> {
  return changeWrite(write, async (current) => {
    await saveWrites(findDependents(current, getWrites()).map(clearFailure));
    await deleteWrites([current]);
  });
}

/**
 * Sends the dependents of a creation to the item `existingId` instead. `openingMovement` takes the
 * creation's key, time and position; without one, the creation is dropped.
 */
export function redirectDependents(
  write: QueuedWrite<'createItem'>,
  existingId: string,
  openingMovement?: MovementCreateRequest,
): Promise<void> {
  return changeWrite(write, async (current) => {
    const writes = findDependents(current, getWrites());
    if (openingMovement) writes.push({ ...current, kind: 'createMovement', body: openingMovement });
    await saveRecordIdAlias(current.recordId, existingId);
    await saveWrites(writes.map(clearFailure));
    if (!openingMovement) await deleteWrites([current]);
  });
}

/** Lets `admin` send writes that other people left on this phone. */
export function takeOverWrites(writes: QueuedWrite[], admin: StaffProfile): Promise<void> {
  // The server records a write under the account that sends it.
  const owner = { ownerId: admin.id, authorName: admin.displayName };
  return changeWrites(writes, (current) =>
    saveWrites(current.map((write) => ({ ...write, ...owner }))),
  );
}

export function discardWrites(writes: QueuedWrite[]): Promise<void> {
  return changeWrites(writes, deleteWrites);
}

export function clearFailure(write: QueuedWrite): QueuedWrite {
  return { ...write, failure: null, serverErrorCount: 0 };
}

/** A screen's copy of a write may be out of date, so `change` gets those that are still queued. */
function changeWrites(
  writes: QueuedWrite[],
  change: (currentWrites: QueuedWrite[]) => Promise<void>,
): Promise<void> {
  const recordIds = writes.map((write) => write.recordId);
  return lockRecords(recordIds, () => change(writes.flatMap(({ id }) => findWrite(id) ?? [])));
}

function changeWrite(
  write: QueuedWrite,
  change: (currentWrite: QueuedWrite) => Promise<void>,
): Promise<void> {
  return changeWrites([write], async ([current]) => current && change(current));
}
