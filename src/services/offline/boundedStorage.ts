import AsyncStorage from '@react-native-async-storage/async-storage';

export interface BoundedStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  /** Reads every stored entry. Call it before `setItem`, so that their sizes count. */
  entries: () => Promise<[string, string][]>;
}

const textEncoder = new TextEncoder();

/** The AsyncStorage keys under `prefix`, kept within `maxBytes` by removing the oldest. */
export function createBoundedStorage(prefix: string, maxBytes: number): BoundedStorage {
  // A Map iterates in insertion order, so its first key is the least recently written.
  const sizeByKey = new Map<string, number>();

  async function removeItem(key: string): Promise<void> {
    sizeByKey.delete(key);
    await AsyncStorage.removeItem(key);
  }

  function evictOldest(neededBytes: number): string[] {
    let totalBytes = [...sizeByKey.values()].reduce((sum, size) => sum + size, neededBytes);
    const evictedKeys: string[] = [];
    for (const [key, size] of sizeByKey) {
      if (totalBytes <= maxBytes) break;
      sizeByKey.delete(key);
      evictedKeys.push(key);
      totalBytes -= size;
    }
    return evictedKeys;
  }

  return {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem,
    async setItem(key, value) {
      const size = measureEntry(key, value);
      if (size > maxBytes) return removeItem(key);
      sizeByKey.delete(key);
      const evictedKeys = evictOldest(size);
      sizeByKey.set(key, size);
      // Both calls are issued at once: AsyncStorage runs them, and any later call, in order.
      await Promise.all([
        evictedKeys.length > 0 && AsyncStorage.multiRemove(evictedKeys),
        AsyncStorage.setItem(key, value),
      ]);
    },
    async entries() {
      const entries = await readEntries(prefix);
      for (const [key, value] of entries) sizeByKey.set(key, measureEntry(key, value));
      return entries;
    },
  };
}

export async function readEntries(prefix: string): Promise<[string, string][]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const pairs = await AsyncStorage.multiGet(keys);
  return pairs.flatMap(([key, value]) => (value === null ? [] : [[key, value]]));
}

function measureEntry(key: string, value: string): number {
  return textEncoder.encode(key + value).length;
}
