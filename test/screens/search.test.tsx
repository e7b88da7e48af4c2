import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { TAB_ROLE } from '@/components/ui/tabRole';

import { buildArticle, buildSources, getTimeMinutesAgo } from '../fakes/builders';
import { createTestServices } from '../fakes/createTestServices';
import { pressButton, pressControl } from './formActions';
import { renderApp } from './renderApp';

async function openSearch(services = createTestServices()) {
  services.server.publish(
    buildArticle({ title: 'News: exports', tags: ['economy'], publishedAt: getTimeMinutesAgo(30) }),
    buildArticle({ title: 'News: clinic', tags: ['health'], publishedAt: getTimeMinutesAgo(20) }),
    buildArticle({
      title: 'News: loans',
      tags: ['economy', 'kyiv'],
      publishedAt: getTimeMinutesAgo(10),
    }),
  );
  const runtime = await renderApp(services);
  await screen.findByText('News: loans');
  await pressControl(TAB_ROLE, 'Search');
  return { services, runtime };
}

async function typeText(text: string) {
  await fireEvent.changeText(screen.getByRole('searchbox'), text);
}

async function searchTag(text: string) {
  await typeText(text);
  await fireEvent(screen.getByRole('searchbox'), 'submitEditing');
}

async function listTitles() {
  return (await screen.findAllByText(/^News: /)).map(({ children }) => children[0]);
}

function listButtonNames(testId: string) {
  return within(screen.getByTestId(testId))
    .getAllByRole('button')
    .map(({ props }) => props.accessibilityLabel);
}

describe('before a search', () => {
  test('lists the frequent tags in order', async () => {
    await openSearch();

    expect(listButtonNames('frequent-tags')).toEqual(['Energy', 'Kyiv', 'Economy']);
  });

  test('searches for a frequent tag', async () => {
    await openSearch();

    await pressButton('Kyiv');

    expect(await listTitles()).toEqual(['News: loans']);
  });

  test('explains the field when there are no tags to offer', async () => {
    const services = createTestServices();
    services.server.sources = buildSources({ frequentTags: [] });

    await openSearch(services);

    expect(screen.getByRole('heading', { name: 'Search by tag' })).toBeOnTheScreen();
  });

  test('lists the recent tags, latest first', async () => {
    await openSearch();
    await searchTag('health');
    await searchTag('kyiv');

    await pressButton('Remove tag Health');
    await pressButton('Remove tag Kyiv');

    expect(listButtonNames('recent-tags')).toEqual(['Clear recent tags', 'Kyiv', 'Health']);
  });

  test('clears the recent tags', async () => {
    const { runtime } = await openSearch();
    await act(async () => runtime.history.addRecentTag('health'));

    await pressButton('Clear recent tags');

    expect(screen.queryByText('Recent tags')).toBeNull();
  });
});

describe('results', () => {
  test.each(['economy', 'ЕКОНОМІКА', ' экономика '])(
    '%j finds the tag, newest first',
    async (text) => {
      await openSearch();

      await searchTag(text);

      expect(await listTitles()).toEqual(['News: loans', 'News: exports']);
    },
  );

  test('completes a tag from its first letters', async () => {
    await openSearch();
    await typeText("здоров'");

    await pressButton('Add tag Health');

    expect(await listTitles()).toEqual(['News: clinic']);
  });

  test('matches any of several tags', async () => {
    await openSearch();
    await searchTag('kyiv');

    await searchTag('health');

    expect(await listTitles()).toEqual(['News: loans', 'News: clinic']);
  });

  test('leave out a publisher that is switched off', async () => {
    const services = createTestServices();
    services.server.publish(
      buildArticle({ title: 'News: hidden', tags: ['health'], publisherId: 'khvylia' }),
    );
    const { runtime } = await openSearch(services);
    await act(async () => runtime.settings.setPublisherEnabled('khvylia', false));

    await searchTag('health');

    expect(await listTitles()).toEqual(['News: clinic']);
  });

  test('dismisses the keyboard', async () => {
    await openSearch();
    await typeText('eco');
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton('Add tag Economy');

    expect(dismiss).toHaveBeenCalled();
  });

  test('refuses more tags than a filter can hold', async () => {
    await openSearch();
    for (let index = 1; index <= 10; index += 1) await searchTag(`tag ${index}`);

    await searchTag('tag 11');

    expect(screen.getByText('A search can have at most 10 tags')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Remove tag/ })).toHaveLength(10);
  });

  test('offers a new search when nothing is found', async () => {
    await openSearch();
    await searchTag('meteorites');
    await screen.findByRole('heading', { name: 'Nothing found' });

    await pressButton('New search');

    expect(screen.getByText('In the news now')).toBeOnTheScreen();
  });

  test('come from the cache, with a notice, when offline', async () => {
    const { services } = await openSearch();
    await act(async () => services.networkMonitor.setConnection('none'));

    await searchTag('health');

    expect(await listTitles()).toEqual(['News: clinic']);
    expect(screen.getByText('Offline — showing saved news')).toBeOnTheScreen();
  });

  test('a server error does not read as "Nothing found"', async () => {
    const { services } = await openSearch();
    services.server.fault = 500;

    await searchTag('meteorites');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('Nothing found')).toBeNull();
  });
});

describe('My feed', () => {
  test('Save as feed filter opens the editor with the tags', async () => {
    await openSearch();
    await searchTag('economy');

    await pressButton('Save as feed filter');

    await screen.findByRole('switch', { name: 'Pinned' });
    expect(screen.getByRole('button', { name: 'Remove tag Economy' })).toBeOnTheScreen();
  });

  test('Show in feed narrows the feed to the tag', async () => {
    await openSearch();
    await searchTag('health');

    await pressButton('Show in feed');

    expect(screen.getByRole(TAB_ROLE, { name: 'My feed' })).toBeSelected();
    expect(await listTitles()).toEqual(['News: clinic']);
  });

  test('Show in feed is not offered for several tags', async () => {
    await openSearch();
    await searchTag('health');

    await searchTag('economy');

    expect(screen.queryByRole('button', { name: 'Show in feed' })).toBeNull();
  });

  test('Show in feed replaces the active tags and saves no filter', async () => {
    const { runtime } = await openSearch();
    await act(async () => runtime.filters.activateTag('kyiv'));
    await searchTag('health');

    await pressButton('Show in feed');

    expect(runtime.filters.state.getState()).toMatchObject({ activeTags: ['health'], filters: [] });
  });
});

describe('a tag on an article', () => {
  async function pressArticleTag(label: string) {
    await userEvent.press(await screen.findByText('News: loans'));
    await pressButton(label);
  }

  test('replaces the current search', async () => {
    await openSearch();
    await searchTag('economy');

    await pressArticleTag('Kyiv');

    expect(await listTitles()).toEqual(['News: loans']);
  });

  test('replaces the search again when it is the same tag as before', async () => {
    await openSearch();
    await searchTag('economy');
    await pressArticleTag('Kyiv');
    await searchTag('health');

    await pressArticleTag('Kyiv');

    expect(await listTitles()).toEqual(['News: loans']);
  });
});
