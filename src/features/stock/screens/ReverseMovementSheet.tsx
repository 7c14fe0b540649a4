import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormSheet, TextField, useForm } from '../../../components/forms';
import { Card, Text } from '../../../components/shared';
import { useIdempotencyHeaders } from '../../../hooks/useIdempotencyHeaders';
import { api, type Item, type Movement } from '../../../services/api';
import { markQueriesStale } from '../../../services/offline';
import { buildOptionalTextRule, MAX_NOTE_LENGTH } from '../../../utils/validation';
import { MovementRow } from '../components/MovementRow';
import { StockPreview } from '../components/StockPreview';
import { cacheMovementResult } from '../hooks/movementQueries';
import { isCoveredByCount } from '../utils/pendingStock';

const schema = object({ note: buildOptionalTextRule(MAX_NOTE_LENGTH) });

export function ReverseMovementSheet({
  route,
}: StaticScreenProps<{ item: Item; movement: Movement }>) {
  const { t } = useTranslation();
  const { item, movement } = route.params;
  const headers = useIdempotencyHeaders();
  const isCovered = isCoveredByCount(movement.occurredAt, item.lastCountedAt);

  const form = useForm({
    initialValues: { note: '' },
    schema,
    async onSubmit({ note }) {
      const body = { note: note.trim() || null };
      const { data } = await api.reverseMovement({
        path: { movementId: movement.id },
        body,
        headers,
      });
      cacheMovementResult(data);
      markQueriesStale();
      return { message: t('stock.reversal.done') };
    },
  });

  return (
    <FormSheet
      title={t('stock.reversal.title')}
      subtitle={item.name}
      form={form}
      submitLabel={t('stock.reversal.submit')}
      submitTone="danger"
      isOnlineOnly
    >
      <Card isFlush>
        <MovementRow entry={movement} />
      </Card>
      <Text variant="small" color="secondaryText">
        {t(isCovered ? 'stock.reversal.explanationAfterCount' : 'stock.reversal.explanation')}
      </Text>
      <TextField {...form.bindField('note')} label={t('stock.movement.note')} />
      <StockPreview
        before={item.quantity}
        after={isCovered ? null : item.quantity - movement.quantityDelta}
        lowThreshold={item.lowThreshold}
      />
    </FormSheet>
  );
}
