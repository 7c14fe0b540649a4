import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { askConfirmation, useToast } from '../../../components/feedback';
import { api, type Outlet } from '../../../services/api';
import { markQueriesStale } from '../../../services/offline';
import { cacheOutlet } from '../../outlets';
import { countWorkers } from '../utils/staff';
import { fetchStaff } from './useStaff';

interface OutletActions {
  deactivateOutlet: () => Promise<void>;
  reactivateOutlet: () => Promise<void>;
}

/** Each action closes the sheet when it succeeds, and rejects when a request fails. */
export function useOutletActions({ id: outletId, name }: Outlet): OutletActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();

  async function setActive(active: boolean): Promise<void> {
    const { data } = await api.updateOutlet({ path: { outletId }, body: { active } });
    cacheOutlet(data);
    markQueriesStale();
    toast.showSuccess(t(`admin.outlets.${active ? 'reactivated' : 'deactivated'}`, { name }));
    if (navigation.isFocused()) navigation.goBack();
  }

  async function deactivateOutlet(): Promise<void> {
    const [staff, items] = await Promise.all([
      fetchStaff(),
      api.listItems({ query: { outletId } }),
    ]);
    const stockedItemCount = items.data.results.filter(({ quantity }) => quantity > 0).length;
    const isConfirmed = await askConfirmation({
      title: t('admin.outlets.deactivation.title', { name }),
      message: [
        t('admin.outlets.deactivation.workers', { count: countWorkers(staff, outletId) }),
        t('admin.outlets.deactivation.stock', { count: stockedItemCount }),
        t('admin.outlets.deactivation.history'),
      ].join('\n'),
      confirmLabel: t('admin.outlets.deactivate'),
      isDestructive: true,
    });
    if (isConfirmed) await setActive(false);
  }

  return { deactivateOutlet, reactivateOutlet: () => setActive(true) };
}
