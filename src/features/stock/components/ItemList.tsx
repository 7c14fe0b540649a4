import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '../../../components/shared';
import { spacing } from '../../../theme';
import { useOpenItem } from '../hooks/useOpenItem';
import type { StockItem } from '../utils/items';
import { ItemRow } from './ItemRow';

export interface ItemListProps {
  items: StockItem[];
  header?: ReactElement;
  empty: ReactElement;
  onRefresh: () => Promise<unknown>;
}

interface Props extends ItemListProps {
  getTitle?: (item: StockItem) => string;
  getSubtitle?: (item: StockItem) => string;
}

const getItemKey = (item: StockItem): string => item.id;

export function ItemList({
  getTitle,
  getSubtitle,
  header = <View style={styles.spacer} />,
  ...listProps
}: Props) {
  const openItem = useOpenItem();
  return (
    <CardList
      {...listProps}
      header={header}
      getKey={getItemKey}
      renderItem={(item) => (
        <ItemRow
          item={item}
          title={getTitle?.(item)}
          subtitle={getSubtitle?.(item)}
          onPress={openItem}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ spacer: { height: spacing.lg } });
