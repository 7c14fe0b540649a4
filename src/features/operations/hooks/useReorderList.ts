import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { api, type ReorderLine } from '../../../services/api';

export function useReorderList(outletId: string): UseQueryResult<ReorderLine[]> {
  const queryKey = ['reorderList', outletId];
  useRefetchOnFocus(queryKey);
  return useQuery({
    queryKey,
    queryFn: async () => (await api.getReorderList({ query: { outletId } })).data.results,
    select: moveSoldOutFirst,
  });
}

/** The server puts an item without recent sales last, even when none of it is left. */
function moveSoldOutFirst(lines: ReorderLine[]): ReorderLine[] {
  return [
    ...lines.filter((line) => line.quantity === 0),
    ...lines.filter((line) => line.quantity > 0),
  ];
}
