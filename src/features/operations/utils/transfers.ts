import type { IconName } from '../../../components/shared';
import { i18n } from '../../../i18n';
import type {
  StaffProfile,
  Transfer,
  TransferLine,
  TransferLineReceiptRequest,
} from '../../../services/api';
import type { Tone } from '../../../theme';
import { parseWholeNumber } from '../../../utils/numbers';

interface StatusLook {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** The transfer's status as the outlet `outletId` sees it. */
export function describeStatus(transfer: Transfer, outletId?: string | null): StatusLook {
  const { status, missingQuantity, toOutletId } = transfer;
  if (missingQuantity > 0) {
    const label = i18n.t('operations.transfers.missing', { count: missingQuantity });
    return { label, icon: 'alert', tone: 'danger' };
  }
  const label = i18n.t(`operations.transfers.status.${status}`);
  if (status === 'received') return { label, icon: 'check', tone: 'success' };
  if (status === 'cancelled') return { label, icon: 'close', tone: 'neutral' };
  return toOutletId === outletId
    ? { label: i18n.t('operations.transfers.status.incoming'), icon: 'truck', tone: 'primary' }
    : { label, icon: 'truck', tone: 'purple' };
}

/** Names the other outlet, or both when `outletId` is neither side. */
export function describeRoute(transfer: Transfer, outletId?: string | null): string {
  const { fromOutletName: from, toOutletName: to } = transfer;
  if (outletId === transfer.toOutletId) return i18n.t('operations.transfers.from', { name: from });
  if (outletId === transfer.fromOutletId) return i18n.t('operations.transfers.to', { name: to });
  return i18n.t('operations.transfers.route', { from, to });
}

/** A worker acts only for their own side, and an admin for both. */
export function getAllowedSteps(
  transfer: Transfer,
  profile: StaffProfile | undefined,
): { canReceive: boolean; canCancel: boolean } {
  const canActFor = (outletId: string) =>
    transfer.status === 'sent' && (profile?.role === 'admin' || profile?.outletId === outletId);
  return {
    canReceive: canActFor(transfer.toOutletId),
    canCancel: canActFor(transfer.fromOutletId),
  };
}

/** Null unless `text` is a whole number from 0 to the quantity sent. Blank is not 0. */
export function parseReceivedQuantity(line: TransferLine, text: string): number | null {
  const quantity = parseWholeNumber(text);
  return quantity !== null && quantity <= line.quantity ? quantity : null;
}

/** `texts` holds each line's input under its id. Returns null if any of them is invalid. */
export function buildReceipt(
  transferLines: TransferLine[],
  texts: Record<string, string>,
): { lines: TransferLineReceiptRequest[]; missingQuantity: number } | null {
  const lines: TransferLineReceiptRequest[] = [];
  let missingQuantity = 0;
  for (const line of transferLines) {
    const receivedQuantity = parseReceivedQuantity(line, texts[line.id] ?? '');
    if (receivedQuantity === null) return null;
    lines.push({ id: line.id, receivedQuantity });
    missingQuantity += line.quantity - receivedQuantity;
  }
  return { lines, missingQuantity };
}
