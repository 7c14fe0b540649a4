import { useToday } from '../../../hooks/useToday';
import type { QueuedWrite } from '../../../services/offline';
import { joinDetails } from '../../../utils/text';
import { useOutletNames } from '../../outlets';
import { formatDateTime } from '../utils/describeWrite';

/** `Today, 1:48 pm · Bangsar` */
export function useWriteSubtitle({
  occurredAt,
  outletId,
}: Pick<QueuedWrite, 'occurredAt' | 'outletId'>): string {
  const today = useToday();
  const getOutletName = useOutletNames();
  return joinDetails(formatDateTime(occurredAt, today), getOutletName(outletId));
}
