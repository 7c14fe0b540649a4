import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StepperField, SubmitArea, useForm } from '../../../components/forms';
import { DetailScreen, ScrollBody } from '../../../components/shared';
import { api, createIdempotencyHeaders, type Item } from '../../../services/api';
import { markQueriesStale } from '../../../services/offline';
import { parseWholeNumber } from '../../../utils/numbers';
import { useOutletNames } from '../../outlets';
import { FormSection } from '../components/FormSection';
import { IdentityFields, PackagingFields } from '../components/ProductFields';
import { cacheItem } from '../hooks/itemQueries';
import {
  editItemSchema,
  formatProductValues,
  parseProductValues,
  pickChangedFields,
} from '../utils/itemForm';

export function EditItemScreen({ route }: StaticScreenProps<{ item: Item }>) {
  const { t } = useTranslation();
  const { item } = route.params;
  const getOutletName = useOutletNames();

  const form = useForm({
    initialValues: { ...formatProductValues(item), lowThreshold: String(item.lowThreshold) },
    schema: editItemSchema,
    async onSubmit(values) {
      const lowThreshold = parseWholeNumber(values.lowThreshold) ?? 0;
      const body = pickChangedFields(item, { ...parseProductValues(values), lowThreshold });
      const { data } = await api.updateItem({
        path: { itemId: item.id },
        body,
        headers: createIdempotencyHeaders(),
      });
      cacheItem(data);
      markQueriesStale();
      return { message: t('stock.form.saved', { name: data.name }) };
    },
  });

  return (
    <DetailScreen
      title={t('stock.detail.edit')}
      subtitle={item.name}
      footer={<SubmitArea form={form} submitLabel={t('common.save')} isOnlineOnly />}
    >
      <ScrollBody>
        <FormSection title={t('stock.form.everyOutlet')}>
          <IdentityFields form={form} />
          <PackagingFields form={form} />
        </FormSection>
        <FormSection title={t('stock.form.thisOutlet', { outlet: getOutletName(item.outletId) })}>
          <StepperField {...form.bindField('lowThreshold')} label={t('stock.form.threshold')} />
        </FormSection>
      </ScrollBody>
    </DetailScreen>
  );
}
