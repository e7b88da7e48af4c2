import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

export interface SyncStatus {
  isOffline: boolean;
  isRefreshing: boolean;
  hasRefreshFailed: boolean;
  /** Device time; null before the first refresh and after Clear cache. */
  lastRefreshAtMs: number | null;
}

export function useIsOffline(): boolean {
  return useStore(useRuntime().connectivity.state, ({ isOffline }) => isOffline);
}

export function useSyncStatus(): SyncStatus {
  const { refresher, cache } = useRuntime();
  const { isRefreshing, lastOutcome } = useStore(refresher.state);
  return {
    isOffline: useIsOffline(),
    isRefreshing,
    hasRefreshFailed: lastOutcome === 'failed',
    lastRefreshAtMs: useStore(cache.state, ({ lastRefreshAtMs }) => lastRefreshAtMs),
  };
}
