import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import type { Query } from '@tanstack/react-query';

import { createBoundedStorage } from './boundedStorage';
import { queryClient } from './queryClient';

/** Every key with this prefix belongs to the signed-in account and is erased at sign-out. */
export const CACHE_KEY_PREFIX = 'cache/';

/** Raise it when a cached response changes shape; older entries are then dropped. */
const CACHE_FORMAT_VERSION = '1';

// Android caps AsyncStorage at 6 MB, which the caches share with the write queue.
const ESSENTIAL_MAX_BYTES = 1_400_000;
const RECENT_MAX_BYTES = 500_000;

/** First elements of the query keys that the counter needs offline. Other queries cannot evict them. */
const ESSENTIAL_QUERY_ROOTS: unknown[] = ['outlets', 'settings', 'items'];

let stopPersisting: (() => void) | undefined;
let lastSave: Promise<void> = Promise.resolve();

/** Restores the stored queries, then stores each change. `meta: { isTransient: true }` opts out. */
export async function openQueryCache(reportError: (error: unknown) => void): Promise<void> {
  const essential = createTier('essential', ESSENTIAL_MAX_BYTES);
  const recent = createTier('recent', RECENT_MAX_BYTES);
  await Promise.all([essential.restore(), recent.restore()]).catch(reportError);
  await queryClient.invalidateQueries({ refetchType: 'none' });

  stopPersisting?.();
  stopPersisting = queryClient.getQueryCache().subscribe((event) => {
    const hasNewData =
      event.type === 'updated' && ['success', 'setState'].includes(event.action.type);
    if (!(hasNewData || event.type === 'removed') || event.query.meta?.isTransient) return;
    const tier = ESSENTIAL_QUERY_ROOTS.includes(event.query.queryKey[0]) ? essential : recent;
    const save = event.type === 'removed' ? tier.remove(event.query) : tier.save(event.query);
    lastSave = Promise.all([lastSave, save.catch(reportError)]).then(() => undefined);
  });
}

/** Resolves when every change to the cache so far is stored. */
export function flushQueryCache(): Promise<void> {
  return lastSave;
}

export function closeQueryCache(): void {
  stopPersisting?.();
  stopPersisting = undefined;
  queryClient.clear();
}

export async function eraseStoredCaches(): Promise<void> {
  await flushQueryCache();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX)));
}

function createTier(name: string, maxBytes: number) {
  const prefix = CACHE_KEY_PREFIX + name;
  const storage = createBoundedStorage(prefix, maxBytes);
  const persister = experimental_createQueryPersister({
    storage,
    prefix,
    buster: CACHE_FORMAT_VERSION,
    // However old a list is, it beats an empty screen on an offline start.
    maxAge: Infinity,
  });
  const remove = (query: Query) => storage.removeItem(`${prefix}-${query.queryHash}`);

  return {
    restore: () => persister.restoreQueries(queryClient),
    save: (query: Query) =>
      query.state.data === undefined ? remove(query) : persister.persistQuery(query),
    remove,
  };
}
