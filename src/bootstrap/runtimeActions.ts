import type { RefreshOutcome } from '@/sync/Refresher';
import type { Unsubscribe } from '@/utils/Emitter';
import { logError } from '@/utils/logError';

import type { Runtime } from './createRuntime';

/** Removes all cached articles, images and cursors. Nothing is downloaded until the next refresh. */
export async function clearCache(runtime: Runtime): Promise<void> {
  runtime.downloader.cancelListRequests();
  await runtime.refresher.cancel();
  await runtime.maintenance.clear();
  await runtime.services.imageCache.clear().catch(logError);
}

/**
 * Refreshes without a screen, saves images and sends queued feedback, all within `timeoutMs`. Work
 * that is unfinished by then resumes with the next refresh, and the outcome is `cancelled`.
 */
export async function refreshInBackground(
  runtime: Runtime,
  timeoutMs: number,
): Promise<RefreshOutcome> {
  const { services, connectivity, refresher, imageDownloader, feedback } = runtime;
  let outcome: RefreshOutcome = 'cancelled';

  async function synchronize(): Promise<void> {
    runtime.settings.updateSeason();
    connectivity.setNetworkStatus(await services.networkMonitor.getStatus());
    outcome = await refresher.refresh('silent');
    if (outcome !== 'succeeded') return;
    await Promise.all([imageDownloader.saveAhead(), feedback.sendQueued()]);
    await runtime.queries.saveMyFeedFirstPage();
  }

  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<void>((resolve) => {
    timer = setTimeout(() => {
      // In the foreground the refresh belongs to the reader as well, and continues.
      if (!services.lifecycle.isInForeground()) void refresher.cancel();
      resolve();
    }, timeoutMs);
  });
  await Promise.race([synchronize().catch(logError), deadline]);
  clearTimeout(timer);
  return outcome;
}

/** Calls `listener` whenever the first My feed articles or their thumbnails may have changed. */
export function subscribeToMyFeed(runtime: Runtime, listener: () => void): Unsubscribe {
  const subscriptions = [
    runtime.cache.events.subscribe(() => listener()),
    runtime.catalog.state.subscribe(() => listener()),
    runtime.queries.subscribeToChoices({ kind: 'myFeed' }, listener),
    runtime.imageDownloader.imagesSaved.subscribe(listener),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
