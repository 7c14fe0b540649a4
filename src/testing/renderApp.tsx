import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render, screen } from '@testing-library/react-native';

import { App } from '../App';
import type { StaffProfile } from '../services/api';
import type { DeviceServices } from '../services/device';
import { createFakeDevice } from './fakeDevice';
import { flushUpdates, waitForTabTransition } from './interactions';
import { API_URL } from './mockApi';
import { storeSession } from './mockBackend';

// A file's first render transpiles lazily loaded modules, which can outlast the default of 1 s.
configure({ asyncUtilTimeout: 15_000 });

/** Starts the whole app on an empty phone, signed in as `profile` unless it is null. */
export async function renderApp(
  profile: StaffProfile | null,
  device: DeviceServices = createFakeDevice(),
): Promise<DeviceServices> {
  await AsyncStorage.clear();
  if (profile) await storeSession(device, profile);
  render(<App device={device} apiUrl={API_URL} />);
  await (profile
    ? screen.findByRole('button', { name: 'Account' })
    : screen.findByLabelText('E-mail'));
  await flushUpdates();
  await waitForTabTransition();
  return device;
}
