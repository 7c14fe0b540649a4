import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBoundedStorage } from './boundedStorage';

// With a key of three bytes, an entry takes ten.
const VALUE = '1234567';

async function storeAll(storage, ...keys) {
  for (const key of keys) await storage.setItem(key, VALUE);
}

const getStoredKeys = async () => [...(await AsyncStorage.getAllKeys())].sort();

beforeEach(() => AsyncStorage.clear());

test('the least recently written entry is evicted', async () => {
  const storage = createBoundedStorage('c/', 20);

  await storeAll(storage, 'c/a', 'c/b', 'c/a', 'c/c');

  expect(await getStoredKeys()).toEqual(['c/a', 'c/c']);
});

test('entries from before a restart count, and other keys are left alone', async () => {
  await storeAll(AsyncStorage, 'q/a', 'c/a', 'c/b');
  const storage = createBoundedStorage('c/', 20);
  await storage.entries();

  await storeAll(storage, 'c/c');

  expect(await getStoredKeys()).toEqual(['c/b', 'c/c', 'q/a']);
});

test('a value over the limit removes only its own older version', async () => {
  const storage = createBoundedStorage('c/', 20);
  await storeAll(storage, 'c/a', 'c/b');

  await storage.setItem('c/b', 'x'.repeat(18));

  expect(await getStoredKeys()).toEqual(['c/a']);
});

test('sizes are counted in UTF-8 bytes', async () => {
  const storage = createBoundedStorage('c/', 20);

  await storage.setItem('c/a', '啤酒啤酒啤酒');

  expect(await getStoredKeys()).toEqual([]);
});

test('a lower priority is evicted before an older entry', async () => {
  const priorities = { 'c/a': 1, 'c/b': 0, 'c/c': 2 };
  const storage = createBoundedStorage('c/', 20, (key) => priorities[key]);

  await storeAll(storage, 'c/a', 'c/b', 'c/c');

  expect(await getStoredKeys()).toEqual(['c/a', 'c/c']);
});

test('an entry does not evict one of the same priority above 0', async () => {
  const storage = createBoundedStorage('c/', 20, () => 1);

  await storeAll(storage, 'c/a', 'c/b', 'c/c');

  expect(await getStoredKeys()).toEqual(['c/a', 'c/b']);
});
