import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components/forms';
import { Card } from '../../../components/shared';

interface Props {
  stores: string[];
  value: string | null;
  onChange: (store: string) => void;
}

/** Chooses which store's columns to read, in a file that has stock for several. */
export function StoreCard({ stores, value, onChange }: Props) {
  const { t } = useTranslation();
  const options = stores.map((store) => ({ value: store, label: store }));
  const placeholder = { value: '', label: t('imports.store.placeholder') };

  return (
    <Card accent={value === null ? 'warning' : undefined}>
      <SelectField
        label={t('imports.store.label')}
        hint={t('imports.store.hint', { count: stores.length })}
        options={value === null ? [placeholder, ...options] : options}
        value={value ?? ''}
        onChange={onChange}
      />
    </Card>
  );
}
