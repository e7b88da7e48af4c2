import { attachWidget, type RuntimeWithWidget } from '@/widget/attachWidget';
import type { WidgetSnapshot } from '@/widget/WidgetSnapshot';

import { createTestServices } from '../../fakes/createTestServices';
import { launchApp, type TestApp } from '../support';

export interface WidgetTestApp extends TestApp {
  runtime: RuntimeWithWidget;
}

export async function launchAppWithWidget(services = createTestServices()): Promise<WidgetTestApp> {
  const app = await launchApp(services);
  return { ...app, runtime: await attachWidget(app.runtime) };
}

export function getSnapshot({ services }: TestApp): WidgetSnapshot {
  const snapshot = services.widgetBridge.snapshots.at(-1);
  if (!snapshot) throw new Error('No snapshot has been written.');
  return snapshot;
}

export function listHeadlineIds(app: TestApp): string[] {
  return getSnapshot(app).headlines.map(({ articleId }) => articleId);
}
