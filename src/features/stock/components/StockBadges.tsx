import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PendingBadge } from '../../../components/feedback';
import { Badge } from '../../../components/shared';
import { spacing } from '../../../theme';

interface Props {
  isLow: boolean;
  quantity: number;
  isPending?: boolean;
  isCompact?: boolean;
}

/** Stacked, so that both fit beside a name on a narrow phone. */
export function StockBadges({ isLow, quantity, isPending = false, isCompact }: Props) {
  const { t } = useTranslation();
  if (!isLow && !isPending) return null;
  const label = t(quantity === 0 ? 'stock.badges.out' : 'stock.badges.low');
  return (
    <View style={styles.badges}>
      {isLow && <Badge label={label} tone="danger" isSolid />}
      {isPending && <PendingBadge isCompact={isCompact} />}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { alignItems: 'flex-end', gap: spacing.xs } });
