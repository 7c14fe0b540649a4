import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormSheet, useForm } from '../../../components/forms';
import { formatAmount, formatMoney } from '../../../utils/money';
import { calculatePoints } from '../../../utils/points';
import { OutletField, outletRule } from '../../outlets';
import { AmountField } from '../components/AmountField';
import { BalancePreview } from '../components/BalancePreview';
import { useCounterContext, type CounterParams } from '../hooks/useCounterContext';
import { usePointsRate } from '../hooks/usePendingWrites';
import { confirmSpend, readSpendSen, spendRule } from '../utils/amounts';

const schema = object({ amount: spendRule, outletId: outletRule });

export function LogVisitSheet({ route }: StaticScreenProps<CounterParams>) {
  const { t } = useTranslation();
  const counter = useCounterContext(route.params);
  const pointsPerRinggit = usePointsRate();
  const { editedWrite } = counter;

  const form = useForm({
    initialValues: {
      amount: editedWrite?.kind === 'logVisit' ? formatAmount(editedWrite.body.spendSen) : '',
      outletId: counter.outletId,
    },
    schema,
    async onSubmit({ amount, outletId }) {
      const body = { outletId, spendSen: readSpendSen(amount) };
      if (!(await confirmSpend(body.spendSen))) return null;
      const { isPending } = await counter.submit({ kind: 'logVisit', body });
      const message = t('customers.visit.logged', { amount: formatMoney(body.spendSen) });
      return { message, isPending };
    },
  });

  const spendSen = readSpendSen(form.values.amount);
  const points = calculatePoints(spendSen, pointsPerRinggit);
  return (
    <FormSheet
      title={t('customers.visit.title')}
      subtitle={counter.subtitle}
      form={form}
      submitLabel={
        spendSen > 0
          ? t('customers.visit.submitAmount', { amount: formatMoney(spendSen) })
          : t('customers.visit.submit')
      }
    >
      <AmountField
        {...form.bindField('amount')}
        label={t('customers.fields.amount')}
        onSubmitEditing={form.submit}
      />
      {counter.outletId === '' && <OutletField {...form.bindField('outletId')} />}
      <BalancePreview
        balance={counter.balance}
        change={spendSen > 0 ? points : null}
        label={t('customers.visit.earns', { count: points })}
        tone="success"
      />
    </FormSheet>
  );
}
