import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLiveQueries } from '../../../hooks/useLiveQueries';
import { getToday } from '../../../hooks/useToday';
import { api, type Report, type ReportInsights, type ReportPeriod } from '../../../services/api';
import { getPeriodStart } from '../../../utils/period';

const QUERY_ROOT = 'reports';

export type ReportQuery = {
  type: Report['type'];
  period: ReportPeriod;
  /** The first day of the period. */
  date: string;
  outletId: string;
};

export function useReport(query: ReportQuery): UseQueryResult<Report> {
  return useQuery({
    queryKey: [QUERY_ROOT, 'report', query],
    queryFn: async () => (await api.getReport({ query })).data,
    meta: { isTransient: isPastPeriod(query) },
  });
}

export function useReportInsights(reportQuery: ReportQuery): UseQueryResult<ReportInsights> {
  const { period, date, outletId } = reportQuery;
  const query = { period, date, outletId };
  return useQuery({
    queryKey: [QUERY_ROOT, 'insights', query],
    queryFn: async () => (await api.getReportInsights({ query })).data,
    meta: { isTransient: isPastPeriod(reportQuery) },
  });
}

/** Past periods are not stored: stepping through them would evict the counter's cached records. */
function isPastPeriod({ period, date }: ReportQuery): boolean {
  return date < getPeriodStart(period, getToday());
}

export function useReportRefresh(): () => Promise<void> {
  return useLiveQueries(QUERY_ROOT);
}
