import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipBar, type Option } from '../../../components/shared';
import type { Category } from '../../../services/api';
import { useIsAdmin } from '../../../stores/session';
import { spacing } from '../../../theme';
import { getCategoryOptions } from '../utils/categories';

export type StockFilter = Category | 'all' | 'archived';

interface Props {
  value: StockFilter;
  onChange: (filter: StockFilter) => void;
}

export function FilterChips(props: Props) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const options: Option<StockFilter>[] = [
    { value: 'all', label: t('stock.list.all') },
    ...getCategoryOptions(),
  ];
  if (isAdmin) options.push({ value: 'archived', label: t('stock.badges.archived') });
  return (
    <View style={styles.bar}>
      <ChipBar {...props} label={t('stock.list.filter')} options={options} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingTop: spacing.xs + 2 } });
