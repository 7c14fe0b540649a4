import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OnlineActionRow } from '../../../components/feedback';
import { RowGroup, Sheet } from '../../../components/shared';
import type { Outlet } from '../../../services/api';
import { useOutletActions } from '../hooks/useOutletActions';

export function OutletActionsSheet({ route }: StaticScreenProps<{ outlet: Outlet }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outlet } = route.params;
  const { deactivateOutlet, reactivateOutlet } = useOutletActions(outlet);

  return (
    <Sheet
      title={outlet.name}
      subtitle={t(outlet.active ? 'admin.statuses.active' : 'admin.statuses.deactivated')}
    >
      <RowGroup>
        <OnlineActionRow
          title={t('admin.outlets.rename')}
          subtitle={t('admin.outlets.renameHint')}
          icon="pencil"
          action={() => navigation.dispatch(StackActions.replace('OutletForm', { outlet }))}
        />
        {outlet.active ? (
          <OnlineActionRow
            title={t('admin.outlets.deactivate')}
            subtitle={t('admin.outlets.deactivateHint')}
            icon="storefront-remove-outline"
            tone="danger"
            action={deactivateOutlet}
          />
        ) : (
          <OnlineActionRow
            title={t('admin.outlets.reactivate')}
            subtitle={t('admin.outlets.reactivateHint')}
            icon="storefront-check-outline"
            tone="success"
            action={reactivateOutlet}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
