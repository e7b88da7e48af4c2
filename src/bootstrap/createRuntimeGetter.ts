import { attachWidget, type RuntimeWithWidget } from '@/widget/attachWidget';

import type { AppServices } from './AppServices';
import { createRuntime } from './createRuntime';

/**
 * Returns a getter for the process's one runtime, which the screens and the background task share.
 * A failed creation is attempted again on the next call.
 */
export function createRuntimeGetter(services: AppServices): () => Promise<RuntimeWithWidget> {
  let runtime: Promise<RuntimeWithWidget> | null = null;

  return () => {
    runtime ??= createRuntime(services)
      .then(attachWidget)
      .catch((error) => {
        runtime = null;
        throw error;
      });
    return runtime;
  };
}
