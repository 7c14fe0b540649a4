import { useMemo } from 'react';

import { useWaitingWrites } from '../../../hooks/useQueuedWrites';
import { useWriteQueueStore } from '../../../stores/writeQueue';
import { useSettings } from '../../outlets';
import { isCustomerWrite, type CustomerWrite } from '../utils/customerWrites';

const DEFAULT_POINTS_PER_RINGGIT = 1;

/** The waiting customer writes, in sending order, by the id of the customer that they will reach. */
export function useWritesByCustomerId(): Map<string, CustomerWrite[]> {
  const writes = useWaitingWrites();
  const aliases = useWriteQueueStore((state) => state.recordIdAliases);
  return useMemo(() => {
    const writesByCustomerId = new Map<string, CustomerWrite[]>();
    for (const write of writes.filter(isCustomerWrite)) {
      const customerId = aliases[write.recordId] ?? write.recordId;
      writesByCustomerId.set(customerId, [...(writesByCustomerId.get(customerId) ?? []), write]);
    }
    return writesByCustomerId;
  }, [writes, aliases]);
}

export function usePointsRate(): number {
  return useSettings().data?.pointsPerRinggit ?? DEFAULT_POINTS_PER_RINGGIT;
}
