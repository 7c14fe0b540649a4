import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/shared';
import type { StaffReportRow } from '../../../services/api';
import { spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { formatInteger, formatSignedInteger } from '../../../utils/numbers';

export function StaffRow({ staff }: { staff: StaffReportRow }) {
  const { t } = useTranslation();

  function describeAmount(unit: 'points' | 'units', value: number, format = formatSignedInteger) {
    return t(`reports.insights.${unit}`, { count: Math.abs(value), amount: format(value) });
  }

  const lines = [
    [
      'redemptions',
      staff.redeemCount,
      describeAmount('points', staff.pointsRedeemed, formatInteger),
    ],
    ['voids', staff.voidCount, formatMoney(staff.voidedSpendSen)],
    ['adjustments', staff.adjustmentCount, describeAmount('points', staff.pointsAdjusted)],
    ['corrections', staff.correctionCount, describeAmount('units', staff.correctionQuantity)],
  ] as const;

  return (
    <View accessible style={styles.row}>
      <Text variant="bodyStrong">{staff.name}</Text>
      {lines
        .filter(([, count]) => count > 0)
        .map(([kind, count, amount]) => (
          <View key={kind} style={styles.line}>
            <Text variant="small" color="secondaryText" style={styles.kind}>
              {t(`reports.insights.${kind}`)}
            </Text>
            <Text variant="label">{formatInteger(count)}</Text>
            <Text variant="small" style={styles.amount}>
              {amount}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, padding: spacing.md },
  line: { flexDirection: 'row', gap: spacing.sm },
  kind: { flex: 1 },
  amount: { width: '38%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
