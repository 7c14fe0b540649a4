import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { api, type Outlet } from '../../../services/api';
import { updateCachedQueries } from '../../../services/offline';

export const OUTLETS_QUERY_KEY = ['outlets'];

/** Every outlet by name, deactivated ones included. */
export function useOutlets(): UseQueryResult<Outlet[]> {
  return useQuery({
    queryKey: OUTLETS_QUERY_KEY,
    queryFn: async () => (await api.listOutlets()).data.results,
  });
}

export function useActiveOutlets(): Outlet[] {
  return useOutlets().data?.filter((outlet) => outlet.active) ?? [];
}

/** Returns a look-up from an outlet's id to its name, or to the empty string. */
export function useOutletNames(): (outletId: string | null | undefined) => string {
  const { data: outlets } = useOutlets();
  return useCallback(
    (outletId) => outlets?.find((outlet) => outlet.id === outletId)?.name ?? '',
    [outlets],
  );
}

export function cacheOutlet(outlet: Outlet): void {
  updateCachedQueries<Outlet[]>(OUTLETS_QUERY_KEY, (outlets) =>
    [...outlets.filter(({ id }) => id !== outlet.id), outlet].sort((first, second) =>
      first.name.localeCompare(second.name),
    ),
  );
}
