import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormSheet, useForm } from '../../../components/forms';
import { Button, Sheet } from '../../../components/shared';
import { ApiError } from '../../../services/api';
import { resolveRecordId, stampOccurrence } from '../../../services/offline';
import { parseWholeNumber } from '../../../utils/numbers';
import { buildWholeNumberRule, MAX_ITEM_QUANTITY } from '../../../utils/validation';
import {
  confirmQuantity,
  describeEarlierCount,
  formatQuantity,
  QuantityField,
  StockPreview,
  useOutletItems,
  type StockItem,
} from '../../stock';
import { updateDraft, useDraft, useEditDraft } from '../hooks/useDraft';
import { findLine, removeLine, setLine, type Draft, type DraftLocator } from '../utils/draft';
import { computeStockAfter, DRAFT_KINDS, getInitialQuantity } from '../utils/draftKinds';

/** Sets one line of a draft. */
export function LineQuantitySheet({ route }: StaticScreenProps<DraftLocator & { itemId: string }>) {
  const { itemId, ...locator } = route.params;
  const { t } = useTranslation();
  const { data: draft } = useDraft(locator);
  const { data: items } = useOutletItems(locator.outletId);
  const item = items?.find(({ id }) => id === resolveRecordId(itemId));

  if (!draft || !item) return <Sheet title={t('errors.item_archived')}>{null}</Sheet>;
  return <LineForm locator={locator} draft={draft} item={item} itemId={itemId} />;
}

interface Props {
  locator: DraftLocator;
  draft: Draft;
  item: StockItem;
  /** The id under which the draft holds the line. */
  itemId: string;
}

function LineForm({ locator, draft, item, itemId }: Props) {
  const { kind } = locator;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editDraft = useEditDraft(locator);
  const [initialLine] = useState(() => findLine(draft, itemId));
  const isCount = kind === 'stockTake';
  const min = isCount ? 0 : 1;

  const form = useForm({
    initialValues: { quantity: getInitialQuantity(kind, initialLine, item.quantity) },
    schema: object({ quantity: buildWholeNumberRule({ min, max: MAX_ITEM_QUANTITY }) }),
    async onSubmit(values) {
      const quantity = parseWholeNumber(values.quantity) ?? 0;
      if (computeStockAfter(kind, item.quantity, quantity) < 0) {
        throw new ApiError('insufficient_stock', { details: { available: item.quantity } });
      }
      if (!(await confirmQuantity(quantity, item.unit))) return null;
      const entry = {
        itemId,
        itemName: item.name,
        quantity,
        enteredAt: stampOccurrence(),
        stockAtEntry: item.quantity,
      };
      await updateDraft(locator, (current) => setLine(current, entry));
      return {};
    },
  });

  const quantity = parseWholeNumber(form.values.quantity);
  const stockAfter = quantity === null ? null : computeStockAfter(kind, item.quantity, quantity);

  function getSubmitLabel(): string {
    if (quantity === null) return t('common.done');
    const movementAction = initialLine ? 'update' : 'add';
    return t(`operations.line.${isCount ? 'count' : movementAction}`, {
      quantity: formatQuantity(quantity, item.unit),
    });
  }

  function removeThisLine(): void {
    editDraft((current) => removeLine(current, itemId));
    navigation.goBack();
  }

  return (
    <FormSheet
      title={item.name}
      subtitle={t('stock.movement.inStock', { quantity: formatQuantity(item.quantity, item.unit) })}
      form={form}
      submitLabel={getSubmitLabel()}
      submitTone={DRAFT_KINDS[kind].tone}
    >
      <QuantityField
        {...form.bindField('quantity')}
        label={t(isCount ? 'stock.movement.countedQuantity' : 'stock.movement.quantity')}
        hint={
          isCount && initialLine
            ? describeEarlierCount(initialLine.quantity, initialLine.enteredAt)
            : undefined
        }
        min={min}
        unit={item.unit}
        packSize={item.packSize}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <StockPreview before={item.quantity} after={stockAfter} lowThreshold={item.lowThreshold} />
      {initialLine && (
        <Button
          variant="text"
          tone="danger"
          label={t(isCount ? 'operations.line.clearCount' : 'operations.line.remove')}
          onPress={removeThisLine}
        />
      )}
    </FormSheet>
  );
}
