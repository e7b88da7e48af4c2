import { test, type Page } from '@playwright/test';

import type { TestServer } from './TestServer';

/** Resolves when the app has saved the images of the newest articles. Call it before the launch. */
export async function waitForSavedImages(page: Page, server: TestServer) {
  // A fresh server resizes about a hundred thumbnails before the app requests a lead image.
  test.slow();
  const articles = await server.listArticles({ publisherIds: 'verbohrad-sohodni' });
  // Images are saved newest first, so the download of an old one follows the save of a new one.
  const oldImageUrl = articles.filter(({ imageUrl }) => imageUrl)[4]?.imageUrl;
  // The app saves an image with fetch, while it displays one with an image request.
  await page.waitForResponse(
    (response) => response.url() === oldImageUrl && response.request().resourceType() === 'fetch',
    { timeout: 0 },
  );
}
