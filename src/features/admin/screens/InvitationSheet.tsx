import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/feedback';
import { Banner, Button, Sheet, Text } from '../../../components/shared';
import { describeError } from '../../../i18n/describeError';
import type { Invitation, StaffMember } from '../../../services/api';
import { useDevice } from '../../../services/device';

type Props = StaticScreenProps<{ member: StaffMember; invitation: Invitation }>;

/** Says whether the set-password link was e-mailed, and offers to share it another way. */
export function InvitationSheet({ route }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const device = useDevice();
  const { displayName: name, email } = route.params.member;
  const { inviteUrl: url, emailSent } = route.params.invitation;

  function shareLink(): void {
    device.exports
      .shareText(t('admin.invitation.shareText', { name, email, url }))
      .catch((error: unknown) => toast.showError(describeError(error)));
  }

  return (
    <Sheet
      title={t(emailSent ? 'admin.invitation.sentTitle' : 'admin.invitation.failedTitle')}
      subtitle={name}
    >
      {emailSent ? (
        <Banner
          tone="success"
          icon="email-check-outline"
          message={t('admin.invitation.sent', { email })}
        />
      ) : (
        <Banner icon="email-alert-outline" message={t('admin.invitation.failed', { email })} />
      )}
      <Text color="secondaryText">{t('admin.invitation.explanation', { name })}</Text>
      <Button
        variant={emailSent ? 'tinted' : 'solid'}
        icon="share-variant"
        label={t('admin.invitation.share')}
        onPress={shareLink}
      />
      <Button
        variant={emailSent ? 'solid' : 'tinted'}
        label={t('common.done')}
        onPress={() => navigation.goBack()}
      />
    </Sheet>
  );
}
