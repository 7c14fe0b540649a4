import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components/forms';
import { Card } from '../../../components/shared';
import { WINDOWS_ENCODINGS, type WindowsEncoding } from '../utils/types';

interface Props {
  value: WindowsEncoding;
  onChange: (encoding: WindowsEncoding) => void;
}

/** Changes the answer to `EncodingQuestion`. */
export function EncodingCard({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <SelectField
        label={t('imports.encoding.label')}
        hint={t('imports.encoding.hint')}
        options={WINDOWS_ENCODINGS.map((encoding) => ({
          value: encoding,
          label: t(`imports.encoding.${encoding}.name`),
        }))}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
