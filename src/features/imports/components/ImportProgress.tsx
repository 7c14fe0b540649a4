import { ActivityIndicator, View } from 'react-native';

import { ScrollBody, Text } from '../../../components/shared';
import { createThemedStyles, radius, spacing, useTheme } from '../../../theme';

interface Props {
  title: string;
  hint: string;
  /** From 0 to 1. Absent while the server works, since it reports no progress. */
  fraction?: number;
}

export function ImportProgress({ title, hint, fraction }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = fraction === undefined ? undefined : Math.round(fraction * 100);

  return (
    <ScrollBody>
      <View role="progressbar" aria-label={title} aria-valuenow={percent} style={styles.progress}>
        <ActivityIndicator size="large" color={colors.primary} aria-hidden />
        <Text variant="heading" style={styles.text}>
          {title}
        </Text>
        <Text color="secondaryText" style={styles.text}>
          {hint}
        </Text>
        {percent !== undefined && (
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${percent}%` }]} />
          </View>
        )}
      </View>
    </ScrollBody>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  progress: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: 96 },
  text: { textAlign: 'center' },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
