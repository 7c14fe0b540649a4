import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice, type CameraPermission } from '../services/device';

interface CameraAccess {
  permission: CameraPermission;
  requestPermission: () => void;
}

/** Asks on first use, and checks again when the user returns from the system settings. */
export function useCameraPermission(): CameraAccess {
  const { scanner, crashReporter } = useDevice();
  const [permission, setPermission] = useState<CameraPermission>({ status: 'undetermined' });

  useEffect(() => {
    async function refreshPermission(): Promise<void> {
      const current = await scanner.getCameraPermission();
      const isFirstUse = current.status === 'undetermined';
      setPermission(isFirstUse ? await scanner.requestCameraPermission() : current);
    }

    refreshPermission().catch(crashReporter.reportError);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshPermission().catch(crashReporter.reportError);
    });
    return () => subscription.remove();
  }, [scanner, crashReporter]);

  return {
    permission,
    requestPermission: () =>
      void scanner.requestCameraPermission().then(setPermission, crashReporter.reportError),
  };
}
