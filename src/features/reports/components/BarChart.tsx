import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { Text } from '../../../components/shared';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { findPeak, type Bar } from '../utils/metrics';

const PLOT_HEIGHT = 104;
const MIN_BAR_HEIGHT = 2;
const TICK_WIDTH = 72;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * A bar is narrower than a finger, so the whole plot is one control: a tap or a slide selects the
 * bar under it, and a screen reader steps through the bars. The highest bar starts selected.
 */
export function BarChart({ label, bars }: { label: string; bars: Bar[] }) {
  const styles = useStyles();
  const [plotWidth, setPlotWidth] = useState(1);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const peak = findPeak(bars);
  const selectedIndex = touchedIndex ?? bars.findIndex((bar) => bar.value === peak);
  const selectedBar = bars[selectedIndex];

  function selectBar(index: number): void {
    setTouchedIndex(Math.min(Math.max(index, 0), bars.length - 1));
  }

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent): void {
    selectBar(Math.floor((nativeEvent.locationX / plotWidth) * bars.length));
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.readoutLine}>
        {/* The two spacers slide the readout towards its bar without letting it leave the card. */}
        <View style={{ flex: selectedIndex }} />
        <View style={styles.readout}>
          <Text variant="caption" color="primary">
            {selectedBar?.label}
          </Text>
          <Text variant="captionStrong" color="primary">
            {selectedBar?.formattedValue}
          </Text>
        </View>
        <View style={{ flex: bars.length - 1 - selectedIndex }} />
      </View>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={bars.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={`${selectedBar?.label}: ${selectedBar?.formattedValue}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectBar(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedBar}
        onResponderMove={selectTouchedBar}
        style={styles.plot}
      >
        {bars.map((bar, index) => (
          <View
            key={bar.label}
            style={[
              styles.bar,
              bar.value === 0 && styles.emptyBar,
              index === selectedIndex && styles.selectedBar,
              { height: Math.max((bar.value / peak) * PLOT_HEIGHT, MIN_BAR_HEIGHT) },
            ]}
          />
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {bars.map(({ tick }, index) =>
          tick === null ? null : (
            <Text
              key={tick}
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={1.2}
              style={[styles.tick, { left: `${((index + 0.5) / bars.length) * 100}%` }]}
            >
              {tick}
            </Text>
          ),
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  chart: { gap: spacing.xs },
  readoutLine: { flexDirection: 'row' },
  readout: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: tints.primary,
  },
  plot: { height: PLOT_HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
  bar: {
    flex: 1,
    marginHorizontal: 1.5,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.chartBar,
    // `locationX` is relative to the touched view, which must be the plot.
    pointerEvents: 'none',
  },
  emptyBar: { backgroundColor: colors.divider },
  selectedBar: { backgroundColor: colors.primary },
  axis: { height: 20 },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    textAlign: 'center',
  },
}));
