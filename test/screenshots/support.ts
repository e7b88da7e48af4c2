import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { THEME_IDS, type ThemeId } from '@/domain/themeId';

import { REPOSITORY_DIRECTORY } from '../../scripts/dev/devServer';
import { test as phoneTest } from '../e2e/support/test';
import { createTranslator, type Translate } from './createTranslator';

interface ScreenshotFixtures {
  themeId: ThemeId;
  /** Translates an English interface string to the variant's language. */
  t: Translate;
  /** Saves the screen as `screenshots/<variant>/<name>.png`. */
  capture: (name: string) => Promise<void>;
}

// Covers the slowest transition: a sheet's slide, then an image's fade.
const TRANSITION_DURATION_MS = 450;
// A phone draws no focus ring around a text field.
const HIDDEN_FOCUS_RING_CSS = ':focus-visible { outline: none }';

async function waitForImages(page: Page) {
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, bottom } = image.getBoundingClientRect();
      return image.complete || bottom <= 0 || top >= window.innerHeight;
    }),
  );
}

export const test = phoneTest.extend<ScreenshotFixtures>({
  themeId: [THEME_IDS[0], { option: true }],
  phone: async ({ phone, themeId }, provide) => {
    phone.launchOptions.theme = themeId;
    await provide(phone);
  },
  t: ({ language }, provide) => provide(createTranslator(language)),
  capture: ({ page }, provide, { project }) =>
    provide(async (name) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await waitForImages(page);
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      const file = path.join(REPOSITORY_DIRECTORY, 'screenshots', project.name, `${name}.png`);
      await page.screenshot({ path: file, style: HIDDEN_FOCUS_RING_CSS });
    }),
});

export { expect };
