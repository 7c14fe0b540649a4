import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StaffProfile } from '../services/api';
import type { DeviceServices } from '../services/device';
import { buildListReply, mockApi, type MockApi } from './mockApi';
import { BANGSAR, CHERAS, SETTINGS } from './records';

/** A mock API that answers the reads of every app start: two outlets and no items. */
export function mockBackend(profile: StaffProfile): MockApi {
  const server = mockApi();
  mockAccount(server, profile);
  server.on('POST /auth/logout', { status: 204 });
  server.on('GET /outlets', buildListReply([BANGSAR, CHERAS]));
  server.on('GET /settings', { body: SETTINGS });
  server.on('GET /items', buildListReply([]));
  server.on('GET /customers/directory', {
    body: { isFull: true, rows: [], deletedIds: [], cursor: 'cursor-1' },
  });
  server.on('POST /customers/search', buildListReply([]));
  return server;
}

/** Makes the next sign-in, with any credentials, that of `profile`. */
export function mockAccount(server: MockApi, profile: StaffProfile): void {
  server.on('POST /auth/login', { body: { token: `token-${profile.id}`, profile } });
  server.on('GET /auth/me', { body: profile });
}

/** Leaves the phone's storage as an earlier sign-in of `profile` would. */
export async function storeSession(device: DeviceServices, profile: StaffProfile): Promise<void> {
  await device.tokenStorage.write(`token-${profile.id}`);
  await AsyncStorage.setItem('profile', JSON.stringify(profile));
}
