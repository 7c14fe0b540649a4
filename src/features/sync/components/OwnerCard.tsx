import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { askConfirmation } from '../../../components/feedback';
import { Avatar, Card, Row } from '../../../components/shared';
import type { StaffProfile } from '../../../services/api';
import { useDevice } from '../../../services/device';
import { discardWrites, takeOverWrites } from '../../../services/offline';
import { spacing } from '../../../theme';
import { removeUpload, takeOverUploads } from '../../stock';
import { useDiscardAction } from '../hooks/useDiscardAction';
import { useQueueAction } from '../hooks/useQueueAction';
import type { OwnerGroup } from '../utils/writeGroups';
import { ActionBar } from './ActionBar';
import { ExpandableList } from './ExpandableList';
import { WriteRow } from './WriteRow';

interface Props {
  group: OwnerGroup;
  admin: StaffProfile;
}

/** The writes that another person left on this phone. They move together, to keep their order. */
export function OwnerCard({ group: { name, writes }, admin }: Props) {
  const { t } = useTranslation();
  const { isBusy, run } = useQueueAction();
  const { photos } = useDevice();
  const count = writes.length;
  const queuedWrites = writes.filter((write) => 'kind' in write);
  const uploads = writes.filter((write) => 'fileName' in write);
  const discardAction = useDiscardAction(
    {
      title: t('sync.others.discardTitle', { name }),
      message: t('sync.others.discardMessage', { count }),
    },
    discardAll,
  );

  async function discardAll(): Promise<void> {
    await discardWrites(queuedWrites);
    for (const upload of uploads) await removeUpload(photos, upload);
  }

  async function takeOverAll(): Promise<void> {
    await takeOverWrites(queuedWrites, admin);
    await takeOverUploads(uploads, admin);
  }

  async function confirmSend(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('sync.others.sendTitle', { name }),
      message: t('sync.others.sendMessage'),
      confirmLabel: t('sync.others.send'),
    });
    if (isConfirmed) await run(takeOverAll);
  }

  return (
    <Card role="group" aria-label={name} isFlush style={styles.card}>
      <Row
        title={name}
        subtitle={t('sync.others.count', { count })}
        leading={<Avatar name={name} size={36} />}
      />
      <Divider bold />
      <ExpandableList
        items={writes}
        initialCount={5}
        renderItem={(write) => <WriteRow key={write.id} write={write} />}
      />
      <Divider bold />
      <ActionBar
        actions={[discardAction, { label: t('sync.others.send'), isBusy, onPress: confirmSend }]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
