import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Button } from './Button';
import { ListCell } from './ListCell';
import { buildListEntries, type ListEntry } from './listEntries';
import { Text } from './Text';

/** The paging part of an infinite query's result. */
interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface Props<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Starts a new card, under this heading, wherever the heading changes. */
  getSectionTitle?: (item: Item) => string;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
  onRefresh?: () => Promise<unknown>;
  paging?: Paging;
  /** Keeps the row with the focused text field in view when the keyboard shrinks the list. */
  hasFields?: boolean;
}

/** A virtualised list whose rows are drawn as cards. It leaves room for a floating button. */
export function CardList<Item>({
  items,
  getKey,
  renderItem,
  getSectionTitle,
  header,
  footer,
  empty,
  onRefresh,
  paging,
  hasFields = false,
}: Props<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const refreshProps = usePullToRefresh(onRefresh);
  const list = useRef<FlashListRef<ListEntry<Item>>>(null);
  const focusedIndex = useRef<number | null>(null);
  const entries = useMemo(
    () => buildListEntries(items, getKey, getSectionTitle),
    [items, getKey, getSectionTitle],
  );

  function renderEntry({ item: entry, index }: ListRenderItemInfo<ListEntry<Item>>): ReactElement {
    if (entry.type === 'section') {
      return (
        <Text role="heading" variant="label" color="secondaryText" style={styles.sectionTitle}>
          {entry.title}
        </Text>
      );
    }
    return (
      <View
        onFocus={() => (focusedIndex.current = index)}
        onBlur={() => (focusedIndex.current = null)}
        style={[styles.row, entry.isFirst && styles.first, entry.isLast && styles.last]}
      >
        {renderItem(entry.item)}
      </View>
    );
  }

  function scrollToFocusedRow(): void {
    const index = focusedIndex.current;
    if (!hasFields || index === null) return;
    // `scrollToIndex` would still clamp to the list's previous height.
    const layout = list.current?.getLayout(index);
    if (layout) list.current?.scrollToOffset({ offset: layout.y, skipFirstItemOffset: false });
  }

  function loadNextPage(): void {
    if (paging?.hasNextPage && !paging.isFetching) paging.fetchNextPage();
  }

  return (
    <FlashList
      {...refreshProps}
      ref={list}
      onLayout={scrollToFocusedRow}
      tabIndex={0}
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={renderEntry}
      CellRendererComponent={ListCell}
      onEndReached={loadNextPage}
      // By default a row added at the top, or a changed filter, would keep the old rows in view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={
        <View>
          {paging?.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />
          )}
          {paging?.hasNextPage && !paging.isFetchingNextPage && (
            <Button
              variant="text"
              label={t(paging.isFetchNextPageError ? 'common.tryAgain' : 'common.showMore')}
              onPress={loadNextPage}
            />
          )}
          {footer}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: 112 },
  sectionTitle: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  row: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  spinner: { padding: spacing.lg },
}));
