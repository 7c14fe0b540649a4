import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useLiveQueries } from '../../../hooks/useLiveQueries';
import { api, pagingOptions } from '../../../services/api';

const QUERY_ROOT = 'activity';

export type DayQuery = {
  outletId: string;
  date: string;
};

interface BirthdayQuery {
  month: number;
  outletId?: string;
  fromDay?: number;
  limit?: number;
}

export function useActivity(query: DayQuery) {
  return useQuery({
    queryKey: [QUERY_ROOT, 'totals', query],
    queryFn: async () => (await api.getActivity({ query })).data,
  });
}

export function useDayVisits(query: DayQuery) {
  return useInfiniteQuery({
    ...pagingOptions,
    queryKey: [QUERY_ROOT, 'visits', query],
    queryFn: async ({ pageParam: cursor }) =>
      (await api.listDayVisits({ query: { ...query, cursor } })).data,
    select: ({ pages }) => pages.flatMap((page) => page.results),
  });
}

export function useBirthdays(query: BirthdayQuery) {
  return useInfiniteQuery({
    ...pagingOptions,
    queryKey: [QUERY_ROOT, 'birthdays', query],
    queryFn: async ({ pageParam: cursor }) =>
      (await api.listBirthdays({ query: { ...query, cursor } })).data,
    select: ({ pages }) => ({
      customers: pages.flatMap((page) => page.results),
      totalCount: pages[0]?.totalCount ?? 0,
    }),
  });
}

export function useActivityRefresh(): () => Promise<void> {
  return useLiveQueries(QUERY_ROOT);
}
