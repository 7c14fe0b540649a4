import {
  Camera,
  CameraView,
  type BarcodeScanningResult,
  type BarcodeSettings,
  type PermissionResponse,
} from 'expo-camera';
import { useRef, type ReactElement } from 'react';

import type { BarcodeCameraProps, CameraPermission, Scanner } from '../types';

// The camera reports a code on every frame. A code counts again after this long out of view.
const RESCAN_INTERVAL_MS = 1000;

// QR codes are excluded: on packaging they hold promotional links, next to the barcode.
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'code39'],
};

function BarcodeCamera({ isTorchOn, onScan, style }: BarcodeCameraProps): ReactElement {
  const lastSeenAtByCode = useRef(new Map<string, number>());

  function handleBarcode({ data: code }: BarcodeScanningResult): void {
    const now = Date.now();
    const lastSeenAt = lastSeenAtByCode.current.get(code);
    lastSeenAtByCode.current.set(code, now);
    if (lastSeenAt === undefined || now - lastSeenAt >= RESCAN_INTERVAL_MS) {
      onScan(code);
    }
  }

  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={handleBarcode}
    />
  );
}

function toCameraPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  return status === 'denied' ? { status, canAskAgain } : { status };
}

export const scanner: Scanner = {
  getCameraPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
  requestCameraPermission: async () =>
    toCameraPermission(await Camera.requestCameraPermissionsAsync()),
  BarcodeCamera,
};
