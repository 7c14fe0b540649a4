import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon } from '../shared/Icon';
import type { ChoiceProps } from '../shared/option';
import { Text } from '../shared/Text';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerOverlay } from './PickerOverlay';

/** For a choice with no default, give `options` a first entry whose value is the empty string. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: FieldProps & ChoiceProps<Value>) {
  const selectedOption = options.find((option) => option.value === value);
  return (
    <FieldFrame {...frameProps}>
      <View aria-hidden style={styles.content}>
        <Text
          color={value === '' ? 'secondaryText' : 'text'}
          numberOfLines={2}
          style={styles.value}
        >
          {selectedOption?.label}
        </Text>
        <Icon name="chevron-down" color="text" />
      </View>
      <PickerOverlay label={frameProps.label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  value: { flex: 1 },
});
