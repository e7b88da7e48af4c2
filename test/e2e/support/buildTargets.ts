import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { buildDevServer, REPOSITORY_DIRECTORY } from '../../../scripts/dev/devServer';

export const PREVIEW_DIRECTORY =
  process.env.PREVIEW_DIRECTORY ?? path.join(REPOSITORY_DIRECTORY, 'build/preview');

/** Builds the server and the browser preview. PREVIEW_DIRECTORY names an existing preview. */
export default function buildTargets() {
  buildDevServer();
  if (process.env.PREVIEW_DIRECTORY) return;

  const expoArguments = ['export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: path.join(REPOSITORY_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
