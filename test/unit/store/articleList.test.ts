import { clearCache } from '@/bootstrap/runtimeActions';

import {
  buildArticle,
  buildArticles,
  buildImageFields,
  buildPublisher,
  getTimeMinutesAgo,
} from '../../fakes/builders';
import {
  flushPromises,
  getIds,
  getListIds,
  launchApp,
  launchRefreshedApp,
  listCachedIds,
  openList,
  refreshApp,
  scrollToEnd,
  setConnection,
} from '../support';

const getRareOverrides = (index: number): { tags: string[] } => ({
  tags: index % 50 === 0 ? ['rare'] : [],
});

describe('paging', () => {
  test('continues from the cache to the server without gaps or repeats', async () => {
    const articles = buildArticles(400);
    const list = await openList(await launchRefreshedApp(articles));

    await scrollToEnd(list);

    expect(getListIds(list)).toEqual(getIds(articles));
  });

  test('orders articles of one instant by id across pages', async () => {
    const articles = buildArticles(70, () => ({ publishedAt: getTimeMinutesAgo(3000) }));
    const list = await openList(await launchRefreshedApp(articles));

    await scrollToEnd(list);

    expect(getListIds(list)).toEqual(getIds(articles));
  });

  test('makes no request while the cache is contiguous', async () => {
    const app = await launchRefreshedApp(buildArticles(400));
    app.services.server.requests.length = 0;

    await (await openList(app)).loadMore();

    expect(app.services.server.requests).toEqual([]);
  });

  test('a filtered list does not hide the articles that it skipped from other lists', async () => {
    const articles = buildArticles(400, (index) => ({ rubricId: index % 2 ? 'sport' : 'war' }));
    const app = await launchRefreshedApp(articles);
    await scrollToEnd(await openList(app, { kind: 'rubric', rubricId: 'sport' }));
    const feed = await openList(app);

    await scrollToEnd(feed);

    expect(getListIds(feed)).toEqual(getIds(articles));
  });

  test('offline, shows everything cached, across gaps', async () => {
    const app = await launchRefreshedApp(buildArticles(400, getRareOverrides));
    await openList(app, { kind: 'search', tags: ['rare'] });
    setConnection(app, 'none');
    const list = await openList(app);

    await scrollToEnd(list);

    expect(getListIds(list)).toEqual(await listCachedIds(app));
  });

  test('continues from where it failed', async () => {
    const articles = buildArticles(400);
    const app = await launchRefreshedApp(articles);
    const list = await openList(app);
    app.services.server.fault = 500;
    await scrollToEnd(list);
    expect(list.state.getState().failure).toBe('error');
    app.services.server.fault = null;

    await list.loadMore();
    await scrollToEnd(list);

    expect(getListIds(list)).toEqual(getIds(articles));
  });

  test('downloads nothing after Clear cache', async () => {
    const app = await launchRefreshedApp(buildArticles(400));
    const list = await openList(app);
    app.services.server.requests.length = 0;

    await clearCache(app.runtime);
    await flushPromises();
    await list.loadMore();

    expect(getListIds(list)).toEqual([]);
    expect(app.services.server.requests).toEqual([]);
  });
});

