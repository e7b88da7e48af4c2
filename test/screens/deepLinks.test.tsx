import { act, screen, userEvent } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';

import { TAB_ROLE } from '@/components/ui/tabRole';
import * as ArticleViewModule from '@/components/article/ArticleView';

import { buildArticle } from '../fakes/builders';
import type { TestServices } from '../fakes/createTestServices';
import { createServicesWith, findCard } from './feed/support';
import { enterText, getTextField, pressButton, pressControl } from './formActions';
import { renderApp } from './renderApp';

// As on iOS, the promise is pending while the browser is open.
jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(() => new Promise(() => {})),
  dismissBrowser: jest.fn(),
}));

const TITLE = 'The bridge reopens';
const LINK = 'app://article/bridge';
const DRAFT = 'An unfinished message';

function createServices() {
  return createServicesWith(buildArticle({ id: 'bridge', title: TITLE }));
}

async function renderFeed() {
  const services = createServices();
  await renderApp(services);
  await findCard(TITLE);
  return services;
}

async function renderUnsavedForm() {
  const services = await renderFeed();
  await pressButton('App settings');
  await pressButton('Feedback');
  await enterText('Message', DRAFT);
  return services;
}

async function openLink({ linkSource }: TestServices) {
  await act(async () => linkSource.emit(LINK));
}

function findArticleHeading() {
  return screen.findByRole('heading', { name: TITLE });
}

afterEach(() => jest.restoreAllMocks());

test('Back from a linked article leads to My feed, whichever tab was open', async () => {
  const services = await renderFeed();
  await pressControl(TAB_ROLE, 'Bookmarks');
  await openLink(services);

  await pressButton('Back');

  expect(screen.getByRole(TAB_ROLE, { name: 'My feed' })).toBeSelected();
});

test('a link closes an open sheet', async () => {
  const services = await renderFeed();
  await userEvent.longPress(await findCard(TITLE));
  await screen.findByRole('button', { name: 'Close' });

  await openLink(services);

  expect(screen.queryByLabelText('Close', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('a link closes the in-app browser', async () => {
  const services = await renderFeed();
  await openLink(services);
  await pressButton('Open original');

  await openLink(services);

  expect(WebBrowser.dismissBrowser).toHaveBeenCalledTimes(1);
});

test('a link leaves an unsaved form open when its edits are kept', async () => {
  await openLink(await renderUnsavedForm());

  await pressButton('Keep editing');

  expect(getTextField('Message')).toHaveDisplayValue(DRAFT);
  expect(screen.queryByRole('heading', { name: TITLE })).not.toBeOnTheScreen();
});

test('a link opens its article when the edits of an unsaved form are discarded', async () => {
  await openLink(await renderUnsavedForm());

  await pressButton('Discard');

  expect(await findArticleHeading()).toBeOnTheScreen();
});

test('a link that arrives during onboarding opens after it', async () => {
  const services = createServices();
  const { settings } = await renderApp(services, { onboarded: false });
  await openLink(services);

  await act(async () => settings.update({ onboarded: true }));

  expect(await findArticleHeading()).toBeOnTheScreen();
});

test('Retry after a rendering error does not open the launch link again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(ArticleViewModule, 'ArticleView').mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  const services = createServices();
  services.linkSource.initialUrl = LINK;
  await renderApp(services);

  await pressButton('Retry');

  expect(await findCard(TITLE)).toBeOnTheScreen();
});
