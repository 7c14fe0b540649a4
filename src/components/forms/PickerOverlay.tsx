import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';

import { radius, spacing, useTheme } from '../../theme';
import { Button } from '../shared/Button';
import { DialogPortal } from '../shared/DialogPortal';
import type { ChoiceProps } from '../shared/option';

/**
 * Covers its parent, which draws the current value, and opens the platform's picker on a tap.
 * The iOS picker is an inline wheel, so there it opens in a dialog.
 */
export function PickerOverlay<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      itemStyle={{ color: colors.text }}
      style={!isWheel && styles.hiddenPicker}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
  if (!isWheel) return picker;

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={options.find((option) => option.value === value)?.label}
        style={StyleSheet.absoluteFill}
        onPress={() => {
          Keyboard.dismiss();
          setIsWheelOpen(true);
        }}
      />
      {isWheelOpen && (
        <DialogPortal>
          <Dialog visible onDismiss={() => setIsWheelOpen(false)} style={styles.dialog}>
            {picker}
            <Button label={t('common.done')} onPress={() => setIsWheelOpen(false)} />
          </Dialog>
        </DialogPortal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hiddenPicker: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose opacity is 0.
    opacity: 0.01,
  },
  dialog: { borderRadius: radius.sheet, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
