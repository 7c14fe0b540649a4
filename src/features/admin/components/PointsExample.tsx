import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/shared';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { calculatePoints } from '../../../utils/points';

const EXAMPLE_SPEND_SEN = 4590;

/** The rate as a sentence, and what it gives for one visit. */
export function PointsExample({ pointsPerRinggit }: { pointsPerRinggit: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible aria-live="polite" style={styles.example}>
      <Text variant="bodyStrong" color="warning">
        {t('admin.settings.rateSentence', { count: pointsPerRinggit })}
      </Text>
      <Text variant="small" color="warning">
        {t('admin.settings.example', {
          amount: formatMoney(EXAMPLE_SPEND_SEN),
          count: calculatePoints(EXAMPLE_SPEND_SEN, pointsPerRinggit),
        })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  example: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.button,
    backgroundColor: tints.warning,
  },
}));
