import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { FONT_FAMILIES } from '@/theme/fontFamilies';
import { THEMES } from '@/theme/themes';

import { adjustSlider, getNativeSlider, pressButton, pressControl } from '../formActions';
import { ARTICLE_ID, LINK, openArticle, TITLE } from './support';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

describe('Copy and Share', () => {
  test('copies the title, the text and the link', async () => {
    await openArticle({ bodyHtml: '<p>First</p><p>Second</p>' });

    await pressButton('Copy');

    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(
      `${TITLE}\n\nFirst\n\nSecond\n\n${LINK}`,
    );
  });

  test.each([
    [true, 'Article copied'],
    [false, "Couldn't copy the article"],
  ])('when the clipboard returns %s, says "%s"', async (isCopied, expectedMessage) => {
    jest.mocked(Clipboard.setStringAsync).mockResolvedValueOnce(isCopied);
    await openArticle();

    await pressButton('Copy');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('shares the title and the link', async () => {
    const { services } = await openArticle();

    await pressButton('Share');

    expect(services.shareSheet.sharedLinks).toEqual([{ title: TITLE, link: LINK }]);
  });
});

describe('bookmark', () => {
  test('saves the article', async () => {
    const { runtime } = await openArticle();

    await pressButton('Bookmark');

    await screen.findByRole('button', { name: 'Remove bookmark' });
    expect(runtime.bookmarks.has(ARTICLE_ID)).toBe(true);
  });

  test('removes the bookmark on the second press', async () => {
    const { runtime } = await openArticle();
    await pressButton('Bookmark');

    await pressButton('Remove bookmark');

    await screen.findByText('Bookmark removed');
    expect(runtime.bookmarks.has(ARTICLE_ID)).toBe(false);
  });
});

describe('tags', () => {
  test('shows one chip for a tag and its aliases', async () => {
    await openArticle({ tags: ['kyiv', 'новини києва', 'київ'] });

    expect(screen.getAllByRole('button', { name: /kyiv|києва|київ/i })).toHaveLength(1);
  });

  test('opens Search with the tag', async () => {
    await openArticle({ tags: ['energy'] });

    await pressButton('Energy');

    expect(await screen.findByRole('button', { name: 'Remove tag Energy' })).toBeOnTheScreen();
  });
});

describe('reading settings', () => {
  async function openSettings() {
    await openArticle({ bodyHtml: '<p>Text</p>' });
    await pressButton('Reading settings');
  }

  function getBodyText() {
    return screen.getByText('Text', { includeHiddenElements: true });
  }

  test('applies the font size while the slider moves', async () => {
    await openSettings();

    await fireEvent(getNativeSlider('Font size'), 'valueChange', 24);

    expect(getBodyText().parent).toHaveStyle({ fontSize: 24, lineHeight: 36 });
  });

  test('applies the line spacing while the slider moves', async () => {
    await openSettings();

    await fireEvent(getNativeSlider('Line spacing'), 'valueChange', 1.8);

    expect(getBodyText().parent).toHaveStyle({ fontSize: 18, lineHeight: 32 });
  });

  test('tells a screen reader the line spacing after its step', async () => {
    await openSettings();

    await adjustSlider('Line spacing', 'decrement');

    const slider = screen.getByRole('adjustable', { name: 'Line spacing' });
    expect(slider).toHaveAccessibilityValue({ text: '1.4' });
  });

  test('applies the font', async () => {
    await openSettings();

    await pressControl('radio', 'Onest');

    expect(getBodyText()).toHaveStyle({ fontFamily: FONT_FAMILIES.sans });
  });

  test('applies the theme', async () => {
    await openSettings();

    await pressControl('radio', 'Forest');

    expect(getBodyText().parent).toHaveStyle({ color: THEMES.forest.colors.textBody });
  });
});

describe('reading position', () => {
  async function scrollTo(y: number, contentHeight: number) {
    await fireEvent.scroll(screen.getByTestId('article-scroll-view'), {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: { width: 400, height: contentHeight },
        layoutMeasurement: { width: 400, height: 800 },
      },
    });
  }

  async function resizeContent(height: number) {
    await fireEvent(screen.getByTestId('article-scroll-view'), 'contentSizeChange', 400, height);
  }

  test('is stored when scrolling stops', async () => {
    const { runtime } = await openArticle();
    await resizeContent(4000);

    await scrollTo(1000, 4000);

    await waitFor(() => expect(runtime.history.getReadingPosition(ARTICLE_ID)).toBe(0.25));
  });

  test('is not changed by the scroll event of a reflow', async () => {
    const { runtime } = await openArticle();
    await resizeContent(4000);
    await scrollTo(3000, 4000);

    await scrollTo(1200, 2000);
    await pressButton('Back');

    expect(runtime.history.getReadingPosition(ARTICLE_ID)).toBe(0.75);
  });

  test('is not stored for a summary', async () => {
    const { runtime } = await openArticle({ bodyHtml: null, bodyStatus: 'unavailable' });
    await resizeContent(1000);

    await scrollTo(200, 1000);
    await pressButton('Back');

    expect(runtime.history.getReadingPosition(ARTICLE_ID)).toBe(0);
  });
});
