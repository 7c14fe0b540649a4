import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SelectField, TextField } from '../../../components/forms';
import { Text } from '../../../components/shared';
import { spacing } from '../../../theme';
import { getMonthName } from '../../../utils/dateFormat';
import type { CustomerValues } from '../utils/customerFields';

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

interface Props {
  bindField: (name: keyof CustomerValues) => {
    value: string;
    onChange: (value: string) => void;
    error?: string;
  };
  autoFocus?: boolean;
}

export function PhoneField({ bindField, autoFocus }: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      {...bindField('phone')}
      label={t('customers.fields.phone')}
      hint={t('customers.fields.phoneExample')}
      icon="phone-outline"
      inputMode="tel"
      autoComplete="off"
      autoFocus={autoFocus}
    />
  );
}

export function NameField({ bindField, autoFocus }: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      {...bindField('name')}
      label={t('customers.fields.name')}
      icon="account-outline"
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      autoFocus={autoFocus}
    />
  );
}

export function BirthdayField({ bindField, autoFocus }: Props) {
  const { t } = useTranslation();
  const { error, ...dayProps } = bindField('day');
  const monthOptions = [
    { value: '', label: t('customers.fields.chooseMonth') },
    ...MONTHS.map((month) => ({ value: String(month), label: getMonthName(month) })),
  ];

  return (
    <View role="group" aria-label={t('customers.fields.birthday')} style={styles.birthday}>
      <Text variant="bodyStrong">{t('customers.fields.birthday')}</Text>
      <View style={styles.parts}>
        <TextField
          {...dayProps}
          label={t('customers.fields.day')}
          inputMode="numeric"
          autoFocus={autoFocus}
          style={styles.day}
        />
        <SelectField
          {...bindField('month')}
          label={t('customers.fields.month')}
          options={monthOptions}
          style={styles.month}
        />
        <TextField
          {...bindField('year')}
          label={t('customers.fields.year')}
          placeholder={t('customers.fields.optional')}
          inputMode="numeric"
          style={styles.year}
        />
      </View>
      {error ? (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  birthday: { gap: spacing.xs },
  parts: { flexDirection: 'row', gap: spacing.sm },
  day: { flex: 3 },
  month: { flex: 5.5 },
  year: { flex: 5 },
});
