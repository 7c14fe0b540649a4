import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatisticGrid, Text } from '../../../components/shared';
import type { VisitReport } from '../../../services/api';
import { spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { formatInteger } from '../../../utils/numbers';
import { FigureTable } from './FigureTable';
import { Section } from './Section';
import { TrendCard } from './TrendCard';

export function VisitReportView({ report }: { report: VisitReport }) {
  const { t } = useTranslation();
  const { totals, averageSpendSen } = report;
  const rows = report.rows.map((row) => ({ key: row.outletId, name: row.name, figures: row }));

  return (
    <>
      <TrendCard report={report} />
      <FigureTable
        columns={['visitCount', 'spendSen', 'pointsEarned']}
        nameHeading={t('reports.columns.outlet')}
        rows={rows}
        totals={totals}
      />
      <Text variant="caption" color="secondaryText">
        {t('reports.visits.note')}
      </Text>
      <StatisticGrid
        statistics={[
          {
            label: t('reports.columns.visitorCount'),
            value: formatInteger(totals.visitorCount),
            caption: t('reports.visits.crossOutletCount', { count: totals.crossOutletVisitCount }),
            icon: 'account-group',
            tone: 'primary',
          },
          {
            label: t('reports.columns.registrationCount'),
            value: formatInteger(totals.registrationCount),
            caption: t('reports.visits.registered'),
            icon: 'account-plus',
            tone: 'purple',
          },
          {
            label: t('reports.visits.averageSpend'),
            value: formatMoney(averageSpendSen ?? 0),
            caption: t('reports.visits.perVisit'),
            icon: 'cash-multiple',
            tone: 'success',
          },
          {
            label: t('reports.columns.pointsRedeemed'),
            value: formatInteger(totals.pointsRedeemed),
            caption: t('reports.visits.earned', { count: totals.pointsEarned }),
            icon: 'gift',
            tone: 'warning',
          },
        ]}
      />
      {rows.length > 1 && (
        <Section title={t('reports.visits.customersByOutlet')}>
          <FigureTable
            columns={[
              'visitorCount',
              'registrationCount',
              'crossOutletVisitCount',
              'pointsRedeemed',
            ]}
            rows={rows}
            totals={totals}
          />
          <Text variant="caption" color="secondaryText" style={styles.note}>
            {t('reports.visits.visitorsNote')}
          </Text>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: spacing.sm } });
