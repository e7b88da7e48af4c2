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
  const { services, connectivity, refresher, feedback, settings, maintenance, queries } = runtime;
  const { lifecycle, networkMonitor } = services;
  let isStopped = false;
  let networkEventCount = 0;

  function synchronize(trigger: RefreshTrigger): void {
    if (isStopped || !lifecycle.isInForeground()) return;
    void refresher.restart(trigger);
    void feedback.sendQueued();
  }

  async function enterForeground(): Promise<void> {
    settings.updateSeason();
    // No network event arrives while the process is suspended or runs only the background task.
    const initialEventCount = networkEventCount;
    const status = await networkMonitor.getStatus().catch(logError);
    // An event that arrived meanwhile is more recent than `status`.
    if (status && networkEventCount === initialEventCount) connectivity.setNetworkStatus(status);
    synchronize('automatic');
  }

  function enterBackground(): void {
    refresher.suppressFailureReport();
    void queries.saveMyFeedFirstPage();
  }

  async function runLaunchMaintenance(): Promise<void> {
    await maintenance.enforceLimits();
    await runtime.cache.preloadIndexes();
  }

  function synchronizeIfIdle(trigger: RefreshTrigger): void {
    if (!refresher.state.getState().isRefreshing) synchronize(trigger);
  }

  function retryIfUnreachable(): void {
    const { isConnected, isOffline } = connectivity.state.getState();
    if (isConnected && isOffline) synchronizeIfIdle('silent');
  }

  const subscriptions = [
    networkMonitor.subscribe((status) => {
      networkEventCount += 1;
      const previous = connectivity.state.getState();
      connectivity.setNetworkStatus(status);
      const hasChanged = !previous.isConnected || previous.isWifi !== status.isWifi;
      if (status.isConnected && hasChanged) synchronize('automatic');
    }),
    lifecycle.subscribe((isInForeground) => {
      void runtime.storage.flush();
      if (isInForeground) void enterForeground();
      else enterBackground();
    }),
    connectivity.state.subscribe((current, previous) => {
      if (previous.isOffline && !current.isOffline) void feedback.sendQueued();
    }),
    refresher.state.subscribe(({ isRefreshing, lastOutcome }) => {
      if (!isRefreshing && lastOutcome === 'succeeded') void queries.saveMyFeedFirstPage();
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
    setInterval(() => synchronizeIfIdle('automatic'), REFRESH_INTERVAL_MS),
    setInterval(retryIfUnreachable, UNREACHABLE_RETRY_INTERVAL_MS),
  ];

  const maintenanceTimer = setTimeout(
    () => runLaunchMaintenance().catch(logError),
    LAUNCH_MAINTENANCE_DELAY_MS,
  );

  void enterForeground();
  void runtime.purchases.detectOwnership();

  return () => {
    isStopped = true;
    for (const unsubscribe of subscriptions) unsubscribe();
    for (const timer of timers) clearInterval(timer);
    clearTimeout(maintenanceTimer);
    void refresher.cancel();
  };
}
