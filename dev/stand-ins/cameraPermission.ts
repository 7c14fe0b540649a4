import type { CameraPermission } from '../../src/services/device';

const STORAGE_KEY = 'standIn.cameraPermission';

/**
 * Granted by default. `localStorage.setItem('standIn.cameraPermission', value)` refuses it:
 * `denied` can be requested again, and `blocked` leaves only Settings.
 */
export function getCameraPermission(): CameraPermission {
  const value = localStorage.getItem(STORAGE_KEY);
  if (value === 'denied' || value === 'blocked') {
    return { status: 'denied', canAskAgain: value === 'denied' };
  }
  return { status: 'granted' };
}

export function grantCameraPermission(): void {
  localStorage.removeItem(STORAGE_KEY);
}
