import { defineConfig } from '@playwright/test';

import type { Language } from '@/domain/language';
import type { ThemeId } from '@/domain/themeId';

import { findChromium } from './scripts/findChromium';

/** `npm run screenshots` captures every screen and state once per variant. */
const SCREENSHOT_VARIANTS: [ThemeId, Language, string][] = [
  ['light', 'uk', 'portrait'],
  ['graphite', 'uk', 'portrait'],
  ['light', 'uk', 'landscape'],
  ['midnight', 'en', 'landscape'],
  ['forest', 'uk', 'narrow'],
  ['ocean', 'ru', 'narrow'],
  ['plum', 'en', 'portrait'],
];

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    ...SCREENSHOT_VARIANTS.map(([themeId, language, display]) => ({
      name: `${themeId}-${language}-${display}`,
      testDir: 'test/screenshots',
      use: { themeId, language, display, deviceScaleFactor: 2 },
    })),
  ],
  globalSetup: './test/e2e/support/buildTargets.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    timezoneId: 'Europe/Kyiv',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
});
