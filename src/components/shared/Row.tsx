import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, type ColorName } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  /** Text that staff typed, such as a reason. It is never cut short. */
  note?: string | null;
  leading?: ReactNode;
  /** Badges and a `RowValue`, laid out in a line. */
  trailing?: ReactNode;
  /** Strikes the title through, for a voided or reversed record. */
  isStruck?: boolean;
  /** Replaces the row's texts for a screen reader. */
  accessibilityLabel?: string;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  note,
  leading,
  trailing,
  isStruck = false,
  accessibilityLabel,
  onPress,
}: Props) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          color={isStruck ? 'secondaryText' : 'text'}
          numberOfLines={4}
          style={isStruck && styles.struck}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText" numberOfLines={5}>
            {subtitle}
          </Text>
        ) : null}
        {note ? <Text variant="caption">{note}</Text> : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );

  const groupProps: ViewProps = accessibilityLabel ? { accessible: true, role: 'group' } : {};
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View {...groupProps} aria-label={accessibilityLabel} style={styles.row}>
      {content}
    </View>
  );
}

interface RowValueProps {
  value: string;
  caption?: string;
  color?: ColorName;
}

export function RowValue({ value, caption, color }: RowValueProps) {
  return (
    <View style={styles.value}>
      <Text variant="figureSmall" color={color}>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { minWidth: 44, maxWidth: 120, alignItems: 'flex-end' },
});
