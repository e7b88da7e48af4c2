import type { Runtime } from '@/bootstrap/createRuntime';

import { WidgetUpdater } from './WidgetUpdater';

export interface RuntimeWithWidget extends Runtime {
  widgetUpdater: WidgetUpdater;
}

export async function attachWidget(runtime: Runtime): Promise<RuntimeWithWidget> {
  return { ...runtime, widgetUpdater: await WidgetUpdater.start(runtime) };
}
