import type { IconName } from '../../../components/shared';
import { i18n } from '../../../i18n';
import type { Movement, MovementReason, MovementType } from '../../../services/api';
import type { QueuedWrite } from '../../../services/offline';
import type { Tone } from '../../../theme';
import { toLocalDate } from '../../../utils/calendar';
import { formatTime } from '../../../utils/dateFormat';
import { formatSignedInteger } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import type { PendingStep } from './pendingStock';

export type HistoryEntry = Movement & { isPending?: boolean };

export const MOVEMENT_APPEARANCES: Record<MovementType, { icon: IconName; tone: Tone }> = {
  in: { icon: 'arrow-down', tone: 'success' },
  out: { icon: 'arrow-up', tone: 'danger' },
  correction: { icon: 'clipboard-check', tone: 'primary' },
};

/** The first reason of each type is its default. */
export const REASONS_BY_TYPE: Record<MovementType, [MovementReason, ...MovementReason[]]> = {
  in: ['delivery', 'transfer', 'other'],
  out: ['sale', 'damage', 'transfer', 'other'],
  correction: ['count'],
};

export function canReverse(
  entry: HistoryEntry,
  { isAdmin, today }: { isAdmin: boolean; today: string },
): boolean {
  return entry.reversible && !entry.reversed && (isAdmin || entry.localDate === today);
}

/** `Out 6 · Sale` */
export function formatMovementTitle(movement: Movement): string {
  return joinDetails(formatMovementAction(movement), formatMovementReason(movement));
}

/** The row for a screen reader: `Out 6, result 4 · Sale · 11:40 am · Siti` */
export function formatMovementLabel(entry: HistoryEntry): string {
  const action = formatMovementAction(entry);
  // A correction's action has no number.
  const hasDelta = entry.type === 'correction';
  return joinDetails(
    i18n.t('stock.history.summary', {
      action: hasDelta ? `${action} ${formatSignedInteger(entry.quantityDelta)}` : action,
      quantity: entry.resultingQty,
    }),
    formatMovementReason(entry),
    formatMovementDetails(entry),
    formatMovementNote(entry),
    entry.isPending && i18n.t('common.pending'),
    entry.reversed && i18n.t('stock.badges.reversed'),
  );
}

function formatMovementAction({ type, quantity, reversalOfId }: Movement): string {
  const reversalKey = type === 'in' ? 'reversalOfIn' : 'reversalOfOut';
  return i18n.t(`stock.history.${reversalOfId ? reversalKey : type}`, { quantity });
}

function formatMovementReason({ reason, reversalOfId }: Movement): string | null {
  return reversalOfId ? null : i18n.t(`stock.reasons.${reason}`);
}

/** `11:40 am · Siti` */
export function formatMovementDetails(movement: Movement): string {
  return joinDetails(formatTime(movement.occurredAt), movement.staffName);
}

export function formatMovementNote({
  note,
  lateOffset,
  transferId,
  reversalOfId,
  type,
}: Movement): string | null {
  if (lateOffset) return i18n.t('stock.history.lateOffset');
  if (!transferId || !note || reversalOfId) return note;
  return i18n.t(`stock.history.${type === 'in' ? 'transferFrom' : 'transferTo'}`, { outlet: note });
}

export function describeEarlierCount(quantity: number, countedAt: string): string {
  return i18n.t('operations.line.lastCount', { count: quantity, time: formatTime(countedAt) });
}

export function buildPendingEntry({
  write,
  quantityDelta,
  resultingQty,
}: PendingStep): HistoryEntry {
  return {
    id: write.id,
    itemId: write.recordId,
    outletId: write.outletId,
    type: write.body.type,
    reason: write.body.reason,
    quantity: Math.abs(quantityDelta),
    quantityDelta,
    resultingQty,
    note: write.body.note ?? null,
    staffId: write.ownerId,
    staffName: write.authorName,
    occurredAt: write.occurredAt,
    localDate: toLocalDate(write.occurredAt),
    createdAt: write.occurredAt,
    reversalOfId: null,
    transferId: null,
    reversed: false,
    reversible: false,
    lateOffset: false,
    isPending: true,
  };
}

/** The stock-in that the server records for a new item's opening quantity. */
export function buildOpeningEntry(creation: QueuedWrite<'createItem'>): HistoryEntry {
  const quantity = creation.body.openingQuantity;
  return buildPendingEntry({
    write: { ...creation, kind: 'createMovement', body: { type: 'in', reason: 'other', quantity } },
    quantityDelta: quantity,
    resultingQty: quantity,
  });
}

/** `quantity` is the amount of a stock-in or stock-out, or the counted value of a correction. */
export function calculateResultingQuantity(
  currentQuantity: number,
  type: MovementType,
  quantity: number,
): number {
  if (type === 'correction') return quantity;
  return type === 'in' ? currentQuantity + quantity : currentQuantity - quantity;
}
