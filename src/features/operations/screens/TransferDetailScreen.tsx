import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { askConfirmation, useOnlineAction, useToast } from '../../../components/feedback';
import {
  Badge,
  Banner,
  Button,
  CardList,
  DetailScreen,
  Row,
  RowValue,
} from '../../../components/shared';
import { useIdempotencyHeaders } from '../../../hooks/useIdempotencyHeaders';
import { api, type Transfer, type TransferLine } from '../../../services/api';
import { useProfile } from '../../../stores/session';
import { spacing } from '../../../theme';
import { formatInteger } from '../../../utils/numbers';
import { formatQuantity, formatUnit, getCategoryLabel, ItemThumbnail } from '../../stock';
import { TransferLoader, type TransferParams } from '../components/TransferLoader';
import { TransferTimeline } from '../components/TransferTimeline';
import { runTransferStep } from '../hooks/useTransfers';
import { describeRoute, getAllowedSteps } from '../utils/transfers';

export function TransferDetailScreen({ route }: StaticScreenProps<TransferParams>) {
  return (
    <TransferLoader {...route.params}>
      {(transfer, refresh) => <TransferDetail transfer={transfer} onRefresh={refresh} />}
    </TransferLoader>
  );
}

interface Props {
  transfer: Transfer;
  onRefresh: () => Promise<unknown>;
}

function TransferDetail({ transfer, onRefresh }: Props) {
  const { id: transferId, lines, missingQuantity } = transfer;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const runOnline = useOnlineAction();
  const headers = useIdempotencyHeaders();
  const { canReceive, canCancel } = getAllowedSteps(transfer, useProfile());

  async function cancelTransfer(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('operations.transfers.cancel.title'),
      message: t('operations.transfers.cancel.message', { name: transfer.fromOutletName }),
      confirmLabel: t('operations.transfers.cancel.action'),
      cancelLabel: t('operations.transfers.cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runTransferStep(() => api.cancelTransfer({ path: { transferId }, headers }));
    toast.showSuccess(t('operations.transfers.cancel.done'));
  }

  const buttons = (
    <>
      {canCancel && (
        <Button
          variant="tinted"
          tone="danger"
          label={t('operations.transfers.cancel.action')}
          onPress={() => runOnline(cancelTransfer)}
          style={styles.button}
        />
      )}
      {canReceive && (
        <Button
          tone="success"
          icon="arrow-down"
          label={t('operations.transfers.receive.action')}
          onPress={() => navigation.navigate('ReceiveTransfer', { transferId })}
          style={styles.button}
        />
      )}
    </>
  );

  return (
    <DetailScreen
      title={t('operations.transfers.detailTitle')}
      subtitle={describeRoute(transfer)}
      footer={(canCancel || canReceive) && buttons}
    >
      <CardList
        items={lines}
        getKey={(line) => line.id}
        getSectionTitle={() => t('operations.itemCount', { count: lines.length })}
        renderItem={(line) => <TransferLineRow line={line} />}
        onRefresh={onRefresh}
        header={
          <View style={styles.header}>
            {missingQuantity > 0 && (
              <Banner
                tone="danger"
                icon="alert"
                message={t('operations.transfers.missingNotice', { count: missingQuantity })}
              />
            )}
            <TransferTimeline transfer={transfer} />
          </View>
        }
      />
    </DetailScreen>
  );
}

function TransferLineRow({ line }: { line: TransferLine }) {
  const { name, unit, quantity, receivedQuantity, missingQuantity } = line;
  const { t } = useTranslation();
  const shownQuantity = receivedQuantity ?? quantity;
  return (
    <Row
      title={name}
      subtitle={
        receivedQuantity === null
          ? getCategoryLabel(line.category)
          : t('operations.transfers.sentQuantity', { quantity: formatQuantity(quantity, unit) })
      }
      leading={<ItemThumbnail item={{ category: line.category }} />}
      trailing={
        <View style={styles.figures}>
          <RowValue
            value={formatInteger(shownQuantity)}
            caption={formatUnit(unit, shownQuantity)}
          />
          {missingQuantity > 0 && (
            <Badge
              tone="danger"
              label={t('operations.transfers.missing', { count: missingQuantity })}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.md },
  figures: { alignItems: 'flex-end', gap: spacing.xs },
  button: { flex: 1 },
});
