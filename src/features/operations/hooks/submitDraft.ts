import { api, ApiError } from '../../../services/api';
import {
  isRejection,
  resolveRecordId,
  stampOccurrence,
  submitWrites,
} from '../../../services/offline';
import type { DraftDetails, DraftLocator } from '../utils/draft';
import { buildLineWrites, type SubmittedDraft } from '../utils/draftWrites';
import { clearDraft, updateDraft } from './useDraft';
import { runTransferStep } from './useTransfers';

/** Queues one movement per line. If the app is killed at any step, calling it again is safe. */
export async function queueDraft(locator: DraftLocator, details: DraftDetails): Promise<void> {
  const draft = await lockDraft(locator, details);
  await submitWrites(buildLineWrites(locator, draft));
  await clearDraft(locator);
}

/** Sends the draft as a transfer. The draft stays locked while the outcome is unknown. */
export async function sendDraft(locator: DraftLocator, details: DraftDetails): Promise<void> {
  const draft = await lockDraft(locator, details);
  try {
    await runTransferStep(() =>
      api.sendTransfer({
        headers: { 'Idempotency-Key': draft.id },
        body: {
          fromOutletId: locator.outletId,
          toOutletId: draft.details.toOutletId,
          lines: draft.lines.map(({ itemId, quantity }) => ({
            itemId: resolveRecordId(itemId),
            quantity,
          })),
        },
      }),
    );
  } catch (error) {
    if (error instanceof ApiError && isRejection(error)) {
      await updateDraft(locator, () => ({ ...draft, submittedAt: null }));
    }
    throw error;
  }
  await clearDraft(locator);
}

/** A draft that is already locked keeps the details and the time of its first attempt. */
function lockDraft(locator: DraftLocator, details: DraftDetails): Promise<SubmittedDraft> {
  return updateDraft(locator, ({ submittedAt, ...draft }) =>
    submittedAt ? { ...draft, submittedAt } : { ...draft, details, submittedAt: stampOccurrence() },
  );
}
