import { StyleSheet, View } from 'react-native';

import { radius, TOUCH_TARGET_SIZE, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Fill of the disc behind the icon. */
  backgroundColor?: string;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, backgroundColor, isDisabled }: Props) {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={styles.target}>
      <View style={[styles.disc, { backgroundColor }]}>
        <Icon name={icon} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 36,
    height: 36,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
