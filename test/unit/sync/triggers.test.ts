import { REQUEST_TIMEOUT_MS } from '@/api/ApiClient';
import { REFRESH_INTERVAL_MS, startRuntime } from '@/bootstrap/startRuntime';

import { buildArticle } from '../../fakes/builders';
import { flushPromises, launchApp, listCachedIds, setConnection, type TestApp } from '../support';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a runtime whose launch refresh receives no response. */
async function startWithHangingRequest(): Promise<TestApp> {
  const app = await launchApp();
  app.services.server.publish(buildArticle({ id: 'new' }));
  app.services.server.fault = 'hang';
  startRuntime(app.runtime);
  await flushPromises();
  app.services.server.fault = null;
  return app;
}

test('a runtime that a background task created offline refreshes when the app opens online', async () => {
  const app = await launchApp();
  setConnection(app, 'none');
  app.services.server.publish(buildArticle({ id: 'new' }));
  app.services.networkMonitor.setConnection('wifi');

  startRuntime(app.runtime);
  await flushPromises();

  expect(await listCachedIds(app)).toEqual(['new']);
});

test('a runtime that is stopped at once makes no request', async () => {
  const app = await launchApp();

  startRuntime(app.runtime)();
  await flushPromises();

  expect(app.services.server.requests).toEqual([]);
});

test.each<[string, (app: TestApp) => void]>([
  ['a change of network', ({ services }) => services.networkMonitor.setConnection('cellular')],
  [
    'a resume',
    ({ services }) => [false, true].forEach((value) => services.lifecycle.setForeground(value)),
  ],
])('%s replaces a request that hangs', async (_, trigger) => {
  const app = await startWithHangingRequest();

  trigger(app);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await listCachedIds(app)).toEqual(['new']);
  expect(app.events).toEqual([]);
});

test('a request that fails after the reader has left the app is not reported', async () => {
  const app = await startWithHangingRequest();

  app.services.lifecycle.setForeground(false);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(app.events).toEqual([]);
});

describe('during an outage', () => {
  async function startDuringOutage(): Promise<TestApp> {
    const app = await launchApp();
    app.services.server.fault = 500;
    startRuntime(app.runtime);
    await flushPromises();
    return app;
  }

  test('automatic refreshes report one failure', async () => {
    const app = await startDuringOutage();

    await jest.advanceTimersByTimeAsync(3 * REFRESH_INTERVAL_MS);

    expect(app.events).toEqual(['refreshFailed']);
  });

  test('a pull reports the failure again', async () => {
    const app = await startDuringOutage();

    await app.runtime.refresher.refresh('manual');

    expect(app.events).toEqual(['refreshFailed', 'refreshFailed']);
  });

  test('a success in between makes the next failure reportable', async () => {
    const app = await startDuringOutage();
    app.services.server.fault = null;
    await jest.advanceTimersByTimeAsync(REFRESH_INTERVAL_MS);
    app.services.server.fault = 500;

    await jest.advanceTimersByTimeAsync(REFRESH_INTERVAL_MS);

    expect(app.events).toEqual(['refreshFailed', 'refreshFailed']);
  });
});

test('queued feedback is sent when a pull finds that the connection carries data again', async () => {
  const { runtime, services } = await launchApp();
  services.server.fault = 'unreachable';
  startRuntime(runtime);
  await runtime.feedback.submit({ type: 'idea', text: 'Please add a night mode', sourceUrl: '' });
  await flushPromises();
  services.server.fault = null;

  await runtime.refresher.refresh('manual');
  await flushPromises();

  expect(services.server.feedback).toHaveLength(1);
});
