import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { openArticle } from './support';

// Restores the library, which the other screen tests replace with React Native's Text.
jest.mock('@bsky.app/react-native-uitextview', () =>
  jest.requireActual('@bsky.app/react-native-uitextview'),
);

const BODY_HTML = '<p>First <em>word</em></p><p>Second</p>';

/** The text of each iOS UITextView, as its native side concatenates it. */
function listUiTextViewTexts() {
  return screen
    .getByTestId('article-scroll-view')
    .queryAll(({ type }) => type === 'RNUITextView')
    .map((view) =>
      view
        .queryAll(({ props }) => 'text' in props)
        .map(({ props }) => props.text)
        .join(''),
    );
}

test('gives consecutive paragraphs to one UITextView, on iOS only', async () => {
  await openArticle({ bodyHtml: BODY_HTML });
  await screen.findByText('1 min read');

  expect(listUiTextViewTexts()).toEqual(Platform.OS === 'ios' ? ['First word\n\nSecond'] : []);
});

test("uses React Native's Text under a screen reader", async () => {
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(true);

  await openArticle({ bodyHtml: BODY_HTML });

  expect(await screen.findByText('First word Second')).toBeOnTheScreen();
});
