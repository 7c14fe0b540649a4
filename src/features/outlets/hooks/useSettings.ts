import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, type Settings } from '../../../services/api';
import { updateCachedQueries } from '../../../services/offline';

export const SETTINGS_QUERY_KEY = ['settings'];

export function useSettings(): UseQueryResult<Settings> {
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: async () => (await api.getSettings()).data,
  });
}

export function cacheSettings(settings: Settings): void {
  updateCachedQueries<Settings>(SETTINGS_QUERY_KEY, () => settings);
}
