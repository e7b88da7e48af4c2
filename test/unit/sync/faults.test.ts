import { REQUEST_TIMEOUT_MS } from '@/api/ApiClient';
import { clearCache } from '@/bootstrap/runtimeActions';
import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from '@/domain/time';
import type { KeyValueEntry } from '@/platform/KeyValueStore';
import { isCacheContentKey } from '@/storage/cache/keys';
import { isArticleRead } from '@/storage/ReadFlags';
import { sumBy } from '@/utils/collections';

import {
  buildArticle,
  buildArticles,
  buildFilterDraft,
  getTimeMinutesAgo,
} from '../../fakes/builders';
import { FakeKeyValueStore } from '../../fakes/FakeKeyValueStore';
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
  type TestApp,
} from '../support';

const kept = buildArticle({ id: 'kept', publishedAt: getTimeMinutesAgo(15) });

/** An app with cached articles and one of each kind of the reader's own data. */
async function launchUsedApp(articleCount = 25): Promise<TestApp> {
  const app = await launchRefreshedApp([kept, ...buildArticles(articleCount)]);
  app.runtime.settings.update({ fontSize: 22 });
  app.runtime.filters.saveFilter(buildFilterDraft({ name: 'Saved' }));
  await app.runtime.articles.addBookmark(kept);
  await app.runtime.readFlags.setRead(kept, true);
  await flushPromises();
  return app;
}

function launchWithEntries({ services }: TestApp, entries: KeyValueEntry[]): Promise<TestApp> {
  return launchApp({ ...services, keyValueStore: new FakeKeyValueStore(entries) });
}

/** Returns the contents of storage after each single write of `action`. */
async function recordWrites(
  app: TestApp,
  action: () => Promise<unknown>,
): Promise<KeyValueEntry[][]> {
  const { keyValueStore } = app.services;
  const snapshots: KeyValueEntry[][] = [];
  keyValueStore.onWrite = () => snapshots.push(keyValueStore.listEntries());
  await action();
  expect(snapshots.length).toBeGreaterThan(10);
  return snapshots;
}

async function expectReaderDataStored(app: TestApp): Promise<void> {
  const { runtime } = await launchWithEntries(app, app.services.keyValueStore.listEntries());
  await runtime.readFlags.loadFlags([kept]);
  expect(runtime.settings.state.getState().fontSize).toBe(22);
  expect(runtime.filters.state.getState().filters).toMatchObject([{ name: 'Saved' }]);
  expect(await runtime.bookmarks.listArticles()).toMatchObject([{ bodyHtml: kept.bodyHtml }]);
  expect(isArticleRead(runtime.readFlags.state.getState(), kept)).toBe(true);
}

async function expectFeedEqualsServer(app: TestApp): Promise<void> {
  const list = await openList(app);
  await scrollToEnd(list);
  const actual = list.state.getState().items.map(({ card }) => [card.id, card.title]);
  expect(actual).toEqual(app.services.server.listArticles().map(({ id, title }) => [id, title]));
}

async function expectExactAccounting(app: TestApp): Promise<void> {
  const ids = await listCachedIds(app);
  const keys = await app.services.keyValueStore.listKeys();
  const { segments } = app.runtime.cache.state.getState();
  expect(sumBy(segments, ({ articleCount }) => articleCount)).toBe(ids.length);
  expect(keys.filter((key) => key.startsWith('a:') && !ids.includes(key.slice(2)))).toEqual([]);
}

afterEach(() => jest.useRealTimers());

describe('the process ends after any single write', () => {
  test('of a refresh: the next refresh completes the cache', async () => {
    const app = await launchUsedApp();
    app.services.server.publish(...buildArticles(22));
    app.services.server.updateArticle('kept', { title: 'Corrected' });
    const snapshots = await recordWrites(app, () => refreshApp(app));

    for (const entries of snapshots) {
      const restarted = await launchWithEntries(app, entries);
      await refreshApp(restarted);

      const expected = app.services.server
        .listArticles()
        .map(({ fetchedAt, ...article }) => article);
      expect(await restarted.runtime.cache.getArticles(await listCachedIds(restarted))).toEqual(
        expected,
      );
      expect(await restarted.runtime.bookmarks.getArticle('kept')).toMatchObject({
        title: 'Corrected',
      });
      await expectFeedEqualsServer(restarted);
      await expectExactAccounting(restarted);
      await expectReaderDataStored(restarted);
    }
  });

  test('of a change of publication time: each article is cached once', async () => {
    const app = await launchUsedApp();
    app.services.server.updateArticle('kept', { publishedAt: getTimeMinutesAgo(200) });
    const snapshots = await recordWrites(app, () => refreshApp(app));

    for (const entries of snapshots) {
      const restarted = await launchWithEntries(app, entries);
      await refreshApp(restarted);

      expect(await listCachedIds(restarted)).toEqual(getIds(app.services.server.listArticles()));
    }
  });

  test.each<[string, (app: TestApp) => Promise<void>]>([
    [
      'an eviction',
      ({ runtime }) =>
        runtime.cache.evict({ excessBytes: 30_000, expiresBefore: null, protectedIds: new Set() }),
    ],
    ['Clear cache', ({ runtime }) => clearCache(runtime)],
  ])('of %s: the feed has no gap', async (_, action) => {
    const app = await launchUsedApp();
    const snapshots = await recordWrites(app, () => action(app));

    for (const entries of snapshots) {
      const restarted = await launchWithEntries(app, entries);
      await refreshApp(restarted);

      await expectFeedEqualsServer(restarted);
      await expectExactAccounting(restarted);
      await expectReaderDataStored(restarted);
    }
  });
});

