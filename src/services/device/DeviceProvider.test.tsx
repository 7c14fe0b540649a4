import { renderHook } from '@testing-library/react-native';

import { createFakeDevice } from '../../testing/fakeDevice';
import { DeviceProvider, useDevice } from './DeviceProvider';

test('useDevice returns the services passed to the provider', () => {
  const device = createFakeDevice();

  const { result } = renderHook(useDevice, {
    wrapper: ({ children }) => <DeviceProvider device={device}>{children}</DeviceProvider>,
  });

  expect(result.current).toBe(device);
});
