import path from 'node:path';
import vm from 'node:vm';

import { transformFileSync } from '@babel/core';

import type { WidgetSnapshot } from '@/widget/WidgetSnapshot';

import type { WidgetPlatform } from '../../../dev/widget/layoutRuntime';
import { PROJECT_ROOT } from './outputFiles';

interface RecordedWidget {
  layout: string;
  updateSnapshot: jest.Mock;
  updateTimeline: jest.Mock;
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
  const sourceDirectory = path.join(PROJECT_ROOT, 'src/widget');
  const caller = { name: 'metro', platform, engine: 'hermes', isDev: envName === 'development' };
  const { code } = transformFileSync(path.join(sourceDirectory, `widgets.${platform}.tsx`), {
    cwd: PROJECT_ROOT,
    envName,
    caller,
  })!;

  const widgets: AppWidgets['widgets'] = {};
  function createWidget(name: string, layout: string): RecordedWidget {
    widgets[name] = { layout, updateSnapshot: jest.fn(), updateTimeline: jest.fn() };
    return widgets[name];
  }
  function requireModule(specifier: string): unknown {
    return specifier.startsWith('.')
      ? jest.requireActual(path.join(sourceDirectory, specifier))
      : { createWidget };
  }

  const exports = {} as Pick<AppWidgets, 'updateWidgets'>;
  vm.runInNewContext(code!, { exports, require: requireModule, Date });
  return { widgets, updateWidgets: exports.updateWidgets };
}
