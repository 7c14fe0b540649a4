import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OnlineActionRow } from '../../../components/feedback';
import { RowGroup, Sheet } from '../../../components/shared';
import type { StaffMember } from '../../../services/api';
import { useProfile } from '../../../stores/session';
import { joinDetails } from '../../../utils/text';
import { useStaffActions } from '../hooks/useStaffActions';

export function StaffActionsSheet({ route }: StaticScreenProps<{ member: StaffMember }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = route.params;
  const { disableMember, enableMember, sendLink } = useStaffActions(member);
  const isOwnAccount = useProfile()?.id === member.id;
  const isActiveColleague = member.active && !isOwnAccount;

  return (
    <Sheet
      title={member.displayName}
      subtitle={joinDetails(t(`admin.statuses.${member.status}`), member.email)}
    >
      <RowGroup>
        <OnlineActionRow
          title={t('admin.staff.edit')}
          subtitle={t('admin.staff.editHint')}
          icon="pencil"
          action={() => navigation.dispatch(StackActions.replace('StaffForm', { member }))}
        />
        {isActiveColleague && (
          <OnlineActionRow
            title={t(member.status === 'invited' ? 'admin.staff.resend' : 'admin.staff.sendLink')}
            subtitle={t('admin.staff.sendLinkHint')}
            icon="email-fast-outline"
            tone="warning"
            action={sendLink}
          />
        )}
        {isActiveColleague && (
          <OnlineActionRow
            title={t('admin.staff.disable')}
            subtitle={t('admin.staff.disableHint')}
            icon="account-off-outline"
            tone="danger"
            action={disableMember}
          />
        )}
        {!member.active && (
          <OnlineActionRow
            title={t('admin.staff.enable')}
            subtitle={t('admin.staff.enableHint')}
            icon="account-check-outline"
            tone="success"
            action={enableMember}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
