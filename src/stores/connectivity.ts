import { create } from 'zustand';

interface ConnectivityState {
  /** Whether the server is reachable, which takes more than the phone having signal. */
  isOnline: boolean;
  /** When the server last answered with success, to the minute, in epoch milliseconds. */
  lastSyncedAt: number | null;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isOnline: true,
  lastSyncedAt: null,
}));

export function getIsOnline(): boolean {
  return useConnectivityStore.getState().isOnline;
}

export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.isOnline);
}
