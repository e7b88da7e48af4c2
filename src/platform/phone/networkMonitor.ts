import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';

import type { NetworkMonitor, NetworkStatus } from '../NetworkMonitor';

/**
 * `isInternetReachable` depends on a probe host that a network may block, and on Android
 * `isConnected` is false for a transport that expo-network does not list, such as USB tethering.
 */
function toStatus({ type }: NetworkState): NetworkStatus {
  return {
    isConnected: type !== NetworkStateType.NONE,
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
