import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { FilterDraft } from '@/domain/filters';

import { buildArticle, buildFilterDraft } from '../../fakes/builders';
import { renderApp } from '../renderApp';
import { createServicesWith, findCard, listCardTitles, pressButton } from './support';

async function renderFeed() {
  const runtime = await renderApp(
    createServicesWith(
      buildArticle({ title: 'Budget', tags: ['economy'] }),
      buildArticle({ title: 'Substation', tags: ['energy'] }),
    ),
  );
  await findCard('Budget');
  return runtime;
}

async function renderFeedWithFilter(overrides: Partial<FilterDraft>) {
  const runtime = await renderFeed();
  await act(async () => void runtime.filters.saveFilter(buildFilterDraft(overrides)));
}

test('switching a saved filter off shows the articles that it hid', async () => {
  await renderFeedWithFilter({ name: 'Money', includeTags: ['economy'] });
  await waitFor(() => expect(listCardTitles()).toEqual(['Budget']));

  await userEvent.press(screen.getByRole('checkbox', { name: 'Money', checked: true }));

  expect(await findCard('Substation')).toBeOnTheScreen();
});

test('a long press on a saved filter opens its editor', async () => {
  await renderFeedWithFilter({ name: 'Money' });

  await userEvent.longPress(screen.getByRole('checkbox', { name: 'Money' }));

  expect(await screen.findByDisplayValue('Money')).toBeOnTheScreen();
});

test('Edit filters opens an editor without a long press', async () => {
  await renderFeedWithFilter({ name: 'Money' });

  await pressButton('Edit filters');
  await pressButton('Money');

  expect(await screen.findByDisplayValue('Money')).toBeOnTheScreen();
});

test('a press on a pinned filter opens its editor', async () => {
  await renderFeedWithFilter({ name: 'Money', pinned: true });

  await pressButton('Money, pinned filter');

  expect(await screen.findByDisplayValue('Money')).toBeOnTheScreen();
});

test('Add filter opens an empty editor', async () => {
  await renderFeed();

  await pressButton('Add filter');

  expect(await screen.findByRole('heading', { name: 'New filter' })).toBeOnTheScreen();
});

test('a suggested tag narrows the feed', async () => {
  await renderFeed();

  await pressButton('Filter by tag Energy');

  await waitFor(() => expect(listCardTitles()).toEqual(['Substation']));
});

test('removing an active tag widens the feed again', async () => {
  await renderFeed();
  await pressButton('Filter by tag Energy');

  await pressButton('Remove tag Energy');

  expect(await findCard('Budget')).toBeOnTheScreen();
});

test('Clear filters refills an empty feed and keeps the filter', async () => {
  await renderFeedWithFilter({ name: 'Capital', includeTags: ['kyiv'] });
  await screen.findByRole('heading', { name: 'No news matches your filters' });

  await pressButton('Clear filters');

  expect(await findCard('Budget')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Capital' })).not.toBeChecked();
});

test('a pinned filter that empties the feed is named and can be unpinned', async () => {
  await renderFeedWithFilter({ name: 'Capital', includeTags: ['kyiv'], pinned: true });
  await screen.findByText('Pinned filters always apply: “Capital”.');

  await pressButton('Unpin');

  expect(await findCard('Budget')).toBeOnTheScreen();
});
