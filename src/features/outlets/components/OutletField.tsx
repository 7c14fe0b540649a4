import { useTranslation } from 'react-i18next';
import { string } from 'yup';

import { SelectField } from '../../../components/forms';
import { i18n } from '../../../i18n';
import { useActiveOutlets } from '../hooks/useOutlets';

interface Props {
  /** An outlet id, or the empty string before a choice. */
  value: string;
  onChange: (outletId: string) => void;
  error?: string;
  label?: string;
  hint?: string;
}

export const outletRule = string().required(() => i18n.t('outlets.choose'));

/** Asks for one active outlet, as a form must under "All outlets". */
export function OutletField({ label, ...props }: Props) {
  const { t } = useTranslation();
  const options = useActiveOutlets().map(({ id, name }) => ({ value: id, label: name }));
  return (
    <SelectField
      {...props}
      label={label ?? t('outlets.outlet')}
      options={[{ value: '', label: t('outlets.choose') }, ...options]}
    />
  );
}
