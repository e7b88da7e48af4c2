import { createRequire } from 'node:module';
import path from 'node:path';
import vm from 'node:vm';

import { transformFileSync } from '@babel/core';

import type { LayoutProps } from '@/widget/layoutProps';
import type { WidgetSnapshot } from '@/widget/WidgetSnapshot';

import type { RegisteredWidget, WidgetPlatform } from './layoutRuntime';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

interface RecordedWidget extends RegisteredWidget {
  /** The argument of each `updateSnapshot` and `updateTimeline` call. */
  updates: unknown[];
}

interface AppWidgets {
  widgets: Record<string, RecordedWidget>;
  updateWidgets: (snapshot: WidgetSnapshot) => void;
}

/** Compiles and evaluates the widget module as the app's bundle does, and records its calls. */
export function loadAppWidgets(
  platform: WidgetPlatform,
  envName: 'development' | 'production',
): AppWidgets {
  const modulePath = path.join(PROJECT_ROOT, `src/widget/widgets.${platform}.tsx`);
  const caller = { name: 'metro', platform, engine: 'hermes', isDev: envName === 'development' };
  const code = transformFileSync(modulePath, { cwd: PROJECT_ROOT, envName, caller })?.code ?? '';

  const widgets: AppWidgets['widgets'] = {};
  function createWidget(name: string, layout: string, initialProps: LayoutProps): object {
    const updates: unknown[] = [];
    const recordUpdate = (update: unknown): number => updates.push(update);
    widgets[name] = { layout, initialProps, updates };
    return { updateSnapshot: recordUpdate, updateTimeline: recordUpdate };
  }
  // Of the imported packages, only expo-widgets is used outside the serialized layout.
  function requireModule(specifier: string): unknown {
    return specifier.startsWith('.') ? createRequire(modulePath)(specifier) : { createWidget };
  }

  const exports = {} as Pick<AppWidgets, 'updateWidgets'>;
  vm.runInNewContext(code, { exports, require: requireModule, Date });
  return { widgets, updateWidgets: exports.updateWidgets };
}
