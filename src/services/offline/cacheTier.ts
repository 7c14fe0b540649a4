import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import type { Query } from '@tanstack/react-query';

import { createBoundedStorage } from './boundedStorage';
import { isItemList, packItems, unpackItems, type PackedItems } from './compactItems';
import { queryClient } from './queryClient';

/** Raise it when a cached response changes shape; older entries are then dropped. */
const CACHE_FORMAT_VERSION = '1';

export interface CacheTier {
  restore: () => Promise<void>;
  /** Stores the query's data, or removes the stored copy when the query has none or is gone. */
  save: (query: Query) => Promise<void>;
}

/** Stored queries that share a size limit. See `createBoundedStorage` for `getPriority`. */
export function createCacheTier(
  prefix: string,
  maxBytes: number,
  getPriority?: (query: Query) => number,
): CacheTier {
  const queryCache = queryClient.getQueryCache();
  const keyPrefix = `${prefix}-`;
  const storage = createBoundedStorage(prefix, maxBytes, (key) => {
    const query = queryCache.get(key.slice(keyPrefix.length));
    return query && getPriority ? getPriority(query) : 0;
  });
  const persister = experimental_createQueryPersister({
    storage,
    prefix,
    serialize: serializeQuery,
    deserialize: deserializeQuery,
    buster: CACHE_FORMAT_VERSION,
    // However old a list is, it beats an empty screen on an offline start.
    maxAge: Infinity,
  });

  return {
    restore: () => persister.restoreQueries(queryClient),
    save(query) {
      const currentQuery = queryCache.get(query.queryHash);
      return currentQuery?.state.data === undefined
        ? storage.removeItem(keyPrefix + query.queryHash)
        : persister.persistQuery(currentQuery);
    },
  };
}

function serializeQuery(query: PersistedQuery): string {
  const { data, dataUpdatedAt } = query.state;
  return JSON.stringify(
    isItemList(data)
      ? { ...query, state: { dataUpdatedAt }, packedItems: packItems(data) }
      : { ...query, state: { dataUpdatedAt, data } },
  );
}

function deserializeQuery(text: string): PersistedQuery {
  const { packedItems, ...query } = JSON.parse(text) as PersistedQuery & {
    packedItems?: PackedItems;
  };
  if (packedItems) query.state.data = unpackItems(packedItems);
  return query;
}
