import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormSheet, TextField, useForm } from '../../../components/forms';
import { SegmentedControl } from '../../../components/shared';
import { formatSignedInteger } from '../../../utils/numbers';
import { buildRequiredTextRule, MAX_NOTE_LENGTH } from '../../../utils/validation';
import { OutletField, outletRule } from '../../outlets';
import { BalancePreview } from '../components/BalancePreview';
import { LastSyncNotice } from '../components/LastSyncNotice';
import { useCounterContext, type CounterParams } from '../hooks/useCounterContext';
import { pointsRule, readPoints } from '../utils/amounts';

interface Values {
  /** A toggle, since the number pad of iOS has no minus key. */
  direction: 'add' | 'remove';
  points: string;
  reason: string;
  outletId: string;
}

const schema = object({
  points: pointsRule,
  reason: buildRequiredTextRule(MAX_NOTE_LENGTH),
  outletId: outletRule,
});

function readSignedPoints({ direction, points }: Values): number {
  return direction === 'add' ? readPoints(points) : -readPoints(points);
}

export function AdjustPointsSheet({ route }: StaticScreenProps<CounterParams>) {
  const { t } = useTranslation();
  const counter = useCounterContext(route.params);
  const editedBody =
    counter.editedWrite?.kind === 'createPointsEntry' ? counter.editedWrite.body : undefined;

  const form = useForm<Values>({
    initialValues: {
      direction: editedBody && editedBody.points < 0 ? 'remove' : 'add',
      points: editedBody ? String(Math.abs(editedBody.points)) : '',
      reason: editedBody?.reason ?? '',
      outletId: counter.outletId,
    },
    schema,
    async onSubmit(values) {
      const points = readSignedPoints(values);
      const fields = { outletId: values.outletId, points, reason: values.reason.trim() };
      const { isPending } = await counter.submit(
        { kind: 'createPointsEntry', body: { ...fields, type: 'adjust' } },
        -points,
      );
      return {
        message: t('customers.adjust.done', { points: formatSignedInteger(points) }),
        isPending,
      };
    },
  });

  const change = readSignedPoints(form.values);
  const submitKey = change > 0 ? 'customers.adjust.submitAdd' : 'customers.adjust.submitRemove';
  return (
    <FormSheet
      title={t('customers.adjust.title')}
      subtitle={counter.subtitle}
      form={form}
      submitLabel={
        change === 0 ? t('customers.adjust.submitEmpty') : t(submitKey, { count: Math.abs(change) })
      }
    >
      <SegmentedControl
        {...form.bindField('direction')}
        label={t('customers.adjust.direction')}
        options={[
          { value: 'add', label: t('customers.adjust.add') },
          { value: 'remove', label: t('customers.adjust.remove') },
        ]}
      />
      <TextField
        {...form.bindField('points')}
        label={t('customers.adjust.points')}
        prefix={form.values.direction === 'add' ? '+' : '\u2212'}
        variant="figure"
        inputMode="numeric"
        autoFocus
      />
      <TextField {...form.bindField('reason')} label={t('customers.fields.reason')} />
      {counter.outletId === '' && <OutletField {...form.bindField('outletId')} />}
      <BalancePreview balance={counter.balance} change={change || null} tone="warning" />
      <LastSyncNotice />
    </FormSheet>
  );
}
