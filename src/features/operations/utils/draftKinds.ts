import type { IconName } from '../../../components/shared';
import type { Tone } from '../../../theme';
import type { DraftKind, DraftLine } from './draft';

interface DraftKindTraits {
  icon: IconName;
  tone: Tone;
  /** The sign of a line's effect on the outlet's stock. A count replaces the stock instead. */
  sign: 1 | -1 | null;
}

export const DRAFT_KINDS: Record<DraftKind, DraftKindTraits> = {
  stockIn: { icon: 'truck-delivery', tone: 'success', sign: 1 },
  stockOut: { icon: 'tray-arrow-up', tone: 'danger', sign: -1 },
  stockTake: { icon: 'clipboard-check', tone: 'primary', sign: null },
  transfer: { icon: 'swap-horizontal', tone: 'purple', sign: -1 },
};

/** The item's stock once a line of `quantity` units, entered now, is saved. */
export function computeStockAfter(kind: DraftKind, stock: number, quantity: number): number {
  const { sign } = DRAFT_KINDS[kind];
  return sign === null ? quantity : stock + sign * quantity;
}

/**
 * The text that a line's field opens with. A count is dated when it is entered, so one that the
 * stock has moved on from opens blank: confirming it again would undo the sales made since.
 */
export function getInitialQuantity(
  kind: DraftKind,
  line: DraftLine | undefined,
  stock: number,
): string {
  if (kind !== 'stockTake') return String(line?.quantity ?? 1);
  return line?.stockAtEntry === stock ? String(line.quantity) : '';
}
