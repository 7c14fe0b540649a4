import { Text as NativeText, type TextProps } from 'react-native';

import { typography, useTheme, type ColorName, type TextVariant } from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: Props) {
  const { colors } = useTheme();
  return <NativeText {...props} style={[typography[variant], { color: colors[color] }, style]} />;
}
