import { createElement, type ReactElement } from 'react';
import { View } from 'react-native';

import type { BarcodeCameraProps, DatePickerProps, DeviceServices } from '../services/device';

type DeviceOverrides = {
  [Name in keyof DeviceServices]?: Name extends 'DatePicker'
    ? DeviceServices[Name]
    : Partial<DeviceServices[Name]>;
};

/** Drive it with `fireEvent(screen.getByTestId('date-picker'), 'confirm', '2027-03-04')`. */
function FakeDatePicker(props: DatePickerProps): ReactElement | null {
  return props.isVisible ? createElement(View, { ...props, testID: 'date-picker' }) : null;
}

/** Drive it with `fireEvent(screen.getByTestId('barcode-camera'), 'scan', '9556001234567')`. */
function FakeBarcodeCamera(props: BarcodeCameraProps): ReactElement {
  return createElement(View, { ...props, testID: 'barcode-camera' });
}

/** Every method is a `jest.fn` that succeeds. `overrides` replaces single methods of a service. */
export function createFakeDevice(overrides: DeviceOverrides = {}): DeviceServices {
  let storedToken: string | null = null;
  return {
    tokenStorage: {
      read: jest.fn(async () => storedToken),
      write: jest.fn(async (token) => {
        storedToken = token;
      }),
      clear: jest.fn(async () => {
        storedToken = null;
      }),
      ...overrides.tokenStorage,
    },
    haptics: { notifySuccess: jest.fn(), notifyError: jest.fn(), ...overrides.haptics },
    crashReporter: {
      reportError: jest.fn(),
      reportFailedSync: jest.fn(),
      ...overrides.crashReporter,
    },
    connectivity: {
      subscribe: jest.fn((listener) => {
        listener(true);
        return jest.fn();
      }),
      refresh: jest.fn(),
      ...overrides.connectivity,
    },
    photos: {
      pickPhoto: jest.fn().mockResolvedValue({ status: 'picked', fileName: 'photo.jpg' }),
      recoverPendingPhoto: jest.fn().mockResolvedValue(null),
      getPhotoUri: jest.fn((fileName) => `file:///photos/${fileName}`),
      getUploadPart: jest.fn(async () => new Blob(['photo'])),
      deletePhoto: jest.fn().mockResolvedValue(undefined),
      getServerPhotoSource: jest.fn((url) => ({ uri: url })),
      clearImageCaches: jest.fn().mockResolvedValue(undefined),
      ...overrides.photos,
    },
    documents: {
      pickSpreadsheet: jest.fn(async () => ({
        name: 'import.csv',
        sizeInBytes: 4,
        part: new Blob(['Name']),
      })),
      ...overrides.documents,
    },
    exports: {
      createPdf: jest.fn(async (_html, name) => ({
        uri: `file:///exports/${name}`,
        name,
        mimeType: 'application/pdf' as const,
      })),
      createCsv: jest.fn(async (_text, name) => ({
        uri: `file:///exports/${name}`,
        name,
        mimeType: 'text/csv' as const,
      })),
      shareFile: jest.fn().mockResolvedValue(undefined),
      emailFile: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      ...overrides.exports,
    },
    links: {
      openUrl: jest.fn().mockResolvedValue(true),
      openSettings: jest.fn().mockResolvedValue(undefined),
      ...overrides.links,
    },
    scanner: {
      getCameraPermission: jest.fn().mockResolvedValue({ status: 'granted' }),
      requestCameraPermission: jest.fn().mockResolvedValue({ status: 'granted' }),
      BarcodeCamera: FakeBarcodeCamera,
      ...overrides.scanner,
    },
    DatePicker: overrides.DatePicker ?? FakeDatePicker,
  };
}
