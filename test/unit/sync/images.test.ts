import type { Settings } from '@/domain/settings';

import {
  API_URL,
  buildArticle,
  buildImageFields,
  buildPublisher,
  buildSources,
} from '../../fakes/builders';
import { flushPromises, launchApp, refreshApp, setConnection, type TestApp } from '../support';

const LOGO_URL = `${API_URL}/v1/media/logo?width=120`;
const BODY_IMAGE_URL = `${API_URL}/v1/media/figure?width=720&v=1`;
const article = buildArticle({
  ...buildImageFields('lead'),
  bodyHtml: `<figure><img alt="" src="${BODY_IMAGE_URL.replace('&', '&amp;')}"></figure>`,
});

async function prepareApp(
  settings: Partial<Settings>,
  connection: 'wifi' | 'cellular',
): Promise<TestApp> {
  const app = await launchApp();
  app.runtime.settings.update(settings);
  setConnection(app, connection);
  app.services.server.sources = buildSources({
    publishers: [buildPublisher({ logoUrl: LOGO_URL })],
  });
  app.services.server.publish(article);
  return app;
}

test('saves thumbnails, logos, lead images and body images, in that order', async () => {
  const app = await prepareApp({}, 'wifi');

  await refreshApp(app);

  expect(app.services.fileStore.requestedUrls).toEqual([
    article.thumbnailUrl,
    LOGO_URL,
    article.imageUrl,
    BODY_IMAGE_URL,
  ]);
});

test.each<[Partial<Settings>, 'wifi' | 'cellular', number]>([
  [{ imageSaving: 'wifi' }, 'cellular', 0],
  [{ imageSaving: 'always' }, 'cellular', 4],
  [{ imageSaving: 'never' }, 'wifi', 0],
  [{ imageSaving: 'always', showImages: false }, 'wifi', 0],
  [{ disabledRubricIds: ['society'] }, 'wifi', 1],
])('with %j on %s requests %d images', async (settings, connection, expectedCount) => {
  const app = await prepareApp(settings, connection);

  await refreshApp(app);

  expect(app.services.fileStore.requestedUrls).toHaveLength(expectedCount);
});

test('after a restart requests only the image that failed', async () => {
  const app = await prepareApp({}, 'wifi');
  const { fileStore } = app.services;
  fileStore.failingUrls.add(LOGO_URL);
  await refreshApp(app);
  fileStore.requestedUrls.length = 0;

  await refreshApp(await launchApp(app.services));

  expect(fileStore.requestedUrls).toEqual([LOGO_URL]);
});

test.each([
  [true, 3],
  [false, 0],
])(
  'with showImages %s a bookmark saves %d images on a cellular connection',
  async (showImages, expectedCount) => {
    const app = await prepareApp({ showImages }, 'cellular');
    await refreshApp(app);

    await app.runtime.articles.addBookmark(article);
    await flushPromises();

    expect(app.services.fileStore.files.size).toBe(expectedCount);
  },
);

test('two passes that need one image download it once', async () => {
  const { runtime, services } = await launchApp();
  const { signal } = new AbortController();

  await Promise.all([1, 2].map(() => runtime.savedImages.save(LOGO_URL, signal)));

  expect(services.fileStore.requestedUrls).toEqual([LOGO_URL]);
});
