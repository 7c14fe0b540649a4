import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadClock, recordServerTime, stampOccurrence } from './clock';

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-04T06:00:00Z') });
  await AsyncStorage.clear();
  await loadClock();
});

afterEach(() => jest.useRealTimers());

test('two writes in one millisecond get different times', () => {
  stampOccurrence();

  expect(stampOccurrence()).toBe('2027-03-04T06:00:00.001Z');
});

test('an offset of up to 5 s from the server is ignored', async () => {
  await recordServerTime('Thu, 04 Mar 2027 06:00:05 GMT');

  expect(stampOccurrence()).toBe('2027-03-04T06:00:00.000Z');
});

test('a larger offset corrects the time, also after a restart', async () => {
  await recordServerTime('Thu, 04 Mar 2027 07:00:00 GMT');
  await loadClock();

  expect(stampOccurrence()).toBe('2027-03-04T07:00:00.000Z');
});

test('after a restart, a write is later than those still waiting', async () => {
  await loadClock(['2027-03-04T06:30:00.000Z']);

  expect(stampOccurrence()).toBe('2027-03-04T06:30:00.001Z');
});

test("a stamp from a clock that ran fast stops counting once the server's time is known", async () => {
  await loadClock(['2027-03-05T06:00:00.000Z']);

  await recordServerTime('Thu, 04 Mar 2027 06:00:00 GMT');

  expect(stampOccurrence()).toBe('2027-03-04T06:00:00.000Z');
});
