import type { AxiosAdapter, AxiosStatic } from 'axios';

import type { DeviceServices } from '../../src/services/device';

export type StorageOperation = <Result>(
  apply: (disk: Map<string, string>) => Result,
) => Promise<Result>;

/** Loads the app's services afresh, as a new process would, over the given disk and network. */
export function loadAppProcess(runOnDisk: StorageOperation, adapter: AxiosAdapter) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => createStorage(runOnDisk));
  jest.requireActual<AxiosStatic>('axios').defaults.adapter = adapter;
  const { AppState } = jest.requireActual<typeof import('react-native')>('react-native');

  const { startServices } = jest.requireActual<typeof import('../../src/services/startServices')>(
    '../../src/services/startServices',
  );
  const { signIn } = jest.requireActual<typeof import('../../src/services/session')>(
    '../../src/services/session',
  );
  const { submitWrite } = jest.requireActual<typeof import('../../src/services/offline')>(
    '../../src/services/offline',
  );
  const { getWrites } = jest.requireActual<
    typeof import('../../src/services/offline/queueStorage')
  >('../../src/services/offline/queueStorage');
  const { getSession } = jest.requireActual<typeof import('../../src/stores/session')>(
    '../../src/stores/session',
  );

  return {
    start: (device: DeviceServices, apiUrl: string) =>
      startServices({
        device,
        apiUrl,
        responseHandlers: {
          createItem() {},
          createMovement() {},
          registerCustomer() {},
          logVisit() {},
          createPointsEntry() {},
        },
      }),
    signIn,
    submitWrite,
    getWrites,
    getSession,
    moveToForeground: () => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active'),
  };
}

function createStorage(runOnDisk: StorageOperation) {
  const multiSet = (pairs: [string, string][]) =>
    runOnDisk((disk) => pairs.forEach(([key, value]) => disk.set(key, value)));
  const multiRemove = (keys: string[]) =>
    runOnDisk((disk) => keys.forEach((key) => disk.delete(key)));
  return {
    multiSet,
    multiRemove,
    setItem: (key: string, value: string) => multiSet([[key, value]]),
    removeItem: (key: string) => multiRemove([key]),
    getItem: (key: string) => runOnDisk((disk) => disk.get(key) ?? null),
    multiGet: (keys: string[]) =>
      runOnDisk((disk) => keys.map((key) => [key, disk.get(key) ?? null])),
    // A real database returns its keys in no useful order.
    getAllKeys: () => runOnDisk((disk) => [...disk.keys()].sort()),
  };
}
