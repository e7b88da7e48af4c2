import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  PLATFORMS,
  type WidgetBundle,
  type WidgetPlatform,
} from '../../../dev/widget/layoutRuntime';
import { runWidgetScript } from '../../../dev/widget/runWidgetScript';
import { getOutputPath, PROJECT_ROOT } from './outputFiles';

const PREBUILD_INPUTS = ['app.config.ts', 'app.json', 'package.json', 'assets', 'plugins', 'src'];

const REGISTRY_CONFIG_PATHS: Record<WidgetPlatform, string> = {
  ios: 'ios/ExpoWidgetsTarget/ExpoWidgetsLayoutRegistry.config.json',
  android: 'android/app/src/main/expo-widgets-layout-registry.config.json',
};

/** `expo prebuild` rewrites package.json, so it runs on a copy of the project. */
async function runPrebuild(directory: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    await cp(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
  }
  await symlink(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: directory,
    stdio: 'pipe',
  });
}

/** Builds the runtime and the layouts that the prebuilt project would embed. */
function buildWidgetBundle(platform: WidgetPlatform): WidgetBundle {
  const configPath = getOutputPath(REGISTRY_CONFIG_PATHS[platform]);
  const runtimeScript = runWidgetScript('build-bundle.mjs', platform);
  const registry = runWidgetScript('build-layout-registry.mjs', platform, [configPath]);
  return { runtimeScript, widgets: JSON.parse(registry).widgets };
}

/** Writes both native projects and both widget bundles to a temporary directory. */
export default async function buildNativeOutput(): Promise<void> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'hortai-native-'));
  process.env.NATIVE_OUTPUT_DIRECTORY = outputDirectory;
  process.env.EXPO_OFFLINE = '1';
  await runPrebuild(outputDirectory);
  for (const platform of PLATFORMS) {
    const bundle = buildWidgetBundle(platform);
    await writeFile(path.join(outputDirectory, `widget.${platform}.json`), JSON.stringify(bundle));
  }
}
