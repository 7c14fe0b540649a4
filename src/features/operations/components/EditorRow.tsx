import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text } from '../../../components/shared';
import { radius, spacing, useTheme } from '../../../theme';
import { formatInteger, formatSignedInteger } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { formatQuantity, ItemThumbnail, type StockItem } from '../../stock';
import type { DraftKind } from '../utils/draft';
import { DRAFT_KINDS } from '../utils/draftKinds';

interface Props {
  kind: DraftKind;
  item: StockItem;
  /** Undefined while the item has no line. */
  quantity: number | undefined;
  onPress: (item: StockItem) => void;
}

export const EditorRow = memo(function EditorRow({ kind, item, quantity, onPress }: Props) {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const { tone, sign } = DRAFT_KINDS[kind];
  const isCount = sign === null;

  return (
    <Row
      title={item.name}
      subtitle={joinDetails(
        t('stock.movement.inStock', { quantity: formatQuantity(item.quantity, item.unit) }),
        isCount && quantity === undefined && t('operations.stockTake.notCounted'),
      )}
      leading={<ItemThumbnail item={item} />}
      onPress={() => onPress(item)}
      trailing={
        quantity === undefined ? (
          <View style={[styles.box, styles.blankBox, { borderColor: colors.inputBorder }]}>
            <Icon name={isCount ? 'pencil-outline' : 'plus'} size={18} />
          </View>
        ) : (
          <View style={[styles.box, { backgroundColor: tints[tone] }]}>
            <Text variant="figureSmall" color={tone}>
              {isCount ? formatInteger(quantity) : formatSignedInteger(sign * quantity)}
            </Text>
          </View>
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  box: {
    minWidth: 56,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.input,
  },
  blankBox: { borderWidth: 1, borderStyle: 'dashed' },
});
