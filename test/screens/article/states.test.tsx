import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../formActions';
import { ARTICLE_ID, openArticle, pressCard, renderFeed, TITLE } from './support';

const PENDING_BODY = { bodyHtml: null, bodyStatus: 'pending', summary: 'The summary' } as const;
const READY_BODY = { bodyHtml: '<p>The full text</p>', bodyStatus: 'ready' } as const;
const UNAVAILABLE_BODY = { ...PENDING_BODY, bodyStatus: 'unavailable' } as const;

describe('a known article without its text', () => {
  test('shows a skeleton while the text loads', async () => {
    const { services } = await renderFeed(PENDING_BODY);
    services.server.fault = 'hang';

    await pressCard();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    await act(async () => services.server.releaseRequests());
  });

  test.each([
    ['Preparing the full text', PENDING_BODY],
    ['Only the summary is available', UNAVAILABLE_BODY],
    ['Only the summary is available', { ...PENDING_BODY, ...READY_BODY, bodyHtml: '<p> </p>' }],
  ])('shows the summary with "%s" for %j', async (expectedNotice, body) => {
    await openArticle(body);

    expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
    expect(screen.getByText('The summary')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open original' })).toBeOnTheScreen();
  });

  test.each([
    '# 1 in *five* __days__',
    '1. [x](https://outlet.test/) ![y](z) `code` ~~old~~',
    '> <b>A</b> &amp; \\* "B" -- (c) ... https://outlet.test/',
    '[note]: https://outlet.test/',
  ])('shows the summary %j literally', async (summary) => {
    await openArticle({ ...UNAVAILABLE_BODY, summary });

    expect(await screen.findByText(summary)).toBeOnTheScreen();
  });

  test('shows the summary offline', async () => {
    const { services } = await renderFeed(PENDING_BODY);
    await act(async () => services.networkMonitor.setConnection('none'));

    await pressCard();

    expect(await screen.findByText('Full text unavailable offline')).toBeOnTheScreen();
    expect(screen.getByText('The summary')).toBeOnTheScreen();
  });

  test('loads the text when the connection returns', async () => {
    const { services } = await renderFeed(PENDING_BODY);
    await act(async () => services.networkMonitor.setConnection('none'));
    services.server.updateArticle(ARTICLE_ID, READY_BODY);
    await pressCard();

    await act(async () => services.networkMonitor.setConnection('wifi'));

    expect(await screen.findByText('The full text')).toBeOnTheScreen();
  });

  test('loads the text on Retry after a server error', async () => {
    const { services } = await renderFeed(PENDING_BODY);
    services.server.fault = 500;
    await pressCard();
    await screen.findByText("Couldn't load the article");
    services.server.fault = null;
    services.server.updateArticle(ARTICLE_ID, READY_BODY);

    await pressButton('Retry');

    expect(await screen.findByText('The full text')).toBeOnTheScreen();
  });

  test('says so when the server has deleted it', async () => {
    const { services } = await renderFeed(PENDING_BODY);
    services.server.deleteArticle(ARTICLE_ID);

    await pressCard();

    expect(await screen.findByText('This article is no longer available')).toBeOnTheScreen();
  });
});

describe('an unknown article', () => {
  async function openUnknownArticle() {
    const { services } = await renderFeed();
    await act(async () => services.linkSource.emit('app://article/unknown'));
    await screen.findByRole('heading', { name: 'This article is no longer available' });
  }

  test('offers no actions on the article', async () => {
    await openUnknownArticle();

    expect(screen.queryByRole('button', { name: /Copy|Share|Bookmark/ })).toBeNull();
  });

  test('leads back to the news', async () => {
    await openUnknownArticle();

    await pressButton('Back to the news');

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });
});
