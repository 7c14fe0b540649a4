import AsyncStorage from '@react-native-async-storage/async-storage';

import { CACHE_KEY_PREFIX } from '../../../services/offline';
import type { DirectoryCustomer } from './directory';
import { decodeShard, encodeShard, getShardIndex, SHARD_COUNT } from './shardCodec';

// The version changes with the row format. Sign-in erases the keys of older versions.
const KEY_PREFIX = `${CACHE_KEY_PREFIX}customerDirectory/v1/`;
const CURSOR_KEY = `${KEY_PREFIX}cursor`;

export interface DirectorySnapshot {
  customers: readonly DirectoryCustomer[];
  /** The `since` of the next request. Null until the first complete download. */
  cursor: string | null;
}

export interface DirectoryStorage {
  load: () => Promise<DirectorySnapshot>;
  /** Rewrites the shards of `changedIds`, and then the cursor. */
  save: (changedIds: string[]) => Promise<void>;
}

/** `getSnapshot` returns null after sign-out, when nothing may be stored any more. */
export function createDirectoryStorage(
  getSnapshot: () => DirectorySnapshot | null,
): DirectoryStorage {
  const changedShardIndexes = new Set<number>();
  let lastSave: Promise<unknown> = Promise.resolve();

  async function writeChanges(): Promise<void> {
    const snapshot = getSnapshot();
    if (!snapshot) return;
    const shardIndexes = [...changedShardIndexes];
    changedShardIndexes.clear();
    try {
      for (const [shardIndex, customers] of groupByShard(snapshot.customers, shardIndexes)) {
        if (getSnapshot())
          await AsyncStorage.setItem(KEY_PREFIX + shardIndex, encodeShard(customers));
      }
    } catch (error) {
      // A later cursor must not be stored without these shards.
      shardIndexes.forEach((shardIndex) => changedShardIndexes.add(shardIndex));
      throw error;
    }
    // The cursor goes last: after an interrupted save, the next request repeats the same changes.
    if (snapshot.cursor && getSnapshot()) await AsyncStorage.setItem(CURSOR_KEY, snapshot.cursor);
  }

  return {
    load: readSnapshot,
    save(changedIds) {
      changedIds.forEach((id) => changedShardIndexes.add(getShardIndex(id)));
      const save = lastSave.then(writeChanges);
      lastSave = Promise.allSettled([save]);
      return save;
    },
  };
}

async function readSnapshot(): Promise<DirectorySnapshot> {
  const cursor = await AsyncStorage.getItem(CURSOR_KEY);
  const customers: DirectoryCustomer[] = [];
  // One shard at a time, so that decoding never blocks the first screen for long.
  for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex += 1) {
    const text = await AsyncStorage.getItem(KEY_PREFIX + shardIndex);
    if (text !== null) customers.push(...decodeShard(text));
  }
  return { customers, cursor };
}

function groupByShard(
  customers: readonly DirectoryCustomer[],
  shardIndexes: number[],
): Map<number, DirectoryCustomer[]> {
  const shards = new Map(shardIndexes.map((index): [number, DirectoryCustomer[]] => [index, []]));
  if (shards.size === 0) return shards;
  for (const customer of customers) shards.get(getShardIndex(customer.id))?.push(customer);
  return shards;
}
