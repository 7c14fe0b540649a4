import { getSession } from '../../stores/session';
import { getWrites, resolveRecordId } from './queueStorage';
import { isWaiting } from './writes';

/**
 * The records with a write that was sent and not acknowledged. A fetched value may or may not
 * include that write, so a query keeps its cached value of such a record, and the write shows once.
 */
export function getUnacknowledgedRecordIds(): Set<string> {
  const ownerId = getSession()?.profile.id;
  const sentWrites = getWrites().filter((write) => write.wasSent && isWaiting(write, ownerId));
  return new Set(sentWrites.map((write) => resolveRecordId(write.recordId)));
}

/** Applies that rule to a fetched list of items or customers. Call it when the fetch returns. */
export function keepUnacknowledgedRows<Row extends { id: string }>(
  fetchedRows: Row[],
  findCachedRow: (recordId: string) => Row | undefined,
): Row[] {
  const recordIds = getUnacknowledgedRecordIds();
  if (recordIds.size === 0) return fetchedRows;
  return fetchedRows.map((row) => (recordIds.has(row.id) && findCachedRow(row.id)) || row);
}