describe('storage is full', () => {
  async function launchFullApp(): Promise<TestApp> {
    const app = await launchUsedApp(100);
    app.services.keyValueStore.capacityBytes = app.services.keyValueStore.getByteCount();
    return app;
  }

  test('a refresh evicts old articles to store new ones', async () => {
    const app = await launchFullApp();
    app.services.server.publish(buildArticle({ id: 'new' }));

    await refreshApp(app);

    expect((await listCachedIds(app))[0]).toBe('new');
    await expectReaderDataStored(app);
  });

  test('a first download keeps the newest articles and ends', async () => {
    const app = await launchApp();
    const articles = buildArticles(140);
    app.services.keyValueStore.capacityBytes = 80_000;
    app.services.server.publish(...articles);

    await refreshApp(app);

    expect((await listCachedIds(app)).slice(0, 10)).toEqual(getIds(articles.slice(0, 10)));
  });

  test('a new bookmark takes space from the cache', async () => {
    const app = await launchFullApp();

    await app.runtime.articles.addBookmark(buildArticle({ id: 'added' }));

    const { runtime } = await launchApp(app.services);
    expect(getIds(await runtime.bookmarks.listArticles())).toEqual(['added', 'kept']);
  });

  describe('and eviction does not help', () => {
    /** Refuses the writes of the reading position, and returns after the first of them. */
    async function launchRefusingApp(): Promise<TestApp> {
      const app = await launchUsedApp(100);
      const { keyValueStore } = app.services;
      const setMany = keyValueStore.setMany.bind(keyValueStore);
      keyValueStore.setMany = (entries) =>
        entries[0]?.[0] === 'history'
          ? Promise.reject(new Error('disk is full'))
          : setMany(entries);
      app.runtime.history.saveReadingPosition('kept', 0.1);
      await flushPromises();
      return app;
    }

    test('further writes of the value evict nothing more', async () => {
      const app = await launchRefusingApp();
      const expected = await listCachedIds(app);

      app.runtime.history.saveReadingPosition('kept', 0.2);
      await flushPromises();

      expect(await listCachedIds(app)).toEqual(expected);
    });

    test('further writes of the value are not reported again', async () => {
      const app = await launchRefusingApp();

      app.runtime.history.saveReadingPosition('kept', 0.2);
      await flushPromises();

      expect(app.events).toEqual(['saveFailed']);
    });
  });

  test('a change that cannot be stored is reported, and stored when space returns', async () => {
    const app = await launchApp();
    app.services.keyValueStore.capacityBytes = app.services.keyValueStore.getByteCount();
    app.runtime.settings.update({ fontSize: 24 });
    await flushPromises();
    app.services.keyValueStore.capacityBytes = Infinity;

    await app.runtime.storage.flush();

    expect(app.events).toEqual(['saveFailed']);
    expect((await launchApp(app.services)).runtime.settings.state.getState().fontSize).toBe(24);
  });
});

test.each<[string, (value: string) => string | undefined]>([
  ['truncated', (value) => value.slice(0, 30)],
  ['missing', () => undefined],
  ['of the wrong shape', () => '{"version":1,"data":{"unexpected":1}}'],
])('any one stored value is %s: nothing is lost', async (_, damageValue) => {
  const app = await launchUsedApp();
  const entries = app.services.keyValueStore.listEntries();

  for (const [key, value] of entries) {
    const keyValueStore = new FakeKeyValueStore(entries);
    keyValueStore.putValue(key, damageValue(value));
    const restarted = await launchApp({ ...app.services, keyValueStore });
    await refreshApp(restarted);

    await expectFeedEqualsServer(restarted);
    await expectReaderDataStored(restarted);
  }
});

