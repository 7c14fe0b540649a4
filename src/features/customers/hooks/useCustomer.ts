import type { UseQueryResult } from '@tanstack/react-query';

import { useResolvedRecordId } from '../../../hooks/useQueuedWrites';
import type { CustomerDetail, PointsEntry, Visit } from '../../../services/api';
import type { CustomerSummary } from '../directory/directory';
import { useDirectoryStore } from '../directory/directoryStore';
import {
  addVisitToStatistics,
  applyPendingWrites,
  findPendingRegistration,
  NO_VISITS,
  type VisitStatistics,
} from '../utils/pendingWrites';
import { useCustomerDetail } from './customerQueries';
import { usePointsRate, useWritesByCustomerId } from './usePendingWrites';

export interface CustomerView {
  /** The existing customer's id, once a registration has turned out to have a known phone. */
  customerId: string;
  /** With the waiting writes in the balance. Undefined while the phone knows nothing of them. */
  customer: CustomerSummary | undefined;
  statistics: VisitStatistics | undefined;
  pendingVisits: Visit[];
  pendingEntries: PointsEntry[];
  hasPendingWrites: boolean;
  /** False while the registration waits in the queue. */
  isOnServer: boolean;
  /** False too while a write is unacknowledged: a response may include it and show it twice. */
  canFetch: boolean;
  detailQuery: UseQueryResult<CustomerDetail>;
}

/**
 * One customer as the screens show them: the last known values with the waiting writes applied.
 * With `beforeSequence`, only the writes before that position in the queue are applied.
 */
export function useCustomer(routeCustomerId: string, beforeSequence = Infinity): CustomerView {
  const customerId = useResolvedRecordId(routeCustomerId);
  const writes = useWritesByCustomerId().get(customerId) ?? [];
  const pointsPerRinggit = usePointsRate();
  const directoryCustomer = useDirectoryStore((state) => state.customersById.get(customerId));
  const registration = findPendingRegistration(writes);
  const isOnServer = registration === undefined;
  const canFetch = isOnServer && !writes.some((write) => write.wasSent);
  const detailQuery = useCustomerDetail(customerId, canFetch);

  const known = directoryCustomer ?? detailQuery.data ?? registration;
  const appliedWrites = writes.filter((write) => write.sequence < beforeSequence);
  const pending = known && applyPendingWrites(known, appliedWrites, pointsPerRinggit);
  const pendingVisits = pending?.visits ?? [];
  const knownStatistics: VisitStatistics | undefined = isOnServer ? detailQuery.data : NO_VISITS;
  return {
    customerId,
    customer: pending?.customer,
    statistics: knownStatistics && pendingVisits.reduce(addVisitToStatistics, knownStatistics),
    pendingVisits,
    pendingEntries: pending?.entries ?? [],
    hasPendingWrites: writes.length > 0,
    isOnServer,
    canFetch,
    detailQuery,
  };
}
