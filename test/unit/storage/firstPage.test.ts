import { clearCache } from '@/bootstrap/runtimeActions';
import { startRuntime } from '@/bootstrap/startRuntime';

import { buildArticle, buildArticles } from '../../fakes/builders';
import {
  flushPromises,
  getIds,
  getListIds,
  launchApp,
  launchRefreshedApp,
  openList,
  refreshApp,
  scrollToEnd,
  type TestApp,
} from '../support';

const articles = buildArticles(100, (index) => ({
  id: `article-${index}`,
  tags: index % 50 === 0 ? ['rare'] : [],
}));

/** Leaves the app for the background with My feed filtered by `tags`, and launches it again. */
async function relaunchWithTags(tags: string[]): Promise<TestApp> {
  const { runtime, services } = await launchRefreshedApp(articles);
  const stopRuntime = startRuntime(runtime);
  await flushPromises();
  for (const tag of tags) runtime.filters.activateTag(tag);
  services.lifecycle.setForeground(false);
  await flushPromises();
  stopRuntime();
  return launchApp(services);
}

test.each([
  ['rare', ['article-0', 'article-50']],
  ['absent', []],
])(
  'a launch with the tag "%s" lists its matches without reading an index',
  async (tag, expected) => {
    const app = await relaunchWithTags([tag]);
    const getMany = jest.spyOn(app.services.keyValueStore, 'getMany');

    const list = await openList(app);

    expect(getListIds(list)).toEqual(expected);
    expect(getMany.mock.calls.flat(2).filter((key) => key.startsWith('index:'))).toEqual([]);
  },
);

test('paging continues after the stored page', async () => {
  const list = await openList(await relaunchWithTags([]));

  await scrollToEnd(list);

  expect(getListIds(list)).toEqual(getIds(articles));
});

test.each<[string, (app: TestApp) => unknown, string[]]>([
  [
    'a new article',
    (app) => {
      app.services.server.publish(buildArticle({ id: 'new', tags: ['rare'] }));
      return refreshApp(app);
    },
    ['new', 'article-0', 'article-50'],
  ],
  [
    'an eviction',
    ({ runtime }) =>
      runtime.cache.evict({
        excessBytes: Infinity,
        expiresBefore: null,
        protectedIds: new Set(['article-0']),
      }),
    ['article-0'],
  ],
  ['Clear cache', ({ runtime }) => clearCache(runtime), []],
  ['a change of filter', ({ runtime }) => runtime.filters.activateTag('absent'), []],
])('the stored page is not used after %s', async (_, change, expected) => {
  const app = await relaunchWithTags(['rare']);

  await change(app);

  expect(getIds(await app.runtime.queries.listMyFeedCards(20))).toEqual(expected);
});
