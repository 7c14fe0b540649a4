import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useForm } from '../../../components/forms';
import { useInitialWrite } from '../../../hooks/useQueuedWrites';
import { ApiError, type MovementType } from '../../../services/api';
import { submitWrite } from '../../../services/offline';
import { getIsOnline } from '../../../stores/connectivity';
import { parseWholeNumber } from '../../../utils/numbers';
import {
  buildOptionalTextRule,
  buildWholeNumberRule,
  MAX_ITEM_QUANTITY,
  MAX_NOTE_LENGTH,
} from '../../../utils/validation';
import { confirmQuantity } from '../utils/confirmQuantity';
import type { StockItem } from '../utils/items';
import { calculateResultingQuantity, REASONS_BY_TYPE } from '../utils/movements';
import { formatQuantity } from '../utils/units';

export interface MovementFormOptions {
  item: StockItem;
  type: MovementType;
  failedWriteId?: string;
}

/** The form of a stock-in, a stock-out or a count. */
export function useMovementForm({ item, type, failedWriteId }: MovementFormOptions) {
  const { t } = useTranslation();
  const failedWrite = useInitialWrite(failedWriteId);
  const failedBody = failedWrite?.kind === 'createMovement' ? failedWrite.body : undefined;
  const isCount = type === 'correction';
  const minQuantity = isCount ? 0 : 1;
  // During a submission `item.quantity` includes the form's own write.
  const [quantityAtSubmit, setQuantityAtSubmit] = useState<number | null>(null);

  async function saveMovement(
    quantity: number,
    fields: Pick<typeof initialValues, 'reason' | 'note'>,
  ) {
    const resultingQuantity = calculateResultingQuantity(item.quantity, type, quantity);
    if (!getIsOnline()) requireValidQuantity(resultingQuantity, item.quantity);
    const amount = isCount ? { countedQuantity: quantity } : { quantity };
    const body = { type, reason: fields.reason, note: fields.note.trim() || null, ...amount };
    const record = { recordId: item.id, recordLabel: item.name, outletId: item.outletId };

    setQuantityAtSubmit(item.quantity);
    try {
      const request = { kind: 'createMovement', ...record, body } as const;
      return await submitWrite(request, failedWriteId, { isRedated: isCount });
    } catch (error) {
      setQuantityAtSubmit(null);
      throw error;
    }
  }

  const initialValues = {
    // A count is dated when it is saved, so confirming a failed one would undo the sales since.
    quantity: isCount ? '' : String(failedBody?.quantity ?? 1),
    reason: failedBody?.reason ?? REASONS_BY_TYPE[type][0],
    note: failedBody?.note ?? '',
  };
  const form = useForm({
    initialValues,
    schema: object({
      quantity: buildWholeNumberRule({ min: minQuantity, max: MAX_ITEM_QUANTITY }),
      note: buildOptionalTextRule(MAX_NOTE_LENGTH),
    }),
    async onSubmit(values) {
      const quantity = parseWholeNumber(values.quantity) ?? 0;
      if (!(await confirmQuantity(quantity, item.unit))) return null;
      const { isPending } = await saveMovement(quantity, values);
      const quantityText = formatQuantity(quantity, item.unit);
      return { message: t(`stock.movement.done.${type}`, { quantity: quantityText }), isPending };
    },
  });

  const failedCount =
    failedWrite && isCount
      ? { quantity: failedBody?.countedQuantity ?? 0, occurredAt: failedWrite.occurredAt }
      : undefined;
  return { form, minQuantity, failedCount, currentQuantity: quantityAtSubmit ?? item.quantity };
}

/** The server's checks, for when it cannot be asked. */
function requireValidQuantity(resultingQuantity: number, available: number): void {
  if (resultingQuantity < 0) throw new ApiError('insufficient_stock', { details: { available } });
  if (resultingQuantity > MAX_ITEM_QUANTITY) {
    throw new ApiError('limit_exceeded', { details: { limit: MAX_ITEM_QUANTITY } });
  }
}
