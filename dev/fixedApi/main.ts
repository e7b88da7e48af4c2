import { parseArgs } from 'node:util';

import { createFixedApiServer } from './createFixedApiServer';

const USAGE =
  'Usage: npm run dev:api -- [--port NUMBER] [--delay MILLISECONDS] [--offline] [--fail]';

function parseCount(option: string, value: string): number {
  if (!/^\d+$/.test(value)) throw new Error(`--${option} must be a whole number, not "${value}"`);
  return Number(value);
}

function exitWithError(error: unknown): never {
  console.error(`${error instanceof Error ? error.message : error}\n${USAGE}`);
  process.exit(1);
}

function startServer(): void {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '8080' },
      delay: { type: 'string', default: '0' },
      offline: { type: 'boolean', default: false },
      fail: { type: 'boolean', default: false },
    },
  });
  const port = parseCount('port', values.port);
  const delayMs = parseCount('delay', values.delay);
  createFixedApiServer({ delayMs, isOffline: values.offline, isFailing: values.fail })
    .on('error', exitWithError)
    .listen(port, () => console.log(`Fixed API on http://localhost:${port}`));
}

try {
  startServer();
} catch (error) {
  exitWithError(error);
}
