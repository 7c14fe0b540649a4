import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, TOUCH_TARGET_SIZE, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'solid' | 'tinted' | 'text';
  tone?: Tone;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  tone = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: Props) {
  const { colors, tints } = useTheme();
  const contentColor = variant === 'solid' ? 'onTone' : tone;
  const backgroundColor = { solid: colors[tone], tinted: tints[tone], text: undefined }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, variant !== 'text' && styles.filled, { backgroundColor }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[contentColor]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={contentColor} />}
      <Text
        variant={variant === 'text' ? 'bodyStrong' : 'button'}
        color={contentColor}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  filled: { minHeight: 52 },
  label: { flexShrink: 1, textAlign: 'center' },
});
