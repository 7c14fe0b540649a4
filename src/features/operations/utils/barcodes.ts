import type { Item } from '../../../services/api';
import { normalizeBarcode } from '../../stock';

/** At most one item per outlet matches. */
export function filterByBarcode<Row extends Pick<Item, 'barcode'>>(
  items: readonly Row[],
  code: string,
): Row[] {
  const barcode = normalizeBarcode(code);
  return items.filter((item) => item.barcode === barcode);
}

/** One item for each product that has no barcode, since outlets share a product's barcode. */
export function listProductsWithoutBarcode<
  Row extends Pick<Item, 'barcode' | 'productId' | 'outletId'>,
>(items: readonly Row[], outletId?: string): Row[] {
  const candidates = items.filter(
    (item) => !item.barcode && (!outletId || item.outletId === outletId),
  );
  return [...new Map(candidates.map((item) => [item.productId, item])).values()];
}
