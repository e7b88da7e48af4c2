import { clearCache } from '@/bootstrap/runtimeActions';

import { buildArticles, getTimeMinutesAgo } from '../../fakes/builders';
import {
  flushPromises,
  getIds,
  getListIds,
  launchRefreshedApp,
  listCachedIds,
  openList,
  refreshApp,
  scrollToEnd,
  setConnection,
  type TestApp,
} from '../support';

const articles = buildArticles(400);

/** The cache holds the last day and the 60 oldest articles, and nothing between them. */
async function launchWithGap(): Promise<TestApp> {
  const app = await launchRefreshedApp(articles);
  await app.runtime.downloader.downloadArticles(getIds(articles.slice(-60)));
  return app;
}

test('one failed page does not make a list skip a gap in the cache', async () => {
  const app = await launchWithGap();
  const list = await openList(app);
  let requestCount = 0;
  app.services.server.fault = () => (++requestCount === 1 ? 500 : null);

  await scrollToEnd(list);
  await list.loadMore();
  await scrollToEnd(list);

  expect(getListIds(list)).toEqual(getIds(articles));
});

test('when Retry fails too, a list continues with everything cached', async () => {
  const app = await launchWithGap();
  const list = await openList(app);
  app.services.server.fault = 500;
  await scrollToEnd(list);

  await list.loadMore();
  await scrollToEnd(list);

  expect(getListIds(list)).toEqual(await listCachedIds(app));
});

test('a pull repairs a list that crossed a gap offline', async () => {
  const app = await launchWithGap();
  setConnection(app, 'none');
  const list = await openList(app);
  await scrollToEnd(list);
  setConnection(app, 'wifi');
  await flushPromises();

  await list.pull(() => true);
  await scrollToEnd(list);

  expect(getListIds(list)).toEqual(getIds(articles));
});

test('a page that a list requests during Clear cache is not stored', async () => {
  const app = await launchRefreshedApp(articles);
  const gapStart = app.runtime.cache.getSyncState().ranges[0]!.before;
  app.services.server.fault = 'hang';
  const clearing = clearCache(app.runtime);
  const request = app.runtime.downloader.downloadListPage({}, gapStart);
  await clearing;

  app.services.server.releaseRequests();
  await request;

  expect(await listCachedIds(app)).toEqual([]);
});

test('an open list shows an article once after its publication time has changed', async () => {
  const app = await launchRefreshedApp(articles.slice(0, 50));
  const list = await openList(app);
  app.services.server.updateArticle(articles[0]!.id, { publishedAt: getTimeMinutesAgo(405) });
  await refreshApp(app);

  await scrollToEnd(list);

  expect(getListIds(list)).toEqual(getIds(articles.slice(0, 50)));
});
