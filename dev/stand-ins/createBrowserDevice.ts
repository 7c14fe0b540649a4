import type { Connectivity, DeviceServices } from '../../src/services/device';
import { BarcodeCamera } from './BarcodeCamera';
import { chooseFile } from './browserFiles';
import { getCameraPermission, grantCameraPermission } from './cameraPermission';
import { DatePicker } from './DatePicker';
import { browserExports } from './exports';
import { createPhotos } from './photos';

const TOKEN_KEY = 'standIn.token';

const connectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = (): void => listener(navigator.onLine);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
  refresh() {},
};

export function createBrowserDevice({ apiUrl }: { apiUrl: string }): DeviceServices {
  return {
    tokenStorage: {
      read: async () => localStorage.getItem(TOKEN_KEY),
      write: async (token) => localStorage.setItem(TOKEN_KEY, token),
      clear: async () => localStorage.removeItem(TOKEN_KEY),
    },
    haptics: { notifySuccess() {}, notifyError() {} },
    crashReporter: {
      reportError: (error) => console.error(error),
      reportFailedSync: ({ kind, code }) => console.info(`Failed sync: ${kind} (${code})`),
    },
    connectivity,
    photos: createPhotos(apiUrl),
    documents: {
      async pickSpreadsheet() {
        const file = await chooseFile('.csv,.xlsx');
        return file && { name: file.name, sizeInBytes: file.size, part: file };
      },
    },
    exports: browserExports,
    links: {
      openUrl: async (url) => window.open(url, '_blank') !== null,
      openSettings: async () => grantCameraPermission(),
    },
    scanner: {
      getCameraPermission: async () => getCameraPermission(),
      requestCameraPermission: async () => getCameraPermission(),
      BarcodeCamera,
    },
    DatePicker,
  };
}
