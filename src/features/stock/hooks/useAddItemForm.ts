import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useForm, type FormSuccess } from '../../../components/forms';
import { useInitialWrite } from '../../../hooks/useQueuedWrites';
import { ApiError, type Category, type Product } from '../../../services/api';
import { useDevice } from '../../../services/device';
import { parseWholeNumber } from '../../../utils/numbers';
import { useOutletScope, useSettings } from '../../outlets';
import { deleteUnqueuedPhoto, enqueuePhoto } from '../photos/photoQueue';
import { confirmQuantity } from '../utils/confirmQuantity';
import {
  addItemSchema,
  formatProductValues,
  parseProductValues,
  type AddItemValues,
} from '../utils/itemForm';
import { getProductKey } from '../utils/items';
import { createItem, type ItemCreation } from './createItem';
import { productCatalogQuery } from './itemQueries';

export type AddItemParams = {
  name?: string;
  category?: Category;
  barcode?: string;
  /** Defaults to the outlet in the header. */
  outletId?: string;
  editedWriteId?: string;
  /** What was typed before Android destroyed the activity. */
  draft?: AddItemValues;
};

export function useAddItemForm(params: AddItemParams) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photos, crashReporter } = useDevice();
  const { outlet } = useOutletScope();
  const { data: settings } = useSettings();
  const { data: products = [] } = useQuery(productCatalogQuery);
  const editedWrite = useInitialWrite(params.editedWriteId);

  const [initialValues] = useState((): AddItemValues => {
    const body = editedWrite?.kind === 'createItem' ? editedWrite.body : undefined;
    const outletId = body?.outletId ?? params.outletId ?? outlet?.id;
    return {
      ...formatProductValues(body ?? params),
      openingQuantity: String(body?.openingQuantity ?? 0),
      lowThreshold: String(body?.lowThreshold ?? settings?.defaultLowThreshold ?? ''),
      outletIds: outletId ? [outletId] : [],
      photoFileName: null,
    };
  });

  async function saveItems(values: AddItemValues): Promise<FormSuccess | null> {
    // The write was acknowledged before this form mounted, as when Android restores a draft.
    if (params.editedWriteId && !editedWrite) throw new ApiError('idempotency_key_reused');
    const fields = {
      ...parseProductValues(values),
      openingQuantity: parseWholeNumber(values.openingQuantity) ?? 0,
      lowThreshold: parseWholeNumber(values.lowThreshold) ?? 0,
    };
    const { name, openingQuantity, unit } = fields;
    if (!(await confirmQuantity(openingQuantity, unit))) return null;

    const creations: ItemCreation[] = [];
    for (const outletId of values.outletIds) {
      creations.push(await createItem({ ...fields, outletId }, editedWrite));
    }
    const newItems = creations.filter(({ status }) => status !== 'duplicate');
    const [{ itemId, outletId }] = [...newItems, ...creations] as [ItemCreation];

    if (values.photoFileName && !findProduct(products, values)?.photoUrl) {
      await enqueuePhoto(photos, {
        itemId,
        outletId,
        itemName: name,
        fileName: values.photoFileName,
      });
    }
    if (newItems.length === 0) {
      return {
        message: t('stock.form.alreadyAdded', { name }),
        leave: () => navigation.dispatch(StackActions.replace('ItemDetail', { itemId, outletId })),
      };
    }
    return {
      message:
        newItems.length === 1
          ? t('stock.form.added', { name })
          : t('stock.form.addedToOutlets', { name, count: newItems.length }),
      isPending: newItems.some(({ status }) => status === 'pending'),
    };
  }

  const form = useForm({ initialValues, schema: addItemSchema, onSubmit: saveItems });
  const { values, setValues } = form;

  // A draft is not an initial value, so that leaving asks before discarding it.
  useEffect(() => {
    if (params.draft) void setValues(params.draft);
  }, [params.draft, setValues]);

  const { photoFileName } = values;
  useEffect(() => {
    if (!photoFileName) return;
    return () => void deleteUnqueuedPhoto(photos, photoFileName).catch(crashReporter.reportError);
  }, [photoFileName, photos, crashReporter]);

  return { form, products, matchingProduct: findProduct(products, values) };
}

function findProduct(
  products: Product[],
  { name, category, unit }: AddItemValues,
): Product | undefined {
  if (category === '') return undefined;
  const productKey = getProductKey({ name, category, unit });
  return products.find((product) => getProductKey(product) === productKey);
}
