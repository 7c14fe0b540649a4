import { i18n } from '../../../i18n';
import type { ReorderLine } from '../../../services/api';
import { formatDate } from '../../../utils/dateFormat';
import { formatQuantity } from '../../stock';

/** The suggestion in packs, or null for an item that is sold to the shop in single units. */
export function getSuggestedPacks(line: ReorderLine): { count: number; size: number } | null {
  const { suggestedPackCount: count, packSize: size } = line;
  return count === null || size === null || size === 1 ? null : { count, size };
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
    const packs = getSuggestedPacks(line);
    const values = { name: line.name, quantity: formatQuantity(line.suggestedQuantity, line.unit) };
    return packs
      ? i18n.t('operations.reorder.messagePackLine', { ...values, ...packs })
      : i18n.t('operations.reorder.messageLine', values);
  });
  return [title, '', ...orderLines].join('\n');
}
