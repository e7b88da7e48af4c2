import { isArticleRead } from '@/storage/ReadFlags';

import { createTestServices } from '../../fakes/createTestServices';
import { FakeKeyValueStore } from '../../fakes/FakeKeyValueStore';
import sample from '../../samples/device-storage-v1.json';
import { getListIds, launchApp, openList, type TestApp } from '../support';

// The sample is what released apps have stored. If a test here fails, add a migration; never
// regenerate the sample.
function launchFromSample(): Promise<TestApp> {
  const services = createTestServices();
  services.networkMonitor.setConnection('none');
  return launchApp({ ...services, keyValueStore: new FakeKeyValueStore(Object.entries(sample)) });
}

test('opens the settings, history and queued feedback', async () => {
  const { runtime } = await launchFromSample();

  expect(runtime.settings.state.getState()).toMatchObject({ themeId: 'plum', onboarded: true });
  expect(runtime.history.state.getState().recentTags).toEqual(['kyiv']);
  expect(runtime.history.getReadingPosition('metro')).toBe(0.4);
  expect(runtime.feedback.state.getState().messages).toMatchObject([{ status: 'queued' }]);
});

test('lists the cached articles that pass the pinned filter', async () => {
  expect(getListIds(await openList(await launchFromSample()))).toEqual(['metro', 'grain']);
});

test('finds an article by a Cyrillic tag', async () => {
  const list = await openList(await launchFromSample(), { kind: 'search', tags: ['метро'] });

  expect(getListIds(list)).toEqual(['metro']);
});

test('opens a cached body, the sources and the sync cursor', async () => {
  const { runtime } = await launchFromSample();

  expect(await runtime.articles.readArticle('grain')).toMatchObject({ bodyHtml: '<p>Зерно</p>' });
  expect(runtime.catalog.state.getState().dictionary.resolveTag('Київ')).toBe('kyiv');
  expect(runtime.cache.getSyncState().cursor).toBe('2027-01-11T10:00:00.002Z');
});

test('opens the bookmark and its read flag', async () => {
  const { runtime } = await launchFromSample();

  const articles = await runtime.bookmarks.listArticles();
  await runtime.readFlags.loadFlags(articles);

  expect(articles).toMatchObject([{ id: 'metro', bodyHtml: '<p>Метро</p>' }]);
  expect(isArticleRead(runtime.readFlags.state.getState(), articles[0]!)).toBe(true);
});
