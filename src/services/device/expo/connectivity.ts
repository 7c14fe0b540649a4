import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

/** Call it once, before any subscription: `NetInfo.configure` drops existing listeners. */
export function createConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    // Android's own value describes the internet, not the API server.
    useNativeReachability: false,
  });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => {
        // Both fields are null until the first probe ends.
        listener(state.isConnected !== false && state.isInternetReachable !== false);
      }),
    refresh: () => void NetInfo.refresh(),
  };
}
