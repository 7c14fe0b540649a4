import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useWaitingWrites } from './useQueuedWrites';

/** Refetches the queries under `queryRoot` when the write queue empties on a focused screen. */
export function useRefetchAfterSync(queryRoot: string): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const hasWaitingWrites = useWaitingWrites().length > 0;
  const hadWaitingWrites = useRef(hasWaitingWrites);

  useEffect(() => {
    if (isFocused && hadWaitingWrites.current && !hasWaitingWrites) {
      void queryClient.refetchQueries({ queryKey: [queryRoot], type: 'active' });
    }
    hadWaitingWrites.current = hasWaitingWrites;
  }, [queryClient, queryRoot, isFocused, hasWaitingWrites]);
}
