import { getIsOnline, useConnectivityStore } from '../../stores/connectivity';
import { api, rethrowUnexpectedError } from '../api';
import type { Connectivity } from '../device';
import { getCurrentTime } from './clock';

const SLOW_REQUEST_MS = 3000;
const PROBE_TIMEOUT_MS = 3000;
const OFFLINE_PROBE_INTERVAL_MS = 5000;

export interface ConnectivityMonitor {
  reportRequest: () => void;
  reportReachable: () => void;
  reportUnreachable: () => void;
  stop: () => void;
}

/**
 * Keeps `isOnline` true only while the server answers. The device's network state is a hint:
 * a phone can have signal and no server, or a server on a network that the system calls offline.
 */
export function startConnectivityMonitor(connectivity: Connectivity): ConnectivityMonitor {
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleProbe(delayMs: number): void {
    clearTimeout(probeTimer);
    probeTimer = isStopped ? undefined : setTimeout(probeServer, delayMs);
  }

  async function probeServer(): Promise<void> {
    await api.getHealth({ timeout: PROBE_TIMEOUT_MS }).catch(rethrowUnexpectedError);
  }

  function reportUnreachable(): void {
    useConnectivityStore.setState({ isOnline: false });
    scheduleProbe(OFFLINE_PROBE_INTERVAL_MS);
  }

  useConnectivityStore.setState({ isOnline: true });
  const unsubscribe = connectivity.subscribe((isConnected) => {
    if (!isConnected) reportUnreachable();
    else if (!getIsOnline()) scheduleProbe(0);
  });

  return {
    reportRequest() {
      if (probeTimer === undefined) scheduleProbe(SLOW_REQUEST_MS);
    },
    reportReachable() {
      clearTimeout(probeTimer);
      probeTimer = undefined;
      useConnectivityStore.setState({ isOnline: true, lastSyncedAt: getCurrentTime() });
    },
    reportUnreachable,
    stop() {
      isStopped = true;
      clearTimeout(probeTimer);
      unsubscribe();
    },
  };
}
