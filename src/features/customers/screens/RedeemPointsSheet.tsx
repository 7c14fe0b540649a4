import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormSheet, TextField, useForm } from '../../../components/forms';
import { Button } from '../../../components/shared';
import { OutletField, outletRule } from '../../outlets';
import { BalancePreview } from '../components/BalancePreview';
import { LastSyncNotice } from '../components/LastSyncNotice';
import { useCounterContext, type CounterParams } from '../hooks/useCounterContext';
import { pointsRule, readPoints } from '../utils/amounts';

const schema = object({ points: pointsRule, outletId: outletRule });

export function RedeemPointsSheet({ route }: StaticScreenProps<CounterParams>) {
  const { t } = useTranslation();
  const counter = useCounterContext(route.params);
  const { editedWrite, balance } = counter;

  const form = useForm({
    initialValues: {
      points: editedWrite?.kind === 'createPointsEntry' ? String(editedWrite.body.points) : '',
      outletId: counter.outletId,
    },
    schema,
    async onSubmit(values) {
      const count = readPoints(values.points);
      const { isPending } = await counter.submit(
        {
          kind: 'createPointsEntry',
          body: { outletId: values.outletId, type: 'redeem', points: count },
        },
        count,
      );
      return { message: t('customers.redeem.done', { count }), isPending };
    },
  });

  const points = readPoints(form.values.points);
  return (
    <FormSheet
      title={t('customers.redeem.title')}
      subtitle={counter.subtitle}
      form={form}
      submitLabel={
        points > 0
          ? t('customers.redeem.submit', { count: points })
          : t('customers.redeem.submitEmpty')
      }
    >
      <TextField
        {...form.bindField('points')}
        label={t('customers.redeem.points')}
        variant="figureLarge"
        inputMode="numeric"
        autoFocus
        onSubmitEditing={form.submit}
        trailing={
          balance ? (
            <Button
              variant="text"
              label={t('customers.redeem.all')}
              onPress={() => form.setValue('points', String(balance))}
            />
          ) : null
        }
      />
      {counter.outletId === '' && <OutletField {...form.bindField('outletId')} />}
      <BalancePreview
        balance={balance}
        change={points > 0 ? -points : null}
        label={t('customers.redeem.preview')}
        tone="primary"
      />
      <LastSyncNotice />
    </FormSheet>
  );
}
