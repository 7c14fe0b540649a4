import { infiniteQueryOptions, type InfiniteData } from '@tanstack/react-query';

import {
  api,
  pagingOptions,
  type Movement,
  type MovementPage,
  type MovementResult,
} from '../../../services/api';
import {
  getUnacknowledgedRecordIds,
  queryClient,
  updateCachedQueries,
} from '../../../services/offline';
import { cacheItem, findCachedItem } from './itemQueries';

type History = InfiniteData<MovementPage>;

function getHistoryKey(itemId: string): string[] {
  return ['movements', itemId];
}

export function buildHistoryQuery(itemId: string) {
  return infiniteQueryOptions({
    ...pagingOptions,
    queryKey: getHistoryKey(itemId),
    queryFn: async ({ pageParam: cursor }): Promise<MovementPage> => {
      const { data } = await api.listMovements({ path: { itemId }, query: { cursor } });
      const cachedPage = queryClient.getQueryData<History>(getHistoryKey(itemId))?.pages[0];
      if (cursor || !getUnacknowledgedRecordIds().has(itemId)) return data;
      // The fetched page may hold a write that still shows as pending.
      return cachedPage ?? { ...data, results: dropUnacknowledged(data.results, itemId) };
    },
  });
}

/** Keeps the movements that were committed before the cached item was read. */
function dropUnacknowledged(movements: Movement[], itemId: string): Movement[] {
  const updatedAt = Date.parse(findCachedItem(itemId)?.updatedAt ?? '');
  return movements.filter(({ createdAt }) => Date.parse(createdAt) <= updatedAt);
}

export function getCachedMovements(itemId: string): Movement[] {
  const history = queryClient.getQueryData<History>(getHistoryKey(itemId));
  return history?.pages.flatMap((page) => page.results) ?? [];
}

/** Puts the item in its lists, and the movement at the top of its history. */
export function cacheMovementResult({ item, movement }: MovementResult): void {
  cacheItem(item);
  if (!movement || getCachedMovements(item.id).some(({ id }) => id === movement.id)) return;
  updateCachedQueries<History>(getHistoryKey(item.id), (history) => ({
    ...history,
    pages: history.pages.map((page, index) => {
      const results = page.results.map((row) =>
        row.id === movement.reversalOfId ? { ...row, reversed: true } : row,
      );
      return { ...page, results: index === 0 ? [movement, ...results] : results };
    }),
  }));
}
