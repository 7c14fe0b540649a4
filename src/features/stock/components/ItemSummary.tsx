import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text, Touchable } from '../../../components/shared';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { toLocalDate } from '../../../utils/calendar';
import { formatRelativeDate } from '../../../utils/dateFormat';
import { formatInteger } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useItemUpload } from '../photos/usePhotoUploads';
import { isLowStock, type StockItem } from '../utils/items';
import { formatQuantity, formatUnit } from '../utils/units';
import { ActionHint } from './ActionHint';
import { ItemThumbnail } from './ItemThumbnail';
import { StockBadges } from './StockBadges';

export function ItemSummary({ item, today }: { item: StockItem; today: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const hasPhoto = useItemUpload(item.id) !== undefined || item.photoUrl !== null;
  const { quantity, unit, lowThreshold, lastCountedAt, packSize, barcode } = item;
  const isLow = isLowStock(item);
  // The threshold is at the middle of the bar.
  const levelPercent = Math.min(100, (100 * quantity) / Math.max(1, 2 * lowThreshold));
  const countDate = lastCountedAt && formatRelativeDate(toLocalDate(lastCountedAt), today);
  const productDetails = joinDetails(
    packSize !== null && t('stock.detail.packSize', { quantity: formatQuantity(packSize, unit) }),
    barcode && t('stock.detail.barcode', { barcode }),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.columns}>
        <Touchable
          aria-label={t(hasPhoto ? 'stock.photo.enlarge' : 'stock.photo.add')}
          onPress={() =>
            navigation.navigate('ItemPhoto', { itemId: item.id, outletId: item.outletId })
          }
        >
          <ItemThumbnail item={item} size={isNarrow ? 80 : 104} />
          <ActionHint
            icon={hasPhoto ? 'arrow-expand' : 'camera-plus-outline'}
            size={16}
            inset={spacing.xs}
          />
        </Touchable>
        <View style={styles.figures}>
          <View style={styles.quantityLine}>
            <View
              accessible
              aria-label={formatQuantity(quantity, unit)}
              role="group"
              style={styles.quantity}
            >
              <Text variant="figureLarge" color={isLow ? 'danger' : 'text'}>
                {formatInteger(quantity)}
              </Text>
              <Text color="secondaryText">{formatUnit(unit, quantity)}</Text>
            </View>
            <StockBadges isLow={isLow} quantity={quantity} isPending={item.isPending} />
          </View>
          <View style={styles.track}>
            <View style={[styles.level, isLow && styles.lowLevel, { width: `${levelPercent}%` }]} />
          </View>
          <Text variant="caption" color="secondaryText">
            {t('stock.low.threshold', { threshold: lowThreshold })}
          </Text>
          {countDate ? (
            <Text variant="caption" color="secondaryText">
              {t('stock.detail.lastCounted', { date: countDate })}
            </Text>
          ) : null}
        </View>
      </View>
      {productDetails ? (
        <Text variant="caption" color="secondaryText" style={styles.productDetails}>
          {productDetails}
        </Text>
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md, padding: 14 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  figures: { flex: 1 },
  quantityLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  quantity: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  track: {
    height: 6,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  level: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.success },
  lowLevel: { backgroundColor: colors.danger },
  productDetails: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.divider },
}));
