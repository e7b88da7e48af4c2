import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { ApiClient } from '@/api/ApiClient';
import { GetSourcesResponse, ListArticlesResponse } from '@/api/generated/hortai.zod';

import {
  createFixedApiServer,
  type FixedApiSwitches,
} from '../../../dev/fixedApi/createFixedApiServer';

let server: Server;

async function startServer(switches: Partial<FixedApiSwitches> = {}): Promise<string> {
  server = createFixedApiServer({ delayMs: 0, isOffline: false, isFailing: false, ...switches });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

test.each([
  ['/v1/articles', ListArticlesResponse],
  ['/v1/sources', GetSourcesResponse],
])('%s conforms to the OpenAPI file', async (path, schema) => {
  const response = await fetch((await startServer()) + path);

  expect(schema.safeParse(await response.json()).error).toBeUndefined();
});

test('selects articles by id', async () => {
  const api = new ApiClient(await startServer(), fetch);

  const { articles } = await api.listArticles({ ids: ['fixed-market'] });

  expect(articles).toMatchObject([{ id: 'fixed-market' }]);
});

test('accepts feedback', async () => {
  const api = new ApiClient(await startServer(), fetch);

  const request = api.sendFeedback({ id: 'message', type: 'idea', text: 'A long enough text' });

  await expect(request).resolves.toBeUndefined();
});

test('allows cross-origin requests', async () => {
  const response = await fetch(`${await startServer()}/v1/feedback`, { method: 'OPTIONS' });

  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
});

test('answers 500 when failing', async () => {
  const api = new ApiClient(await startServer({ isFailing: true }), fetch);

  await expect(api.listArticles({})).rejects.toMatchObject({ status: 500 });
});

test('sends no response when offline', async () => {
  const api = new ApiClient(await startServer({ isOffline: true }), fetch);

  await expect(api.listArticles({})).rejects.toMatchObject({ kind: 'unreachable' });
});

test('withholds the response during the delay', async () => {
  const address = await startServer({ delayMs: 900 });

  const request = fetch(`${address}/v1/sources`, { signal: AbortSignal.timeout(100) });

  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
});
