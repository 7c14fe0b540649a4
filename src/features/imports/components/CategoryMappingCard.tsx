import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SelectField } from '../../../components/forms';
import { Card, Text } from '../../../components/shared';
import type { Category, UnmappedCategory } from '../../../services/api';
import { spacing } from '../../../theme';
import { getCategoryOptions } from '../../stock';
import type { CategoryMapping } from '../utils/types';

interface Props {
  categories: UnmappedCategory[];
  value: CategoryMapping;
  onChange: (mapping: CategoryMapping) => void;
}

export function CategoryMappingCard({ categories, value, onChange }: Props) {
  const { t } = useTranslation();
  const mapping = new Map(Object.entries(value));
  const options = [
    { value: '' as const, label: t('imports.mapping.none') },
    ...getCategoryOptions(),
  ];

  function mapCategory(name: string, category: Category | ''): void {
    const otherEntries = [...mapping].filter(([otherName]) => otherName !== name);
    onChange(Object.fromEntries(category ? [...otherEntries, [name, category]] : otherEntries));
  }

  return (
    <Card accent="warning" style={styles.card}>
      <Text role="heading" variant="heading">
        {t('imports.mapping.title')}
      </Text>
      <Text variant="small" color="secondaryText">
        {t('imports.mapping.hint')}
      </Text>
      {categories.map(({ name, rowCount }) => (
        <SelectField
          key={name}
          label={t('imports.mapping.label', {
            name: name || t('imports.mapping.blank'),
            count: rowCount,
          })}
          options={options}
          value={mapping.get(name) ?? ''}
          onChange={(category) => mapCategory(name, category)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
