import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A longer value takes the smaller font, so that it fits beside the icon at 320 dp. */
const MAX_LARGE_VALUE_LENGTH = 5;

interface Statistic {
  label: string;
  value: string;
  caption: string;
  icon: IconName;
  tone: Tone;
}

/** Tinted tiles in two columns. */
export function StatisticGrid({ statistics }: { statistics: Statistic[] }) {
  const { tints } = useTheme();
  const hasLongValue = statistics.some(({ value }) => value.length > MAX_LARGE_VALUE_LENGTH);

  return (
    <View style={styles.grid}>
      {statistics.map(({ label, value, caption, icon, tone }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}. ${caption}`}
          style={[styles.tile, { backgroundColor: tints[tone] }]}
        >
          <View style={styles.valueLine}>
            <Text
              variant={hasLongValue ? 'figureSmall' : 'figure'}
              color={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.value}
            >
              {value}
            </Text>
            <Icon name={icon} color={tone} />
          </View>
          <Text variant="label" color={tone}>
            {label}
          </Text>
          <Text variant="caption" color={tone}>
            {joinNumbersToUnits(caption)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A no-break space keeps `387 points` on one line when a caption wraps. */
function joinNumbersToUnits(text: string): string {
  return text.replace(/(\d) /g, '$1\u00A0');
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexBasis: '40%', flexGrow: 1, padding: spacing.md, borderRadius: radius.card },
  valueLine: { minHeight: 32, flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
