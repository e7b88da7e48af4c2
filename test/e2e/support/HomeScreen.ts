import type { Fixtures, Page } from '@playwright/test';

import { buildPreviewPage } from '../../../dev/widget/buildPreviewPage';
import { SNAPSHOT_STORAGE_KEY } from '../../../dev/widget/snapshotStorage';
import { APP_ORIGIN } from './Phone';
import type { TestServer } from './TestServer';

const PREVIEW_URL = `${APP_ORIGIN}/widget.html`;

/** The widget preview, which stands in for the phone's home screen. */
export class HomeScreen {
  constructor(
    private readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  /** Closes the app and displays the widgets. A tap on one starts the app cold. */
  async open() {
    await this.page.goto(`${PREVIEW_URL}?${new URLSearchParams({ apiUrl: this.apiUrl })}`);
  }

  /** `title` is the title of a preview frame, such as "iOS large". */
  getWidget(title: string) {
    return this.page.getByRole('figure', { name: title, exact: true });
  }

  /** Waits until the running app has written a snapshot that contains `text`. */
  async waitForSnapshot(text: string) {
    await this.page.waitForFunction(
      ([key, expected]) => localStorage.getItem(key)?.includes(expected),
      [SNAPSHOT_STORAGE_KEY, text] as const,
    );
  }
}

export interface HomeScreenFixtures {
  homeScreen: HomeScreen;
}

export interface HomeScreenWorkerFixtures {
  previewHtml: string;
}

export const homeScreenFixtures: Fixtures<
  HomeScreenFixtures,
  HomeScreenWorkerFixtures,
  { page: Page },
  { server: TestServer }
> = {
  previewHtml: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here
    async ({}, provide) => provide(await buildPreviewPage()),
    { scope: 'worker', timeout: 180_000 },
  ],
  homeScreen: async ({ page, server, previewHtml }, provide) => {
    await page.route(`${PREVIEW_URL}?*`, (route) =>
      route.fulfill({ contentType: 'text/html', body: previewHtml }),
    );
    await provide(new HomeScreen(page, server.url));
  },
};
