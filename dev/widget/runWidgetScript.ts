import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { WidgetPlatform } from './layoutRuntime';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs one of the two scripts that Xcode and Gradle run, and returns the file that it writes. */
export function runWidgetScript(
  scriptName: 'build-bundle.mjs' | 'build-layout-registry.mjs',
  platform: WidgetPlatform,
  extraArguments: string[] = [],
): string {
  const scriptPath = path.join(PROJECT_ROOT, 'node_modules/expo-widgets/scripts', scriptName);
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hortai-widget-'));
  const outputPath = path.join(outputDirectory, 'output');
  try {
    const scriptArguments = [PROJECT_ROOT, platform, outputPath, ...extraArguments];
    execFileSync(process.execPath, [scriptPath, ...scriptArguments], { stdio: 'pipe' });
    return readFileSync(outputPath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
