import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';

import { ArticleCardView } from '@/components/feed/ArticleCardView';
import { MINUTE_MS } from '@/domain/time';

import {
  buildArticle,
  buildArticles,
  buildImageFields,
  buildPublisher,
  buildSources,
  buildSponsor,
  getTimeMinutesAgo,
} from '../../fakes/builders';
import { renderApp } from '../renderApp';
import { createServicesWith, findCard, resumeApp, runCardAction } from './support';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));
// The real component, wrapped to count its renders.
jest.mock('@/components/feed/ArticleCardView', () => {
  const actual = jest.requireActual('@/components/feed/ArticleCardView');
  return { ...actual, ArticleCardView: jest.fn(actual.ArticleCardView) };
});

/** Card images are decorative, so they have neither a role nor a label. */
function listImages() {
  return screen.container.queryAll(({ type }) => type.includes('ExpoImage'));
}

function buildIllustratedArticle() {
  return buildArticle({ title: 'Budget', summary: 'It grew', ...buildImageFields('chart') });
}

describe('content', () => {
  test('is announced as title, publisher, age and read state', async () => {
    await renderApp(
      createServicesWith(buildArticle({ title: 'Budget', publishedAt: getTimeMinutesAgo(4) })),
    );

    expect(await findCard('Budget')).toHaveAccessibleName(
      'Budget, Перший обрій, 4 minutes ago, unread',
    );
  });

  test('has an age that advances with the clock', async () => {
    const services = createServicesWith(buildArticle({ publishedAt: getTimeMinutesAgo(4) }));
    await renderApp(services);
    await screen.findByText('· 4 min');

    services.clock.nowMs += MINUTE_MS;
    await resumeApp(services);

    expect(screen.getByText('· 5 min')).toBeOnTheScreen();
  });

  test('includes the summary when the card is expanded', async () => {
    await renderApp(createServicesWith(buildIllustratedArticle()));

    expect(within(await findCard('Budget')).getByText('It grew')).toBeOnTheScreen();
  });

  test('has a thumbnail and no summary when expanded cards are off', async () => {
    await renderApp(createServicesWith(buildIllustratedArticle()), { expandedMode: 'never' });

    expect(within(await findCard('Budget')).queryByText('It grew')).toBeNull();
    expect(listImages()).toHaveLength(1);
  });

  test('has no thumbnail at compact density', async () => {
    const services = createServicesWith(buildIllustratedArticle());

    await renderApp(services, { expandedMode: 'never', cardDensity: 'compact' });

    await findCard('Budget');
    expect(listImages()).toHaveLength(0);
  });

  test('has neither an image nor a logo when images are off', async () => {
    const services = createServicesWith(buildIllustratedArticle());
    const logoUrl = buildImageFields('logo').thumbnailUrl;
    services.server.sources = buildSources({ publishers: [buildPublisher({ logoUrl })] });

    await renderApp(services, { showImages: false });

    await screen.findByText('Перший обрій');
    expect(listImages()).toHaveLength(0);
  });

  test('drops an image that fails to load', async () => {
    await renderApp(createServicesWith(buildIllustratedArticle()));
    await findCard('Budget');

    for (const image of listImages()) await fireEvent(image, 'error', { nativeEvent: {} });

    expect(listImages()).toHaveLength(0);
  });
});

describe('actions', () => {
  test('a press opens the article', async () => {
    await renderApp(createServicesWith(buildArticle({ title: 'Budget' })));

    await userEvent.press(await findCard('Budget'));

    expect(await screen.findByRole('heading', { name: 'Budget' })).toBeOnTheScreen();
  });

  test('Bookmark marks the card', async () => {
    await renderApp(createServicesWith(buildArticle({ title: 'Budget' })));

    await runCardAction('Budget', 'Bookmark');

    expect(await screen.findByRole('button', { name: /bookmarked/ })).toBeOnTheScreen();
  });

  test('Share hands the title and link to the share sheet', async () => {
    const link = 'https://outlet.test/budget';
    const services = createServicesWith(buildArticle({ title: 'Budget', link }));
    await renderApp(services);

    await runCardAction('Budget', 'Share');

    expect(services.shareSheet.sharedLinks).toEqual([{ title: 'Budget', link }]);
  });

  test('Mark unread reverses Mark read', async () => {
    await renderApp(createServicesWith(buildArticle({ title: 'Budget' })));
    await runCardAction('Budget', 'Mark read');

    await runCardAction('Budget', 'Mark unread');

    expect(await findCard('Budget')).toHaveAccessibleName(/, unread$/);
  });

  test('are offered to screen readers without a long press', async () => {
    await renderApp(createServicesWith(buildArticle({ title: 'Budget' })));

    expect(await findCard('Budget')).toHaveProp('accessibilityActions', [
      { name: 'bookmark', label: 'Bookmark' },
      { name: 'share', label: 'Share' },
      { name: 'read', label: 'Mark read' },
    ]);
  });

  test('marking one article read re-renders its card and no other', async () => {
    const articles = buildArticles(6, (index) => ({ title: `Story ${index}` }));
    await renderApp(createServicesWith(...articles));
    const card = await findCard('Story 2');
    await screen.findByText('No older news');
    jest.mocked(ArticleCardView).mockClear();

    await fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'read' } });

    await waitFor(() => expect(card).toHaveAccessibleName(/, read$/));
    const renderedTitles = jest.mocked(ArticleCardView).mock.calls.map(([{ title }]) => title);
    expect(renderedTitles).toEqual(['Story 2']);
  });
});

test('a sponsor card is labelled and opens its link', async () => {
  const services = createServicesWith(...buildArticles(11));
  services.server.sources = buildSources({ sponsors: [buildSponsor()] });
  await renderApp(services);

  await userEvent.press(await screen.findByRole('link', { name: /^Sponsored, .*Winter books/ }));

  expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(
    'https://sponsor.test/',
    expect.anything(),
  );
});
