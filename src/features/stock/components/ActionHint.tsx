import { View } from 'react-native';

import { Icon, type IconName } from '../../../components/shared';
import { createThemedStyles, radius } from '../../../theme';

interface Props {
  icon: IconName;
  size: number;
  /** Distance from the parent's bottom right corner; negative overhangs it. */
  inset: number;
}

/** A small icon on the corner of a tile, which says what a tap does. */
export function ActionHint({ icon, size, inset }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { right: inset, bottom: inset, padding: size / 4 }]}>
      <Icon name={icon} size={size} color="text" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  disc: { position: 'absolute', borderRadius: radius.pill, backgroundColor: colors.surface },
}));
