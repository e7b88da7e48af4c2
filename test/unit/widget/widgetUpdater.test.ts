import type { Article } from '@/api/generated/hortai.schemas';
import { clearCache } from '@/bootstrap/runtimeActions';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { THEMES } from '@/theme/themes';

import {
  buildArticle,
  buildArticles,
  buildFilterDraft,
  buildImageFields,
  buildSources,
  buildSponsor,
  getTimeMinutesAgo,
  TEST_NOW_MS,
} from '../../fakes/builders';
import { flushPromises, getListIds, listCachedIds, openList, refreshApp } from '../support';
import { getSnapshot, launchAppWithWidget, listHeadlineIds, type WidgetTestApp } from './support';

const sportArticle = buildArticle({ id: 'sport', rubricId: 'sport', publisherId: 'khvylia' });
const societyArticle = buildArticle({ id: 'society', publishedAt: getTimeMinutesAgo(10) });

async function launchRefreshedApp(
  articles: Article[] = [sportArticle, societyArticle],
): Promise<WidgetTestApp> {
  const app = await launchAppWithWidget();
  app.services.server.publish(...articles);
  await refreshApp(app);
  return app;
}

function failWrites({ services }: WidgetTestApp): void {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  services.widgetBridge.beforeWrite = () => Promise.reject(new Error('The disk is full.'));
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('the snapshot', () => {
  it('lists the first five articles of My feed, without sponsors', async () => {
    const app = await launchAppWithWidget();
    app.services.server.sources = buildSources({ sponsors: [buildSponsor()] });
    app.services.server.publish(...buildArticles(30));

    await refreshApp(app);

    expect(listHeadlineIds(app)).toEqual(getListIds(await openList(app)).slice(0, 5));
  });

  it('gives a headline its title, publisher and link', async () => {
    const app = await launchRefreshedApp([societyArticle]);

    const publisher = app.services.server.sources.publishers.find(({ id }) => id === 'obrii');
    expect(getSnapshot(app).headlines).toMatchObject([
      { title: 'Title of society', publisherName: publisher?.name, url: 'app://article/society' },
    ]);
  });

  it.each([
    ['en', 'Updated 09:41', 'Updated 11 Jan, 09:41'],
    ['uk', 'Оновлено 09:41', 'Оновлено 11 січ., 09:41'],
    ['ru', 'Обновлено 09:41', 'Обновлено 11 янв., 09:41'],
  ] as const)('has an absolute update time in %s', async (language, sameDayText, otherDayText) => {
    const app = await launchAppWithWidget();
    const timestamp = new Date(2027, 0, 11, 9, 41).getTime();
    app.services.clock.nowMs = timestamp;
    app.runtime.settings.update({ language });

    await refreshApp(app);

    expect(getSnapshot(app).updatedAt).toEqual({ timestamp, sameDayText, otherDayText });
  });

  it('has the time of a refresh that ends while its articles are being read', async () => {
    const app = await launchAppWithWidget();
    const { queries, refresher, widgetUpdater } = app.runtime;
    app.services.server.publish(societyArticle);
    jest.spyOn(queries, 'listMyFeedCards').mockImplementationOnce(async (limit) => {
      await refresher.refresh('automatic');
      return queries.listMyFeedCards(limit);
    });

    await widgetUpdater.update();

    expect(app.services.widgetBridge.snapshots[0]?.updatedAt?.timestamp).toBe(TEST_NOW_MS);
  });

  it('has the saved thumbnail of an article', async () => {
    const app = await launchRefreshedApp([buildArticle(buildImageFields('photo'))]);

    expect(getSnapshot(app).headlines[0]?.thumbnailUri).toMatch(/^file:.*photo/);
  });

  it('has its thumbnails while larger images are still downloading', async () => {
    const app = await launchAppWithWidget();
    const { fileStore, server } = app.services;
    const downloadFile = fileStore.downloadFile.bind(fileStore);
    fileStore.downloadFile = (url, name) =>
      url.endsWith('width=720') ? new Promise(() => undefined) : downloadFile(url, name);
    server.publish(...[...'abcdefgh'].map((mediaId) => buildArticle(buildImageFields(mediaId))));

    await app.runtime.refresher.refresh('silent');
    await flushPromises();

    expect(getSnapshot(app).headlines.filter(({ thumbnailUri }) => thumbnailUri)).toHaveLength(5);
    await app.runtime.imageDownloader.cancel();
  });

  it('has no thumbnail while images are turned off', async () => {
    const app = await launchRefreshedApp([buildArticle(buildImageFields('photo'))]);

    app.runtime.settings.update({ showImages: false });
    await flushPromises();

    expect(getSnapshot(app).headlines[0]).not.toHaveProperty('thumbnailUri');
  });

  it('holds neither null nor undefined, which a property list cannot store', async () => {
    const app = await launchRefreshedApp();
    await clearCache(app.runtime);
    await flushPromises();

    const { snapshots } = app.services.widgetBridge;

    const json = JSON.stringify(snapshots, (_key, value) => value ?? 'MISSING');
    expect(json).not.toContain('MISSING');
  });
});

describe('the snapshot is rewritten', () => {
  it('after a refresh that finds nothing new, with the new time', async () => {
    const app = await launchRefreshedApp();
    app.services.clock.nowMs += 15 * MINUTE_MS;

    await refreshApp(app);

    expect(getSnapshot(app).updatedAt?.timestamp).toBe(TEST_NOW_MS + 15 * MINUTE_MS);
  });

  it('when a rubric is turned off', async () => {
    const app = await launchRefreshedApp();

    app.runtime.settings.setRubricEnabled('sport', false);
    await flushPromises();

    expect(listHeadlineIds(app)).toEqual(['society']);
  });

  it('when a publisher is turned off', async () => {
    const app = await launchRefreshedApp();

    app.runtime.settings.setPublisherEnabled('obrii', false);
    await flushPromises();

    expect(listHeadlineIds(app)).toEqual(['sport']);
  });

  it('when a filter is saved', async () => {
    const app = await launchRefreshedApp();

    app.runtime.filters.saveFilter(buildFilterDraft({ includeTags: [], rubricIds: ['sport'] }));
    await flushPromises();

    expect(listHeadlineIds(app)).toEqual(['sport']);
  });

  it('with an explanation when nothing matches the filters', async () => {
    const app = await launchRefreshedApp();

    app.runtime.filters.activateTag('energy');
    await flushPromises();

    expect(getSnapshot(app)).toMatchObject({
      headlines: [],
      emptyText: 'No news matches your filters',
    });
  });

  it('when the theme changes', async () => {
    const app = await launchRefreshedApp();

    app.runtime.settings.selectTheme('ocean');
    await flushPromises();

    expect(getSnapshot(app).colors.background).toBe(THEMES.ocean.colors.surface);
  });

  it('when the season changes the theme', async () => {
    const app = await launchRefreshedApp();
    app.runtime.settings.update({ seasonAuto: true });
    app.runtime.settings.setSeasonTheme('spring', 'plum');
    await flushPromises();
    app.services.clock.nowMs += 90 * DAY_MS;

    app.runtime.settings.updateSeason();
    await flushPromises();

    expect(getSnapshot(app).colors.background).toBe(THEMES.plum.colors.surface);
  });

  it('when the language changes', async () => {
    const app = await launchRefreshedApp();

    app.runtime.settings.update({ language: 'uk' });
    await flushPromises();

    expect(getSnapshot(app).appName).toBe('Гортай');
  });

  it('without headlines or a time by Clear cache', async () => {
    const app = await launchRefreshedApp();

    await clearCache(app.runtime);
    await flushPromises();

    expect(getSnapshot(app)).toMatchObject({
      headlines: [],
      emptyText: 'Open the app to load news',
    });
    expect(getSnapshot(app)).not.toHaveProperty('updatedAt');
  });
});

describe('the widget is not reloaded', () => {
  it('by a setting that it does not display', async () => {
    const app = await launchRefreshedApp();
    app.services.widgetBridge.snapshots.length = 0;

    app.runtime.settings.update({ fontSize: 22 });
    await flushPromises();

    expect(app.services.widgetBridge.snapshots).toEqual([]);
  });

  it('by a failed refresh, which must not advance the update time', async () => {
    const app = await launchRefreshedApp();
    app.services.widgetBridge.snapshots.length = 0;
    app.services.clock.nowMs += 15 * MINUTE_MS;
    app.services.server.fault = 500;

    await refreshApp(app);

    expect(app.services.widgetBridge.snapshots).toEqual([]);
  });

  it('with the same snapshot after a restart', async () => {
    const { services } = await launchRefreshedApp();
    services.widgetBridge.snapshots.length = 0;
    const restartedApp = await launchAppWithWidget(services);

    await restartedApp.runtime.widgetUpdater.update();

    expect(services.widgetBridge.snapshots).toEqual([]);
  });
});

describe('writes', () => {
  it('end with the last change when an earlier write is slow', async () => {
    const app = await launchRefreshedApp();
    const { widgetBridge } = app.services;
    let finishSlowWrite = (): void => undefined;
    widgetBridge.beforeWrite = () => new Promise((resolve) => (finishSlowWrite = resolve));
    app.runtime.settings.selectTheme('ocean');
    await flushPromises();
    widgetBridge.beforeWrite = async () => undefined;

    app.runtime.settings.selectTheme('plum');
    await flushPromises();
    finishSlowWrite();
    await flushPromises();

    expect(getSnapshot(app).colors.background).toBe(THEMES.plum.colors.surface);
  });

  it('never fail a refresh', async () => {
    const app = await launchAppWithWidget();
    app.services.server.publish(societyArticle);
    failWrites(app);

    const outcome = await app.runtime.refresher.refresh('manual');
    await flushPromises();

    expect(outcome).toBe('succeeded');
    expect(app.events).toEqual([]);
  });

  it('are repeated after a failure', async () => {
    const app = await launchAppWithWidget();
    app.services.server.publish(societyArticle);
    failWrites(app);
    await refreshApp(app);
    app.services.widgetBridge.beforeWrite = async () => undefined;

    await app.runtime.widgetUpdater.update();

    expect(listHeadlineIds(app)).toEqual(['society']);
  });
});

describe('eviction', () => {
  function evictEverything({ runtime }: WidgetTestApp): Promise<unknown> {
    return runtime.cache.evict({
      excessBytes: Infinity,
      expiresBefore: null,
      protectedIds: runtime.evictionGuard.ids,
    });
  }

  it("keeps the snapshot's articles", async () => {
    const app = await launchRefreshedApp(buildArticles(8));
    const headlineIds = listHeadlineIds(app);

    await evictEverything(app);

    expect(await listCachedIds(app)).toEqual(headlineIds);
  });

  it("keeps the snapshot's articles after a restart", async () => {
    const app = await launchRefreshedApp(buildArticles(8));
    const headlineIds = listHeadlineIds(app);
    const restartedApp = await launchAppWithWidget(app.services);

    await evictEverything(restartedApp);

    expect(await listCachedIds(restartedApp)).toEqual(headlineIds);
  });

  it('keeps the articles that the widget still displays after a failed write', async () => {
    const app = await launchRefreshedApp();
    failWrites(app);
    app.runtime.settings.setRubricEnabled('sport', false);
    await flushPromises();

    await evictEverything(app);

    expect(await listCachedIds(app)).toEqual(['sport', 'society']);
  });

  it('removes an article that has left the snapshot', async () => {
    const app = await launchRefreshedApp();
    app.runtime.settings.setRubricEnabled('sport', false);
    await flushPromises();

    await evictEverything(app);

    expect(await listCachedIds(app)).toEqual(['society']);
  });
});
