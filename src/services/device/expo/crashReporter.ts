import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../types';
import { removePersonalData, SYNC_CODE_TAG, SYNC_KIND_TAG } from './crashEvent';

const DISABLED_REPORTER: CrashReporter = { reportError() {}, reportFailedSync() {} };

/** With a DSN, Sentry also reports unhandled errors and promise rejections. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return DISABLED_REPORTER;
  }

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Native crashes bypass beforeSend, but this limit reaches the native SDKs.
    maxBreadcrumbs: 0,
    beforeSend: removePersonalData,
  });

  return {
    reportError(error) {
      Sentry.captureException(error);
    },
    reportFailedSync({ kind, code }) {
      Sentry.captureEvent({
        level: 'warning',
        tags: { [SYNC_KIND_TAG]: kind, [SYNC_CODE_TAG]: code },
      });
    },
  };
}
