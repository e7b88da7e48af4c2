import { clearCache } from '@/bootstrap/runtimeActions';
import { toCard } from '@/domain/article';

import { buildArticle, buildArticles, getTimeMinutesAgo } from '../../fakes/builders';
import {
  flushPromises,
  getIds,
  launchApp,
  launchRefreshedApp,
  refreshApp,
  setConnection,
} from '../support';

test('keeps its text after Clear cache and a restart', async () => {
  const article = buildArticle();
  const app = await launchRefreshedApp([article]);
  await app.runtime.articles.addBookmark(article);

  await clearCache(app.runtime);

  const { runtime } = await launchApp(app.services);
  expect(await runtime.articles.readArticle(article.id)).toMatchObject({
    bodyHtml: article.bodyHtml,
  });
});

test('opening it after Clear cache leaves the cache empty', async () => {
  const article = buildArticle();
  const app = await launchRefreshedApp([article]);
  await app.runtime.articles.addBookmark(article);
  await clearCache(app.runtime);

  await app.runtime.downloader.downloadArticles([article.id]);

  expect(app.runtime.cache.getByteCount()).toBe(0);
});

test('undo restores the position and the text, without the cache', async () => {
  const articles = buildArticles(3, (index) => ({ id: `saved-${index}` }));
  const { runtime } = await launchRefreshedApp(articles);
  for (const article of articles) await runtime.articles.addBookmark(article);
  await clearCache(runtime);
  const expected = await runtime.bookmarks.listArticles();
  const removed = await runtime.bookmarks.remove('saved-1');

  await runtime.articles.restoreBookmark(removed!);

  expect(await runtime.bookmarks.listArticles()).toEqual(expected);
});

test('a double tap adds one bookmark', async () => {
  const article = buildArticle();
  const { runtime } = await launchRefreshedApp([article]);

  await Promise.all([runtime.articles.addBookmark(article), runtime.articles.addBookmark(article)]);

  expect(getIds(await runtime.bookmarks.listArticles())).toEqual([article.id]);
});

test('a refresh fetches the missing body of a bookmark outside the last 24 hours', async () => {
  const { bodyHtml, bodyStatus, ...card } = buildArticle({
    publishedAt: getTimeMinutesAgo(90_000),
  });
  const app = await launchRefreshedApp([...buildArticles(400), { ...card, bodyHtml, bodyStatus }]);
  setConnection(app, 'none');
  await app.runtime.articles.addBookmark(card);
  setConnection(app, 'wifi');

  await refreshApp(app);

  expect(await app.runtime.bookmarks.getArticle(card.id)).toMatchObject({ bodyHtml });
});

test('stays when the server deletes the article', async () => {
  const article = buildArticle({ bodyHtml: null, bodyStatus: 'pending' });
  const app = await launchRefreshedApp([article]);
  await app.runtime.articles.addBookmark(article);
  app.services.server.deleteArticle(article.id);

  await refreshApp(app);

  expect(getIds(await app.runtime.bookmarks.listArticles())).toEqual([article.id]);
});

test('a card whose body is not cached gets it at once, before the signal is lost', async () => {
  const app = await launchApp();
  const article = buildArticle();
  app.services.server.publish(article);

  await app.runtime.articles.addBookmark(toCard(article));
  await flushPromises();

  expect(await app.runtime.bookmarks.getArticle(article.id)).toMatchObject({
    bodyHtml: article.bodyHtml,
  });
});

test('a card whose text could not be cleaned does not stay pending', async () => {
  const app = await launchApp();
  app.services.server.publish(buildArticle({ bodyHtml: null, bodyStatus: 'unavailable' }));
  const card = toCard(app.services.server.listArticles()[0]!);
  await app.runtime.articles.addBookmark(card);

  await refreshApp(app);

  expect(await app.runtime.articles.readArticle(card.id)).toMatchObject({
    bodyStatus: 'unavailable',
  });
});
