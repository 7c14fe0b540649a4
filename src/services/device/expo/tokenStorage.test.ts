import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from './tokenStorage';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => mockKeychain.delete(key)),
}));

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
});

test('a written token is read back', async () => {
  await tokenStorage.write('abc');

  expect(await tokenStorage.read()).toBe('abc');
});

test('a cleared token reads as null', async () => {
  await tokenStorage.write('abc');

  await tokenStorage.clear();

  expect(await tokenStorage.read()).toBeNull();
});

test('a token that survived a reinstall is deleted', async () => {
  await tokenStorage.write('abc');
  await AsyncStorage.clear();

  const token = await tokenStorage.read();

  expect(token).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('a read error rejects and keeps the token', async () => {
  await tokenStorage.write('abc');
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Keychain is locked'));

  await expect(tokenStorage.read()).rejects.toThrow('Keychain is locked');

  expect(await tokenStorage.read()).toBe('abc');
});
