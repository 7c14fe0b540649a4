import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, spacing } from '../../theme';
import { Button } from './Button';
import type { IconName } from './Icon';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Set on a screen without a tab bar, where the button must clear the bottom inset. */
  isAboveInset?: boolean;
}

export function FloatingButton({ label, onPress, icon = 'plus', isAboveInset = false }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = spacing.lg + (isAboveInset ? insets.bottom : 0);
  return <Button label={label} icon={icon} onPress={onPress} style={[styles.button, { bottom }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: 20,
    borderRadius: radius.pill,
    boxShadow: `0 4px 12px -2px ${colors.scrim}`,
  },
}));
