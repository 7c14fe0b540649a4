import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import {
  createThemedStyles,
  spacing,
  TOUCH_TARGET_SIZE,
  typography,
  useTheme,
  type TextVariant,
} from '../../theme';
import { Icon, type IconName } from '../shared/Icon';
import { Text } from '../shared/Text';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onChange'> {
  value: string;
  onChange: (text: string) => void;
  icon?: IconName;
  /** Fixed text before the value, such as `RM`. */
  prefix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  onChange,
  icon,
  prefix,
  leading,
  trailing,
  variant = 'body',
  textAlign,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // A line height would shift the text of a single-line input on iOS.
  const { fontFamily, fontSize } = typography[variant];

  return (
    <FieldFrame label={label} error={error} hint={hint} style={style} isFocused={isFocused}>
      {leading}
      {icon && (
        <View style={styles.adornment}>
          <Icon name={icon} size={20} />
        </View>
      )}
      {prefix ? (
        <Text variant="heading" color="secondaryText" style={styles.adornment}>
          {prefix}
        </Text>
      ) : null}
      <TextInput
        {...inputProps}
        aria-label={label}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={colors.secondaryText}
        style={[
          styles.input,
          { fontFamily, fontSize, textAlign },
          textAlign === 'center' && styles.centeredInput,
        ]}
      />
      {trailing}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  adornment: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.text,
    // The frame draws the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  centeredInput: { paddingHorizontal: 0 },
}));
