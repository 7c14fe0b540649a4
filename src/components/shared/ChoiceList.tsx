import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import type { ChoiceProps, Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> extends ChoiceProps<Value> {
  options: readonly (Option<Value> & { icon?: IconName; description?: string })[];
}

/** Outlined radio cards, one under the other. */
export function ChoiceList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const iconColor = isSelected ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            {option.icon && <Icon name={option.icon} color={iconColor} />}
            <View style={styles.texts}>
              <Text variant="bodyStrong">{option.label}</Text>
              {option.description ? (
                <Text variant="caption" color="secondaryText">
                  {option.description}
                </Text>
              ) : null}
            </View>
            <Icon name={isSelected ? 'check-circle' : 'circle-outline'} color={iconColor} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  list: { gap: spacing.sm },
  card: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.button,
    borderColor: colors.divider,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: tints.primary },
  texts: { flex: 1 },
}));
