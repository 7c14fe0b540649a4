import { QueryObserver } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api } from '../../../services/api';
import type { CrashReporter } from '../../../services/device';
import { queryClient } from '../../../services/offline';
import { useSessionStore } from '../../../stores/session';
import { parseDirectoryRow } from '../directory/directory';
import { fetchIntoDirectory, openDirectory, useDirectoryStore } from '../directory/directoryStore';

export const DIRECTORY_QUERY_KEY = ['customerDirectory'];

// A full download is a few megabytes, which a weak signal cannot carry in the usual timeout.
const DOWNLOAD_TIMEOUT_MS = 120_000;

/**
 * Keeps the customer directory current while someone is signed in. The refresh is a query that is
 * always stale, so it runs again on reconnect, on foreground and after the write queue drains.
 */
export function useDirectorySync(isAppReady: boolean, { reportError }: CrashReporter): void {
  const token = useSessionStore((state) => state.session?.token);

  useEffect(() => {
    if (!isAppReady || token === undefined) return;
    const closeDirectory = openDirectory(reportError);
    const stopRefreshing = new QueryObserver(queryClient, {
      queryKey: DIRECTORY_QUERY_KEY,
      queryFn: refreshDirectory,
      staleTime: 0,
      meta: { isTransient: true },
    }).subscribe(() => undefined);
    return () => {
      stopRefreshing();
      closeDirectory();
    };
  }, [isAppReady, token, reportError]);
}

async function refreshDirectory(): Promise<null> {
  await fetchIntoDirectory(
    () =>
      api.getCustomerDirectory({
        query: { since: useDirectoryStore.getState().cursor ?? undefined },
        timeout: DOWNLOAD_TIMEOUT_MS,
      }),
    ({ rows, ...changes }) => ({ ...changes, customers: rows.map(parseDirectoryRow) }),
  );
  return null;
}
