import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { askConfirmation } from '../../../components/feedback';
import { FieldError, FormSheet, TextField, useForm } from '../../../components/forms';
import { Banner, SegmentedControl } from '../../../components/shared';
import { useIdempotencyHeaders } from '../../../hooks/useIdempotencyHeaders';
import { api } from '../../../services/api';
import { useIsAdmin } from '../../../stores/session';
import { formatMoney } from '../../../utils/money';
import { calculatePoints } from '../../../utils/points';
import { buildOptionalTextRule, MAX_NOTE_LENGTH } from '../../../utils/validation';
import { AmountField } from '../components/AmountField';
import { BalancePreview } from '../components/BalancePreview';
import { cacheCorrectedBalance } from '../hooks/customerCache';
import { useCustomer } from '../hooks/useCustomer';
import { usePointsRate } from '../hooks/usePendingWrites';
import { confirmSpend, readSpendSen, spendRule } from '../utils/amounts';
import { getCustomerDisplayName } from '../utils/displayName';
import { previewVoid } from '../utils/history';

type Params = {
  customerId: string;
  visitId: string;
  spendSen: number;
  pointsEarned: number;
};

interface Values {
  action: 'correct' | 'void';
  amount: string;
  reason: string;
}

const schema = object({
  action: string(),
  amount: string().when('action', { is: 'correct', then: () => spendRule }),
  reason: buildOptionalTextRule(MAX_NOTE_LENGTH),
});

/** Voids a visit, or replaces it with one of the right amount. */
export function VoidVisitSheet({ route }: StaticScreenProps<Params>) {
  const { t } = useTranslation();
  const { customerId, visitId, spendSen, pointsEarned } = route.params;
  const { customer } = useCustomer(customerId);
  const pointsPerRinggit = usePointsRate();
  const isAdmin = useIsAdmin();
  const headers = useIdempotencyHeaders();

  function confirmVoid(): Promise<boolean> {
    return askConfirmation({
      title: t('customers.void.confirmTitle'),
      message: t('customers.void.confirmMessage'),
      confirmLabel: t('customers.void.confirm'),
      isDestructive: true,
    });
  }

  const form = useForm<Values>({
    initialValues: { action: 'correct', amount: '', reason: '' },
    schema,
    async onSubmit({ action, amount, reason }) {
      const correctedSpendSen = action === 'correct' ? readSpendSen(amount) : null;
      if (correctedSpendSen === spendSen) {
        throw new FieldError('amount', t('customers.problems.amount.unchanged'));
      }
      if (!(await (correctedSpendSen ? confirmSpend(correctedSpendSen) : confirmVoid())))
        return null;
      const body = { correctedSpendSen, reason: reason.trim() || null };
      const { data } = await api.voidVisit({ path: { visitId }, body, headers });
      cacheCorrectedBalance(customerId, data.pointsBalance);
      const message = correctedSpendSen
        ? t('customers.void.corrected', { amount: formatMoney(correctedSpendSen) })
        : t('customers.void.voided');
      return { message };
    },
  });

  const isCorrection = form.values.action === 'correct';
  const typedSpendSen = isCorrection ? readSpendSen(form.values.amount) : 0;
  const hasResult = !isCorrection || typedSpendSen > 0;
  const balance = customer?.pointsBalance ?? 0;
  const { balanceAfter, shortfall } = previewVoid(balance, {
    voidedPoints: pointsEarned,
    correctedPoints: calculatePoints(typedSpendSen, pointsPerRinggit),
  });
  // The visit earns at the rate of its own time. The phone knows only the current rate.
  const isRateKnown = calculatePoints(spendSen, pointsPerRinggit) === pointsEarned;
  const hasPreview = hasResult && (isRateKnown || !isCorrection);
  const isRefused = shortfall > 0 && !isAdmin;
  const correctLabel = hasResult
    ? t('customers.void.submitCorrection', { amount: formatMoney(typedSpendSen) })
    : t('customers.void.correct');

  return (
    <FormSheet
      title={t('customers.void.title', { amount: formatMoney(spendSen) })}
      subtitle={customer && getCustomerDisplayName(customer)}
      form={form}
      submitLabel={isCorrection ? correctLabel : t('customers.void.void')}
      submitTone={isCorrection ? 'primary' : 'danger'}
      isOnlineOnly
    >
      <SegmentedControl
        {...form.bindField('action')}
        label={t('customers.void.action')}
        options={[
          { value: 'correct', label: t('customers.void.correct') },
          { value: 'void', label: t('customers.void.void') },
        ]}
      />
      {isCorrection && (
        <AmountField
          {...form.bindField('amount')}
          label={t('customers.void.correctAmount')}
          onSubmitEditing={form.submit}
        />
      )}
      <BalancePreview
        balance={customer?.pointsBalance}
        change={hasPreview && !isRefused ? balanceAfter - balance : null}
        tone="primary"
      />
      {hasPreview && shortfall > 0 && (
        <Banner
          icon="alert"
          message={
            isAdmin
              ? t('customers.void.adminShortfall', { count: shortfall })
              : t('customers.void.workerShortfall')
          }
        />
      )}
      <TextField {...form.bindField('reason')} label={t('customers.fields.optionalReason')} />
    </FormSheet>
  );
}
