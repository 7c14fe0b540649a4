import type { Item, Product } from '../../../services/api';
import { getProductKey, upsertByName, type StockItem } from './items';

/** One product's items across outlets. `items` is never empty. */
export type ProductGroup = Pick<Item, 'name' | 'category' | 'barcode'> & {
  key: string;
  items: [StockItem, ...StockItem[]];
};

/** The products' items at every outlet. The products response has no count or update time. */
export function flattenProducts(products: Product[]): Item[] {
  return products.flatMap(({ id: productId, outlets, totalQuantity, ...productFields }) =>
    outlets.map(({ itemId, ...stock }) => ({
      ...productFields,
      ...stock,
      id: itemId,
      productId,
      archived: false,
      lastCountedAt: null,
      updatedAt: '',
    })),
  );
}

export function groupByProduct(items: StockItem[]): ProductGroup[] {
  const groupsByKey = new Map<string, ProductGroup>();
  for (const item of items) {
    // An item that waits to be created has no product id yet.
    const key = getProductKey(item);
    const group = groupsByKey.get(key);
    const { name, category, barcode } = item;
    if (group) group.items.push(item);
    else groupsByKey.set(key, { key, name, category, barcode, items: [item] });
  }
  return [...groupsByKey.values()];
}

export function sumQuantities(items: { quantity: number }[]): number {
  return items.reduce((total, { quantity }) => total + quantity, 0);
}

/** Puts `item` in its product's row, or takes it out when it is archived. */
export function mergeItemIntoProducts(products: Product[], item: Item): Product[] {
  const { id: itemId, productId, outletId, quantity, lowThreshold } = item;
  const { name, category, unit, barcode, packSize, photoUrl, thumbnailUrl } = item;
  const cachedOutlets = products.find(({ id }) => id === productId)?.outlets ?? [];
  const outlets = cachedOutlets.filter((stock) => stock.itemId !== itemId);
  if (!item.archived) outlets.push({ itemId, outletId, quantity, lowThreshold });

  const productFields = { name, category, unit, barcode, packSize, photoUrl, thumbnailUrl };
  const totalQuantity = sumQuantities(outlets);
  return upsertByName(products, { ...productFields, id: productId, outlets, totalQuantity });
}
