import { useTranslation } from 'react-i18next';

import { FieldRow, FormSheet, SelectField, TextField } from '../../../components/forms';
import { Banner, Button } from '../../../components/shared';
import { hasErrorCode } from '../../../services/api';
import { formatSignedInteger, parseWholeNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { useMovementForm, type MovementFormOptions } from '../hooks/useMovementForm';
import {
  calculateResultingQuantity,
  describeEarlierCount,
  MOVEMENT_APPEARANCES,
  REASONS_BY_TYPE,
} from '../utils/movements';
import { formatQuantity } from '../utils/units';
import { QuantityField } from './QuantityField';
import { StockPreview } from './StockPreview';

export function MovementForm({
  onCount,
  ...options
}: MovementFormOptions & { onCount: () => void }) {
  const { t } = useTranslation();
  const { item, type } = options;
  const { form, minQuantity, currentQuantity, failedCount } = useMovementForm(options);
  const isCount = type === 'correction';
  const quantity = parseWholeNumber(form.values.quantity);
  const result =
    quantity === null ? null : calculateResultingQuantity(currentQuantity, type, quantity);
  const title = t(`stock.movement.title.${type}`);

  function getPreviewLabel(): string | undefined {
    if (!isCount || result === null) return undefined;
    if (result === currentQuantity) return t('stock.movement.noDifference');
    return t('stock.movement.difference', {
      difference: formatSignedInteger(result - currentQuantity),
    });
  }

  const shortageNotice = hasErrorCode(form.submitError, 'insufficient_stock') && (
    <>
      <Banner tone="danger" icon="alert-circle" message={form.submitErrorMessage ?? ''} />
      <Button variant="text" label={t('stock.movement.offerCount')} onPress={onCount} />
    </>
  );

  return (
    <FormSheet
      title={title}
      subtitle={joinDetails(
        item.name,
        t('stock.movement.inStock', { quantity: formatQuantity(currentQuantity, item.unit) }),
      )}
      form={form}
      submitTone={MOVEMENT_APPEARANCES[type].tone}
      submitLabel={
        quantity === null
          ? t('common.save')
          : t(`stock.movement.submit.${type}`, { quantity: formatQuantity(quantity, item.unit) })
      }
      errorContent={shortageNotice}
    >
      <FieldRow>
        <QuantityField
          {...form.bindField('quantity')}
          label={t(isCount ? 'stock.movement.countedQuantity' : 'stock.movement.quantity')}
          hint={failedCount && describeEarlierCount(failedCount.quantity, failedCount.occurredAt)}
          min={minQuantity}
          unit={item.unit}
          packSize={item.packSize}
          autoFocus
        />
        {!isCount && (
          <SelectField
            {...form.bindField('reason')}
            label={t('stock.movement.reason')}
            options={REASONS_BY_TYPE[type].map((value) => ({
              value,
              label: t(`stock.reasons.${value}`),
            }))}
          />
        )}
      </FieldRow>
      <TextField {...form.bindField('note')} label={t('stock.movement.note')} />
      {!shortageNotice && (
        <StockPreview
          label={getPreviewLabel()}
          before={currentQuantity}
          after={result}
          lowThreshold={item.lowThreshold}
        />
      )}
    </FormSheet>
  );
}
