import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/shared';
import type { StockOutReasonTotal } from '../../../services/api';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { formatInteger } from '../../../utils/numbers';
import { calculatePercent, formatShare } from '../utils/figures';

interface Props extends StockOutReasonTotal {
  totalOutQuantity: number;
}

export function OutReasonRow({ reason, outQuantity, totalOutQuantity }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = calculatePercent(outQuantity, totalOutQuantity);
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <Text variant="bodyStrong" style={styles.reason}>
          {t(`stock.reasons.${reason}`)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatShare(outQuantity, totalOutQuantity)}
        </Text>
        <Text variant="figureSmall">{formatInteger(outQuantity)}</Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  row: { gap: 6, padding: spacing.md },
  texts: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  reason: { flex: 1 },
  track: { borderRadius: radius.pill, backgroundColor: tints.neutral },
  fill: { minWidth: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
