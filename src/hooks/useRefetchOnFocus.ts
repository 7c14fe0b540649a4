import { useFocusEffect } from '@react-navigation/native';
import { hashKey, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Refetches the stale queries under `queryKey` whenever the screen comes back into view. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  // A string, so that an inline array does not run the effect on every render.
  const queryHash = hashKey(queryKey);
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: JSON.parse(queryHash) as QueryKey, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient, queryHash]),
  );
}
