import type { DeviceServices } from '../types';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { documents } from './documents';
import { createExports } from './exports';
import { haptics } from './haptics';
import { links } from './links';
import { createPhotos } from './photos';
import { scanner } from './scanner';
import { tokenStorage } from './tokenStorage';

interface ExpoDeviceOptions {
  apiUrl: string;
  sentryDsn: string | undefined;
}

export function createExpoDevice({ apiUrl, sentryDsn }: ExpoDeviceOptions): DeviceServices {
  const crashReporter = createCrashReporter(sentryDsn);
  return {
    tokenStorage,
    haptics,
    crashReporter,
    connectivity: createConnectivity(apiUrl),
    photos: createPhotos(apiUrl),
    documents,
    exports: createExports(crashReporter),
    links,
    scanner,
    DatePicker,
  };
}
