import AsyncStorage from '@react-native-async-storage/async-storage';

export interface BoundedStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  /** Reads every stored entry. Call it before `setItem`, so that their sizes count. */
  entries: () => Promise<[string, string][]>;
}

const textEncoder = new TextEncoder();

/**
 * The AsyncStorage keys under `prefix`, kept within `maxBytes` by evicting the lowest priority and
 * then the least recently written. An entry with a priority above 0 yields only to a higher one.
 * A value for which there is no room is not stored, and its older version is removed.
 */
export function createBoundedStorage(
  prefix: string,
  maxBytes: number,
  getPriority: (key: string) => number = () => 0,
): BoundedStorage {
  // A Map iterates in insertion order, so its first key is the least recently written.
  const sizeByKey = new Map<string, number>();

  async function removeItem(key: string): Promise<void> {
    sizeByKey.delete(key);
    await AsyncStorage.removeItem(key);
  }

  /** Returns null when evicting everything that yields to `newKey` would not make room. */
  function chooseEvictedKeys(newKey: string, newSize: number): string[] | null {
    let excessBytes = [...sizeByKey.values()].reduce((sum, size) => sum + size, newSize - maxBytes);
    if (excessBytes <= 0) return [];

    const newPriority = getPriority(newKey);
    const candidates = [...sizeByKey]
      .map(([key, size]) => ({ key, size, priority: getPriority(key) }))
      .filter(({ priority }) => priority === 0 || priority < newPriority)
      .sort((first, second) => first.priority - second.priority);
    const evictedKeys: string[] = [];
    for (const { key, size } of candidates) {
      evictedKeys.push(key);
      excessBytes -= size;
      if (excessBytes <= 0) return evictedKeys;
    }
    return null;
  }

  return {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem,
    async setItem(key, value) {
      const size = measureEntry(key, value);
      sizeByKey.delete(key);
      const evictedKeys = chooseEvictedKeys(key, size);
      if (!evictedKeys) return removeItem(key);
      for (const evictedKey of evictedKeys) sizeByKey.delete(evictedKey);
      sizeByKey.set(key, size);
      // Both calls are issued at once: AsyncStorage runs them, and any later call, in order.
      await Promise.all([removeKeys(evictedKeys), AsyncStorage.setItem(key, value)]);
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

export async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

function measureEntry(key: string, value: string): number {
  return textEncoder.encode(key + value).length;
}
