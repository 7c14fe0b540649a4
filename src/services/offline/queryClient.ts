import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';

import { hasErrorCode } from '../api';

const STALE_TIME_MS = 15_000;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      // A refusal is an answer, so the cached copy must not stand in for it.
      if (hasErrorCode(error, 'permission_denied', 'not_found', 'customer_deleted')) {
        query.setState({ data: undefined });
      }
    },
  }),
  defaultOptions: {
    queries: {
      // A fetch fails at once when offline instead of pausing, and runs again on reconnect.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: STALE_TIME_MS,
      gcTime: Infinity,
    },
  },
});

/**
 * Puts a write's response into every cached query under `queryKey`. A fetch in flight may predate
 * the write and would undo the update, so it is started again.
 */
export function updateCachedQueries<Data>(queryKey: QueryKey, update: (data: Data) => Data): void {
  queryClient.setQueriesData<Data>({ queryKey }, (data) => data && update(data));
  for (const query of queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' })) {
    const filters = { queryKey: query.queryKey, exact: true };
    void queryClient.cancelQueries(filters).then(() => queryClient.refetchQueries(filters));
  }
}

/** After a write, any list may be out of date. Each refetches when its screen is next focused. */
export function markQueriesStale(): void {
  void queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Erases every cached response that mentions one of `recordIds`, and refetches those in view. */
export function resetQueriesContaining(recordIds: ReadonlySet<string>): void {
  void queryClient.resetQueries({ predicate: (query) => containsAny(query.state.data, recordIds) });
}

function containsAny(data: unknown, values: ReadonlySet<string>): boolean {
  if (typeof data === 'string') return values.has(data);
  if (typeof data !== 'object' || data === null) return false;
  return Object.values(data).some((child) => containsAny(child, values));
}
