import type { NetworkMonitor, NetworkStatus } from '@/platform/NetworkMonitor';

/** A browser does not report the connection type, so being online counts as Wi-Fi. */
function readStatus(): NetworkStatus {
  return { isConnected: navigator.onLine, isWifi: navigator.onLine };
}

export function createBrowserNetworkMonitor(): NetworkMonitor {
  return {
    getStatus: async () => readStatus(),
    subscribe(listener) {
      const controller = new AbortController();
      for (const type of ['online', 'offline']) {
        window.addEventListener(type, () => listener(readStatus()), { signal: controller.signal });
      }
      return () => controller.abort();
    },
  };
}
