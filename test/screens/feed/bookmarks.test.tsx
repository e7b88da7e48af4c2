import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/ui/tabRole';

import { buildArticle } from '../../fakes/builders';
import { createTestServices } from '../../fakes/createTestServices';
import { quitApp, renderApp } from '../renderApp';
import {
  createServicesWith,
  findCard,
  listCardTitles,
  pressButton,
  pressTab,
  runCardAction,
} from './support';

async function renderBookmarks(...titles: string[]) {
  await renderApp(createServicesWith(...titles.map((title) => buildArticle({ title }))));
  for (const title of titles) await runCardAction(title, 'Bookmark');
  await pressTab('Bookmarks');
  await waitFor(() => expect(listCardTitles()).toHaveLength(titles.length));
}

/** Restarts with one bookmark, whose stored article is read by `readArticle`. */
async function restartWithBookmarkRead(readArticle: () => Promise<never>) {
  const services = createServicesWith(buildArticle({ title: 'Budget' }));
  const runtime = await renderApp(services);
  await runCardAction('Budget', 'Bookmark');
  await screen.findByRole('button', { name: /bookmarked/ });
  await quitApp(runtime);
  const store = services.keyValueStore;
  const getMany = store.getMany.bind(store);
  const getManySpy = jest
    .spyOn(store, 'getMany')
    .mockImplementation((keys) =>
      keys.some((key) => key.includes('bookmark:')) ? readArticle() : getMany(keys),
    );
  await renderApp(services);
  return getManySpy;
}

test('a skeleton shows while the bookmarks are read', async () => {
  await restartWithBookmarkRead(() => new Promise(() => undefined));

  await pressTab('Bookmarks');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a failed read shows an error whose Retry lists the bookmarks', async () => {
  const getManySpy = await restartWithBookmarkRead(() => Promise.reject(new Error('I/O error')));
  await pressTab('Bookmarks');
  await screen.findByRole('heading', { name: "Couldn't open your bookmarks" });

  getManySpy.mockRestore();
  await pressButton('Retry');

  expect(await findCard('Budget')).toBeOnTheScreen();
});

test('the empty state leads to My feed', async () => {
  await renderApp(createTestServices());
  await pressTab('Bookmarks');
  await screen.findByRole('heading', { name: 'Save articles to read later' });

  await pressButton('Go to the feed');

  expect(screen.getByRole(TAB_ROLE, { name: 'My feed' })).toBeSelected();
});

test('the latest bookmark is first', async () => {
  await renderBookmarks('Budget', 'Metro');

  expect(listCardTitles()).toEqual(['Metro', 'Budget']);
});

test('the long-press sheet removes a bookmark', async () => {
  await renderBookmarks('Budget', 'Metro');

  await runCardAction('Metro', 'Remove bookmark');

  await waitFor(() => expect(listCardTitles()).toEqual(['Budget']));
});

test('an accessibility action removes a bookmark', async () => {
  await renderBookmarks('Budget', 'Metro');

  await fireEvent(await findCard('Metro'), 'accessibilityAction', {
    nativeEvent: { actionName: 'bookmark' },
  });

  await waitFor(() => expect(listCardTitles()).toEqual(['Budget']));
});

test('Undo restores a removed bookmark', async () => {
  await renderBookmarks('Budget');
  await runCardAction('Budget', 'Remove bookmark');

  await pressButton('Undo');

  expect(await findCard('Budget')).toBeOnTheScreen();
});
