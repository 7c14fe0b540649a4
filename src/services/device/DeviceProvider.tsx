import { createContext, use, type ReactElement, type ReactNode } from 'react';

import type { DeviceServices } from './types';

const DeviceContext = createContext<DeviceServices | null>(null);

interface DeviceProviderProps {
  device: DeviceServices;
  children: ReactNode;
}

export function DeviceProvider({ device, children }: DeviceProviderProps): ReactElement {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice(): DeviceServices {
  const device = use(DeviceContext);
  if (device === null) {
    throw new Error('useDevice must be called inside a DeviceProvider');
  }
  return device;
}
