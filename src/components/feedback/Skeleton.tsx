import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, spacing, useTheme } from '../../theme';
import { RowGroup } from '../shared/RowGroup';

const PULSE_DURATION_MS = 900;

/** Pulses its blocks, and tells screen readers that the content is loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width, height }: { width?: DimensionValue; height: number }) {
  const { colors } = useTheme();
  return <View style={[styles.block, { width, height, backgroundColor: colors.divider }]} />;
}

export function SkeletonRows({ rowCount = 7 }: { rowCount?: number }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={44} height={44} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? '70%' : '55%'} height={14} />
            <SkeletonBlock width="35%" height={10} />
          </View>
          <SkeletonBlock width={36} height={18} />
        </View>
      ))}
    </RowGroup>
  );
}

/** The shape of a `StatisticGrid` of four tiles. */
export function SkeletonTiles() {
  return (
    <View style={styles.tiles}>
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} style={styles.tile}>
          <SkeletonBlock height={90} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  block: { borderRadius: radius.input },
  row: {
    height: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexBasis: '40%', flexGrow: 1 },
  lines: { flex: 1, gap: spacing.sm },
});
