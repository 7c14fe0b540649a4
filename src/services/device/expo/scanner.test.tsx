import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { scanner } from './scanner';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderCameraView(props) {
  render(<scanner.BarcodeCamera isTorchOn={false} {...props} />);
  return jest.mocked(CameraView).mock.lastCall[0];
}

function scanFrames(codes, frameIntervalMs) {
  const onScan = jest.fn();
  const cameraView = renderCameraView({ onScan });
  for (const data of codes) {
    cameraView.onBarcodeScanned({ data });
    jest.advanceTimersByTime(frameIntervalMs);
  }
  return onScan.mock.calls.flat();
}

test('a code that stays in view is reported once', () => {
  expect(scanFrames(['111', '111', '111', '111'], 600)).toEqual(['111']);
});

test('a code that returns after a second is reported again', () => {
  expect(scanFrames(['111', '111'], 1000)).toEqual(['111', '111']);
});

test('two codes in view are each reported once', () => {
  expect(scanFrames(['111', '222', '111', '222'], 100)).toEqual(['111', '222']);
});

test('isTorchOn enables the torch', () => {
  expect(renderCameraView({ isTorchOn: true }).enableTorch).toBe(true);
});

test('a permission that was never requested is undetermined', async () => {
  jest
    .mocked(Camera.getCameraPermissionsAsync)
    .mockResolvedValue({ status: 'undetermined', canAskAgain: true });

  expect(await scanner.getCameraPermission()).toEqual({ status: 'undetermined' });
});

test('a denied request reports canAskAgain', async () => {
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect(await scanner.requestCameraPermission()).toEqual({ status: 'denied', canAskAgain: false });
});
