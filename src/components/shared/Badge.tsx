import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isSolid?: boolean;
  maxLineCount?: number;
}

export function Badge({ label, tone = 'primary', icon, isSolid = false, maxLineCount = 1 }: Props) {
  const { colors, tints } = useTheme();
  const contentColor = isSolid ? 'onTone' : tone;
  return (
    <View style={[styles.badge, { backgroundColor: isSolid ? colors[tone] : tints[tone] }]}>
      {icon && <Icon name={icon} size={14} color={contentColor} />}
      <Text
        variant="captionStrong"
        color={contentColor}
        numberOfLines={maxLineCount}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
