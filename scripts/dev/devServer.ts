import { execFileSync, spawnSync, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');
export const DEV_SERVER_BINARY = path.join(
  SERVER_DIRECTORY,
  'bin',
  process.platform === 'win32' ? 'hortai-dev.exe' : 'hortai-dev',
);

const POLL_INTERVAL_MS = 200;

/** Builds a binary instead of using `go run`, which does not forward signals to its child. */
export function buildDevServer(): void {
  if (spawnSync('go', ['version']).error) {
    throw new Error('Go is not on PATH. Install Go 1.26 or later: https://go.dev/dl/');
  }
  execFileSync('go', ['build', '-o', DEV_SERVER_BINARY, './dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
}

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Polls `url` until it responds with 2xx. Returns false if `child` exits first. */
export async function waitForUrl(url: string, child: ChildProcess): Promise<boolean> {
  while (isRunning(child)) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}
