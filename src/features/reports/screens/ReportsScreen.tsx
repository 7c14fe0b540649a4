import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  QueryFallback,
  SkeletonBlock,
  SkeletonRows,
  UncountedWritesBanner,
} from '../../../components/feedback';
import { DateStepper, ScrollBody, SegmentedControl } from '../../../components/shared';
import { useSelectedDate } from '../../../hooks/useSelectedDate';
import type { Report, ReportPeriod } from '../../../services/api';
import { spacing } from '../../../theme';
import { getPeriodStart } from '../../../utils/period';
import { TabScreen, useOutletScope } from '../../outlets';
import { ExportBar } from '../components/ExportBar';
import { PeriodPicker } from '../components/PeriodPicker';
import { StockReportView } from '../components/StockReportView';
import { VisitInsights } from '../components/VisitInsights';
import { VisitReportView } from '../components/VisitReportView';
import { useReportRefresh } from '../hooks/reportQueries';
import { useScopedReport } from '../hooks/useScopedReport';
import { isReportEmpty } from '../utils/scopedReport';

const REPORT_TYPES: Report['type'][] = ['stock', 'visits'];

export function ReportsScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.reports')}>
      <ReportsBody />
    </TabScreen>
  );
}

function ReportsBody() {
  const { t } = useTranslation();
  const { queryValue: outletId } = useOutletScope();
  const [type, setType] = useState<Report['type']>('stock');
  const [period, setPeriod] = useState<ReportPeriod>('month');
  const { date, today, selectDate } = useSelectedDate(period);
  const query = { type, period, date: getPeriodStart(period, date), outletId };
  const { result, source } = useScopedReport(query);
  const refreshReports = useReportRefresh();

  function renderReport(report: Report) {
    if (isReportEmpty(report)) {
      return (
        <EmptyState
          icon="chart-bar"
          title={t(`reports.empty.${type}.title`)}
          hint={t(`reports.empty.${type}.hint`)}
          action={{
            label: t(`reports.empty.previous.${period}`),
            onPress: () => selectDate(getPeriodStart(period, date, -1)),
          }}
        />
      );
    }
    return report.type === 'stock' ? (
      <StockReportView report={report} query={query} />
    ) : (
      <VisitReportView report={report} />
    );
  }

  return (
    <>
      <ScrollBody onRefresh={refreshReports}>
        <SegmentedControl
          label={t('reports.type')}
          options={REPORT_TYPES.map((value) => ({ value, label: t(`reports.types.${value}`) }))}
          value={type}
          onChange={setType}
        />
        <View style={styles.periodControls}>
          <PeriodPicker value={period} onChange={setPeriod} />
          <DateStepper
            period={period}
            date={date}
            today={today}
            onChange={selectDate}
            style={styles.stepper}
          />
        </View>
        <UncountedWritesBanner />
        {source ? (
          renderReport(source.report)
        ) : (
          <QueryFallback
            query={result}
            skeleton={
              <>
                <SkeletonBlock height={240} />
                <SkeletonRows rowCount={3} />
              </>
            }
          />
        )}
        {source?.report.type === 'visits' && <VisitInsights query={query} />}
      </ScrollBody>
      {source && !isReportEmpty(source.report) && <ExportBar source={source} query={query} />}
    </>
  );
}

const styles = StyleSheet.create({
  periodControls: { flexDirection: 'row', gap: spacing.sm },
  stepper: { flex: 1 },
});
