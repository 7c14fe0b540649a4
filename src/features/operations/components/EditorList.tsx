import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/feedback';
import { CardList, ChipBar } from '../../../components/shared';
import { spacing } from '../../../theme';
import { getCategoryOptions, searchItems, type StockItem } from '../../stock';
import { useEditDraft } from '../hooks/useDraft';
import { filterByCategory, type Draft } from '../utils/draft';
import { CountProgress } from './CountProgress';
import type { LoadedDraft } from './DraftLoader';
import { EditorRow } from './EditorRow';

interface Props extends LoadedDraft {
  searchText: string;
  onClearSearch: () => void;
  onPressItem: (item: StockItem) => void;
}

const getItemId = (item: StockItem) => item.id;

/** The outlet's items, each with its quantity in the draft. */
export function EditorList(props: Props) {
  const { locator, draft, items, refreshItems, searchText, onClearSearch, onPressItem } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editDraft = useEditDraft(locator);
  const [hidesCounted, setHidesCounted] = useState(false);
  const isSearching = searchText.trim() !== '';

  const quantities = useMemo(
    () => new Map(draft.lines.map((line) => [line.itemId, line.quantity])),
    [draft.lines],
  );
  const scopeItems = useMemo(
    () => filterByCategory(items, draft.category),
    [items, draft.category],
  );
  const blankItems = useMemo(
    () => scopeItems.filter((item) => !quantities.has(item.id)),
    [scopeItems, quantities],
  );
  const listedItems = hidesCounted ? blankItems : scopeItems;
  const shownItems = useMemo(
    () => (isSearching ? searchItems(scopeItems, searchText) : listedItems),
    [isSearching, scopeItems, searchText, listedItems],
  );

  const setCategory = (category: Draft['category']) =>
    editDraft((current) => ({ ...current, category }));

  function renderEmptyState() {
    if (items.length === 0) {
      const addItem = () => navigation.navigate('AddItem', { outletId: locator.outletId });
      return (
        <EmptyState
          icon="package-variant"
          title={t('operations.editor.noItems.title')}
          hint={t('operations.editor.noItems.hint')}
          action={{ label: t('stock.list.addItem'), icon: 'plus', onPress: addItem }}
        />
      );
    }
    if (!isSearching && scopeItems.length > 0) {
      return (
        <EmptyState icon="check" tone="success" title={t('operations.stockTake.allCounted')} />
      );
    }
    const showAll = () => {
      onClearSearch();
      setCategory('all');
    };
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('stock.list.noMatchTitle')}
        hint={t('operations.editor.noMatchHint')}
        action={{ label: t('stock.list.showAll'), onPress: showAll }}
      />
    );
  }

  return (
    <>
      <View style={styles.filters}>
        <ChipBar
          label={t('operations.editor.category')}
          options={[{ value: 'all', label: t('stock.list.all') }, ...getCategoryOptions()]}
          value={draft.category}
          onChange={setCategory}
        />
      </View>
      {locator.kind === 'stockTake' && !isSearching && scopeItems.length > 0 && (
        <View style={styles.progress}>
          <CountProgress
            counted={scopeItems.length - blankItems.length}
            total={scopeItems.length}
            hidesCounted={hidesCounted}
            onToggleCounted={() => setHidesCounted(!hidesCounted)}
          />
        </View>
      )}
      <CardList
        items={shownItems}
        getKey={getItemId}
        renderItem={(item) => (
          <EditorRow
            kind={locator.kind}
            item={item}
            quantity={quantities.get(item.id)}
            onPress={onPressItem}
          />
        )}
        onRefresh={refreshItems}
        empty={renderEmptyState()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingVertical: spacing.xs },
  progress: { paddingHorizontal: spacing.lg },
});
