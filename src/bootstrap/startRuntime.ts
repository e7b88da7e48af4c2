import { MINUTE_MS } from '@/domain/time';
import type { RefreshTrigger } from '@/sync/Refresher';
import { logError } from '@/utils/logError';

import type { Runtime } from './createRuntime';

export const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
/** The system reports no event when a connection that carried no data starts to work. */
export const UNREACHABLE_RETRY_INTERVAL_MS = 30_000;

/** Maintenance lists files and reads every bookmark and index, which must not delay the first rows. */
export const LAUNCH_MAINTENANCE_DELAY_MS = 1000;

/** Refreshes now and on every trigger, until the returned function is called. */
export function startRuntime(runtime: Runtime): () => void {
  const { services, connectivity, refresher, feedback, settings, maintenance } = runtime;
  const { lifecycle, networkMonitor } = services;

  function synchronize(trigger: RefreshTrigger): void {
    if (!lifecycle.isInForeground()) return;
    void refresher.refresh(trigger);
    void feedback.sendQueued();
  }

  async function resume(): Promise<void> {
    settings.updateSeason();
    // A suspended process receives no network events.
    await networkMonitor
      .getStatus()
      .then((status) => connectivity.setNetworkStatus(status), logError);
    synchronize('automatic');
  }

  async function runLaunchMaintenance(): Promise<void> {
    await maintenance.enforceLimits();
    await runtime.cache.preloadIndexes();
  }

  function retryIfUnreachable(): void {
    const { isConnected, isOffline } = connectivity.state.getState();
    if (isConnected && isOffline && !refresher.state.getState().isRefreshing) synchronize('silent');
  }

  const subscriptions = [
    networkMonitor.subscribe((status) => {
      const previous = connectivity.state.getState();
      connectivity.setNetworkStatus(status);
      const hasChanged = !previous.isConnected || previous.isWifi !== status.isWifi;
      if (status.isConnected && hasChanged) synchronize('automatic');
    }),
    lifecycle.subscribe((isInForeground) => {
      void runtime.storage.flush();
      if (isInForeground) void resume();
    }),
    settings.state.subscribe((current, previous) => {
      if (current.cacheLimitMb < previous.cacheLimitMb) maintenance.enforceLimits().catch(logError);
      if (
        current.imageSaving !== previous.imageSaving ||
        current.showImages !== previous.showImages
      ) {
        void runtime.imageDownloader.saveAhead();
      }
    }),
  ];
  const timers = [
    setInterval(() => synchronize('automatic'), REFRESH_INTERVAL_MS),
    setInterval(retryIfUnreachable, UNREACHABLE_RETRY_INTERVAL_MS),
  ];

  const maintenanceTimer = setTimeout(
    () => runLaunchMaintenance().catch(logError),
    LAUNCH_MAINTENANCE_DELAY_MS,
  );

  synchronize('automatic');
  void runtime.purchases.detectOwnership();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    for (const timer of timers) clearInterval(timer);
    clearTimeout(maintenanceTimer);
    void refresher.cancel();
  };
}
