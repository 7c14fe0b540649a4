import { StyleSheet, View } from 'react-native';

import { radius, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  /** An icon, or short text such as initials. */
  content: { icon: IconName } | { text: string };
  tone?: Tone;
  shape?: 'square' | 'circle';
  size?: number;
}

export function IconTile({ content, tone = 'primary', shape = 'square', size = 44 }: Props) {
  const { tints } = useTheme();
  const borderRadius = shape === 'circle' ? radius.pill : radius.button;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: tints[tone] },
      ]}
    >
      {'icon' in content ? (
        <Icon name={content.icon} size={Math.round(size * 0.52)} color={tone} />
      ) : (
        <Text variant="button" color={tone} maxFontSizeMultiplier={1.2}>
          {content.text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
