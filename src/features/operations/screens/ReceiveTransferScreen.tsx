import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';

import { useToast } from '../../../components/feedback';
import { SubmitArea, useForm } from '../../../components/forms';
import { Badge, CardList, DetailScreen, Row, Text } from '../../../components/shared';
import { useIdempotencyHeaders } from '../../../hooks/useIdempotencyHeaders';
import { api, type Transfer, type TransferLine } from '../../../services/api';
import { spacing } from '../../../theme';
import { formatQuantity, ItemThumbnail, QuantityField } from '../../stock';
import { TransferLoader, type TransferParams } from '../components/TransferLoader';
import { runTransferStep } from '../hooks/useTransfers';
import { buildReceipt, describeRoute, parseReceivedQuantity } from '../utils/transfers';

export function ReceiveTransferScreen({ route }: StaticScreenProps<TransferParams>) {
  return (
    <TransferLoader {...route.params}>
      {(transfer) => <ReceiptForm transfer={transfer} />}
    </TransferLoader>
  );
}

function ReceiptForm({ transfer }: { transfer: Transfer }) {
  const { id: transferId, lines } = transfer;
  const { t } = useTranslation();
  const toast = useToast();
  const headers = useIdempotencyHeaders();

  const form = useForm<Record<string, string>>({
    initialValues: Object.fromEntries(lines.map((line) => [line.id, String(line.quantity)])),
    // Each line shows its own error as it is typed.
    schema: object(),
    async onSubmit(values) {
      const receipt = buildReceipt(lines, values);
      if (!receipt) {
        toast.showError(t('operations.transfers.receive.invalid'));
        return null;
      }
      const body = { lines: receipt.lines };
      await runTransferStep(() => api.receiveTransfer({ path: { transferId }, headers, body }));
      return { message: t('operations.transfers.receive.done') };
    },
  });
  const missingQuantity = buildReceipt(lines, form.values)?.missingQuantity ?? 0;

  return (
    <DetailScreen
      title={t('operations.transfers.receive.title')}
      subtitle={describeRoute(transfer)}
      footer={
        <SubmitArea
          form={form}
          isOnlineOnly
          submitTone={missingQuantity > 0 ? 'warning' : 'success'}
          submitLabel={
            missingQuantity > 0
              ? t('operations.transfers.receive.submitShort', { count: missingQuantity })
              : t('operations.transfers.receive.submit')
          }
        />
      }
    >
      <CardList
        hasFields
        items={lines}
        getKey={(line) => line.id}
        renderItem={(line) => (
          <ReceiptRow
            line={line}
            value={form.values[line.id] ?? ''}
            onChange={(text) => form.setValue(line.id, text)}
          />
        )}
        header={
          <Text variant="small" color="secondaryText" style={styles.hint}>
            {t('operations.transfers.receive.hint')}
          </Text>
        }
      />
    </DetailScreen>
  );
}

interface ReceiptRowProps {
  line: TransferLine;
  value: string;
  onChange: (text: string) => void;
}

function ReceiptRow({ line, value, onChange }: ReceiptRowProps) {
  const { t } = useTranslation();
  const receivedQuantity = parseReceivedQuantity(line, value);
  const missingQuantity = line.quantity - (receivedQuantity ?? line.quantity);

  return (
    <View role="group" aria-label={line.name}>
      <Row
        title={line.name}
        subtitle={t('operations.transfers.sentQuantity', {
          quantity: formatQuantity(line.quantity, line.unit),
        })}
        leading={<ItemThumbnail item={{ category: line.category }} />}
        trailing={
          missingQuantity > 0 && (
            <Badge
              tone="danger"
              label={t('operations.transfers.missing', { count: missingQuantity })}
            />
          )
        }
      />
      <View style={styles.field}>
        <QuantityField
          // The list recycles rows, and the field holds its choice of packs or units.
          key={line.id}
          unit={line.unit}
          packSize={line.quantity >= (line.packSize ?? 0) ? line.packSize : null}
          label={t('operations.transfers.receive.arrived')}
          value={value}
          onChange={onChange}
          error={
            receivedQuantity === null
              ? t('operations.transfers.receive.range', { max: line.quantity })
              : undefined
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingVertical: spacing.md },
  field: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
