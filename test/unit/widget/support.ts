import type { WidgetSnapshot } from '@/widget/WidgetSnapshot';
import { WidgetUpdater } from '@/widget/WidgetUpdater';

import { createTestServices } from '../../fakes/createTestServices';
import { launchApp, type TestApp } from '../support';

export interface WidgetTestApp extends TestApp {
  updater: WidgetUpdater;
}

export async function launchAppWithWidget(services = createTestServices()): Promise<WidgetTestApp> {
  const app = await launchApp(services);
  return { ...app, updater: await WidgetUpdater.start(app.runtime) };
}

export function getSnapshot({ services }: TestApp): WidgetSnapshot {
  const snapshot = services.widgetBridge.snapshots.at(-1);
  if (!snapshot) throw new Error('No snapshot has been written.');
  return snapshot;
}

export function listHeadlineIds(app: TestApp): string[] {
  return getSnapshot(app).headlines.map(({ articleId }) => articleId);
}
