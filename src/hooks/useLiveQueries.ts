import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';

import { useWaitingWrites } from './useQueuedWrites';
import { useRefetchOnFocus } from './useRefetchOnFocus';

/**
 * For figures that the server computes. Refetches the queries under `queryRoot` on focus and when
 * the write queue empties, and returns the pull-to-refresh handler.
 */
export function useLiveQueries(queryRoot: string): () => Promise<void> {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const hasWaitingWrites = useWaitingWrites().length > 0;
  const hadWaitingWrites = useRef(hasWaitingWrites);
  const refetchQueries = useCallback(
    () => queryClient.refetchQueries({ queryKey: [queryRoot], type: 'active' }),
    [queryClient, queryRoot],
  );

  useRefetchOnFocus([queryRoot]);
  useEffect(() => {
    if (isFocused && hadWaitingWrites.current && !hasWaitingWrites) void refetchQueries();
    hadWaitingWrites.current = hasWaitingWrites;
  }, [refetchQueries, isFocused, hasWaitingWrites]);

  return refetchQueries;
}
