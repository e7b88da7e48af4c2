import type { Unsubscribe } from '@/utils/Emitter';

export interface NetworkStatus {
  isConnected: boolean;
  isWifi: boolean;
}

export interface NetworkMonitor {
  getStatus(): Promise<NetworkStatus>;
  subscribe(listener: (status: NetworkStatus) => void): Unsubscribe;
}
