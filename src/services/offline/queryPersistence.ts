import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query, QueryCacheNotifyEvent } from '@tanstack/react-query';

import { useSelectedOutletStore } from '../../stores/selectedOutlet';
import { getSession } from '../../stores/session';
import { removeKeys } from './boundedStorage';
import { createCacheTier } from './cacheTier';
import { queryClient } from './queryClient';
import { deleteAcknowledgedWrites, getAcknowledgedWrites } from './queueStorage';

/** Every key with this prefix belongs to the signed-in account and is erased at sign-out. */
export const CACHE_KEY_PREFIX = 'cache/';

// Android caps AsyncStorage at 6 MB, which the caches share with the write queue.
const ESSENTIAL_MAX_BYTES = 1_400_000;
const RECENT_MAX_BYTES = 500_000;

// Storing a long list takes time, so the updates of a run of writes are stored together.
const FLUSH_DELAY_MS = 2000;

// Queries that no screen shows stay in memory up to these counts.
const MAX_UNUSED_QUERY_COUNT = 200;
const MAX_UNUSED_TRANSIENT_QUERY_COUNT = 20;

/** First elements of the query keys that the counter needs offline. Other queries cannot evict them. */
const ESSENTIAL_QUERY_ROOTS: unknown[] = ['outlets', 'settings', 'items'];

interface OpenCache {
  save: (query: Query) => void;
  unsubscribe: () => void;
  reportError: (error: unknown) => void;
}

let openCache: OpenCache | undefined;
let flushTimer: ReturnType<typeof setTimeout> | undefined;
let lastSave: Promise<unknown> = Promise.resolve();
const unsavedQueries = new Set<Query>();

/** Restores the stored queries, then stores each change. `meta: { isTransient: true }` opts out. */
export async function openQueryCache(reportError: (error: unknown) => void): Promise<void> {
  const essential = createCacheTier(
    `${CACHE_KEY_PREFIX}essential`,
    ESSENTIAL_MAX_BYTES,
    getEssentialPriority,
  );
  const recent = createCacheTier(`${CACHE_KEY_PREFIX}recent`, RECENT_MAX_BYTES);
  await Promise.all([essential, recent].map((tier) => tier.restore().catch(reportError)));
  await queryClient.invalidateQueries({ refetchType: 'none' });

  openCache?.unsubscribe();
  openCache = {
    save(query) {
      unsavedQueries.delete(query);
      const save = (isEssential(query) ? essential : recent).save(query).catch(reportError);
      lastSave = lastSave.then(() => save);
    },
    unsubscribe: queryClient.getQueryCache().subscribe(handleCacheEvent),
    reportError,
  };
}

export function scheduleCacheFlush(): void {
  if (!openCache) return;
  const { reportError } = openCache;
  flushTimer ??= setTimeout(() => flushQueryCache().catch(reportError), FLUSH_DELAY_MS);
}

/** Stores every change so far, then deletes the acknowledged writes whose responses that includes. */
export async function flushQueryCache(): Promise<void> {
  cancelCacheFlush();
  const acknowledgedWrites = getAcknowledgedWrites();
  for (const query of unsavedQueries) openCache?.save(query);
  await lastSave;
  await deleteAcknowledgedWrites(acknowledgedWrites);
}

export function closeQueryCache(): void {
  cancelCacheFlush();
  unsavedQueries.clear();
  openCache?.unsubscribe();
  openCache = undefined;
  queryClient.clear();
}

export async function eraseStoredCaches(): Promise<void> {
  await flushQueryCache();
  const keys = await AsyncStorage.getAllKeys();
  await removeKeys(keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX)));
}

function cancelCacheFlush(): void {
  clearTimeout(flushTimer);
  flushTimer = undefined;
}

function handleCacheEvent(event: QueryCacheNotifyEvent): void {
  const query: Query = event.query;
  if (event.type === 'observerRemoved') removeOldestUnusedQueries(isTransient(query));
  if (isTransient(query)) return;
  if (event.type === 'removed') openCache?.save(query);
  if (event.type !== 'updated') return;

  const { action } = event;
  if (action.type !== 'success' && action.type !== 'setState') return;
  const isFetchResult = action.type === 'success' && !action.manual;
  if (isFetchResult || query.state.data === undefined) return openCache?.save(query);
  unsavedQueries.add(query);
  scheduleCacheFlush();
}

/** `gcTime` is infinite, because a list must outlast any time offline; this bounds the memory. */
function removeOldestUnusedQueries(areTransient: boolean): void {
  const queryCache = queryClient.getQueryCache();
  const unusedQueries = queryCache
    .getAll()
    .filter((query) => query.getObserversCount() === 0 && isTransient(query) === areTransient)
    .filter((query) => areTransient || !isEssential(query) || getEssentialPriority(query) === 0)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const maxCount = areTransient ? MAX_UNUSED_TRANSIENT_QUERY_COUNT : MAX_UNUSED_QUERY_COUNT;
  for (const query of unusedQueries.slice(maxCount)) queryCache.remove(query);
}

function isTransient(query: Query): boolean {
  return query.meta?.isTransient === true;
}

function isEssential(query: Query): boolean {
  return ESSENTIAL_QUERY_ROOTS.includes(query.queryKey[0]);
}

/** Outlets and settings come first, then the items of the outlet in use, then those on screen. */
function getEssentialPriority(query: Query): number {
  if (query.queryKey[0] !== 'items') return 3;
  const profile = getSession()?.profile;
  const { selectedOutletId } = useSelectedOutletStore.getState();
  const outletId = (profile?.role === 'admin' && selectedOutletId) || profile?.outletId;
  if (outletId && query.queryHash.includes(`"${outletId}"`)) return 2;
  return query.getObserversCount() > 0 ? 1 : 0;
}
