import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Text } from '../../../components/shared';
import { createThemedStyles, radius, spacing } from '../../../theme';

interface Props {
  counted: number;
  total: number;
  hidesCounted: boolean;
  onToggleCounted: () => void;
}

export function CountProgress({ counted, total, hidesCounted, onToggleCounted }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('operations.stockTake.progress', { counted, total });

  return (
    <Card accent="primary" isFlush style={styles.card}>
      <View style={styles.titleBar}>
        <Text variant="bodyStrong" style={styles.title}>
          {label}
        </Text>
        <Button
          variant="text"
          label={t(`operations.stockTake.${hidesCounted ? 'showCounted' : 'hideCounted'}`)}
          onPress={onToggleCounted}
          style={styles.toggle}
        />
      </View>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={counted}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${(100 * counted) / Math.max(total, 1)}%` }]} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginBottom: spacing.md, paddingLeft: spacing.md, paddingBottom: spacing.md },
  titleBar: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  toggle: { maxWidth: '50%' },
  track: {
    height: 6,
    marginRight: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.primary },
}));
