import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';

import { FONT_FAMILIES } from '@/theme/fontFamilies';

import { API_URL, buildImageFields, getTimeMinutesAgo } from '../../fakes/builders';
import { pressButton } from '../formActions';
import { LINK, openArticle } from './support';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const FIGURE_HTML = `<p>Text</p><figure><img src="${API_URL}/v1/media/2"><figcaption>At dawn</figcaption></figure>`;

function getArticle() {
  return within(screen.getByTestId('article-scroll-view'));
}

beforeEach(() => jest.mocked(WebBrowser.openBrowserAsync).mockClear());

describe('header', () => {
  test('names the publisher', async () => {
    await openArticle({ publisherId: 'khvylia' });

    expect(getArticle().getByText('Ділова хвиля')).toBeOnTheScreen();
  });

  test.each([
    ['only the time today', 0, /^· \d\d:\d\d$/],
    ['the date on an earlier day', 48 * 60, /^· \d+ Jan, \d\d:\d\d$/],
  ])('shows %s', async (_, ageMinutes, expectedText) => {
    await openArticle({ publishedAt: getTimeMinutesAgo(ageMinutes) });

    expect(getArticle().getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the reading time', async () => {
    await openArticle({ bodyHtml: `<p>${'word '.repeat(720)}</p>` });

    expect(await screen.findByText('4 min read')).toBeOnTheScreen();
  });
});

describe('body', () => {
  test('puts consecutive paragraphs in one selectable text', async () => {
    await openArticle({ bodyHtml: '<p>First</p><p>Second</p>' });

    expect(await screen.findByText('First Second')).toHaveProp('selectable', true);
  });

  test('exposes a heading', async () => {
    await openArticle({ bodyHtml: '<h2>The piers</h2><p>Text</p>' });

    expect(await screen.findByRole('heading', { name: 'The piers' })).toBeOnTheScreen();
  });

  test('numbers each list on its own', async () => {
    await openArticle({ bodyHtml: '<ol><li>A<ol><li>B</li></ol></li><li>C</li></ol>' });

    const markers = await getArticle().findAllByText(/^\d\.$/);

    expect(markers.map(({ children }) => children[0])).toEqual(['1.', '1.', '2.']);
  });

  test('uses the bold italic face for nested emphasis', async () => {
    await openArticle({ bodyHtml: '<p>Plain <strong><em>both</em></strong></p>' });

    expect(await screen.findByText('both')).toHaveStyle({
      fontFamily: FONT_FAMILIES.serifBoldItalic,
    });
  });

  test.each([
    [100, 1],
    [1000, 0],
  ])('in a column of %i points a table has %i scroll hints', async (width, expectedCount) => {
    await openArticle({ bodyHtml: '<table><tr><th>Device</th><th>Consumption</th></tr></table>' });

    await fireEvent(await screen.findByText('Device'), 'layout', {
      nativeEvent: { layout: { width } },
    });

    expect(screen.queryAllByText('Swipe to see the whole table')).toHaveLength(expectedCount);
  });
});

describe('links', () => {
  test('opens a link of the text in the in-app browser', async () => {
    await openArticle({ bodyHtml: '<p>See <a href="https://city.test/map">the map</a></p>' });

    await userEvent.press(await screen.findByRole('link', { name: 'the map' }));

    expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(
      'https://city.test/map',
      expect.anything(),
    );
  });

  test('opens the original in the in-app browser', async () => {
    await openArticle();

    await pressButton('Open original');

    expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(LINK, expect.anything());
  });

  test('reports a device without a browser', async () => {
    jest.mocked(WebBrowser.openBrowserAsync).mockRejectedValueOnce(new Error('No activity'));
    await openArticle();

    await pressButton('Open original');

    expect(await screen.findByText("Couldn't open the link")).toBeOnTheScreen();
  });
});

describe('images', () => {
  test('opens the lead image full screen', async () => {
    await openArticle(buildImageFields('1'));

    await pressButton('Enlarge image');

    expect(screen.getByLabelText('Image')).toBeOnTheScreen();
  });

  test('closes the viewer', async () => {
    await openArticle(buildImageFields('1'));
    await pressButton('Enlarge image');

    await pressButton('Close');

    expect(screen.queryByLabelText('Image')).toBeNull();
  });

  test('describes a figure by its caption', async () => {
    await openArticle({ bodyHtml: FIGURE_HTML });

    expect(await screen.findByRole('button', { name: 'Enlarge image: At dawn' })).toBeOnTheScreen();
  });

  test('removes a failed figure with its caption', async () => {
    await openArticle({ bodyHtml: FIGURE_HTML });
    const frame = await screen.findByRole('button', { name: 'Enlarge image: At dawn' });
    const [image] = frame.queryAll(({ props }) => 'onError' in props);

    await fireEvent(image!, 'error', { nativeEvent: { error: 'HTTP 404' } });

    expect(screen.queryByText('At dawn')).toBeNull();
  });

  test('shows no image with images off', async () => {
    await openArticle({ ...buildImageFields('1'), bodyHtml: FIGURE_HTML }, { showImages: false });

    await screen.findByText('Text');

    expect(screen.queryByRole('button', { name: /^Enlarge image/ })).toBeNull();
  });
});
