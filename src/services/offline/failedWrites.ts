/** Moves writes into and out of Failed sync. A creation takes the writes that depend on it along. */
import type { ErrorDescription } from '../api';
import { deleteWrites, getWrites, saveRecordIdAlias, saveWrites } from './queueStorage';
import { findDependents, type QueuedWrite } from './writes';

/** After this many server errors, the user may move a waiting write to Failed sync. */
export const MAX_SERVER_ERROR_COUNT = 5;

const DEPENDENCY_FAILURE: ErrorDescription = { code: 'dependency_failed', details: {} };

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

export async function retryWrite(write: QueuedWrite): Promise<void> {
  await saveWrites([write, ...findFailedDependents(write)].map(clearFailure));
}

export async function retryDependents(write: QueuedWrite): Promise<void> {
  await saveWrites(findFailedDependents(write).map(clearFailure));
}

export async function discardWrite(write: QueuedWrite): Promise<void> {
  await deleteWrites([write, ...findDependents(write, getWrites())]);
}

/** Drops a creation whose record already exists, and sends its dependents to that record. */
export async function redirectDependents(write: QueuedWrite, existingId: string): Promise<void> {
  await saveRecordIdAlias(write.recordId, existingId);
  await retryDependents(write);
  await deleteWrites([write]);
}

/** Lets the admin `ownerId` send writes that other people left on this phone. */
export async function takeOverWrites(writes: QueuedWrite[], ownerId: string): Promise<void> {
  await saveWrites(writes.map((write) => ({ ...write, ownerId })));
}

function findFailedDependents(write: QueuedWrite): QueuedWrite[] {
  return findDependents(write, getWrites()).filter((dependent) => dependent.failure !== null);
}

function clearFailure(write: QueuedWrite): QueuedWrite {
  return { ...write, failure: null, serverErrorCount: 0 };
}
