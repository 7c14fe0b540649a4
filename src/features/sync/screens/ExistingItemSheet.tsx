import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { FormSheet, useForm } from '../../../components/forms';
import { ChoiceList, Text } from '../../../components/shared';
import { useFailedWrites, useInitialWrite } from '../../../hooks/useQueuedWrites';
import type { MovementCreateRequest } from '../../../services/api';
import { findDependents, redirectDependents, type QueuedWrite } from '../../../services/offline';

const CHOICES = ['add', 'count', 'omit'] as const;
type Choice = (typeof CHOICES)[number];

/** Resolves a new item that the outlet turned out to have already. */
export function ExistingItemSheet({ route }: StaticScreenProps<{ writeId: string }>) {
  const write = useInitialWrite(route.params.writeId);
  return write?.kind === 'createItem' ? <ExistingItemForm write={write} /> : null;
}

function ExistingItemForm({ write }: { write: QueuedWrite<'createItem'> }) {
  const { t } = useTranslation();
  const failedWrites = useFailedWrites();
  const [count] = useState(() => findDependents(write, failedWrites).length);
  const quantity = write.body.openingQuantity;

  const form = useForm<{ choice: Choice | '' }>({
    // Nothing is preselected, so that an opening quantity is never dropped or doubled by default.
    initialValues: { choice: quantity === 0 ? 'omit' : '' },
    schema: object({ choice: string().required(t('sync.existingItem.chooseOne')) }),
    asksBeforeDiscard: false,
    async onSubmit({ choice }) {
      const existingId = String(write.failure?.details.itemId);
      await redirectDependents(write, existingId, buildOpeningMovement(choice, quantity));
      return { message: t('sync.existingItem.done') };
    },
  });
  const { error, ...choiceField } = form.bindField('choice');
  const question = t('sync.existingItem.question', { quantity });

  return (
    <FormSheet
      form={form}
      title={t('sync.existingItem.action')}
      subtitle={write.recordLabel}
      submitLabel={t('sync.existingItem.submit')}
    >
      {count > 0 && <Text>{t('sync.existingItem.dependents', { count })}</Text>}
      {count === 0 && quantity === 0 && <Text>{t('sync.existingItem.noChanges')}</Text>}
      {quantity > 0 && (
        <>
          <Text variant="bodyStrong">{question}</Text>
          <ChoiceList
            {...choiceField}
            label={question}
            options={CHOICES.map((value) => ({
              value,
              label: t(`sync.existingItem.${value}`, { quantity }),
              description: t(`sync.existingItem.${value}Hint`),
            }))}
          />
        </>
      )}
      {error ? (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      ) : null}
    </FormSheet>
  );
}

function buildOpeningMovement(
  choice: Choice | '',
  quantity: number,
): MovementCreateRequest | undefined {
  if (choice === 'add') return { type: 'in', reason: 'other', quantity };
  if (choice === 'count') return { type: 'correction', reason: 'count', countedQuantity: quantity };
  return undefined;
}