describe('a refresh', () => {
  test('fills an empty list at once', async () => {
    const app = await launchApp();
    const list = await openList(app);
    const articles = buildArticles(5);
    app.services.server.publish(...articles);

    await refreshApp(app);

    expect(getListIds(list)).toEqual(getIds(articles));
  });

  test('lets an empty list find articles older than the last 24 hours', async () => {
    const app = await launchApp();
    const list = await openList(app, { kind: 'rubric', rubricId: 'sport' });
    const old = buildArticle({ rubricId: 'sport', publishedAt: getTimeMinutesAgo(9000) });
    app.services.server.publish(...buildArticles(400), old);

    await refreshApp(app);

    expect(getListIds(list)).toEqual([old.id]);
  });

  test('announces nothing as new during the first download', async () => {
    const app = await launchApp();
    const list = await openList(app);
    app.services.server.publish(...buildArticles(200));

    await refreshApp(app);

    expect(list.state.getState().newCount).toBe(0);
  });

  test('holds matching new articles behind a count', async () => {
    const app = await launchRefreshedApp(buildArticles(30));
    const list = await openList(app);
    const { items } = list.state.getState();
    app.services.server.publish(
      buildArticle(),
      buildArticle(),
      buildArticle({ publisherId: 'vestnik' }),
    );

    await refreshApp(app);

    expect(list.state.getState()).toMatchObject({ items, newCount: 2 });
  });

  test('shows held articles when asked', async () => {
    const app = await launchRefreshedApp(buildArticles(30));
    const list = await openList(app);
    app.services.server.publish(buildArticle({ id: 'new' }));
    await refreshApp(app);

    await list.restart();

    expect(getListIds(list)[0]).toBe('new');
    expect(list.state.getState().newCount).toBe(0);
  });

  test('shows new articles at once after a pull', async () => {
    const app = await launchRefreshedApp(buildArticles(30));
    const list = await openList(app);
    app.services.server.publish(buildArticle({ id: 'new' }));

    await list.pull(() => true);

    expect(getListIds(list)[0]).toBe('new');
  });

  test('counts new articles instead if the reader scrolls away during a pull', async () => {
    const app = await launchRefreshedApp(buildArticles(30));
    const list = await openList(app);
    const expectedIds = getListIds(list);
    app.services.server.publish(buildArticle({ id: 'new' }));

    await list.pull(() => false);

    expect(getListIds(list)).toEqual(expectedIds);
    expect(list.state.getState().newCount).toBe(1);
  });

  test('corrects a card in place and keeps its form', async () => {
    const app = await launchRefreshedApp([buildArticle({ id: 'edited' })]);
    const list = await openList(app);
    app.services.server.updateArticle('edited', {
      title: 'Corrected',
      ...buildImageFields('photo'),
    });

    await refreshApp(app);

    expect(list.state.getState()).toMatchObject({
      items: [{ card: { title: 'Corrected' }, form: 'plain' }],
      newCount: 0,
    });
  });

  test('does not restart the list when the sources change', async () => {
    const app = await launchRefreshedApp(buildArticles(30));
    const list = await openList(app);
    const { generation } = list.state.getState();
    app.services.server.sources.publishers.push(buildPublisher({ id: 'added', language: 'ru' }));

    await refreshApp(app);

    expect(list.state.getState().generation).toBe(generation);
  });
});

test('switching a rubric off removes its articles', async () => {
  const app = await launchRefreshedApp([
    buildArticle({ rubricId: 'sport' }),
    buildArticle({ id: 'kept' }),
  ]);
  const list = await openList(app);

  app.runtime.settings.setRubricEnabled('sport', false);
  await flushPromises();

  expect(getListIds(list)).toEqual(['kept']);
});

test('the last of two quick filter changes wins', async () => {
  const app = await launchRefreshedApp(buildArticles(3));
  const list = await openList(app);

  app.runtime.filters.activateTag('absent');
  app.runtime.filters.clearFilters();
  await flushPromises();

  expect(getListIds(list)).toHaveLength(3);
});

describe('a search', () => {
  test('online, finds articles that are not cached', async () => {
    const app = await launchRefreshedApp(buildArticles(400, getRareOverrides));

    const list = await openList(app, { kind: 'search', tags: ['rare'] });

    expect(getListIds(list)).toHaveLength(8);
  });

  test.each([
    ['unreachable', 'offline'],
    [500, 'error'],
  ] as const)('falls back to the cache on the fault %s', async (fault, failure) => {
    const app = await launchRefreshedApp(buildArticles(100, getRareOverrides));
    app.services.server.fault = fault;

    const list = await openList(app, { kind: 'search', tags: ['rare'] });

    expect(getListIds(list)).toHaveLength(2);
    expect(list.state.getState().failure).toBe(failure);
  });

  test('returns to the server on reconnection', async () => {
    const app = await launchRefreshedApp(buildArticles(400, getRareOverrides));
    setConnection(app, 'none');
    const list = await openList(app, { kind: 'search', tags: ['rare'] });

    setConnection(app, 'wifi');
    await flushPromises();

    expect(getListIds(list)).toHaveLength(8);
  });
});
