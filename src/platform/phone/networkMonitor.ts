import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';

import type { NetworkMonitor, NetworkStatus } from '../NetworkMonitor';

/** `isInternetReachable` is ignored: it depends on a probe host that a network may block. */
function toStatus({ isConnected, type }: NetworkState): NetworkStatus {
  return {
    isConnected: isConnected !== false,
    isWifi: type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET,
  };
}

export function createNetworkMonitor(): NetworkMonitor {
  return {
    getStatus: async () => toStatus(await getNetworkStateAsync()),
    subscribe(listener) {
      const subscription = addNetworkStateListener((state) => listener(toStatus(state)));
      return () => subscription.remove();
    },
  };
}
