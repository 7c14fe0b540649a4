import { useState } from 'react';

import type { QueuedWrite } from '../../../services/offline';
import { addPendingItems, replayWrites } from '../utils/pendingStock';
import { findCachedItem } from './itemQueries';
import { getCachedMovements } from './movementQueries';
import { useStockWrites } from './useStockWrites';

/**
 * The item's quantity at the queue position of `waitingWrite`, which an edit keeps.
 * It is read once, because the cached quantity includes the write as soon as it is acknowledged.
 */
export function useQuantityBeforeWrite(
  itemId: string,
  waitingWrite: QueuedWrite | undefined,
): number | undefined {
  const { creations, movements } = useStockWrites();
  const [quantity] = useState(() => {
    if (!waitingWrite) return undefined;
    const item =
      findCachedItem(itemId) ?? addPendingItems([], creations).find(({ id }) => id === itemId);
    const earlierWrites = movements.filter(
      ({ recordId, sequence }) => recordId === itemId && sequence < waitingWrite.sequence,
    );
    return item && replayWrites(item, earlierWrites, getCachedMovements(itemId)).item.quantity;
  });
  return quantity;
}
