import type { MovementCreateRequest } from '../../../services/api';
import type { WriteRequest } from '../../../services/offline';
import type { Draft, DraftLine, DraftLocator } from './draft';

export type SubmittedDraft = Draft & { submittedAt: string };

interface LineWrite {
  id: string;
  occurredAt: string;
  request: WriteRequest<'createMovement'>;
}

/** One movement per line. The result depends on the stored draft alone, so a repeat is identical. */
export function buildLineWrites(
  { kind, outletId }: DraftLocator,
  { lines, details, submittedAt }: SubmittedDraft,
): LineWrite[] {
  const note = details.note.trim() || null;

  function buildBody({ quantity }: DraftLine): MovementCreateRequest {
    return kind === 'stockTake'
      ? { type: 'correction', reason: 'count', countedQuantity: quantity, note }
      : { type: kind === 'stockIn' ? 'in' : 'out', reason: details.reason, quantity, note };
  }

  return lines.map((line) => ({
    id: line.id,
    occurredAt: kind === 'stockTake' ? line.enteredAt : submittedAt,
    request: {
      kind: 'createMovement',
      recordId: line.itemId,
      recordLabel: line.itemName,
      outletId,
      body: buildBody(line),
    },
  }));
}
