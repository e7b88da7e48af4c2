import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { widgets } from '../../app.config';
import type { WidgetBundle, WidgetPlatform } from './layoutRuntime';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

async function runWidgetScript(name: string, scriptArguments: string[]): Promise<void> {
  const scriptPath = path.join(PROJECT_ROOT, 'node_modules/expo-widgets/scripts', name);
  await promisify(execFile)(process.execPath, [scriptPath, PROJECT_ROOT, ...scriptArguments]);
}

/** Returns the list of layouts that `expo prebuild` writes into the native project. */
export function createRegistryConfig(platform: WidgetPlatform): object {
  return {
    widgets: widgets.flatMap(({ name, [platform]: options }) =>
      options ? [{ name, initialLayout: options.initialLayout }] : [],
    ),
  };
}

/**
 * Runs the two scripts that Xcode and Gradle run. Calls must not overlap: the registry script
 * keeps its intermediate files at one fixed path.
 */
export async function buildWidgetBundle(platform: WidgetPlatform): Promise<WidgetBundle> {
  const directory = await mkdtemp(path.join(tmpdir(), 'hortai-widget-'));
  const runtimePath = path.join(directory, 'runtime.js');
  const registryPath = path.join(directory, 'registry.json');
  const configPath = path.join(directory, 'config.json');
  try {
    await writeFile(configPath, JSON.stringify(createRegistryConfig(platform)));
    await runWidgetScript('build-bundle.mjs', [platform, runtimePath]);
    await runWidgetScript('build-layout-registry.mjs', [platform, registryPath, configPath]);
    return {
      runtimeScript: await readFile(runtimePath, 'utf8'),
      widgets: JSON.parse(await readFile(registryPath, 'utf8')).widgets,
    };
  } finally {
    await rm(directory, { recursive: true });
  }
}
