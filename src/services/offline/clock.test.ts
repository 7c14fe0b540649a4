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
