import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useDevice } from '../../services/device';
import { BarcodeScanner } from '../shared/BarcodeScanner';
import { ScanButton } from '../shared/ScanButton';
import { TextField, type TextFieldProps } from './TextField';

/** A barcode, typed or read by a camera that opens above the field. */
export function BarcodeField(props: TextFieldProps) {
  const { haptics } = useDevice();
  const [isScanning, setIsScanning] = useState(false);

  function toggleScanner(): void {
    Keyboard.dismiss();
    setIsScanning(!isScanning);
  }

  function handleScan(code: string): void {
    haptics.notifySuccess();
    setIsScanning(false);
    props.onChange(code);
  }

  return (
    <>
      {isScanning && <BarcodeScanner onScan={handleScan} style={styles.scanner} />}
      <TextField
        {...props}
        icon="barcode"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={<ScanButton isScanning={isScanning} onPress={toggleScanner} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ scanner: { height: 180 } });
