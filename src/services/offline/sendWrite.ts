import { getSession } from '../../stores/session';
import { ApiError } from '../api';
import type { CrashReporter } from '../device';
import { failWrite } from './failedWrites';
import { postWrite } from './postWrite';
import { markQueriesStale } from './queryClient';
import { flushQueryCache } from './queryPersistence';
import { deleteWrites, findWrite, hideWrites, saveRecordIdAlias, saveWrites } from './queueStorage';
import { claimWaitingForm } from './waitingForms';
import type { QueuedWrite, ResponseHandlers, WriteKind, WriteResponse } from './writes';

export interface SendContext {
  responseHandlers: ResponseHandlers;
  crashReporter: CrashReporter;
}

/** `confirmed`: applied while its form waited. `settled`: applied later, or rejected. */
export type SendOutcome = 'confirmed' | 'settled' | 'retry';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Makes one attempt to send `write`, and records the outcome in the queue. */
export async function sendWrite(write: QueuedWrite, context: SendContext): Promise<SendOutcome> {
  const sentWrite = { ...write, wasSent: true };
  if (!write.wasSent) await saveWrites([sentWrite]);
  if (!isOwnerSignedIn(write)) return 'retry';

  let response: WriteResponse<WriteKind>;
  try {
    response = await postWrite(sentWrite);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return isRejection(error)
      ? handleRejection(sentWrite, error, context)
      : handleTransientError(sentWrite, error);
  }
  return handleSuccess(sentWrite, response, context);
}

function isOwnerSignedIn(write: QueuedWrite): boolean {
  return getSession()?.profile.id === write.ownerId;
}

function isRejection({ code, status }: ApiError): boolean {
  if (code === 'network' || status === null) return false;
  return status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

async function handleSuccess(
  write: QueuedWrite,
  response: WriteResponse<WriteKind>,
  context: SendContext,
): Promise<SendOutcome> {
  if ('id' in response && response.id !== write.recordId) {
    await saveRecordIdAlias(write.recordId, response.id);
  }

  // These two run in one tick, so that no render counts the write twice or not at all.
  hideWrites([write]);
  if (isOwnerSignedIn(write)) applyResponse(write, response, context);
  markQueriesStale();

  const answerForm = claimWaitingForm(write.id);
  answerForm?.({ status: 'applied' });
  await flushQueryCache();
  await deleteWrites([write]);
  return answerForm ? 'confirmed' : 'settled';
}

function applyResponse<Kind extends WriteKind>(
  write: QueuedWrite<Kind>,
  response: WriteResponse<Kind>,
  { responseHandlers }: SendContext,
): void {
  const handleResponse: ResponseHandlers[Kind] = responseHandlers[write.kind];
  handleResponse(response, write);
}

async function handleRejection(
  write: QueuedWrite,
  error: ApiError,
  { crashReporter }: SendContext,
): Promise<SendOutcome> {
  const answerForm = claimWaitingForm(write.id);
  markQueriesStale();
  if (answerForm) {
    // The form shows the error and removes the stored write.
    hideWrites([write]);
    answerForm({ status: 'rejected', error });
    return 'settled';
  }
  await failWrite(write, error);
  crashReporter.reportFailedSync({ kind: write.kind, code: error.code });
  return 'settled';
}

async function handleTransientError(write: QueuedWrite, error: ApiError): Promise<SendOutcome> {
  claimWaitingForm(write.id)?.({ status: 'pending' });
  // The user may have moved or discarded the write during the request.
  const currentWrite = findWrite(write.id);
  if (currentWrite && (error.status ?? 0) >= 500) {
    await saveWrites([{ ...currentWrite, serverErrorCount: currentWrite.serverErrorCount + 1 }]);
  }
  return 'retry';
}
