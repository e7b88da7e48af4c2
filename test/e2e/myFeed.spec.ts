import type { Page } from '@playwright/test';

import {
  dragLeft,
  getCard,
  getCards,
  listVisibleCards,
  listVisibleTitles,
  longPress,
  scrollList,
} from './support/feed';
import { listMyFeedTitles } from './support/listMyFeedTitles';
import { expect, test } from './support/test';

const TITLE = 'Метро працюватиме довше: опубліковано зимовий розклад';

async function openBookmarksWithOneArticle(page: Page) {
  await longPress(getCard(page, TITLE));
  await page.getByRole('button', { name: 'Bookmark', exact: true }).click();
  await page.getByRole('tab', { name: 'Bookmarks' }).click();
  await expect(getCards(page)).toHaveCount(1);
}

test(
  'a fresh install lists the articles of the server, newest first',
  { tag: '@acceptance-1' },
  async ({ page, phone, server }) => {
    const expectedTitles = await listMyFeedTitles(server);

    await phone.launchAndOnboard();

    await expect
      .poll(async () => (await listVisibleTitles(page)).slice(0, 3))
      .toEqual(expectedTitles.slice(0, 3));
  },
);

test(
  'an article that was opened shows the read state',
  { tag: '@acceptance-7' },
  async ({ page, phone }) => {
    await phone.launchAndOnboard();
    await expect(getCard(page, TITLE)).toHaveAccessibleName(/, unread$/);

    await getCard(page, TITLE).click();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(getCard(page, TITLE)).toHaveAccessibleName(/, read$/);
    await expect(getCard(page, TITLE).getByText(TITLE)).toHaveCSS('font-family', /Regular/);
  },
);

test('a press of the active tab scrolls to the top', async ({ page, phone }) => {
  await phone.launchAndOnboard();
  await scrollList(page, 1200);
  await expect(page.getByRole('heading', { name: 'My feed' })).not.toBeInViewport();

  await page.getByRole('tab', { name: 'My feed' }).click();

  await expect(page.getByRole('heading', { name: 'My feed' })).toBeInViewport();
});

test('a card whose image fails to load becomes as short as its text', async ({ page, phone }) => {
  await page.route(/\/v1\/media\//, (route) => route.fulfill({ status: 404 }));

  await phone.launchAndOnboard();

  const card = getCards(page).and(page.getByTestId('expanded-card')).first();
  await expect(card).toBeVisible();
  await expect.poll(async () => (await card.boundingBox())?.height).toBeLessThan(220);
});

test('each rubric keeps its position', async ({ page, phone }) => {
  await phone.launchAndOnboard();
  await page.getByRole('tab', { name: 'Rubrics' }).click();
  await page.getByRole('tab', { name: 'Economy' }).click();
  await scrollList(page, 500);
  const expectedCards = await listVisibleCards(page);

  await page.getByRole('tab', { name: 'World' }).click();
  await scrollList(page, 100);
  await page.getByRole('tab', { name: 'Economy' }).click();

  await expect.poll(() => listVisibleCards(page)).toEqual(expectedCards);
});

test('a swipe removes a bookmark, and Undo restores it', async ({ page, phone }) => {
  await phone.launchAndOnboard();
  await openBookmarksWithOneArticle(page);

  await dragLeft(page, getCard(page, TITLE), 200);
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Save articles to read later' })).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getCard(page, TITLE)).toBeInViewport({ ratio: 1 });
});

test('a short swipe neither removes nor opens a bookmark', async ({ page, phone }) => {
  await phone.launchAndOnboard();
  await openBookmarksWithOneArticle(page);

  await dragLeft(page, getCard(page, TITLE), 40);
  await page.mouse.up();

  await expect(getCard(page, TITLE)).toBeInViewport({ ratio: 1 });
  await expect(getCard(page, TITLE)).toHaveAccessibleName(/, unread$/);
});
