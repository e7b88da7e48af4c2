import { refreshInBackground } from '@/bootstrap/runtimeActions';
import { MINUTE_MS } from '@/domain/time';

import type { RuntimeWithWidget } from './attachWidget';

/** Android ends a task after 10 minutes without notice; iOS announces its own, variable limit. */
export const BACKGROUND_TIMEOUT_MS = 2 * MINUTE_MS;

/** Refreshes the cache and then the widget. Resolves to whether the refresh succeeded. */
export async function runBackgroundRefresh(
  runtime: RuntimeWithWidget,
  expirationSignal: AbortSignal,
): Promise<boolean> {
  expirationSignal.addEventListener('abort', () => {
    // In the foreground the refresh belongs to the reader as well, and continues.
    if (!runtime.services.lifecycle.isInForeground()) void runtime.refresher.cancel();
  });
  const outcome = await refreshInBackground(runtime, BACKGROUND_TIMEOUT_MS);
  // The system suspends the process when the task resolves, so the last write is awaited.
  await runtime.widgetUpdater.update();
  return outcome === 'succeeded';
}
