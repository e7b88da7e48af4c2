import { useArticle } from '@/hooks/useArticle';
import { isArticleRead } from '@/storage/ReadFlags';

import { buildArticle } from '../../fakes/builders';
import { launchApp, launchRefreshedApp, openList, setConnection } from '../../unit/support';
import { renderDataHook, runAndSettle } from './renderDataHook';

const article = buildArticle({ id: 'story' });

test.each([
  ['ready', {}, 'none'],
  ['pending', { bodyHtml: null, bodyStatus: 'pending' }, 'wifi'],
  ['offline', { bodyHtml: null, bodyStatus: 'pending' }, 'none'],
  ['unavailable', { bodyHtml: null, bodyStatus: 'unavailable' }, 'none'],
] as const)('a cached article with the body state %s', async (expected, overrides, connection) => {
  const app = await launchRefreshedApp([{ ...article, ...overrides }]);
  setConnection(app, connection);

  const result = await renderDataHook(app, () => useArticle('story'));

  expect(result.current).toMatchObject({ card: { id: 'story' }, body: { status: expected } });
});

test.each([
  ['missing', null],
  ['failed', 500],
  ['offline', 'unreachable'],
] as const)('an unknown id with the body state %s', async (expected, fault) => {
  const app = await launchApp();
  app.services.server.fault = fault;

  const result = await renderDataHook(app, () => useArticle('story'));

  expect(result.current).toMatchObject({ card: null, body: { status: expected } });
});

test('fetches an unknown id on reconnection', async () => {
  const app = await launchApp();
  app.services.server.publish(article);
  setConnection(app, 'none');
  const result = await renderDataHook(app, () => useArticle('story'));

  await runAndSettle(() => setConnection(app, 'wifi'));
  await runAndSettle(() => undefined);

  expect(result.current.body).toEqual({ status: 'ready', html: article.bodyHtml });
});

test('shows a correction that revalidation finds', async () => {
  const app = await launchRefreshedApp([article]);
  app.services.server.updateArticle('story', { title: 'Corrected' });

  const result = await renderDataHook(app, () => useArticle('story'));

  expect(result.current.card?.title).toBe('Corrected');
});

test('keeps showing a cached article that the server has deleted', async () => {
  const app = await launchRefreshedApp([article]);
  app.services.server.deleteArticle('story');

  const result = await renderDataHook(app, () => useArticle('story'));

  expect(result.current.body.status).toBe('ready');
});

test('offline, shows the card of a list when the body is damaged', async () => {
  const app = await launchRefreshedApp([article]);
  await openList(app);
  app.services.keyValueStore.putValue('a:story', '{');
  setConnection(app, 'none');

  const result = await renderDataHook(app, () => useArticle('story'));

  expect(result.current).toMatchObject({ card: { id: 'story' }, body: { status: 'offline' } });
});

test('marks the article read', async () => {
  const app = await launchRefreshedApp([article]);

  await renderDataHook(app, () => useArticle('story'));

  expect(isArticleRead(app.runtime.readFlags.state.getState(), article)).toBe(true);
});

test('protects the article from eviction', async () => {
  const app = await launchRefreshedApp([article]);

  await renderDataHook(app, () => useArticle('story'));

  expect([...app.runtime.evictionGuard.ids]).toEqual(['story']);
});
