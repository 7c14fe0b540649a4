import { StyleSheet, View } from 'react-native';

import { radius, spacing, TOUCH_TARGET_SIZE, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  message: string;
  icon: IconName;
  tone?: Tone;
  onPress?: () => void;
}

export function Banner({ message, icon, tone = 'warning', onPress }: Props) {
  const { colors, tints } = useTheme();
  const style = [
    styles.banner,
    {
      backgroundColor: tints[tone],
      borderLeftColor: tone === 'warning' ? colors.accent : colors[tone],
    },
  ];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <Text variant="label" color={tone} style={styles.message}>
        {message}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-right" color={tone} />
    </Touchable>
  ) : (
    <View role={tone === 'danger' ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    borderLeftWidth: 4,
  },
  message: { flex: 1, minWidth: 0 },
});
