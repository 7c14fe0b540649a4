import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { askConfirmation, useToast } from '../../../components/feedback';
import { api, type StaffMember } from '../../../services/api';
import { cacheStaffMember } from './useStaff';

interface StaffActions {
  disableMember: () => Promise<void>;
  enableMember: () => Promise<void>;
  sendLink: () => Promise<void>;
}

/** Each action leaves the sheet when it succeeds, and rejects when a request fails. */
export function useStaffActions(member: StaffMember): StaffActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const path = { staffId: member.id };
  const name = member.displayName;

  async function setActive(active: boolean): Promise<void> {
    const { data } = await api.updateStaff({ path, body: { active } });
    cacheStaffMember(data);
    toast.showSuccess(t(`admin.staff.statusChanged.${data.status}`, { name }));
    if (navigation.isFocused()) navigation.goBack();
  }

  async function disableMember(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('admin.staff.disabling.title', { name }),
      message: t('admin.staff.disabling.message'),
      confirmLabel: t('admin.staff.disabling.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await setActive(false);
  }

  async function sendLink(): Promise<void> {
    const { data: invitation } = await api.resendInvitation({ path });
    // The sheet may have been closed during the request, and the new link must still be shown.
    const openRoute = navigation.isFocused() ? StackActions.replace : StackActions.push;
    navigation.dispatch(openRoute('Invitation', { member, invitation }));
  }

  return { disableMember, enableMember: () => setActive(true), sendLink };
}
