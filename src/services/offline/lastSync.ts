import AsyncStorage from '@react-native-async-storage/async-storage';

import { useConnectivityStore } from '../../stores/connectivity';
import { getCurrentTime } from './clock';

const STORAGE_KEY = 'lastSyncedAt';
const MINUTE_MS = 60_000;

export async function loadLastSyncTime(): Promise<void> {
  const storedTime = await AsyncStorage.getItem(STORAGE_KEY);
  useConnectivityStore.setState({ lastSyncedAt: storedTime === null ? null : Number(storedTime) });
}

/** Screens show the time to the minute, so it is stored at most once a minute. */
export async function recordSync(): Promise<void> {
  const lastSyncedAt = Math.floor(getCurrentTime() / MINUTE_MS) * MINUTE_MS;
  if (lastSyncedAt === useConnectivityStore.getState().lastSyncedAt) return;
  useConnectivityStore.setState({ lastSyncedAt });
  await AsyncStorage.setItem(STORAGE_KEY, String(lastSyncedAt));
}
