import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  QueryFallback,
  SkeletonBlock,
  SkeletonRows,
} from '../../../components/feedback';
import { DetailScreen, ScrollBody } from '../../../components/shared';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { hasErrorCode } from '../../../services/api';
import { formatPhone } from '../../../utils/phone';
import { CounterButtons } from '../components/CounterButtons';
import { CustomerHistory } from '../components/CustomerHistory';
import { PointsHero } from '../components/PointsHero';
import { getCustomerKey } from '../hooks/customerQueries';
import { useCustomer, type CustomerView } from '../hooks/useCustomer';
import { useCustomerMenu } from '../hooks/useCustomerMenu';
import { getCustomerDisplayName } from '../utils/displayName';

export function CustomerDetailScreen({ route }: StaticScreenProps<{ customerId: string }>) {
  const { t } = useTranslation();
  const view = useCustomer(route.params.customerId);
  const { customerId, customer } = view;
  const menuActions = useCustomerMenu(view.isOnServer ? customer : undefined);
  useRefetchOnFocus(getCustomerKey(customerId));
  if (!customer) return <UnknownCustomer query={view.detailQuery} />;

  const isMerged = customerId !== route.params.customerId;
  return (
    <DetailScreen
      title={getCustomerDisplayName(customer)}
      subtitle={customer.name ? formatPhone(customer.phone) : undefined}
      menuActions={menuActions}
      hero={
        <PointsHero
          customer={customer}
          isCrossOutlet={view.statistics?.crossOutlet ?? false}
          isPending={view.hasPendingWrites}
        />
      }
      footer={<CounterButtons customerId={customerId} />}
    >
      <CustomerHistory view={view} notice={isMerged ? t('customers.register.merged') : undefined} />
    </DetailScreen>
  );
}

function UnknownCustomer({ query }: { query: CustomerView['detailQuery'] }) {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('customers.detail.title')}>
      <ScrollBody>
        {hasErrorCode(query.error, 'customer_deleted') ? (
          <EmptyState
            icon="account-off"
            tone="neutral"
            title={t('errors.customer_deleted')}
            hint={t('customers.detail.deletedHint')}
          />
        ) : (
          <QueryFallback
            query={query}
            skeleton={
              <>
                <SkeletonBlock height={64} />
                <SkeletonBlock height={48} />
                <SkeletonRows rowCount={4} />
              </>
            }
          />
        )}
      </ScrollBody>
    </DetailScreen>
  );
}
