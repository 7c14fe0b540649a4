import { View } from 'react-native';

import { Icon } from '../../../components/shared';
import { createThemedStyles, lightTheme, radius } from '../../../theme';

export function Logo() {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name="package-variant-closed" size={44} color="onHeader" />
      <View style={styles.star}>
        <Icon name="star" size={32} color="accent" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  tile: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    backgroundColor: lightTheme.colors.primary,
  },
  star: { position: 'absolute', top: -11, right: -11 },
}));
