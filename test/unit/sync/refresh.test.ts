import { refreshInBackground } from '@/bootstrap/runtimeActions';
import {
  REFRESH_INTERVAL_MS,
  startRuntime,
  UNREACHABLE_RETRY_INTERVAL_MS,
} from '@/bootstrap/startRuntime';

import { buildArticle, buildArticles, getTimeMinutesAgo } from '../../fakes/builders';
import {
  flushPromises,
  getIds,
  launchApp,
  launchRefreshedApp,
  listCachedIds,
  refreshApp,
  type TestApp,
} from '../support';

const ARTICLES_PER_DAY = 144;

function listPageRequests({ services }: TestApp): URL[] {
  return services.server.requests.filter(({ pathname }) => pathname === '/v1/articles');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('saves the last 24 hours with full text, and at most one page more', async () => {
  const articles = buildArticles(600);

  const app = await launchRefreshedApp(articles);

  const lastDay = articles.slice(0, ARTICLES_PER_DAY);
  const stored = await app.runtime.cache.getArticles(getIds(lastDay));
  expect(stored.map((article) => article?.bodyHtml)).toEqual(
    lastDay.map(({ bodyHtml }) => bodyHtml),
  );
  expect((await listCachedIds(app)).length).toBeLessThanOrEqual(ARTICLES_PER_DAY + 100);
});

test('starts with a small page and grows the next ones on a fast link', async () => {
  const app = await launchRefreshedApp(buildArticles(200));

  expect(listPageRequests(app).map((url) => url.searchParams.get('limit'))).toEqual([
    '15',
    '60',
    '100',
  ]);
});

test('completes at 100 kbit/s, where a full page would time out', async () => {
  const app = await launchApp();
  const { server, clock } = app.services;
  const transferMsPerArticle = 160;
  const slowApp = await launchApp({
    ...app.services,
    async fetch(url, init) {
      const durationMs =
        600 + Number(new URL(url).searchParams.get('limit')) * transferMsPerArticle;
      await new Promise((resolve) => setTimeout(resolve, durationMs));
      clock.nowMs += durationMs;
      return server.fetch(url, init);
    },
  });
  server.publish(...buildArticles(200));

  const outcome = slowApp.runtime.refresher.refresh('automatic');
  await jest.advanceTimersByTimeAsync(120_000);

  expect(await outcome).toBe('succeeded');
});

test('makes one article request when nothing has changed', async () => {
  const app = await launchRefreshedApp(buildArticles(200));
  app.services.server.requests.length = 0;

  await refreshApp(app);

  expect(listPageRequests(app)).toHaveLength(1);
});

test('resumes after an interruption, at the page that failed', async () => {
  const app = await launchApp();
  const articles = buildArticles(140);
  app.services.server.publish(...articles);
  app.services.server.fault = () => (listPageRequests(app).length === 3 ? 'unreachable' : null);
  await refreshApp(app);
  const failedPage = listPageRequests(app)[2]?.searchParams.get('before');
  const restarted = await launchApp(app.services);

  await refreshApp(restarted);

  expect(listPageRequests(app)[4]?.searchParams.get('before')).toBe(failedPage);
  expect(await listCachedIds(restarted)).toEqual(getIds(articles));
});

test('delivers a body that was extracted later', async () => {
  const app = await launchRefreshedApp([
    buildArticle({ id: 'late', bodyHtml: null, bodyStatus: 'pending' }),
  ]);
  app.services.server.updateArticle('late', { bodyHtml: '<p>Text</p>', bodyStatus: 'ready' });

  await refreshApp(app);

  expect(await app.runtime.articles.readArticle('late')).toMatchObject({ bodyHtml: '<p>Text</p>' });
});

test('keeps the stored body when a correction has none', async () => {
  const app = await launchRefreshedApp([buildArticle({ id: 'edited', bodyHtml: '<p>Text</p>' })]);
  app.services.server.updateArticle('edited', {
    title: 'New',
    bodyHtml: null,
    bodyStatus: 'pending',
  });

  await refreshApp(app);

  expect(await app.runtime.articles.readArticle('edited')).toMatchObject({
    title: 'New',
    bodyHtml: '<p>Text</p>',
  });
});

test('moves an article whose publication time has changed', async () => {
  const moved = buildArticle({ id: 'moved', publishedAt: getTimeMinutesAgo(600) });
  const app = await launchRefreshedApp([moved, buildArticle({ id: 'other' })]);
  app.services.server.updateArticle('moved', { publishedAt: getTimeMinutesAgo(1) });

  await refreshApp(app);

  expect(await listCachedIds(app)).toEqual(['moved', 'other']);
});

test('fails instead of looping when the server ignores `before`', async () => {
  const { services } = await launchApp();
  services.server.publish(...buildArticles(200));
  const { runtime } = await launchApp({
    ...services,
    fetch: (url, init) => services.fetch(url.replace('before=', 'ignored='), init),
  });

  expect(await runtime.refresher.refresh('automatic')).toBe('failed');
});

test('concurrent requests never run two downloads at once', async () => {
  const app = await launchApp();
  app.services.server.fault = 'hang';

  void app.runtime.refresher.refresh('automatic');
  await flushPromises();
  void app.runtime.refresher.refresh('manual');
  void refreshInBackground(app.runtime, 1000);
  await flushPromises();

  expect(listPageRequests(app)).toHaveLength(1);
});

describe('a background refresh', () => {
  test('stores articles without a started runtime', async () => {
    const app = await launchApp();
    app.services.server.publish(buildArticle({ id: 'new' }));

    await refreshInBackground(app.runtime, 1000);

    expect(await listCachedIds(app)).toEqual(['new']);
  });

  test.each([
    ['stops in the background', false],
    ['continues in the foreground', true],
  ])('at its deadline %s', async (_, isForeground) => {
    const { runtime, services } = await launchApp();
    services.lifecycle.setForeground(isForeground);
    services.server.fault = 'hang';
    const outcome = refreshInBackground(runtime, 1000);

    await jest.advanceTimersByTimeAsync(1000);

    expect(await outcome).toBe('cancelled');
    expect(runtime.refresher.state.getState().isRefreshing).toBe(isForeground);
  });
});

describe('a started runtime', () => {
  async function startApp(): Promise<TestApp> {
    const app = await launchApp();
    startRuntime(app.runtime);
    await flushPromises();
    app.services.server.publish(buildArticle({ id: 'new' }));
    return app;
  }

  test.each<[string, (app: TestApp) => unknown]>([
    ['after 15 minutes', () => jest.advanceTimersByTimeAsync(REFRESH_INTERVAL_MS)],
    [
      'on resume',
      ({ services }) => [false, true].forEach((value) => services.lifecycle.setForeground(value)),
    ],
    [
      'on reconnection',
      ({ services }) =>
        (['none', 'wifi'] as const).forEach((value) =>
          services.networkMonitor.setConnection(value),
        ),
    ],
  ])('refreshes %s', async (_, trigger) => {
    const app = await startApp();

    await trigger(app);
    await flushPromises();

    expect(await listCachedIds(app)).toEqual(['new']);
  });

  test('does not refresh on the interval in the background', async () => {
    const app = await startApp();
    app.services.lifecycle.setForeground(false);

    await jest.advanceTimersByTimeAsync(REFRESH_INTERVAL_MS);

    expect(await listCachedIds(app)).toEqual([]);
  });

  test('reports no failure for an automatic refresh without a connection', async () => {
    const app = await startApp();
    app.services.networkMonitor.setConnection('none');

    await jest.advanceTimersByTimeAsync(REFRESH_INTERVAL_MS);

    expect(app.events).toEqual([]);
  });

  test('notices when a connection carries data again', async () => {
    const app = await startApp();
    app.services.server.fault = 'unreachable';
    await refreshApp(app);
    expect(app.runtime.connectivity.isOffline()).toBe(true);
    app.services.server.fault = null;

    await jest.advanceTimersByTimeAsync(UNREACHABLE_RETRY_INTERVAL_MS);

    expect(app.runtime.connectivity.isOffline()).toBe(false);
  });

  test('re-evaluates the season on resume', async () => {
    const { runtime, services } = await startApp();
    runtime.settings.update({ seasonAuto: true });
    services.clock.nowMs = Date.UTC(2027, 3, 15);

    services.lifecycle.setForeground(true);

    expect(runtime.settings.getThemeId()).toBe('forest');
  });
});
