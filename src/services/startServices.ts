import { focusManager, onlineManager } from '@tanstack/react-query';
import type { AxiosResponse } from 'axios';
import { AppState } from 'react-native';

import { useConnectivityStore } from '../stores/connectivity';
import { useLanguageStore } from '../stores/language';
import { useSelectedOutletStore } from '../stores/selectedOutlet';
import { getSession } from '../stores/session';
import { configureHttpClient } from './api/httpClient';
import type { DeviceServices } from './device';
import { loadClock, recordServerTime } from './offline/clock';
import { startConnectivityMonitor } from './offline/connectivity';
import { loadLastSyncTime, recordSync } from './offline/lastSync';
import { closeQueryCache, flushQueryCache } from './offline/queryPersistence';
import { getWrites, loadQueue } from './offline/queueStorage';
import { replayResponses } from './offline/responses';
import { startSender } from './offline/sender';
import type { ResponseHandlers } from './offline/writes';
import { endSession, formatStaffAccess, refreshProfile, restoreSession } from './session';

interface ServiceOptions {
  device: DeviceServices;
  apiUrl: string;
  responseHandlers: ResponseHandlers;
}

/** Loads the stored state and starts the background work. Resolves to the function that stops it. */
export async function startServices({
  device,
  apiUrl,
  responseHandlers,
}: ServiceOptions): Promise<() => void> {
  const { crashReporter, connectivity } = device;
  await Promise.all([
    loadLastSyncTime(),
    loadQueue(),
    useLanguageStore.persist.rehydrate(),
    useSelectedOutletStore.persist.rehydrate(),
  ]);
  const waitingWrites = getWrites().filter((write) => !write.failure);
  await loadClock(waitingWrites.map((write) => write.occurredAt));
  await restoreSession(device);
  const sendContext = { responseHandlers, crashReporter };

  const monitor = startConnectivityMonitor(connectivity);
  configureHttpClient(apiUrl, {
    onRequest: monitor.reportRequest,
    onUnreachable: monitor.reportUnreachable,
    onResponse(response, token) {
      recordServerTime(String(response.headers.date)).catch(crashReporter.reportError);
      monitor.reportReachable();
      if (response.status < 300) recordSync().catch(crashReporter.reportError);
      updateSession(device, response, token).catch(crashReporter.reportError);
    },
  });
  replayResponses(sendContext);
  const sender = startSender(sendContext);
  refreshProfile().catch(crashReporter.reportError);

  const unsubscribeConnectivity = useConnectivityStore.subscribe(({ isOnline }) =>
    onlineManager.setOnline(isOnline),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') {
      connectivity.refresh();
      sender.sendNow();
    } else {
      // The system may kill an app in the background without notice.
      flushQueryCache().catch(crashReporter.reportError);
    }
  });

  return function stopServices() {
    appStateSubscription.remove();
    unsubscribeConnectivity();
    sender.stop();
    monitor.stop();
    closeQueryCache();
  };
}

/** Follows what a response says about the account: signed out, or a new role or outlet. */
async function updateSession(
  device: DeviceServices,
  response: AxiosResponse,
  token: string | null,
): Promise<void> {
  const session = getSession();
  if (!session || session.token !== token) return;
  if (response.status === 401) return endSession(device, { hasExpired: true });

  const access: unknown = response.headers['staff-access'];
  const isProfileResponse = response.config.url?.endsWith('/auth/me');
  if (access && !isProfileResponse && access !== formatStaffAccess(session.profile)) {
    await refreshProfile();
  }
}
