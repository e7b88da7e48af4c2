import type { Page } from '@playwright/test';

import {
  homeScreenFixtures,
  type HomeScreenFixtures,
  type HomeScreenWorkerFixtures,
} from './support/HomeScreen';
import { expect, test as phoneTest } from './support/test';
import type { TestServer } from './support/TestServer';

const test = phoneTest.extend<HomeScreenFixtures, HomeScreenWorkerFixtures>(homeScreenFixtures);

// One worker, so that the preview is built once.
test.describe.configure({ mode: 'default' });

// An English-language reader's feed omits the one Russian-language outlet.
const RUSSIAN_PUBLISHER_ID = 'gorodskie-vorota';

async function listLatestTitles(server: TestServer, count: number): Promise<string[]> {
  const articles = await server.listArticles();
  return articles
    .filter(({ publisherId }) => publisherId !== RUSSIAN_PUBLISHER_ID)
    .slice(0, count)
    .map(({ title }) => title);
}

function getMyFeedHeading(page: Page) {
  return page.getByRole('heading', { name: 'My feed' });
}

for (const [widgetTitle, headlineCount] of [
  ['iOS medium', 3],
  ['iOS large', 5],
  ['Android medium', 5],
  ['Android large', 5],
] as const) {
  test(
    `the ${widgetTitle} widget shows the latest headlines, and a tap opens that article`,
    { tag: '@acceptance-12' },
    async ({ page, phone, server, homeScreen }) => {
      const titles = await listLatestTitles(server, headlineCount);
      await phone.launchAndOnboard();
      await homeScreen.waitForSnapshot(titles.at(-1)!);

      await homeScreen.open();
      const links = homeScreen.getWidget(widgetTitle).getByRole('link');
      await expect(links).toContainText([/Updated.*\d\d:\d\d/, ...titles]);
      await expect(links).toHaveCount(1 + headlineCount);
      await links.filter({ hasText: titles[1] }).click();

      await expect(page.getByRole('heading', { name: titles[1] })).toBeVisible();
    },
  );
}

for (const [widgetTitle, rowCount] of [
  ['iOS medium, small phone, largest text', 3],
  ['iOS large, small phone, largest text', 5],
  ['Android medium', 3],
  ['Android large', 5],
] as const) {
  test(`${rowCount} rows fit in the frame "${widgetTitle}"`, async ({ phone, homeScreen }) => {
    await phone.launchAndOnboard();
    await homeScreen.waitForSnapshot('thumbnailUri');
    await homeScreen.open();

    const widget = homeScreen.getWidget(widgetTitle);
    await widget.evaluate((element) => element.scrollIntoView());

    // Index 0 is the header.
    const lastRow = widget.getByRole('link').nth(rowCount);
    await expect(lastRow).toBeInViewport({ ratio: 0.98 });
  });
}

test('a headline opens its full text offline', async ({ page, phone, server, homeScreen }) => {
  const title = 'Міст відкрили для пішоходів';
  await server.publishArticle({ title, bodyHtml: '<p>Першими мостом пройшли школярі.</p>' });
  await phone.launchAndOnboard();
  await homeScreen.waitForSnapshot(title);
  await phone.setAirplaneMode(true);
  await homeScreen.open();

  await homeScreen.getWidget('iOS medium').getByRole('link', { name: title }).click();

  await expect(page.getByText('Першими мостом пройшли школярі.')).toBeVisible();
});

test("the widget's header opens My feed", async ({ page, phone, homeScreen }) => {
  await phone.launchAndOnboard();
  await homeScreen.waitForSnapshot('Updated');
  await homeScreen.open();

  await homeScreen.getWidget('Android large').getByRole('link', { name: 'Hortai' }).click();

  await expect(getMyFeedHeading(page)).toBeVisible();
});

test('before the first launch the widget asks to open the app', async ({ homeScreen }) => {
  await homeScreen.open();

  await expect(homeScreen.getWidget('iOS medium')).toContainText('Open the app to load news');
});
