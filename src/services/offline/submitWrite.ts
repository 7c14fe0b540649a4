import { randomUUID } from 'expo-crypto';

import { getIsOnline } from '../../stores/connectivity';
import { getSession } from '../../stores/session';
import { ApiError } from '../api';
import { stampOccurrence } from './clock';
import { retryDependents } from './failedWrites';
import { deleteWrites, findWrite, resolveRecordId, saveWrites, takeSequence } from './queueStorage';
import { waitForAnswer } from './waitingForms';
import { WRITE_FORMAT_VERSION, type QueuedWrite, type WriteRequest } from './writes';

export interface SubmitResult {
  isPending: boolean;
  /** Differs from the request's when a registration found an existing customer. */
  recordId: string;
}

/**
 * Stores a form's write for the sender, and waits briefly for the answer when online.
 * Throws an `ApiError` when the write could not be stored or was rejected in that time.
 *
 * `failedWriteId` names a write in Failed sync that this one corrects. The correction keeps that
 * write's key, time and position, so that the two can never both be applied.
 */
export async function submitWrite(
  request: WriteRequest,
  failedWriteId?: string,
): Promise<SubmitResult> {
  const failedWrite = findWrite(failedWriteId);
  const write = buildWrite(request, failedWrite);
  await storeWrites([write]);

  const answer = getIsOnline() ? await waitForAnswer(write.id) : ({ status: 'pending' } as const);
  if (answer.status === 'rejected') {
    await (failedWrite ? saveWrites([failedWrite]) : deleteWrites([write]));
    throw answer.error;
  }
  if (failedWrite) await retryDependents(write);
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

function buildWrite(
  request: WriteRequest,
  identity?: { id: string; occurredAt: string; sequence?: number },
): QueuedWrite {
  const session = getSession();
  if (!session) throw new ApiError('not_authenticated');
  return {
    ...request,
    version: WRITE_FORMAT_VERSION,
    id: identity?.id ?? randomUUID(),
    sequence: identity?.sequence ?? takeSequence(),
    occurredAt: identity?.occurredAt ?? stampOccurrence(),
    ownerId: session.profile.id,
    authorName: session.profile.displayName,
    wasSent: false,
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
