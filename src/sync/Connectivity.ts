import { createStore } from 'zustand/vanilla';

import type { NetworkStatus } from '@/platform/NetworkMonitor';

export interface ConnectivityState extends NetworkStatus {
  /** No connection, or a connection on which the last request got no response. */
  isOffline: boolean;
}

export class Connectivity {
  readonly state = createStore<ConnectivityState>(() => ({
    isConnected: true,
    isWifi: false,
    isOffline: false,
  }));

  isOffline(): boolean {
    return this.state.getState().isOffline;
  }

  setNetworkStatus(status: NetworkStatus): void {
    const { isConnected, isWifi } = this.state.getState();
    if (status.isConnected === isConnected && status.isWifi === isWifi) return;
    this.state.setState({ ...status, isOffline: !status.isConnected });
  }

  setReachable(isReachable: boolean): void {
    const isOffline = !isReachable || !this.state.getState().isConnected;
    if (isOffline !== this.isOffline()) this.state.setState({ isOffline });
  }
}
