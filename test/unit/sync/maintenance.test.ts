import { clearCache } from '@/bootstrap/runtimeActions';
import { BYTES_PER_MB } from '@/domain/settings';
import { DAY_MS } from '@/domain/time';
import { isArticleRead } from '@/storage/ReadFlags';

import { buildArticle, buildArticles, buildImageFields } from '../../fakes/builders';
import {
  getIds,
  launchApp,
  launchRefreshedApp,
  listCachedIds,
  refreshApp,
  type TestApp,
} from '../support';

async function refreshAfterDays(app: TestApp, dayCount: number): Promise<void> {
  const { server, clock } = app.services;
  clock.nowMs = server.nowMs += dayCount * DAY_MS;
  server.publish(buildArticle({ id: 'fresh', publishedAt: new Date(server.nowMs).toISOString() }));
  await refreshApp(app);
}

describe('over the size limit', () => {
  const articles = buildArticles(140, (index) => ({
    ...buildImageFields(`photo-${index}`),
    bodyHtml: 'я'.repeat(200_000),
  }));

  async function launchOverLimit(): Promise<TestApp> {
    const app = await launchApp();
    app.services.keyValueStore.capacityBytes = Infinity;
    app.services.fileStore.fileByteCount = 100_000;
    app.runtime.settings.update({ cacheLimitMb: 50 });
    app.services.server.publish(...articles);
    await refreshApp(app);
    return app;
  }

  test('articles and images together are reduced to the limit, oldest articles first', async () => {
    const app = await launchOverLimit();

    const { keyValueStore, fileStore } = app.services;
    const byteCount = keyValueStore.getByteCount() + fileStore.files.size * fileStore.fileByteCount;
    const cachedIds = await listCachedIds(app);
    expect(byteCount / BYTES_PER_MB).toBeCloseTo(49.8, 0);
    expect(cachedIds).toEqual(getIds(articles.slice(0, cachedIds.length)));
  });

  test('the next refresh does not download the evicted articles again', async () => {
    const app = await launchOverLimit();
    app.services.server.requests.length = 0;

    await refreshApp(app);

    expect(app.services.server.requests.filter((url) => url.searchParams.has('before'))).toEqual(
      [],
    );
  });
});

test('a lower limit reduces the images to their share instead of evicting every article', async () => {
  const articles = buildArticles(100, (index) => buildImageFields(`photo-${index}`));
  const app = await launchApp();
  app.services.fileStore.fileByteCount = 300_000;
  app.services.server.publish(...articles);
  await refreshApp(app);

  app.runtime.settings.update({ cacheLimitMb: 50 });
  await app.runtime.maintenance.enforceLimits();

  expect(await listCachedIds(app)).toEqual(getIds(articles));
});

test.each([
  [29, ['fresh', 'old']],
  [31, ['fresh']],
])('after %d days the cache holds %j', async (dayCount, expected) => {
  const app = await launchRefreshedApp([buildArticle({ id: 'old' })]);

  await refreshAfterDays(app, dayCount);

  expect(await listCachedIds(app)).toEqual(expected);
});

test('a protected article outlasts the 30 days', async () => {
  const app = await launchRefreshedApp([buildArticle({ id: 'open' }), buildArticle()]);
  app.runtime.evictionGuard.protect(['open']);

  await refreshAfterDays(app, 31);

  expect(await listCachedIds(app)).toEqual(['fresh', 'open']);
});

test.each([
  [59, false, true],
  [62, false, false],
  [400, true, true],
])(
  'after %d days, with a bookmark: %s, the read flag is %s',
  async (dayCount, isBookmarked, expected) => {
    const article = buildArticle();
    const app = await launchRefreshedApp([article]);
    await app.runtime.readFlags.setRead(article, true);
    if (isBookmarked) await app.runtime.articles.addBookmark(article);

    await refreshAfterDays(app, dayCount);

    const { readFlags } = (await launchApp(app.services)).runtime;
    await readFlags.loadFlags([article]);
    expect(isArticleRead(readFlags.state.getState(), article)).toBe(expected);
  },
);

test('Clear cache keeps only the images of bookmarks', async () => {
  const bookmarked = buildArticle(buildImageFields('kept'));
  const app = await launchRefreshedApp([bookmarked, buildArticle(buildImageFields('other'))]);
  await app.runtime.articles.addBookmark(bookmarked);

  await clearCache(app.runtime);

  expect([...app.services.fileStore.files.keys()]).toEqual([
    expect.stringContaining('kept'),
    expect.stringContaining('kept'),
  ]);
  expect(app.runtime.savedImages.state.getState().byteCount).toBe(0);
});
