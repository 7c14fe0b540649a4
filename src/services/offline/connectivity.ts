import { getIsOnline, useConnectivityStore } from '../../stores/connectivity';
import { api, rethrowUnexpectedError } from '../api';
import type { Connectivity } from '../device';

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
    // A short timeout shows "Offline" soon. It would also keep a slow link offline for good.
    const options = getIsOnline() ? { timeout: PROBE_TIMEOUT_MS } : {};
    await api.getHealth(options).catch(rethrowUnexpectedError);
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
      useConnectivityStore.setState({ isOnline: true });
    },
    reportUnreachable,
    stop() {
      isStopped = true;
      clearTimeout(probeTimer);
      unsubscribe();
    },
  };
}
