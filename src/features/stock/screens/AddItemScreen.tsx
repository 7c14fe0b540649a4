import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, StepperField, SubmitArea } from '../../../components/forms';
import { DetailScreen, ScrollBody } from '../../../components/shared';
import type { Product } from '../../../services/api';
import { useIsAdmin } from '../../../stores/session';
import { parseWholeNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { useActiveOutlets, useOutletNames } from '../../outlets';
import { FormSection } from '../components/FormSection';
import { OutletChecklist } from '../components/OutletChecklist';
import { PhotoField } from '../components/PhotoField';
import { IdentityFields, PackagingFields } from '../components/ProductFields';
import { ProductSuggestions } from '../components/ProductSuggestions';
import { QuantityField } from '../components/QuantityField';
import { useAddItemForm, type AddItemParams } from '../hooks/useAddItemForm';
import { formatProductValues } from '../utils/itemForm';

export function AddItemScreen({ route: { params } }: StaticScreenProps<AddItemParams>) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const getOutletName = useOutletNames();
  const outletCount = useActiveOutlets().length;
  const { form, products, matchingProduct } = useAddItemForm(params);
  const { values } = form;
  const [startsWithoutOutlet] = useState(values.outletIds.length === 0);
  const canChooseOutlets = isAdmin && outletCount > 1 && !params.editedWriteId;
  const outletChecklist = <OutletChecklist {...form.bindField('outletIds')} />;

  function selectProduct(product: Product): void {
    const productValues = formatProductValues(product);
    void form.setValues({
      ...values,
      ...productValues,
      barcode: productValues.barcode || values.barcode,
    });
  }

  return (
    <DetailScreen
      title={t('stock.list.addItem')}
      subtitle={joinDetails(...values.outletIds.map(getOutletName))}
      footer={<SubmitArea form={form} submitLabel={t('stock.list.addItem')} />}
    >
      <ScrollBody>
        {startsWithoutOutlet && outletChecklist}
        <FormSection>
          <IdentityFields form={form}>
            {!matchingProduct && (
              <ProductSuggestions
                products={products}
                query={values.name || values.barcode}
                onSelect={selectProduct}
              />
            )}
          </IdentityFields>
          <FieldRow>
            <QuantityField
              {...form.bindField('openingQuantity')}
              label={t('stock.form.openingQuantity')}
              unit={values.unit}
              packSize={parseWholeNumber(values.packSize)}
            />
            <StepperField {...form.bindField('lowThreshold')} label={t('stock.form.threshold')} />
          </FieldRow>
        </FormSection>
        <FormSection>
          <PhotoField
            form={form}
            matchingProduct={matchingProduct}
            editedWriteId={params.editedWriteId}
          />
          <PackagingFields form={form} />
        </FormSection>
        {!startsWithoutOutlet && canChooseOutlets && outletChecklist}
      </ScrollBody>
    </DetailScreen>
  );
}
