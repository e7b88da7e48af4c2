import { test as baseTest, expect } from '@playwright/test';

import type { Language } from '@/domain/language';

import { Phone, type DisplayName } from './Phone';
import { TestServer } from './TestServer';

interface PhoneOptions {
  /** The device's language. */
  language: Language;
  display: DisplayName;
}

export const test = baseTest.extend<PhoneOptions & { phone: Phone }, { server: TestServer }>({
  language: ['en', { option: true }],
  display: ['portrait', { option: true }],
  locale: ({ language }, provide) => provide(language),

  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
    async ({}, provide) => {
      const server = await TestServer.start();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  // Every test also fails on an uncaught error in the app.
  phone: async ({ page, server, language, display }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    const phone = await Phone.install(page, server.url, language);
    await phone.setDisplay(display);
    await provide(phone);
    expect(errors).toEqual([]);
  },
});

export { expect };
