import { askConfirmation } from '../../../components/feedback';
import { i18n } from '../../../i18n';
import { formatQuantity } from './units';

const MAX_USUAL_QUANTITY = 500;

/** Resolves to true at once for a usual `quantity`, and otherwise asks the user. */
export async function confirmQuantity(quantity: number, unit: string): Promise<boolean> {
  if (quantity <= MAX_USUAL_QUANTITY) return true;
  return askConfirmation({
    title: i18n.t('stock.quantityField.unusualTitle', { quantity: formatQuantity(quantity, unit) }),
    message: i18n.t('stock.quantityField.unusualMessage'),
    confirmLabel: i18n.t('stock.quantityField.unusualConfirm'),
  });
}
