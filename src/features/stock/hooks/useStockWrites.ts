import { useMemo } from 'react';

import { useWaitingWrites } from '../../../hooks/useQueuedWrites';
import type { QueuedWrite } from '../../../services/offline';
import { useWriteQueueStore } from '../../../stores/writeQueue';
import type { MovementWrite } from '../utils/pendingStock';

interface StockWrites {
  creations: QueuedWrite<'createItem'>[];
  /** Each `recordId` is the item that the server will apply the movement to. */
  movements: MovementWrite[];
}

/** The signed-in account's waiting stock writes, in sending order. */
export function useStockWrites(): StockWrites {
  const writes = useWaitingWrites();
  const aliases = useWriteQueueStore((state) => state.recordIdAliases);
  return useMemo(
    () => ({
      creations: writes.filter((write) => write.kind === 'createItem'),
      movements: writes
        .filter((write) => write.kind === 'createMovement')
        .map((write) => ({ ...write, recordId: aliases[write.recordId] ?? write.recordId })),
    }),
    [writes, aliases],
  );
}
