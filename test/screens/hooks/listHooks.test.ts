import { clearCache } from '@/bootstrap/runtimeActions';
import { useArticleList } from '@/hooks/useArticleList';
import { useFilterMatchCount } from '@/hooks/useFilters';
import { useUnreadCounts } from '@/hooks/useReadState';

import {
  buildArticle,
  buildArticles,
  buildFilterDraft,
  getTimeMinutesAgo,
} from '../../fakes/builders';
import { launchApp, launchRefreshedApp, refreshApp, setConnection } from '../../unit/support';
import { renderDataHook, runAndSettle } from './renderDataHook';

const useMyFeed = (): ReturnType<typeof useArticleList> => useArticleList({ kind: 'myFeed' });

test.each([
  [null, 'empty'],
  [500, 'error'],
  ['unreachable', 'offline'],
] as const)(
  'after a first refresh with the fault %s, a list without rows is %s',
  async (fault, expected) => {
    const app = await launchApp();
    app.services.server.fault = fault;
    const result = await renderDataHook(app, useMyFeed);
    expect(result.current.status).toBe('loading');

    await runAndSettle(() => refreshApp(app));

    expect(result.current.status).toBe(expected);
  },
);

test('after Clear cache the list says so', async () => {
  const app = await launchRefreshedApp(buildArticles(3));
  const result = await renderDataHook(app, useMyFeed);

  await runAndSettle(() => clearCache(app.runtime));

  expect(result.current.status).toBe('cleared');
});

test('offline, a filter without matches is empty rather than offline', async () => {
  const app = await launchRefreshedApp(buildArticles(400));
  setConnection(app, 'none');
  app.runtime.filters.activateTag('absent');

  expect((await renderDataHook(app, useMyFeed)).current.status).toBe('empty');
});

test('unread counts cover the unread articles of the last 24 hours', async () => {
  const read = buildArticle();
  const old = buildArticle({ publishedAt: getTimeMinutesAgo(25 * 60) });
  const app = await launchRefreshedApp([
    read,
    old,
    buildArticle(),
    buildArticle({ publisherId: 'khvylia' }),
  ]);
  const result = await renderDataHook(app, useUnreadCounts);

  await runAndSettle(() => app.runtime.readFlags.setRead(read, true));

  expect(Object.fromEntries(result.current)).toEqual({ obrii: 1, khvylia: 1 });
});

test('the match count of a draft ignores disabled publishers', async () => {
  const tags = ['kyiv'];
  const app = await launchRefreshedApp([
    buildArticle({ tags }),
    buildArticle({ tags, publisherId: 'vestnik' }),
    buildArticle(),
  ]);

  const result = await renderDataHook(app, () =>
    useFilterMatchCount(buildFilterDraft({ includeTags: tags })),
  );

  expect(result.current).toBe(1);
});
