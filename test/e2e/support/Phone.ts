import path from 'node:path';

import { expect, type CDPSession, type Page } from '@playwright/test';

import type { Language } from '@/domain/language';

import { OPEN_LINK_EVENT } from '../../../dev/browser/linkSource';
import { PREVIEW_DIRECTORY } from './buildTargets';

export const APP_ORIGIN = 'http://localhost:8081';
const CONTINUE_LABELS: Record<Language, string> = {
  uk: 'Продовжити',
  en: 'Continue',
  ru: 'Продолжить',
};

export const DISPLAYS = {
  portrait: { width: 390, height: 844, insets: { top: 47, bottom: 34, left: 0, right: 0 } },
  narrow: { width: 320, height: 568, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
  landscape: { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20, left: 0, right: 0 } },
};

export type DisplayName = keyof typeof DISPLAYS;

/** What a reader does to the device, as opposed to what they do in the app. */
export class Phone {
  /** Part of the query string of every launch. */
  readonly launchOptions: Record<string, string> = {};

  private constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
    private readonly apiUrl: string,
    private readonly language: Language,
  ) {}

  /** Serves the app's files through interception, so that it launches offline as on a phone. */
  static async install(page: Page, apiUrl: string, language: Language) {
    const context = page.context();
    await context.route(
      (url) => url.hostname !== '127.0.0.1' && url.protocol.startsWith('http'),
      (route) => {
        const { origin, pathname } = new URL(route.request().url());
        if (origin !== APP_ORIGIN) return route.fulfill({ body: 'An outside page' });
        const file = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
        return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, file) });
      },
    );
    await context.grantPermissions(['clipboard-read', 'clipboard-write', 'local-network-access']);
    return new Phone(page, await context.newCDPSession(page), apiUrl, language);
  }

  /** Starts the app cold; device storage is kept. `options` is the preview's query string. */
  async launch(options: Record<string, string> = {}) {
    const query = new URLSearchParams({ apiUrl: this.apiUrl, ...this.launchOptions, ...options });
    await this.page.goto(`${APP_ORIGIN}/?${query}`);
  }

  /** Launches a fresh install and completes onboarding with its defaults. */
  async launchAndOnboard(options: Record<string, string> = {}) {
    await this.launch(options);
    await this.page.getByRole('button', { name: CONTINUE_LABELS[this.language] }).click();
    await expect(this.page.getByRole('tablist').first()).toBeVisible();
  }

  async openLink(url: string) {
    await this.page.evaluate(
      ([type, detail]) => window.dispatchEvent(new CustomEvent(type, { detail })),
      [OPEN_LINK_EVENT, url] as const,
    );
  }

  async setAirplaneMode(isEnabled: boolean) {
    await this.page.context().setOffline(isEnabled);
    // Each DevTools session restores its own state on navigation, so without this the app would
    // launch in airplane mode with navigator.onLine set to true.
    await this.session.send('Network.overrideNetworkState', {
      offline: isEnabled,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: -1,
    });
  }

  /** Sends the app to the background and brings it back. */
  async switchAwayAndBack() {
    await this.page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
  }

  async setDisplay(name: DisplayName) {
    const { width, height, insets } = DISPLAYS[name];
    await this.session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await this.page.setViewportSize({ width, height });
  }

  async readClipboard() {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }
}
