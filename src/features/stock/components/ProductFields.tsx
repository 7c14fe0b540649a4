import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BarcodeField,
  FieldRow,
  SelectField,
  TextField,
  type Form,
} from '../../../components/forms';
import { getCategoryOptions } from '../utils/categories';
import type { ProductValues } from '../utils/itemForm';

interface Props {
  form: Pick<Form<ProductValues>, 'bindField'>;
}

/** Name, category and unit, which identify a product. `children` go under the name. */
export function IdentityFields({ form, children }: Props & { children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        {...form.bindField('name')}
        label={t('stock.form.name')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
      />
      {children}
      <FieldRow>
        <SelectField
          {...form.bindField('category')}
          label={t('stock.form.category')}
          options={[{ value: '', label: t('stock.form.chooseCategory') }, ...getCategoryOptions()]}
        />
        <TextField
          {...form.bindField('unit')}
          label={t('stock.form.unit')}
          placeholder={t('stock.form.unitPlaceholder')}
          autoCapitalize="none"
        />
      </FieldRow>
    </>
  );
}

export function PackagingFields({ form }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        {...form.bindField('packSize')}
        label={t('stock.form.packSize')}
        placeholder={t('stock.form.packSizeHint')}
        icon="package-variant-closed"
        inputMode="numeric"
      />
      <BarcodeField {...form.bindField('barcode')} label={t('stock.form.barcode')} />
    </>
  );
}
