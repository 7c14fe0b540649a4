import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type ViewStyle,
  type StyleProp,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable with the app's pressed and disabled looks. */
export function Touchable({ style, disabled, role = 'button', ...props }: Props) {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
