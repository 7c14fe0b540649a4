import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Row, RowValue } from '../../../components/shared';
import { spacing } from '../../../theme';
import { formatInteger } from '../../../utils/numbers';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { isLowStock, type StockItem } from '../utils/items';
import { formatUnit } from '../utils/units';
import { ItemThumbnail } from './ItemThumbnail';
import { StockBadges } from './StockBadges';

interface Props {
  item: StockItem;
  /** Defaults to the item's name. */
  title?: string;
  /** Defaults to the item's category. */
  subtitle?: string;
  /** Defaults to the item's quantity being at or below its threshold. */
  isLow?: boolean;
  /** Keep its identity stable, or the row renders whenever its list does. */
  onPress: (item: StockItem) => void;
}

export const ItemRow = memo(function ItemRow({
  item,
  title = item.name,
  subtitle,
  isLow = isLowStock(item),
  onPress,
}: Props) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { quantity } = item;
  return (
    <Row
      title={title}
      subtitle={subtitle ?? t(`stock.categories.${item.category}`)}
      leading={<ItemThumbnail item={item} />}
      trailing={
        <View style={isNarrow ? styles.stacked : styles.inline}>
          <StockBadges
            isLow={isLow}
            quantity={quantity}
            isPending={item.isPending}
            isCompact={isNarrow}
          />
          <RowValue
            value={formatInteger(quantity)}
            caption={formatUnit(item.unit, quantity)}
            color={isLow ? 'danger' : 'text'}
          />
        </View>
      }
      onPress={() => onPress(item)}
    />
  );
}, arePropsEqual);

/** A pending item is a new object after every change to the queue, so items compare by value. */
function arePropsEqual(
  { item, ...props }: Props,
  { item: nextItem, ...nextProps }: Props,
): boolean {
  return shallow(item, nextItem) && shallow(props, nextProps);
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 2 },
});
