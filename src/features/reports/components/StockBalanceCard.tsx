import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconTile, Text, type IconName } from '../../../components/shared';
import type { StockReportTotals } from '../../../services/api';
import { createThemedStyles, spacing, type Tone } from '../../../theme';
import { formatInteger, formatSignedInteger } from '../../../utils/numbers';

interface Line {
  name: keyof StockReportTotals;
  value: string;
  icon: IconName;
  tone: Tone;
}

/** The sum that leads from the opening stock to the closing stock. */
export function StockBalanceCard({ totals }: { totals: StockReportTotals }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lines: Line[] = [
    {
      name: 'openingQuantity',
      value: formatInteger(totals.openingQuantity),
      icon: 'package-variant',
      tone: 'neutral',
    },
    {
      name: 'inQuantity',
      value: formatSignedInteger(totals.inQuantity),
      icon: 'arrow-down',
      tone: 'success',
    },
    {
      name: 'outQuantity',
      value: formatSignedInteger(-totals.outQuantity),
      icon: 'arrow-up',
      tone: 'danger',
    },
    {
      name: 'correctionQuantity',
      value: formatSignedInteger(totals.correctionQuantity),
      icon: 'clipboard-check-outline',
      tone: 'warning',
    },
    {
      name: 'closingQuantity',
      value: formatInteger(totals.closingQuantity),
      icon: 'package-variant-closed',
      tone: 'primary',
    },
  ];

  return (
    <Card isFlush style={styles.card}>
      {lines.map(({ name, value, icon, tone }) => {
        const isSum = name === 'closingQuantity';
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${t(`reports.stock.${name}`)}: ${value}`}
            style={[styles.line, isSum && styles.sumLine]}
          >
            <IconTile content={{ icon }} tone={tone} shape="circle" size={28} />
            <Text variant={isSum ? 'bodyStrong' : 'body'} style={styles.label}>
              {t(`reports.stock.${name}`)}
            </Text>
            <Text variant="figureSmall" color={tone === 'neutral' ? 'text' : tone}>
              {value}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  card: { paddingTop: 6 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  sumLine: { marginTop: 6, paddingVertical: spacing.sm, backgroundColor: tints.primary },
  label: { flex: 1 },
}));