test('a damaged body is replaced when the article is revalidated', async () => {
  const app = await launchRefreshedApp([kept]);
  app.services.keyValueStore.putValue('a:kept', '{');

  await app.runtime.downloader.downloadArticles(['kept']);

  expect(await app.runtime.articles.readArticle('kept')).toMatchObject({ bodyHtml: kept.bodyHtml });
});

test('unreadable storage fails the launch instead of resetting the settings', async () => {
  const { services } = await launchUsedApp();
  jest.spyOn(services.keyValueStore, 'getMany').mockRejectedValue(new Error('I/O error'));

  await expect(launchApp(services)).rejects.toThrow('I/O error');
});

test('a body too large for Android to read back is stored as unavailable', async () => {
  const app = await launchRefreshedApp([
    buildArticle({ id: 'huge', bodyHtml: 'я'.repeat(1_100_000) }),
  ]);

  expect(await app.runtime.articles.readArticle('huge')).toMatchObject({
    bodyStatus: 'unavailable',
  });
});

test.each([
  [500, false],
  ['loginPage', false],
  ['hang', true],
] as const)(
  'the response is %s: the cache stays and the failure is reported',
  async (fault, isOffline) => {
    const app = await launchUsedApp();
    const expected = app.services.keyValueStore.listEntries();
    jest.useFakeTimers();
    app.services.server.fault = fault;

    void app.runtime.refresher.refresh('automatic');
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(app.services.keyValueStore.listEntries()).toEqual(expected);
    expect(app.events).toEqual(['refreshFailed']);
    expect(app.runtime.connectivity.isOffline()).toBe(isOffline);
  },
);

test('one invalid article at the end of a page blocks no other', async () => {
  const articles = buildArticles(40, (index) => (index === 14 ? { title: '' } : {}));

  const app = await launchRefreshedApp(articles);

  expect(await listCachedIds(app)).toEqual(getIds(articles.filter(({ title }) => title !== '')));
});

test.each([365, -365])(
  'the clock is off by %d days: nothing is lost or missed',
  async (dayCount) => {
    const app = await launchUsedApp();
    app.services.clock.nowMs += dayCount * DAY_MS;
    app.services.server.publish(buildArticle());

    await app.runtime.maintenance.enforceLimits();
    await refreshApp(app);

    expect(await listCachedIds(app)).toEqual(getIds(app.services.server.listArticles()));
    await expectReaderDataStored(app);
  },
);

test('Clear cache at any write of a refresh leaves the cache empty', async () => {
  for (let writeCount = 1; writeCount <= 60; writeCount += 3) {
    const app = await launchUsedApp(5);
    let remainingCount = writeCount;
    app.services.keyValueStore.onWrite = () => {
      if (--remainingCount === 0) void clearCache(app.runtime);
    };
    app.services.server.publish(...buildArticles(60));

    await refreshApp(app);

    expect((await app.services.keyValueStore.listKeys()).filter(isCacheContentKey)).toEqual([]);
    expect(app.runtime.cache.getSyncState().cursor).toBeNull();
    expect(app.events).toEqual([]);
    await expectReaderDataStored(app);
  }
});

test('Clear cache does not wait for a request that hangs', async () => {
  const app = await launchUsedApp();
  app.services.server.fault = 'hang';
  const outcome = app.runtime.refresher.refresh('automatic');
  await flushPromises();

  await clearCache(app.runtime);

  expect(await outcome).toBe('cancelled');
});

describe('after a week offline', () => {
  async function launchAfterWeek(): Promise<TestApp> {
    const app = await launchUsedApp();
    const { server, clock } = app.services;
    clock.nowMs = server.nowMs += 7 * DAY_MS;
    const getTime = (index: number): string => toTimestamp(server.nowMs - index * 30 * MINUTE_MS);
    server.publish(
      ...buildArticles((7 * DAY_MS) / (HOUR_MS / 2), (index) => ({ publishedAt: getTime(index) })),
    );
    return app;
  }

  test('a refresh downloads the last day, not the week', async () => {
    const app = await launchAfterWeek();

    await refreshApp(app);

    const cachedIds = await listCachedIds(app);
    expect(cachedIds.slice(0, 48)).toEqual(getIds(app.services.server.listArticles().slice(0, 48)));
    expect(cachedIds.length).toBeLessThan(150);
    await expectReaderDataStored(app);
  });

  test('scrolling fills the gap', async () => {
    const app = await launchAfterWeek();

    await refreshApp(app);

    await expectFeedEqualsServer(app);
  });

  test('the old feed stays in place until the reader asks for the new one', async () => {
    const app = await launchAfterWeek();
    const list = await openList(app);
    const expected = getListIds(list);

    await refreshApp(app);

    expect(getListIds(list)).toEqual(expected);
  });
});
