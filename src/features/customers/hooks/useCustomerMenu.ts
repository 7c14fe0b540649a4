import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { askConfirmation, useOnlineAction, useToast } from '../../../components/feedback';
import type { MenuAction } from '../../../components/shared';
import { useIdempotencyHeaders } from '../../../hooks/useIdempotencyHeaders';
import { api } from '../../../services/api';
import { markQueriesStale } from '../../../services/offline';
import { useIsAdmin } from '../../../stores/session';
import type { CustomerSummary } from '../directory/directory';
import { forgetCustomer } from '../directory/directoryStore';
import { getCustomerDisplayName } from '../utils/displayName';

/** The overflow menu of the customer's screen: edit, and for an admin, delete. */
export function useCustomerMenu(customer: CustomerSummary | undefined): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const isAdmin = useIsAdmin();
  const runOnlineAction = useOnlineAction();
  const headers = useIdempotencyHeaders();
  if (!customer) return [];

  const path = { customerId: customer.id };
  const name = getCustomerDisplayName(customer);

  async function deleteCustomer(): Promise<void> {
    // A cached mode may predate a visit at another outlet.
    const { deletionMode } = (await api.getCustomer({ path })).data;
    const isConfirmed = await askConfirmation({
      title: t('customers.delete.title', { name }),
      message: t(`customers.delete.${deletionMode}`),
      confirmLabel: t('customers.delete.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.deleteCustomer({ path, headers });
    navigation.goBack();
    forgetCustomer(path.customerId);
    markQueriesStale();
    toast.showSuccess(t('customers.delete.done'));
  }

  const editAction: MenuAction = {
    label: t('customers.edit.title'),
    icon: 'pencil-outline',
    onPress: () => void runOnlineAction(() => navigation.navigate('EditCustomer', { customer })),
  };
  const deleteAction: MenuAction = {
    label: t('customers.delete.action'),
    icon: 'delete-outline',
    isDestructive: true,
    onPress: () => void runOnlineAction(deleteCustomer),
  };
  return isAdmin ? [editAction, deleteAction] : [editAction];
}
