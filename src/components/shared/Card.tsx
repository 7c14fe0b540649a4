import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radius, spacing, useTheme, type Tone } from '../../theme';

interface Props extends ViewProps {
  /** Colours the left edge. */
  accent?: Tone;
  /** Drops the padding, for a card of rows. */
  isFlush?: boolean;
}

export function Card({ accent, isFlush = false, style, ...props }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      {...props}
      style={[
        styles.card,
        !isFlush && styles.padded,
        accent && { borderLeftWidth: 4, borderLeftColor: colors[accent] },
        style,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    boxShadow: `0 1px 3px ${colors.shadow}`,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
}));
