/** `npm run dev`: starts the server's and the app's development entry points, and stops both. */
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  buildDevServer,
  DEV_SERVER_BINARY,
  isRunning,
  REPOSITORY_DIRECTORY,
  SERVER_DIRECTORY,
  waitForUrl,
} from './dev/devServer';

const API_PORT = 8080;
// A debug build of the app looks for Metro on this port.
const METRO_PORT = 8081;

const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children.filter(isRunning)) child.kill('SIGTERM');
}

/** When either process exits, the other is stopped too. */
function superviseChild(child: ChildProcess): ChildProcess {
  children.push(child);
  child.on('exit', (exitCode) => {
    if (exitCode) process.exitCode = exitCode;
    stopChildren();
  });
  return child;
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const external = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return external?.address ?? 'localhost';
}

function parseServerArguments(): string[] {
  const { values } = parseArgs({
    options: { feeds: { type: 'string' }, live: { type: 'boolean' } },
  });
  // npm runs scripts in the package's directory; INIT_CWD is where the user typed the command.
  const userDirectory = process.env.INIT_CWD ?? process.cwd();
  return [
    ...['--address', `:${API_PORT}`],
    ...(values.feeds ? ['--feeds', path.resolve(userDirectory, values.feeds)] : []),
    ...(values.live ? ['--live'] : []),
  ];
}

function startMetro(apiUrl: string): ChildProcess {
  const expoArguments = ['start', '--port', String(METRO_PORT), '--offline'];
  // Expo's server calls Promise.withResolvers on every reload, and Node 20 lacks it.
  const nodeArguments = ['--require', require.resolve('core-js/es/promise/with-resolvers')];
  const expoCli = require.resolve('expo/bin/cli');
  return spawn(process.execPath, [...nodeArguments, expoCli, ...expoArguments], {
    cwd: path.join(REPOSITORY_DIRECTORY, 'dev'),
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_NO_TELEMETRY: '1',
      // Without it, Expo downloads React Native DevTools at start-up.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

async function startDevelopment(): Promise<void> {
  const serverArguments = parseServerArguments();
  console.log('Building the server…');
  buildDevServer();
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

  const server = superviseChild(
    spawn(DEV_SERVER_BINARY, serverArguments, { cwd: SERVER_DIRECTORY, stdio: 'inherit' }),
  );
  if (!(await waitForUrl(`http://localhost:${API_PORT}/healthz`, server))) return;

  const lanAddress = findLanAddress();
  const metro = superviseChild(startMetro(`http://${lanAddress}:${API_PORT}`));
  if (!(await waitForUrl(`http://localhost:${METRO_PORT}/status`, metro))) return;

  console.log(`
Hortai is running. Press Ctrl-C to stop.

  Browser preview  http://localhost:${METRO_PORT}
  Phone            open a development build on this network (docs/phone.md);
                   its bundler address is ${lanAddress}:${METRO_PORT}
  API              http://localhost:${API_PORT}/v1/articles
`);
  await once(metro, 'exit');
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
  stopChildren();
});
