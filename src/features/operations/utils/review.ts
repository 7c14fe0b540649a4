import type { Item } from '../../../services/api';
import type { QueuedWrite } from '../../../services/offline';
import type { DraftKind, DraftLine } from './draft';
import { DRAFT_KINDS } from './draftKinds';

type ReviewedItem = Pick<Item, 'quantity' | 'updatedAt'>;

export interface LineEffect {
  /** The signed change to the item's stock. For a count, counted minus expected. */
  difference: number;
  /** The net movement since a count was entered, which saving keeps. 0 for the other kinds. */
  changeSinceCount: number;
  stockAfter: number;
}

/** What saving `line` does. `item.quantity` includes `itemWrites`, the item's waiting writes. */
export function computeLineEffect(
  kind: DraftKind,
  line: DraftLine,
  item: ReviewedItem,
  itemWrites: Pick<QueuedWrite, 'occurredAt'>[],
): LineEffect {
  const { sign } = DRAFT_KINDS[kind];
  if (sign !== null) {
    const difference = sign * line.quantity;
    return { difference, changeSinceCount: 0, stockAfter: item.quantity + difference };
  }

  // If nothing happened after the entry, a different quantity means that `stockAtEntry` was stale.
  const changeTimes = [item.updatedAt, ...itemWrites.map((write) => write.occurredAt)];
  const hasChanged = changeTimes.some((time) => Date.parse(time) > Date.parse(line.enteredAt));
  const expected = hasChanged ? line.stockAtEntry : item.quantity;
  const changeSinceCount = item.quantity - expected;
  return {
    difference: line.quantity - expected,
    changeSinceCount,
    stockAfter: line.quantity + changeSinceCount,
  };
}
