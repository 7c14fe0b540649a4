/** Predicts the server: a quantity is the latest count plus the movements that occurred after it. */
import type { Item, Movement } from '../../../services/api';
import type { QueuedWrite } from '../../../services/offline';
import { normalizeBarcode, sortByName, type StockItem } from './items';

export type MovementWrite = QueuedWrite<'createMovement'>;

type DatedDelta = Pick<Movement, 'occurredAt' | 'quantityDelta'>;

export interface PendingStep {
  write: MovementWrite;
  quantityDelta: number;
  resultingQty: number;
}

/**
 * Applies the `writes` of one item in sending order.
 * `recordedMovements` are those already in `item.quantity`; a backdated count keeps the later ones.
 */
export function replayWrites(
  item: Item,
  writes: MovementWrite[],
  recordedMovements: DatedDelta[],
): { item: StockItem; steps: PendingStep[] } {
  let { quantity, lastCountedAt } = item;
  const deltas = [...recordedMovements];

  const steps = writes.map((write) => {
    const { body, occurredAt } = write;
    const isCount = body.type === 'correction';
    const quantityDelta = isCount
      ? (body.countedQuantity ?? 0) + sumDeltasAfter(deltas, occurredAt) - quantity
      : (body.quantity ?? 0) * (body.type === 'in' ? 1 : -1);
    const isCovered = isCoveredByCount(occurredAt, lastCountedAt);

    // The server offsets a write that a count covers, and rejects one that goes below zero.
    if (!isCovered && quantity + quantityDelta >= 0) {
      quantity += quantityDelta;
      deltas.push({ occurredAt, quantityDelta });
      if (isCount) lastCountedAt = occurredAt;
    }
    return {
      write,
      quantityDelta: isCount && isCovered ? 0 : quantityDelta,
      resultingQty: quantity,
    };
  });
  return { item: { ...item, quantity, lastCountedAt, isPending: true }, steps };
}

export function isCoveredByCount(occurredAt: string, lastCountedAt: string | null): boolean {
  return lastCountedAt !== null && Date.parse(occurredAt) <= Date.parse(lastCountedAt);
}

/** Adds the items that wait to be created. The server may already list one whose reply was lost. */
export function addPendingItems(items: Item[], writes: QueuedWrite<'createItem'>[]): StockItem[] {
  const newWrites = writes.filter((write) => !items.some(({ id }) => id === write.recordId));
  return newWrites.length === 0
    ? items
    : sortByName([...items, ...newWrites.map(buildPendingItem)]);
}

/** Items without a waiting write keep their identity, so that their rows do not render again. */
export function applyPendingMovements(
  items: StockItem[],
  writes: MovementWrite[],
  getRecordedMovements: (itemId: string) => DatedDelta[],
): StockItem[] {
  const pendingItemIds = new Set(writes.map((write) => write.recordId));
  return items.map((item) => {
    if (!pendingItemIds.has(item.id)) return item;
    const itemWrites = writes.filter((write) => write.recordId === item.id);
    return replayWrites(item, itemWrites, getRecordedMovements(item.id)).item;
  });
}

function buildPendingItem({ recordId, body, occurredAt }: QueuedWrite<'createItem'>): StockItem {
  return {
    id: recordId,
    productId: recordId,
    outletId: body.outletId,
    name: body.name,
    category: body.category,
    unit: body.unit,
    barcode: normalizeBarcode(body.barcode ?? '') || null,
    packSize: body.packSize ?? null,
    photoUrl: null,
    thumbnailUrl: null,
    quantity: body.openingQuantity,
    lowThreshold: body.lowThreshold ?? 0,
    archived: false,
    lastCountedAt: null,
    updatedAt: occurredAt,
    isPending: true,
  };
}

function sumDeltasAfter(deltas: DatedDelta[], instant: string): number {
  return deltas
    .filter(({ occurredAt }) => Date.parse(occurredAt) > Date.parse(instant))
    .reduce((total, { quantityDelta }) => total + quantityDelta, 0);
}
