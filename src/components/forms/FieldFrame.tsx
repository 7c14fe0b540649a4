import { useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';
import { useKeepInView } from '../shared/FieldScrollView';
import { Text } from '../shared/Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

interface Props extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** A field's label, outlined box and error. The control inside carries the accessible label. */
export function FieldFrame({ label, error, hint, style, isFocused = false, children }: Props) {
  const styles = useStyles();
  const field = useRef<View>(null);
  useKeepInView(field, isFocused);
  useKeepInView(field, Boolean(error));
  return (
    <View ref={field} style={[styles.field, style]}>
      <Text variant="label" color="secondaryText" aria-hidden>
        {label}
      </Text>
      <View
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        {children}
      </View>
      {error ? (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      ) : null}
      {!error && hint ? (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs + 2 },
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
}));
