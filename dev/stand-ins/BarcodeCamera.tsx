import { useEffect, type CSSProperties, type KeyboardEvent, type ReactElement } from 'react';
import { View } from 'react-native';

import type { BarcodeCameraProps } from '../../src/services/device';

const SCAN_EVENT = 'stand-in:scan';

/**
 * Scans a code that is typed and confirmed with Enter, or delivered by
 * `window.dispatchEvent(new CustomEvent('stand-in:scan', { detail: code }))`.
 */
export function BarcodeCamera({ isTorchOn, onScan, style }: BarcodeCameraProps): ReactElement {
  useEffect(() => {
    const handleScanEvent = (event: Event): void => onScan((event as CustomEvent<string>).detail);
    window.addEventListener(SCAN_EVENT, handleScanEvent);
    return () => window.removeEventListener(SCAN_EVENT, handleScanEvent);
  }, [onScan]);

  function handleKeyDown({ key, currentTarget: input }: KeyboardEvent<HTMLInputElement>): void {
    if (key === 'Enter' && input.value !== '') {
      onScan(input.value);
      input.value = '';
    }
  }

  return (
    <View
      testID="barcode-camera"
      style={[
        { justifyContent: 'center', backgroundColor: isTorchOn ? 'dimgray' : 'black' },
        style,
      ]}
    >
      <input
        aria-label="Simulated scan"
        placeholder="Simulated scan"
        onKeyDown={handleKeyDown}
        style={INPUT_STYLE}
      />
    </View>
  );
}

const INPUT_STYLE: CSSProperties = {
  alignSelf: 'center',
  width: 160,
  height: 48,
  border: 0,
  background: 'transparent',
  color: 'white',
  colorScheme: 'dark',
  font: '15px system-ui',
  textAlign: 'center',
};
