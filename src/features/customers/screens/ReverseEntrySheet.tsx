import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { askConfirmation } from '../../../components/feedback';
import { FormSheet, TextField, useForm } from '../../../components/forms';
import { useIdempotencyHeaders } from '../../../hooks/useIdempotencyHeaders';
import { api, type PointsEntry } from '../../../services/api';
import { joinDetails } from '../../../utils/text';
import { buildOptionalTextRule, MAX_NOTE_LENGTH } from '../../../utils/validation';
import { BalancePreview } from '../components/BalancePreview';
import { cacheCorrectedBalance } from '../hooks/customerCache';
import { useCustomer } from '../hooks/useCustomer';
import { getCustomerDisplayName } from '../utils/displayName';

const schema = object({ reason: buildOptionalTextRule(MAX_NOTE_LENGTH) });

/** Reverses a redemption or an adjustment. Earned points are reversed by voiding their visit. */
export function ReverseEntrySheet({ route }: StaticScreenProps<{ entry: PointsEntry }>) {
  const { t } = useTranslation();
  const { entry } = route.params;
  const { customer } = useCustomer(entry.customerId);
  const headers = useIdempotencyHeaders();
  const type = entry.type === 'redeem' ? 'redeem' : 'adjust';

  const form = useForm({
    initialValues: { reason: '' },
    schema,
    async onSubmit({ reason }) {
      const isConfirmed = await askConfirmation({
        title: t('customers.reverse.confirmTitle'),
        message: t('customers.reverse.hint'),
        confirmLabel: t('customers.reverse.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return null;
      const body = { reason: reason.trim() || null };
      const { data } = await api.reversePointsEntry({ path: { entryId: entry.id }, body, headers });
      cacheCorrectedBalance(entry.customerId, data.pointsBalance);
      return { message: t(`customers.history.${type}Reversal`) };
    },
  });

  return (
    <FormSheet
      title={t(`customers.reverse.${type}`)}
      subtitle={joinDetails(
        customer && getCustomerDisplayName(customer),
        t('customers.pointCount', { count: Math.abs(entry.points) }),
      )}
      form={form}
      submitLabel={t(`customers.reverse.${type}`)}
      submitTone="danger"
      isOnlineOnly
    >
      <BalancePreview balance={customer?.pointsBalance} change={-entry.points} tone="primary" />
      <TextField {...form.bindField('reason')} label={t('customers.fields.optionalReason')} />
    </FormSheet>
  );
}
