import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryFallback, SkeletonRows } from '../../../components/feedback';
import { Avatar, IconTile, Row, RowValue } from '../../../components/shared';
import type { ReportCustomer } from '../../../services/api';
import { formatDate } from '../../../utils/dateFormat';
import { formatMoney } from '../../../utils/money';
import { formatInteger } from '../../../utils/numbers';
import { getCustomerDisplayName } from '../../customers';
import { useReportInsights, type ReportQuery } from '../hooks/reportQueries';
import { formatShare } from '../utils/figures';
import { RowSection } from './Section';
import { StaffRow } from './StaffRow';

export function VisitInsights({ query }: { query: ReportQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insights = useReportInsights(query);
  if (!insights.data) {
    return <QueryFallback query={insights} skeleton={<SkeletonRows rowCount={3} />} />;
  }
  const { visitorCount, returningVisitorCount, pointsOutstanding } = insights.data;
  const { topCustomers, lapsedRegulars, staff } = insights.data;

  function renderCustomer(customer: ReportCustomer, subtitle: string) {
    const { customerId, name, spendSen } = customer;
    return (
      <Row
        key={customerId}
        title={getCustomerDisplayName(customer)}
        subtitle={subtitle}
        leading={<Avatar name={name} />}
        trailing={<RowValue value={formatMoney(spendSen)} />}
        onPress={() => navigation.navigate('CustomerDetail', { customerId })}
      />
    );
  }

  return (
    <>
      <RowSection title={t('reports.insights.loyalty')}>
        {visitorCount > 0 && (
          <Row
            title={t('reports.insights.returning')}
            subtitle={t('reports.insights.returningDetail', {
              returning: returningVisitorCount,
              count: visitorCount,
            })}
            leading={<IconTile content={{ icon: 'account-heart' }} tone="cyan" />}
            trailing={<RowValue value={formatShare(returningVisitorCount, visitorCount)} />}
          />
        )}
        {pointsOutstanding !== null && (
          <Row
            title={t('reports.insights.pointsOutstanding')}
            subtitle={t('reports.insights.pointsOutstandingDetail')}
            leading={<IconTile content={{ icon: 'star' }} tone="warning" />}
            trailing={<RowValue value={formatInteger(pointsOutstanding)} />}
          />
        )}
      </RowSection>
      <RowSection title={t('reports.insights.topCustomers')}>
        {topCustomers.map((customer) =>
          renderCustomer(customer, t('reports.visits.visitCount', { count: customer.visitCount })),
        )}
      </RowSection>
      <RowSection title={t('reports.insights.lapsedRegulars')}>
        {lapsedRegulars.map((customer) =>
          renderCustomer(
            customer,
            t('reports.insights.lastSeen', { date: formatDate(customer.lastVisitDate) }),
          ),
        )}
      </RowSection>
      <RowSection title={t('reports.insights.byStaff')}>
        {staff?.map((row) => (
          <StaffRow key={row.staffId} staff={row} />
        ))}
      </RowSection>
    </>
  );
}
