import { StackActions, useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { askConfirmation } from '../../../components/feedback';
import {
  Avatar,
  Badge,
  Button,
  Icon,
  IconTile,
  Row,
  RowGroup,
  Sheet,
  Text,
} from '../../../components/shared';
import { useLanguage } from '../../../hooks/useLanguage';
import { useFailedWrites, useOwnUploads, useWaitingWrites } from '../../../hooks/useQueuedWrites';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import { useDevice } from '../../../services/device';
import { signOut } from '../../../services/session';
import { useProfile } from '../../../stores/session';
import { joinDetails } from '../../../utils/text';
import { useOutletNames } from '../../outlets';

export function AccountSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const profile = useProfile();
  const language = useLanguage();
  const getOutletName = useOutletNames();
  const unsentCount = useWaitingWrites().length + useFailedWrites().length + useOwnUploads().length;
  if (!profile) return null;

  async function confirmSignOut(): Promise<void> {
    const canSignOut =
      unsentCount === 0 ||
      (await askConfirmation({
        title: t('auth.signOutWarning.title', { count: unsentCount }),
        message: t('auth.signOutWarning.message'),
        confirmLabel: t('auth.signOut'),
        isDestructive: true,
      }));
    if (canSignOut) await signOut(device);
  }

  const outletName = profile.role === 'admin' ? t('outlets.all') : getOutletName(profile.outletId);
  return (
    <Sheet title={t('auth.account')}>
      <RowGroup>
        <Row
          title={profile.displayName}
          subtitle={joinDetails(outletName, profile.email)}
          leading={<Avatar name={profile.displayName} />}
          trailing={<Badge label={t(`auth.roles.${profile.role}`)} />}
        />
        <Row
          title={t('auth.language.title')}
          subtitle={LANGUAGE_NAMES[language]}
          leading={<IconTile content={{ icon: 'translate' }} tone="primary" />}
          trailing={<Icon name="chevron-right" />}
          onPress={() => navigation.dispatch(StackActions.replace('Language'))}
        />
        <Row
          title={t('auth.sync')}
          subtitle={
            unsentCount > 0
              ? t('common.statusBar.waiting', { count: unsentCount })
              : t('auth.everythingSent')
          }
          leading={<IconTile content={{ icon: 'sync' }} tone="cyan" />}
          trailing={<Icon name="chevron-right" />}
          onPress={() => navigation.dispatch(StackActions.replace('Sync'))}
        />
        <Row
          title={t('auth.changePassword.title')}
          leading={<IconTile content={{ icon: 'lock-reset' }} tone="purple" />}
          trailing={<Icon name="chevron-right" />}
          onPress={() => navigation.dispatch(StackActions.replace('ChangePassword'))}
        />
      </RowGroup>
      <Button
        variant="tinted"
        tone="danger"
        icon="logout"
        label={t('auth.signOut')}
        onPress={confirmSignOut}
      />
      <Text variant="caption" color="secondaryText" style={styles.version}>
        {joinDetails(
          t('common.appName'),
          t('auth.version', { version: Constants.expoConfig?.version ?? '' }),
        )}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
