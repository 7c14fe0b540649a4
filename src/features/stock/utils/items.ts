import type { Item } from '../../../services/api';

/** An item with its waiting writes applied. */
export type StockItem = Item & { isPending?: boolean };

export type ProductIdentity = Pick<Item, 'name' | 'category' | 'unit'>;

export function isLowStock(item: Item): boolean {
  return !item.archived && item.quantity <= item.lowThreshold;
}

/** The low items, emptiest first. */
export function listLowItems(items: StockItem[]): StockItem[] {
  return items.filter(isLowStock).sort((first, second) => first.quantity - second.quantity);
}

/** Equal for the items that the server links to one product. */
export function getProductKey({ name, category, unit }: ProductIdentity): string {
  return [name.trim(), category, unit.trim()].join('\n').toLowerCase();
}

/** The server's stored form: no whitespace, and a UPC-A code as its EAN-13 form. */
export function normalizeBarcode(text: string): string {
  const barcode = text.replace(/\s/g, '');
  return /^\d{12}$/.test(barcode) ? `0${barcode}` : barcode;
}

export function sortByName<Row extends { name: string }>(rows: Row[]): Row[] {
  // `localeCompare` crosses into native code on Hermes, which is too slow for thousands of rows.
  return rows
    .map((row) => ({ row, key: row.name.toLowerCase() }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ row }) => row);
}

/** Replaces or inserts `row` in a list sorted by name. The other rows keep their identity. */
export function upsertByName<Row extends { id: string; name: string }>(
  rows: Row[],
  row: Row,
): Row[] {
  const keepsIndex = rows.some(({ id, name }) => id === row.id && name === row.name);
  return keepsIndex
    ? rows.map((other) => (other.id === row.id ? row : other))
    : sortByName([...rows.filter(({ id }) => id !== row.id), row]);
}
