import { i18n } from '../../../i18n';
import type { ReorderLine } from '../../../services/api';
import { formatDate } from '../../../utils/dateFormat';
import { formatQuantity } from '../../stock';

/** `2 × 24`, or null for an item without a pack size. */
export function describePacks({ suggestedPackCount, packSize }: ReorderLine): string | null {
  if (suggestedPackCount === null || packSize === null) return null;
  return i18n.t('operations.reorder.packs', { count: suggestedPackCount, size: packSize });
}

export function describeDaysLeft({ quantity, daysLeft }: ReorderLine): string {
  if (quantity === 0) return i18n.t('operations.reorder.soldOut');
  if (daysLeft === null) return i18n.t('operations.reorder.noSales');
  if (daysLeft === 0) return i18n.t('operations.reorder.lastDay');
  return i18n.t('operations.reorder.daysLeft', { count: daysLeft });
}

/** The plain text that is shared with the supplier. It gives no stock or sales figures. */
export function buildOrderMessage(lines: ReorderLine[], outlet: string, localDate: string): string {
  const title = i18n.t('operations.reorder.messageTitle', { outlet, date: formatDate(localDate) });
  const orderLines = lines.map((line) => {
    const packs = describePacks(line);
    const values = { name: line.name, quantity: formatQuantity(line.suggestedQuantity, line.unit) };
    return packs
      ? i18n.t('operations.reorder.messagePackLine', { ...values, packs })
      : i18n.t('operations.reorder.messageLine', values);
  });
  return [title, '', ...orderLines].join('\n');
}
