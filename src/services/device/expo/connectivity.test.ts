import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

const API_URL = 'https://api.example.com';

test('the reachability probe targets the health endpoint on both platforms', () => {
  createConnectivity(API_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.example.com/health',
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
});

test.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])(
  'isConnected %s with isInternetReachable %s reports %s',
  (isConnected, isInternetReachable, expected) => {
    const listener = jest.fn();
    createConnectivity(API_URL).subscribe(listener);
    const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

    emitState({ isConnected, isInternetReachable });

    expect(listener).toHaveBeenLastCalledWith(expected);
  },
);

test('refresh probes again', () => {
  createConnectivity(API_URL).refresh();

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
