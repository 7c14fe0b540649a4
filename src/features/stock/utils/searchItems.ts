import type { Category, Item } from '../../../services/api';

// A shorter number is a size, such as 320 or 1664, and would match unrelated barcodes.
const BARCODE_FRAGMENT_PATTERN = /^\S{6,}$/;
const NON_ASCII_PATTERN = /[^ -~]/;

/** Keeps the rows whose name has every word of `query`, in any case and order, or whose barcode has it. */
export function searchItems<
  Row extends Pick<Item, 'name' | 'category'> & Partial<Pick<Item, 'barcode'>>,
>(rows: readonly Row[], query: string, category?: Category): Row[] {
  const text = normalizeText(query).trim();
  const words = text.split(/\s+/);
  const canBeBarcode = BARCODE_FRAGMENT_PATTERN.test(text);

  return rows.filter((row) => {
    if (category && row.category !== category) return false;
    if (text === '') return true;
    if (canBeBarcode && row.barcode?.toLowerCase().includes(text)) return true;
    const name = normalizeText(row.name);
    return words.every((word) => name.includes(word));
  });
}

/** Drops case, accents, full-width forms and apostrophes, which iOS types curled. */
function normalizeText(text: string): string {
  // `normalize` calls into Java on Android, which is too slow for every row at every keystroke.
  const decomposedText = NON_ASCII_PATTERN.test(text) ? text.normalize('NFKD') : text;
  return decomposedText.replace(/[\u0300-\u036f'\u2018\u2019]/g, '').toLowerCase();
}
