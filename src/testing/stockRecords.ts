import type { Item, Movement } from '../services/api';
import { BANGSAR, WORKER } from './records';

export function buildItem(fields: Partial<Item> = {}): Item {
  return {
    id: 'item-tiger',
    productId: 'product-tiger',
    outletId: BANGSAR.id,
    name: 'Tiger Beer',
    category: 'beer',
    unit: 'can',
    barcode: null,
    packSize: null,
    photoUrl: null,
    thumbnailUrl: null,
    quantity: 10,
    lowThreshold: 5,
    archived: false,
    lastCountedAt: null,
    updatedAt: '2026-01-05T04:00:00Z',
    ...fields,
  };
}

export function buildMovement(fields: Partial<Movement> = {}): Movement {
  return {
    id: 'movement-1',
    itemId: 'item-tiger',
    outletId: BANGSAR.id,
    type: 'out',
    reason: 'sale',
    quantity: 1,
    quantityDelta: -1,
    resultingQty: 9,
    note: null,
    staffId: WORKER.id,
    staffName: WORKER.displayName,
    occurredAt: '2026-01-05T04:00:00Z',
    localDate: '2026-01-05',
    createdAt: '2026-01-05T04:00:00Z',
    reversalOfId: null,
    transferId: null,
    reversed: false,
    reversible: true,
    lateOffset: false,
    ...fields,
  };
}
