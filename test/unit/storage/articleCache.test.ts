import * as fc from 'fast-check';

import { matchesQuery } from '@/domain/articleQuery';
import { compareArticles } from '@/domain/position';
import { ArticleCache } from '@/storage/cache/ArticleCache';
import { isCacheContentKey } from '@/storage/cache/keys';
import { sumBy } from '@/utils/collections';

import { buildArticle, buildArticles, getTimeMinutesAgo } from '../../fakes/builders';
import { FakeKeyValueStore } from '../../fakes/FakeKeyValueStore';
import { getIds } from '../support';

const PARAMETERS = { seed: 20_270_111, numRuns: 80 };
const ALL = { required: [], excluded: [] };
/** Tags that resemble each other, row numbers, rubrics or hashed terms. */
const TAGS = ['київ', 'київ метро', "здоров'я", '1', '1 2', 'war', '~1', 'a"b'];

const articlesArbitrary = fc
  .array(
    fc.record({
      publishedAt: fc.nat(30).map((step) => getTimeMinutesAgo(step * 30)),
      rubricId: fc.constantFrom('war', 'sport'),
      tags: fc.subarray(TAGS),
    }),
    { maxLength: 60, size: 'max' },
  )
  .map((overrides) => overrides.map((fields) => buildArticle(fields)));
const termsArbitrary = fc.subarray([...TAGS.map((tag) => `#${tag}`), '/war', '/sport', '@obrii'], {
  maxLength: 3,
});
const queryArbitrary = fc.record({
  required: fc.array(termsArbitrary, { maxLength: 2 }),
  excluded: termsArbitrary,
});

async function createCache(
  articles: ReturnType<typeof buildArticles>,
): Promise<{ cache: ArticleCache; store: FakeKeyValueStore }> {
  const store = new FakeKeyValueStore();
  const cache = new ArticleCache(store);
  await cache.load();
  await cache.saveArticles(articles.filter((_, index) => index % 2 === 0));
  await cache.saveArticles(articles.filter((_, index) => index % 2 === 1));
  return { cache, store };
}

test('the index selects the same articles as the predicate', async () => {
  const property = fc.asyncProperty(articlesArbitrary, queryArbitrary, async (articles, query) => {
    const { cache } = await createCache(articles);
    const expected = articles
      .filter((article) => matchesQuery(article, query))
      .sort(compareArticles);

    expect(getIds(await cache.findCards(query, null, 100))).toEqual(getIds(expected));
    expect(await cache.countArticles(query)).toBe(expected.length);
  });

  await fc.assert(property, PARAMETERS);
});

test('eviction frees enough, takes the oldest first and spares protected articles', async () => {
  const property = fc.asyncProperty(
    articlesArbitrary,
    fc.nat(100_000),
    async (articles, excessBytes) => {
      const { cache } = await createCache(articles);
      const protectedIds = new Set(getIds(articles.slice(0, 3)));
      const evictableIds = getIds(articles.slice(3).sort(compareArticles));
      const limitBytes = cache.getByteCount() - excessBytes;

      await cache.evict({ excessBytes, expiresBefore: null, protectedIds });

      const keptIds = getIds(await cache.findCards(ALL, null, 100));
      const keptEvictableIds = keptIds.filter((id) => !protectedIds.has(id));
      expect(keptIds).toEqual(expect.arrayContaining([...protectedIds]));
      expect(keptEvictableIds).toEqual(evictableIds.slice(0, keptEvictableIds.length));
      expect(keptEvictableIds.length === 0 || cache.getByteCount() <= limitBytes).toBe(true);
    },
  );

  await fc.assert(property, PARAMETERS);
});

test('eviction of one byte removes one article', async () => {
  const articles = buildArticles(30);
  const { cache } = await createCache(articles);

  await cache.evict({ excessBytes: 1, expiresBefore: null, protectedIds: new Set() });

  expect(getIds(await cache.findCards(ALL, null, 100))).toEqual(getIds(articles.slice(0, 29)));
});

test('the reported size is within 2% of the stored UTF-8 bytes', async () => {
  const { cache, store } = await createCache(
    buildArticles(100, () => ({ bodyHtml: 'Текст '.repeat(500) })),
  );

  const entries = store.listEntries().filter(([key]) => isCacheContentKey(key));
  const storedBytes = sumBy(entries, ([, value]) => Buffer.byteLength(value));

  expect(Math.abs(cache.getByteCount() / storedBytes - 1)).toBeLessThan(0.02);
});

test('2,000 articles of one instant produce no value near the size limit', async () => {
  const { store } = await createCache(
    buildArticles(2000, () => ({ publishedAt: getTimeMinutesAgo(1) })),
  );

  expect(
    Math.max(...store.listEntries().map(([, value]) => Buffer.byteLength(value))),
  ).toBeLessThan(200_000);
});

test('no value is small enough for the manifest that iOS rewrites whole', async () => {
  const { store } = await createCache([buildArticle({ bodyHtml: null })]);

  expect(store.listEntries().filter(([, value]) => value.length <= 1024)).toEqual([]);
});

test('an earlier version does not replace a later one', async () => {
  const article = buildArticle({ title: 'Later', updatedAt: getTimeMinutesAgo(1) });
  const { cache } = await createCache([article]);

  await cache.saveArticles([{ ...article, title: 'Earlier', updatedAt: getTimeMinutesAgo(2) }]);

  expect(await cache.findCards(ALL, null, 1)).toMatchObject([{ title: 'Later' }]);
});
