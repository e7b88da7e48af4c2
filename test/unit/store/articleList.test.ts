import { buildArticles } from '../../fakes/builders';
import { getIds, getListIds, launchRefreshedApp, openList, scrollToEnd } from '../support';

test('scrolls through the cache and then the server without gaps or repeats', async () => {
  const articles = buildArticles(400);
  const list = await openList(await launchRefreshedApp(articles));

  await scrollToEnd(list);

  expect(getListIds(list)).toEqual(getIds(articles));
});
