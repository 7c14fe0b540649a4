import { ApiError } from '../api';
import { failWrite } from './failedWrites';
import { postWrite } from './postWrite';
import { markQueriesStale } from './queryClient';
import { saveWrites, showWrites } from './queueStorage';
import { acknowledgeWrite, isOwnerSignedIn, type SendContext } from './responses';
import { claimWaitingForm } from './waitingForms';
import type { QueuedWrite, WriteKind, WriteResponse } from './writes';

/** `confirmed`: applied while its form waited. `settled`: applied later, or rejected. */
export type SendOutcome = 'confirmed' | 'settled' | 'retry';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Makes one attempt to send `write`, and records the outcome. The caller holds the record's lock. */
export async function sendWrite(write: QueuedWrite, context: SendContext): Promise<SendOutcome> {
  const sentWrite = { ...write, wasSent: true };
  if (!write.wasSent) await saveProgress(sentWrite, context);
  if (!isOwnerSignedIn(write)) return 'retry';

  let response: WriteResponse<WriteKind>;
  try {
    response = await postWrite(sentWrite);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return isRejection(error)
      ? handleRejection(sentWrite, error, context)
      : handleTransientError(sentWrite, error, context);
  }

  await acknowledgeWrite(sentWrite, response, context);
  const form = claimWaitingForm(write.id);
  form?.answer({ status: 'applied' });
  return form ? 'confirmed' : 'settled';
}

/** Whether the server decided against the request, as opposed to an attempt that may be repeated. */
export function isRejection({ code, status }: ApiError): boolean {
  if (code === 'network' || status === null) return false;
  return status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

async function handleRejection(
  write: QueuedWrite,
  error: ApiError,
  { crashReporter }: SendContext,
): Promise<SendOutcome> {
  markQueriesStale();
  const form = claimWaitingForm(write.id);
  if (!form) {
    await failWrite(write, error);
    crashReporter.reportFailedSync({ kind: write.kind, code: error.code });
    return 'settled';
  }

  try {
    await form.rollBack();
  } catch (storageError) {
    // The write is still stored, so the form must not invite the user to enter it again.
    form.answer({ status: 'pending' });
    throw storageError;
  }
  form.answer({ status: 'rejected', error });
  return 'settled';
}

async function handleTransientError(
  write: QueuedWrite,
  error: ApiError,
  context: SendContext,
): Promise<SendOutcome> {
  claimWaitingForm(write.id)?.answer({ status: 'pending' });
  if ((error.status ?? 0) >= 500) {
    await saveProgress({ ...write, serverErrorCount: write.serverErrorCount + 1 }, context);
  }
  return 'retry';
}

/** Keeps the change in memory when the disk is full, since sending is what frees it. */
async function saveProgress(write: QueuedWrite, { crashReporter }: SendContext): Promise<void> {
  await saveWrites([write]).catch((error: unknown) => {
    crashReporter.reportError(error);
    showWrites([write]);
  });
}
