import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Text } from '../../../components/shared';
import type { ImportColumn } from '../../../services/api';
import { spacing } from '../../../theme';
import type { ImportKind } from '../utils/types';

const COLUMNS: Record<ImportKind, { required: ImportColumn; optional: ImportColumn[] }> = {
  items: {
    required: 'name',
    optional: ['category', 'unit', 'quantity', 'low_threshold', 'barcode', 'pack_size'],
  },
  customers: {
    required: 'phone',
    optional: ['name', 'birthday', 'points', 'marketing_opt_out', 'first_outlet'],
  },
};

export function ColumnGuide({ kind }: { kind: ImportKind }) {
  const { t } = useTranslation();
  const { required, optional } = COLUMNS[kind];

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {t('imports.columnsTitle')}
      </Text>
      <View style={styles.columns}>
        <Badge
          label={t('imports.requiredColumn', { column: t(`imports.columns.${required}`) })}
          isSolid
        />
        {optional.map((column) => (
          <Badge key={column} label={t(`imports.columns.${column}`)} />
        ))}
      </View>
      <Text variant="small" color="secondaryText">
        {t(`imports.${kind}.columnsHint`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
