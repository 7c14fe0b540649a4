/** Starts, restores and ends the session. Ending it erases the caches and keeps the write queue. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { clearSelectedOutlet } from '../stores/selectedOutlet';
import { getSession, useSessionStore } from '../stores/session';
import { api, rethrowUnexpectedError, type StaffProfile } from './api';
import type { DeviceServices } from './device';
import { queryClient } from './offline/queryClient';
import { closeQueryCache, eraseStoredCaches, openQueryCache } from './offline/queryPersistence';

const PROFILE_STORAGE_KEY = 'profile';

/** Needs no network, so that the app opens offline. Rejects when the storage is unreadable. */
export async function restoreSession(device: DeviceServices): Promise<void> {
  const token = await device.tokenStorage.read();
  const storedProfile = await AsyncStorage.getItem(PROFILE_STORAGE_KEY);
  if (token === null || storedProfile === null) {
    useSessionStore.setState({ session: null, hasExpired: false });
    return;
  }
  await openQueryCache(device.crashReporter.reportError);
  const profile = JSON.parse(storedProfile) as StaffProfile;
  useSessionStore.setState({ session: { token, profile }, hasExpired: false });
}

export async function signIn(
  device: DeviceServices,
  credentials: { email: string; password: string },
): Promise<void> {
  const { data: session } = await api.login({ body: credentials });
  closeQueryCache();
  await eraseStoredCaches();
  // The profile is stored last: without it, a token is never restored.
  await AsyncStorage.removeItem(PROFILE_STORAGE_KEY);
  await device.tokenStorage.write(session.token);
  await storeProfile(session.profile);
  await openQueryCache(device.crashReporter.reportError);
  useSessionStore.setState({ session, hasExpired: false });
}

export async function signOut(device: DeviceServices): Promise<void> {
  // The request leaves after the session has ended, so it names the token itself.
  const headers = { Authorization: `Bearer ${getSession()?.token}` };
  // Signing out must work offline. The server then drops the token when it expires.
  api.logout({ headers }).catch(rethrowUnexpectedError);
  await endSession(device, { hasExpired: false });
}

export async function endSession(
  device: DeviceServices,
  { hasExpired }: { hasExpired: boolean },
): Promise<void> {
  useSessionStore.setState({ session: null, hasExpired });
  closeQueryCache();
  await Promise.all([
    AsyncStorage.removeItem(PROFILE_STORAGE_KEY),
    device.tokenStorage.clear(),
    clearSelectedOutlet(),
    eraseStoredCaches(),
    device.photos.clearImageCaches(),
  ]);
}

/** The value of the `Staff-Access` response header that matches `profile`. */
export function formatStaffAccess({ role, outletId }: StaffProfile): string {
  return `${role};${outletId ?? ''}`;
}

/** Keeps the stored profile when the server is unreachable. */
export async function refreshProfile(): Promise<void> {
  const session = getSession();
  if (!session) return;
  const response = await api.getProfile().catch(rethrowUnexpectedError);
  const currentSession = getSession();
  if (!response || currentSession?.token !== session.token) return;

  const profile = response.data;
  useSessionStore.setState({ session: { token: session.token, profile } });
  await storeProfile(profile);
  if (formatStaffAccess(profile) !== formatStaffAccess(currentSession.profile)) {
    queryClient.removeQueries({ type: 'inactive' });
    await queryClient.invalidateQueries();
  }
}

function storeProfile(profile: StaffProfile): Promise<void> {
  return AsyncStorage.setItem(PROFILE_STORAGE_KEY, JSON.stringify(profile));
}
