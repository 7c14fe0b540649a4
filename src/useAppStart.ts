import { useEffect, useState } from 'react';

import { customerResponseHandlers, useDirectorySync } from './features/customers';
import { stockResponseHandlers, usePhotoUploader } from './features/stock';
import { useLanguageSync } from './hooks/useLanguage';
import type { DeviceServices } from './services/device';
import { startServices } from './services/startServices';

const responseHandlers = { ...stockResponseHandlers, ...customerResponseHandlers };

interface AppStart {
  status: 'starting' | 'ready' | 'failed';
  retry: () => void;
}

/** Runs the app's services while it is mounted. Starting fails when the storage is unreadable. */
export function useAppStart(device: DeviceServices, apiUrl: string): AppStart {
  const [status, setStatus] = useState<AppStart['status']>('starting');
  const [attemptCount, setAttemptCount] = useState(0);
  useLanguageSync();
  usePhotoUploader(device, status === 'ready');
  useDirectorySync(status === 'ready', device.crashReporter);

  useEffect(() => {
    const started = startServices({ device, apiUrl, responseHandlers }).then(
      (stopServices) => {
        setStatus('ready');
        return stopServices;
      },
      (error: unknown) => {
        device.crashReporter.reportError(error);
        setStatus('failed');
      },
    );
    return () => void started.then((stopServices) => stopServices?.());
  }, [device, apiUrl, attemptCount]);

  return { status, retry: () => setAttemptCount(attemptCount + 1) };
}
