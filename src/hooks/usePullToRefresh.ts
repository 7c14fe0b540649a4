import { useState } from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Shows the spinner only for a pull, not for a refetch in the background. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): RefreshProps | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refresh().finally(() => setRefreshing(false));
    },
  };
}
