// On a phone NativeWind resolves classes in its own runtime, which the browser preview does not use
// and which is disabled under Jest. These tests enable it, with the app's compiled stylesheet.
import { execFileSync } from 'node:child_process';

import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { FONT_FAMILIES } from '@/theme/fontFamilies';
import { THEMES } from '@/theme/themes';

import { pressCard, renderFeed, TITLE } from './article/support';

let stylesheet: string;

beforeAll(() => {
  const tailwindArguments = [require.resolve('tailwindcss/lib/cli'), '-i', 'src/theme/global.css'];
  stylesheet = execFileSync(process.execPath, tailwindArguments, {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  setupAllComponents();
});

beforeEach(() => registerCSS(stylesheet));

function getTabLabel() {
  return screen.getByText('Bookmarks');
}

test('text has the font family, size and line height of its classes', async () => {
  await renderFeed();

  expect(getTabLabel()).toHaveStyle({
    fontFamily: FONT_FAMILIES.sansSemibold,
    fontSize: 11,
    lineHeight: 14,
  });
});

test('a mounted view takes the colours of a newly chosen theme', async () => {
  const { runtime } = await renderFeed();

  await act(async () => runtime.settings.update({ themeId: 'ocean' }));

  expect(getTabLabel()).toHaveStyle({ color: THEMES.ocean.colors.textSecondary });
});

test("a pushed screen has the theme's colours", async () => {
  await renderFeed({}, { themeId: 'plum' });

  await pressCard();

  expect(screen.getByRole('heading', { name: TITLE })).toHaveStyle({
    color: THEMES.plum.colors.textPrimary,
  });
});

test("a sheet has the theme's colours", async () => {
  await renderFeed({}, { themeId: 'forest' });

  await userEvent.longPress(screen.getByText(TITLE));

  expect(await screen.findByRole('heading', { name: TITLE })).toHaveStyle({
    color: THEMES.forest.colors.textPrimary,
  });
});
