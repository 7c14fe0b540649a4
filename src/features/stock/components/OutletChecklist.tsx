import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckboxField } from '../../../components/forms';
import { Text } from '../../../components/shared';
import { useActiveOutlets } from '../../outlets';
import { FormSection } from './FormSection';

interface Props {
  value: string[];
  onChange: (outletIds: string[]) => void;
  error?: string;
}

export function OutletChecklist({ value: outletIds, onChange, error }: Props) {
  const { t } = useTranslation();
  const outlets = useActiveOutlets();
  return (
    <FormSection title={t('stock.form.outlets')}>
      <View>
        {outlets.map(({ id, name }) => (
          <CheckboxField
            key={id}
            label={name}
            value={outletIds.includes(id)}
            onChange={(isChecked) =>
              onChange(isChecked ? [...outletIds, id] : outletIds.filter((other) => other !== id))
            }
          />
        ))}
      </View>
      {error ? (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      ) : null}
      {outletIds.length > 1 && (
        <Text variant="caption" color="secondaryText">
          {t('stock.form.outletsHint')}
        </Text>
      )}
    </FormSection>
  );
}
