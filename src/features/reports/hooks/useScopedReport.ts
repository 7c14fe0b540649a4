import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Report } from '../../../services/api';
import { ALL_OUTLETS } from '../../../stores/selectedOutlet';
import { useOutletNames } from '../../outlets';
import type { ScopedReport } from '../utils/scopedReport';
import { useReport, type ReportQuery } from './reportQueries';

interface ScopedReportResult {
  result: UseQueryResult<Report>;
  /** Undefined until `result` has data. */
  source: ScopedReport | undefined;
}

export function useScopedReport(query: ReportQuery): ScopedReportResult {
  const { t } = useTranslation();
  const getOutletName = useOutletNames();
  const result = useReport(query);
  const outletName =
    query.outletId === ALL_OUTLETS ? t('outlets.all') : getOutletName(query.outletId);
  return {
    result,
    source: result.data && { report: result.data, outletName, fetchedAt: result.dataUpdatedAt },
  };
}
