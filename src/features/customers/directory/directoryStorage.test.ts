import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { createHash } from 'node:crypto';

import { buildDirectoryCustomer, CUSTOMER_ID } from '../../../testing/customerRecords';
import type { DirectoryCustomer } from './directory';
import { createDirectoryStorage } from './directoryStorage';

const NAMES = [
  'Nur Aisyah binti Abdul Rahman',
  'Muhammad Hafiz bin Ismail',
  'Siti Nurhaliza binti Mohd Yusof',
  'Ahmad Faizal bin Zainal Abidin',
  'Tan Wei Jie',
  'Jessica Lim Hui Min',
  '陈美玲',
  'Kavitha a/p Subramaniam',
  'Suresh Kumar a/l Balakrishnan',
  'Harpreet Kaur Gill',
];
const OTHER = buildDirectoryCustomer({ id: '0b7e3c52-9f14-4d6a-8c21-00a5e7f3d902' });

/** Most recently active first, at 50 outlets. Every one has a name and a year of birth. */
function generateCustomers(count: number, getName: (index: number) => string) {
  const buildUuid = (seed: string) =>
    createHash('md5')
      .update(seed)
      .digest('hex')
      .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  return Array.from({ length: count }, (_, index) =>
    buildDirectoryCustomer({
      id: buildUuid(`customer-${index}`),
      phone: `+6011${20_000_000 + index}`,
      name: getName(index),
      birthday: { day: (index % 28) + 1, month: (index % 12) + 1, year: 1950 + (index % 60) },
      firstOutletId: buildUuid(`outlet-${index % 50}`),
      pointsBalance: index % 5000,
      lastActiveEpochSeconds: 1_799_000_000 - index * 60,
    }),
  );
}

async function saveCustomers(customers: DirectoryCustomer[]) {
  const storage = createDirectoryStorage(() => ({ customers, cursor: 'cursor-1' }));
  await storage.save(customers.map(({ id }) => id));
  return storage;
}

async function measureStoredBytes() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return new TextEncoder().encode(entries.flat().join('')).length;
}

function listWrittenKeys() {
  return jest.mocked(AsyncStorage.setItem).mock.calls.map(([key]) => key.split('/').at(-1));
}

beforeEach(() => AsyncStorage.clear());

test('20,000 customers with full names fit in 2.0 MB', async () => {
  const storage = await saveCustomers(
    generateCustomers(20_000, (index) => NAMES[index % 10] ?? ''),
  );

  expect((await storage.load()).customers.length).toBe(20_000);
  expect(await measureStoredBytes()).toBeLessThanOrEqual(2_000_000);
});

test('with the longest names, the least recently active customers are left out', async () => {
  const customers = generateCustomers(20_000, () => '陈'.repeat(60));

  const storage = await saveCustomers(customers);

  const storedIds = new Set((await storage.load()).customers.map(({ id }) => id));
  expect(await measureStoredBytes()).toBeLessThanOrEqual(2_000_000);
  expect(customers.slice(0, 5000).every(({ id }) => storedIds.has(id))).toBe(true);
});

test('any customer is read back as they were stored', async () => {
  const birthday = fc.record({
    day: fc.integer({ min: 1, max: 31 }),
    month: fc.integer({ min: 1, max: 12 }),
    year: fc.option(fc.integer({ min: 1900, max: 2100 })),
  });
  const anyCustomer = fc.record({
    id: fc.uuid(),
    phone: fc.constantFrom('+60123456789', '+6591234567', '+16045550160'),
    name: fc.option(fc.string({ unit: 'grapheme', minLength: 1 })),
    birthday: fc.option(birthday),
    firstOutletId: fc.uuid(),
    pointsBalance: fc.maxSafeNat(),
    marketingOptOut: fc.boolean(),
    lastActiveEpochSeconds: fc.nat(),
  });

  await fc.assert(
    fc.asyncProperty(anyCustomer, async (customer) => {
      await AsyncStorage.clear();
      const storage = await saveCustomers([customer]);
      expect(await storage.load()).toEqual({ customers: [customer], cursor: 'cursor-1' });
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a change rewrites only its shard, and then the cursor', async () => {
  const storage = await saveCustomers([buildDirectoryCustomer(), OTHER]);
  jest.mocked(AsyncStorage.setItem).mockClear();

  await storage.save([OTHER.id]);

  expect(listWrittenKeys()).toEqual(['2', 'cursor']);
});

test('a shard that could not be written is written before the next cursor', async () => {
  const storage = createDirectoryStorage(() => ({ customers: [OTHER], cursor: 'cursor-1' }));
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Storage is full'));

  await expect(storage.save([OTHER.id])).rejects.toThrow('Storage is full');
  await storage.save([]);

  expect(listWrittenKeys()).toEqual(['2', '2', 'cursor']);
});

test('nothing is stored after sign-out', async () => {
  await createDirectoryStorage(() => null).save([CUSTOMER_ID]);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
