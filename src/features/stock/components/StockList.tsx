import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, QueryFallback } from '../../../components/feedback';
import { FloatingButton } from '../../../components/shared';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import type { Category } from '../../../services/api';
import { useIsAdmin } from '../../../stores/session';
import { spacing } from '../../../theme';
import { useOutletScope } from '../../outlets';
import { useScopeItems } from '../hooks/useItems';
import { groupByProduct } from '../utils/products';
import { searchItems } from '../utils/searchItems';
import { ItemList } from './ItemList';
import { LowStockBanner } from './LowStockBanner';
import { ProductList } from './ProductList';

interface Props {
  query: string;
  category?: Category;
  /** Shown under the low-stock banner. */
  banner: ReactNode;
  onRefreshBanner: () => Promise<void>;
  onClearFilters: () => void;
}

export function StockList({ query, category, banner, onRefreshBanner, onClearFilters }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const { outlet, queryValue } = useOutletScope();
  const result = useScopeItems();
  useRefetchOnFocus(result.queryKey);
  const items = result.data;
  const isChain = outlet === null;
  const groups = useMemo(() => (isChain ? groupByProduct(items ?? []) : []), [isChain, items]);

  const addItem = () => navigation.navigate('AddItem', { name: query.trim(), category });

  function renderEmptyState(): ReactElement {
    if (!items) return <QueryFallback query={result} />;
    return items.length === 0 ? (
      <EmptyState
        icon="package-variant-closed"
        title={t('stock.list.emptyTitle')}
        hint={t(isAdmin ? 'stock.list.emptyAdminHint' : 'stock.list.emptyHint')}
        action={{ label: t('stock.list.addItem'), icon: 'plus', onPress: addItem }}
      />
    ) : (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('stock.list.noMatchTitle')}
        hint={t('stock.list.noMatchHint')}
        action={{ label: t('stock.list.showAll'), onPress: onClearFilters }}
      />
    );
  }

  const listProps = {
    header: (
      <View style={styles.header}>
        {query === '' && <LowStockBanner />}
        {query === '' && banner}
      </View>
    ),
    empty: renderEmptyState(),
    onRefresh: () => Promise.all([result.refetch(), onRefreshBanner()]),
  };
  // A new key starts another outlet or category at the top.
  const listKey = `${queryValue} ${category}`;

  return (
    <>
      {isChain ? (
        <ProductList key={listKey} {...listProps} groups={searchItems(groups, query, category)} />
      ) : (
        <ItemList key={listKey} {...listProps} items={searchItems(items ?? [], query, category)} />
      )}
      {Boolean(items?.length) && (
        <FloatingButton label={t('stock.list.addItem')} onPress={addItem} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
