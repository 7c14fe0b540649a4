import { randomUUID } from 'expo-crypto';

import { getIsOnline } from '../../stores/connectivity';
import { getSession } from '../../stores/session';
import { ApiError } from '../api';
import { stampOccurrence } from './clock';
import { clearFailure } from './failedWrites';
import {
  deleteWrites,
  findWrite,
  getWrites,
  resolveRecordId,
  saveWrites,
  takeSequence,
} from './queueStorage';
import { lockRecords } from './recordLocks';
import { waitForAnswer, type Answer } from './waitingForms';
import {
  findDependents,
  WRITE_FORMAT_VERSION,
  type QueuedWrite,
  type WriteRequest,
} from './writes';

export interface SubmitResult {
  isPending: boolean;
  /** Differs from the request's when a registration found an existing customer. */
  recordId: string;
}

/**
 * Stores a form's write for the sender, and waits briefly for the answer when online.
 * Throws an `ApiError` when the write could not be stored or was rejected in that time.
 *
 * `editedWriteId` names a waiting or failed write that this one replaces. The edit keeps that
 * write's key, time and position, so that the two can never both be applied.
 * With `isRedated` it takes the current time instead. If that write has been acknowledged since,
 * nothing is stored and the error's code is `idempotency_key_reused`.
 */
export async function submitWrite(
  request: WriteRequest,
  editedWriteId?: string,
  { isRedated = false } = {},
): Promise<SubmitResult> {
  const storeTask = () => storeRequest(request, editedWriteId, isRedated);
  // The sender locks the stored `recordId`, which may be an alias of the request's.
  const lockedRecordId = findWrite(editedWriteId)?.recordId ?? request.recordId;
  // Only an edit changes stored writes, so no new write waits for a request in flight.
  const { write, answered } = await (editedWriteId
    ? lockRecords([lockedRecordId], storeTask)
    : storeTask());

  const answer = await answered;
  if (answer.status === 'rejected') throw answer.error;
  return { isPending: answer.status === 'pending', recordId: resolveRecordId(write.recordId) };
}

/**
 * Stores several writes together, without waiting; a rejected one goes to Failed sync.
 * The caller supplies each `id` and `occurredAt`, so that saving a draft twice applies it once.
 */
export async function submitWrites(
  lines: { id: string; occurredAt: string; request: WriteRequest }[],
): Promise<void> {
  const newLines = lines.filter((line) => !findWrite(line.id));
  await storeWrites(newLines.map(({ request, ...identity }) => buildWrite(request, identity)));
}

async function storeRequest(
  request: WriteRequest,
  editedWriteId: string | undefined,
  isRedated: boolean,
): Promise<{ write: QueuedWrite; answered: Promise<Answer> }> {
  const editedWrite = findWrite(editedWriteId);
  if (editedWriteId && !editedWrite) throw new ApiError('idempotency_key_reused');

  const write = buildWrite(request, {
    id: editedWriteId,
    sequence: editedWrite?.sequence,
    occurredAt: isRedated ? undefined : editedWrite?.occurredAt,
    wasSent: editedWrite?.wasSent,
  });
  const dependents = editedWrite ? findDependents(editedWrite, getWrites()) : [];
  const { recordLabel } = request;
  await storeWrites([write, ...dependents.map((other) => clearFailure({ ...other, recordLabel }))]);

  const rollBack = () =>
    editedWrite ? saveWrites([editedWrite, ...dependents]) : deleteWrites([write]);
  // An answer takes a round trip, so it cannot arrive between the store and this call.
  const answered = getIsOnline()
    ? waitForAnswer(write.id, rollBack)
    : Promise.resolve<Answer>({ status: 'pending' });
  return { write, answered };
}

function buildWrite(
  request: WriteRequest,
  identity: Partial<Pick<QueuedWrite, 'id' | 'occurredAt' | 'sequence' | 'wasSent'>>,
): QueuedWrite {
  const session = getSession();
  if (!session) throw new ApiError('not_authenticated');
  return {
    ...request,
    version: WRITE_FORMAT_VERSION,
    id: identity.id ?? randomUUID(),
    sequence: identity.sequence ?? takeSequence(),
    occurredAt: identity.occurredAt ?? stampOccurrence(),
    ownerId: session.profile.id,
    authorName: session.profile.displayName,
    wasSent: identity.wasSent ?? false,
    serverErrorCount: 0,
    failure: null,
  };
}

async function storeWrites(writes: QueuedWrite[]): Promise<void> {
  try {
    await saveWrites(writes);
  } catch (cause) {
    throw new ApiError('storage', { cause });
  }
}
