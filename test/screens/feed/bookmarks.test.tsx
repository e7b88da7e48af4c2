import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildArticle } from '../../fakes/builders';
import { createTestServices } from '../../fakes/createTestServices';
import { renderApp } from '../renderApp';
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

test('the empty state leads to My feed', async () => {
  await renderApp(createTestServices());
  await pressTab('Bookmarks');
  await screen.findByRole('heading', { name: 'Save articles to read later' });

  await pressButton('Go to the feed');

  expect(screen.getByRole('tab', { name: 'My feed' })).toBeSelected();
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
