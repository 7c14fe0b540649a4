import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../../components/shared';
import { useProfile } from '../../../stores/session';
import { spacing } from '../../../theme';
import { groupWritesByOwner, type OwnerGroup } from '../utils/writeGroups';
import { OwnerCard } from './OwnerCard';
import { WaitingWritesNotice } from './WaitingWritesNotice';

/** An admin sees other people's writes; a worker sees only that they exist. */
export function OtherAccountsSection({ writes }: Pick<OwnerGroup, 'writes'>) {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <>
      <SectionHeader title={t('sync.others.title')} />
      {profile?.role === 'admin' ? (
        groupWritesByOwner(writes).map((group) => (
          <OwnerCard key={group.ownerId} group={group} admin={profile} />
        ))
      ) : (
        <View style={styles.notices}>
          <WaitingWritesNotice />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.sm, marginBottom: spacing.md } });
