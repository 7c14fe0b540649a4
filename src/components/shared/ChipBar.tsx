import { ScrollView, View } from 'react-native';

import { createThemedStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import type { ChoiceProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A full-width, scrolling line of filter chips, of which one is selected. */
export function ChipBar<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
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
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <Text variant="label" color={isSelected ? 'onTone' : 'text'}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    minWidth: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
