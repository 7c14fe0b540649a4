import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryFallback } from '../../../components/feedback';
import { ScrollBody } from '../../../components/shared';
import { useIsAdmin } from '../../../stores/session';
import { useOutletScope } from '../hooks/useOutletScope';
import { useOutlets } from '../hooks/useOutlets';

/** Renders `children` once there is an outlet to work in, and otherwise says what is missing. */
export function OutletGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const query = useOutlets();
  const { outlet } = useOutletScope();

  if (isAdmin ? query.data?.some(({ active }) => active) : outlet) return children;

  function renderNotice(): ReactNode {
    if (!query.data) return <QueryFallback query={query} />;
    return isAdmin ? (
      <EmptyState
        icon="storefront-plus-outline"
        title={t('outlets.first.title')}
        hint={t('outlets.first.hint')}
        action={{
          label: t('outlets.first.action'),
          icon: 'plus',
          onPress: () => navigation.navigate('OutletForm', {}),
        }}
      />
    ) : (
      <EmptyState
        icon="storefront-outline"
        tone="warning"
        title={t('outlets.unassigned.title')}
        hint={t('outlets.unassigned.hint')}
        action={{ label: t('outlets.unassigned.action'), onPress: () => query.refetch() }}
      />
    );
  }

  return <ScrollBody onRefresh={query.refetch}>{renderNotice()}</ScrollBody>;
}
