import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Icon } from '../shared/Icon';
import { Text } from '../shared/Text';
import { Touchable } from '../shared/Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CheckboxField({ label, hint, value, onChange }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.field}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={value ? 'primary' : 'secondaryText'}
        size={24}
      />
      <View style={styles.texts}>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="caption" color="secondaryText">
            {hint}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
});
