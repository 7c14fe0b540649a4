import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import { randomUUID } from 'node:crypto';

import { BANGSAR, CHERAS } from '../../testing/records';
import { ServiceHarness } from '../../testing/serviceHarness';
import { ApiError } from '../api';
import { signOut } from '../session';
import { queryClient, updateCachedQueries } from './queryClient';

const BANGSAR_ITEMS = ['items', 'list', BANGSAR.id];
const CHERAS_ITEMS = ['items', 'list', CHERAS.id];
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

let app;

beforeEach(async () => {
  app = await ServiceHarness.start();
});

afterEach(() => app.stop());

/** Every optional field is set, and the name has the greatest length allowed. */
function buildItems(count) {
  const outletId = randomUUID();
  return Array.from({ length: count }, (_, index) => {
    const photoId = randomUUID();
    return {
      id: randomUUID(),
      productId: randomUUID(),
      outletId,
      name: `Item ${index} `.padEnd(60, 'x'),
      category: 'frozen_food',
      unit: 'bottle',
      barcode: '9556001234567',
      packSize: 24,
      photoUrl: `/photos/${photoId}.jpg`,
      thumbnailUrl: `/thumbnails/${photoId}.jpg`,
      quantity: 10_000,
      lowThreshold: 100,
      archived: false,
      lastCountedAt: '2027-03-04T06:00:00.123Z',
      updatedAt: '2027-03-04T07:00:00.456Z',
    };
  });
}

async function fetchData(queryKey, data, meta) {
  await queryClient.fetchQuery({ queryKey, queryFn: () => data, meta, staleTime: 0 });
  await jest.advanceTimersByTimeAsync(0);
}

async function showAndLeave(queryKey, meta) {
  const observer = new QueryObserver(queryClient, { queryKey, queryFn: () => 'data', meta });
  const unsubscribe = observer.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(1);
  unsubscribe();
}

async function restartOffline() {
  app.server.isUnreachable = true;
  await app.restart();
}

describe('a stored query', () => {
  test('is restored on an offline start, however old it is', async () => {
    await fetchData(['outlets'], [BANGSAR]);
    jest.setSystemTime(Date.now() + YEAR_MS);

    await restartOffline();

    expect(queryClient.getQueryData(['outlets'])).toEqual([BANGSAR]);
  });

  test.each([
    ['permission_denied', undefined],
    ['network', 'cached'],
  ])('after a %s error has the data %s, also after a restart', async (code, expectedData) => {
    await fetchData(['activity'], 'cached');
    const queryFn = () => Promise.reject(new ApiError(code));

    await queryClient.prefetchQuery({ queryKey: ['activity'], queryFn, staleTime: 0 });
    const dataBeforeRestart = queryClient.getQueryData(['activity']);
    await restartOffline();

    expect(dataBeforeRestart).toBe(expectedData);
    expect(queryClient.getQueryData(['activity'])).toBe(expectedData);
  });

  test('is erased at sign-out', async () => {
    await fetchData(['outlets'], [BANGSAR]);

    await signOut(app.device);

    expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache/'))).toEqual([]);
  });

  test('that is damaged does not stop the others from being restored', async () => {
    await AsyncStorage.setItem('cache/essential-["settings"]', '{"que');
    await fetchData(['outlets'], [BANGSAR]);

    await restartOffline();

    expect(queryClient.getQueryData(['outlets'])).toEqual([BANGSAR]);
  });

  test('gets its updates when the app moves to the background', async () => {
    await fetchData(['outlets'], [BANGSAR]);
    updateCachedQueries(['outlets'], () => [CHERAS]);

    app.changeAppState('background');
    await jest.advanceTimersByTimeAsync(0);
    await restartOffline();

    expect(queryClient.getQueryData(['outlets'])).toEqual([CHERAS]);
  });
});

test('a transient query is not stored', async () => {
  await fetchData(['search'], 'result', { isTransient: true });

  await restartOffline();

  expect(queryClient.getQueryData(['search'])).toBeUndefined();
});

describe('an item list', () => {
  test('of 5,000 items is restored whole', async () => {
    const items = buildItems(5000);
    await fetchData(BANGSAR_ITEMS, items);

    await restartOffline();

    expect(queryClient.getQueryData(BANGSAR_ITEMS)).toEqual(items);
  });

  test.each([
    [
      'no optional field',
      { barcode: null, packSize: null, photoUrl: null, thumbnailUrl: null, lastCountedAt: null },
    ],
    ['photo URLs of another form', { photoUrl: '/media/a.webp', thumbnailUrl: '/media/b.webp' }],
    ['another outlet', { outletId: CHERAS.id, archived: true }],
  ])('is restored with an item that has %s', async (_name, fields) => {
    const [first, second] = buildItems(2);
    await fetchData(BANGSAR_ITEMS, [first, { ...second, ...fields }]);

    await restartOffline();

    expect(queryClient.getQueryData(BANGSAR_ITEMS)).toEqual([first, { ...second, ...fields }]);
  });

  test("of the outlet in use is not evicted by another outlet's", async () => {
    await fetchData(BANGSAR_ITEMS, buildItems(3000));
    await fetchData(CHERAS_ITEMS, buildItems(3000));

    await restartOffline();

    expect(queryClient.getQueryData(BANGSAR_ITEMS)).toHaveLength(3000);
    expect(queryClient.getQueryData(CHERAS_ITEMS)).toBeUndefined();
  });

  test("of the outlet in use evicts another outlet's, and not the outlets", async () => {
    await fetchData(['outlets'], [BANGSAR]);
    await fetchData(CHERAS_ITEMS, buildItems(3000));
    await fetchData(BANGSAR_ITEMS, buildItems(3000));

    await restartOffline();

    expect(queryClient.getQueryData(BANGSAR_ITEMS)).toHaveLength(3000);
    expect(queryClient.getQueryData(['outlets'])).toEqual([BANGSAR]);
  });

  test('is stored once for a run of updates', async () => {
    await fetchData(BANGSAR_ITEMS, buildItems(2));
    AsyncStorage.setItem.mockClear();

    for (let quantity = 0; quantity < 50; quantity += 1) {
      updateCachedQueries(BANGSAR_ITEMS, ([first, second]) => [{ ...first, quantity }, second]);
    }
    await jest.advanceTimersByTimeAsync(2000);

    expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
  });
});

describe('memory', () => {
  const countQueries = (root) => queryClient.getQueryCache().findAll({ queryKey: [root] }).length;

  test('keeps the 200 latest queries that no screen shows, and the outlet in use', async () => {
    await fetchData(BANGSAR_ITEMS, buildItems(1));

    for (let index = 0; index < 250; index += 1) await showAndLeave(['customer', index]);

    expect(countQueries('customer')).toBe(200);
    expect(queryClient.getQueryData(['customer', 249])).toBe('data');
    expect(queryClient.getQueryData(BANGSAR_ITEMS)).toHaveLength(1);
  });

  test('keeps the 20 latest searches, which displace nothing else', async () => {
    await showAndLeave(['customer']);

    for (let index = 0; index < 250; index += 1)
      await showAndLeave(['search', index], { isTransient: true });

    expect([countQueries('search'), countQueries('customer')]).toEqual([20, 1]);
  });
});
