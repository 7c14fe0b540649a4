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
import { useQuantityBeforeWrite } from './useQuantityBeforeWrite';

export interface MovementFormOptions {
  item: StockItem;
  type: MovementType;
  editedWriteId?: string;
}

/** The form of a stock-in, a stock-out or a count. */
export function useMovementForm({ item, type, editedWriteId }: MovementFormOptions) {
  const { t } = useTranslation();
  const editedWrite = useInitialWrite(editedWriteId);
  const editedBody = editedWrite?.kind === 'createMovement' ? editedWrite.body : undefined;
  const isCount = type === 'correction';
  const minQuantity = isCount ? 0 : 1;
  const waitingWrite = editedWrite?.failure ? undefined : editedWrite;
  const baseQuantity = useQuantityBeforeWrite(item.id, waitingWrite) ?? item.quantity;
  // A failed count is taken again and dated now. A waiting one keeps its time and value.
  const isRecount = isCount && !waitingWrite;
  // During a submission `item.quantity` includes the form's own write.
  const [quantityAtSubmit, setQuantityAtSubmit] = useState<number | null>(null);

  async function saveMovement(
    quantity: number,
    fields: Pick<typeof initialValues, 'reason' | 'note'>,
  ) {
    const resultingQuantity = calculateResultingQuantity(baseQuantity, type, quantity);
    if (!getIsOnline()) requireValidQuantity(resultingQuantity, baseQuantity);
    const amount = isCount ? { countedQuantity: quantity } : { quantity };
    const body = { type, reason: fields.reason, note: fields.note.trim() || null, ...amount };
    const record = { recordId: item.id, recordLabel: item.name, outletId: item.outletId };

    setQuantityAtSubmit(baseQuantity);
    try {
      const request = { kind: 'createMovement', ...record, body } as const;
      return await submitWrite(request, editedWriteId, { isRedated: isRecount });
    } catch (error) {
      setQuantityAtSubmit(null);
      throw error;
    }
  }

  const initialValues = {
    // Confirming a failed count's value under the current time would undo the sales since.
    quantity: isRecount ? '' : String(editedBody?.countedQuantity ?? editedBody?.quantity ?? 1),
    reason: editedBody?.reason ?? REASONS_BY_TYPE[type][0],
    note: editedBody?.note ?? '',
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
    editedWrite && isRecount
      ? { quantity: editedBody?.countedQuantity ?? 0, occurredAt: editedWrite.occurredAt }
      : undefined;
  return { form, minQuantity, failedCount, currentQuantity: quantityAtSubmit ?? baseQuantity };
}

/** The server's checks, for when it cannot be asked. */
function requireValidQuantity(resultingQuantity: number, available: number): void {
  if (resultingQuantity < 0) throw new ApiError('insufficient_stock', { details: { available } });
  if (resultingQuantity > MAX_ITEM_QUANTITY) {
    throw new ApiError('limit_exceeded', { details: { limit: MAX_ITEM_QUANTITY } });
  }
}
