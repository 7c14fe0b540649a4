import { useTranslation } from 'react-i18next';

import { Avatar, Badge, IconTile, Row } from '../../../components/shared';
import type { StaffMember } from '../../../services/api';
import { joinDetails } from '../../../utils/text';
import { useOutletNames } from '../../outlets';

interface Props {
  member: StaffMember;
  onPress: () => void;
}

export function StaffRow({ member, onPress }: Props) {
  const { t } = useTranslation();
  const getOutletName = useOutletNames();
  const isAdmin = member.role === 'admin';
  const leadingByStatus = {
    active: <Avatar name={member.displayName} />,
    invited: <IconTile content={{ icon: 'email-fast-outline' }} tone="warning" shape="circle" />,
    disabled: <IconTile content={{ icon: 'account-off-outline' }} tone="neutral" shape="circle" />,
  };

  return (
    <Row
      title={member.displayName}
      subtitle={joinDetails(
        isAdmin ? t('outlets.all') : getOutletName(member.outletId),
        member.email,
      )}
      leading={leadingByStatus[member.status]}
      trailing={
        <Badge label={t(`auth.roles.${member.role}`)} tone={isAdmin ? 'purple' : 'primary'} />
      }
      onPress={onPress}
    />
  );
}
