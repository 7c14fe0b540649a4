/** Moves an acknowledged write from the queue into the caches, so that it always counts once. */
import { getSession } from '../../stores/session';
import type { CrashReporter } from '../device';
import { markQueriesStale } from './queryClient';
import { flushQueryCache, scheduleCacheFlush } from './queryPersistence';
import {
  getAcknowledgedWrites,
  hideWrites,
  markAcknowledged,
  saveRecordIdAlias,
  storeAcknowledgement,
} from './queueStorage';
import type { QueuedWrite, ResponseHandlers, WriteKind, WriteResponse } from './writes';

export interface SendContext {
  responseHandlers: ResponseHandlers;
  crashReporter: CrashReporter;
}

export function isOwnerSignedIn(write: { ownerId: string }): boolean {
  return getSession()?.profile.id === write.ownerId;
}

export async function acknowledgeWrite(
  write: QueuedWrite,
  response: WriteResponse<WriteKind>,
  context: SendContext,
): Promise<void> {
  if ('id' in response && response.id !== write.recordId) {
    await saveRecordIdAlias(write.recordId, response.id);
  }
  // A full disk must not stop the queue, since sending is what frees it.
  const storedWrite = await storeAcknowledgement(write, response).catch(
    context.crashReporter.reportError,
  );

  // These run in one tick, so that no render counts the write twice or not at all.
  hideWrites([write]);
  applyResponse(write, response, context);
  markAcknowledged(storedWrite ?? write);
  markQueriesStale();

  if (storedWrite && isOwnerSignedIn(write)) scheduleCacheFlush();
  else await flushQueryCache().catch(context.crashReporter.reportError);
}

/** Applies the responses that the restored caches may lack, because the app was killed early. */
export function replayResponses(context: SendContext): void {
  const writes = getAcknowledgedWrites();
  if (writes.length === 0) return;
  for (const { response, ...write } of writes)
    if (response) applyResponse(write, response, context);
  markQueriesStale();
  scheduleCacheFlush();
}

function applyResponse<Kind extends WriteKind>(
  write: QueuedWrite<Kind>,
  response: WriteResponse<Kind>,
  { responseHandlers, crashReporter }: SendContext,
): void {
  if (!isOwnerSignedIn(write)) return;
  const handleResponse: ResponseHandlers[Kind] = responseHandlers[write.kind];
  try {
    handleResponse(response, write);
  } catch (error) {
    // The server has applied the write, whatever became of the caches.
    crashReporter.reportError(error);
  }
}
