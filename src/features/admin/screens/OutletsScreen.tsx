import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryFallback, SkeletonRows } from '../../../components/feedback';
import {
  CardList,
  DetailScreen,
  FloatingButton,
  Icon,
  IconTile,
  Row,
  ScrollBody,
} from '../../../components/shared';
import type { Outlet } from '../../../services/api';
import { useOutlets } from '../../outlets';
import { useStaff } from '../hooks/useStaff';
import { countWorkers } from '../utils/staff';

export function OutletsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOutlets();
  const { data: staff } = useStaff();
  const openForm = () => navigation.navigate('OutletForm', {});

  function renderOutlet(outlet: Outlet) {
    const icon = outlet.active ? 'storefront' : 'storefront-remove-outline';
    return (
      <Row
        title={outlet.name}
        subtitle={
          staff && t('admin.outlets.workerCount', { count: countWorkers(staff, outlet.id) })
        }
        leading={<IconTile content={{ icon }} tone={outlet.active ? 'primary' : 'neutral'} />}
        trailing={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('OutletActions', { outlet })}
      />
    );
  }

  return (
    <DetailScreen title={t('admin.outlets.title')}>
      {query.data ? (
        <>
          <CardList
            items={[...query.data].sort(
              (first, second) => Number(second.active) - Number(first.active),
            )}
            getKey={({ id }) => id}
            getSectionTitle={({ active }) =>
              t(active ? 'admin.statuses.active' : 'admin.statuses.deactivated')
            }
            renderItem={renderOutlet}
            onRefresh={query.refetch}
            empty={
              <EmptyState
                icon="storefront-plus-outline"
                title={t('outlets.first.title')}
                hint={t('outlets.first.hint')}
              />
            }
          />
          <FloatingButton label={t('admin.outlets.add')} onPress={openForm} isAboveInset />
        </>
      ) : (
        <ScrollBody>
          <QueryFallback query={query} skeleton={<SkeletonRows rowCount={3} />} />
        </ScrollBody>
      )}
    </DetailScreen>
  );
}
