import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { TextField } from '../../../components/forms';
import { BarcodeScanner, Button } from '../../../components/shared';

const MAX_BARCODE_LENGTH = 64;

/** Takes a barcode from the camera or the keyboard. */
export function BarcodeEntry({ onEnter }: { onEnter: (barcode: string) => void }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [typedCode, setTypedCode] = useState('');
  const [error, setError] = useState<string>();

  function submitTypedCode(): void {
    const code = typedCode.trim();
    setError(code === '' ? t('validation.required') : undefined);
    if (code !== '') onEnter(code);
  }

  return (
    <>
      {!isKeyboardVisible && (
        <BarcodeScanner isPaused={!isFocused} onScan={onEnter} style={styles.scanner} />
      )}
      <TextField
        label={t('operations.scan.typeLabel')}
        icon="barcode"
        value={typedCode}
        onChange={setTypedCode}
        error={error}
        maxLength={MAX_BARCODE_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={submitTypedCode}
      />
      <Button label={t('operations.scan.find')} icon="magnify" onPress={submitTypedCode} />
    </>
  );
}

const styles = StyleSheet.create({ scanner: { height: 320 } });
