import { View } from 'react-native';

import { createThemedStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import type { ChoiceProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'secondaryText'}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  track: { flexDirection: 'row', borderRadius: radius.button, backgroundColor: tints.neutral },
  target: { flex: 1, minHeight: TOUCH_TARGET_SIZE, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button - 3,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.shadow}` },
  label: { textAlign: 'center' },
}));
