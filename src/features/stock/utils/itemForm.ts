import { array, object, string } from 'yup';

import { i18n } from '../../../i18n';
import type { Category, ItemCreateRequest } from '../../../services/api';
import { parseWholeNumber } from '../../../utils/numbers';
import {
  buildOptionalTextRule,
  buildRequiredTextRule,
  buildWholeNumberRule,
  MAX_ITEM_QUANTITY,
  MAX_NAME_LENGTH,
} from '../../../utils/validation';
import { normalizeBarcode } from './items';

const MAX_UNIT_LENGTH = 20;
const MAX_BARCODE_LENGTH = 64;

type ProductFields = Pick<ItemCreateRequest, 'name' | 'category' | 'unit' | 'barcode' | 'packSize'>;

export interface ProductValues {
  name: string;
  category: Category | '';
  unit: string;
  barcode: string;
  packSize: string;
}

export interface AddItemValues extends ProductValues {
  openingQuantity: string;
  lowThreshold: string;
  outletIds: string[];
  photoFileName: string | null;
}

export const editItemSchema = object({
  name: buildRequiredTextRule(MAX_NAME_LENGTH),
  category: string().required(() => i18n.t('stock.form.categoryRequired')),
  unit: buildRequiredTextRule(MAX_UNIT_LENGTH),
  barcode: buildOptionalTextRule(MAX_BARCODE_LENGTH),
  packSize: buildWholeNumberRule({ min: 1, max: MAX_ITEM_QUANTITY, isRequired: false }),
  lowThreshold: buildWholeNumberRule({ min: 0, max: MAX_ITEM_QUANTITY }),
});

export const addItemSchema = editItemSchema.shape({
  openingQuantity: buildWholeNumberRule({ min: 0, max: MAX_ITEM_QUANTITY }),
  outletIds: array().min(1, () => i18n.t('outlets.choose')),
});

export function formatProductValues(product: Partial<ProductFields>): ProductValues {
  return {
    name: product.name ?? '',
    category: product.category ?? '',
    unit: product.unit ?? '',
    barcode: product.barcode ?? '',
    packSize: String(product.packSize ?? ''),
  };
}

/** `values` must have passed the form's schema. */
export function parseProductValues(values: ProductValues): Required<ProductFields> {
  return {
    name: values.name.trim(),
    category: values.category as Category,
    unit: values.unit.trim(),
    barcode: normalizeBarcode(values.barcode) || null,
    packSize: parseWholeNumber(values.packSize),
  };
}

/** An edit sends only these, so that it cannot undo another admin's change to another field. */
export function pickChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const entries = Object.entries(edited);
  const changedEntries = entries.filter(
    ([name, value]) => original[name as keyof Fields] !== value,
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
