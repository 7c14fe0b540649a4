import { useInfiniteQuery } from '@tanstack/react-query';

import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { addPendingItems, replayWrites } from '../utils/pendingStock';
import { buildOpeningEntry, buildPendingEntry, type HistoryEntry } from '../utils/movements';
import { findCachedItem } from './itemQueries';
import { buildHistoryQuery } from './movementQueries';
import { useStockWrites } from './useStockWrites';

/** The item's waiting writes and then its recorded movements, newest first. */
export function useItemHistory(itemId: string) {
  const stockWrites = useStockWrites();
  const creations = stockWrites.creations.filter((write) => write.recordId === itemId);
  const writes = stockWrites.movements.filter((write) => write.recordId === itemId);
  const isNewItem = creations.length > 0;

  const options = buildHistoryQuery(itemId);
  const query = useInfiniteQuery({ ...options, enabled: !isNewItem });
  useRefetchOnFocus(options.queryKey);
  const movements = query.data?.pages.flatMap((page) => page.results) ?? [];

  function listPendingEntries(): HistoryEntry[] {
    if (!isNewItem && writes.length === 0) return [];
    const item = addPendingItems([], creations)[0] ?? findCachedItem(itemId);
    const steps = item ? replayWrites(item, writes, movements).steps : [];
    const openings = creations.filter(({ body }) => body.openingQuantity > 0);
    return [...openings.map(buildOpeningEntry), ...steps.map(buildPendingEntry)].reverse();
  }

  const entries: HistoryEntry[] = [...listPendingEntries(), ...movements];
  return { entries, query, isNewItem, isLoaded: isNewItem || query.data !== undefined };
}
