import type { Page } from '@playwright/test';

import { dragLeft, getCard, getCards, listVisibleTitles, longPress } from '../e2e/support/feed';
import { expect, test } from './support';

/** From the next launch, reading a bookmarked article from IndexedDB throws or never ends. */
async function breakBookmarkReads(page: Page, fault: 'error' | 'hang') {
  await page.addInitScript((selectedFault) => {
    const getValue = IDBObjectStore.prototype.get;
    IDBObjectStore.prototype.get = function (key) {
      if (!String(key).includes('bookmark:')) return getValue.call(this, key);
      if (selectedFault === 'error') throw new Error('I/O error');
      return {} as IDBRequest;
    };
  }, fault);
}

test('rubrics and publishers', async ({ page, phone, t, capture }) => {
  await phone.launchAndOnboard();
  await page.getByRole('tab', { name: t('Rubrics') }).click();
  await capture('rubrics');
  await page
    .getByRole('tablist', { name: t('Rubrics') })
    .getByRole('tab')
    .nth(2)
    .click();
  await capture('rubrics-economy');

  await page.getByRole('tab', { name: t('Publishers') }).click();
  await capture('publishers');
  await page.getByRole('searchbox').fill('вечірня зоря');
  await capture('publishers-nothing-found');
  await page.getByRole('searchbox').fill('верб');
  await capture('publishers-search');
  await page.getByRole('button', { name: 'Вербоград сьогодні' }).click();
  await capture('publisher-feed');
});

test('rubrics and publishers without news', async ({ page, phone, t, capture }) => {
  await page.route(/\/v1\/articles/, (route) =>
    route.fulfill({
      json: { articles: [], nextBefore: null, nextSince: new Date().toISOString() },
    }),
  );
  await phone.launchAndOnboard();
  await expect(page.getByText(t('No news here yet'))).toBeVisible();
  await capture('feed-no-news');

  await page.getByRole('tab', { name: t('Rubrics') }).click();
  await capture('rubrics-empty');

  await page.getByRole('tab', { name: t('Publishers') }).click();
  await page.getByRole('button', { name: 'Лівий берег Верби' }).click();
  await capture('publisher-feed-empty');
});

test('rubrics and publishers all switched off', async ({ page, phone, t, capture }) => {
  async function switchAllOff() {
    const switches = page.getByRole('switch', { checked: true });
    await expect(switches.first()).toBeVisible();
    while ((await switches.count()) > 0) await switches.first().click();
    await page.getByRole('button', { name: t('Back'), exact: true }).click();
  }

  await phone.launchAndOnboard();
  await page.getByRole('button', { name: t('Feed settings') }).click();
  await switchAllOff();
  await page.getByRole('tab', { name: t('Rubrics') }).click();
  await capture('rubrics-all-off');

  await page.getByRole('tab', { name: t('Publishers') }).click();
  await page.getByRole('button', { name: t('Choose publishers') }).click();
  await switchAllOff();
  await capture('publishers-all-off');
});

test('bookmarks', async ({ page, phone, t, capture }) => {
  await phone.launchAndOnboard();
  await page.getByRole('tab', { name: t('Bookmarks') }).click();
  await capture('bookmarks-empty');

  await page.getByRole('button', { name: t('Go to the feed') }).click();
  for (const index of [0, 1, 2]) {
    await longPress(getCards(page).nth(index));
    await page.getByRole('button', { name: t('Bookmark'), exact: true }).click();
  }
  await page.getByRole('tab', { name: t('Bookmarks') }).click();
  await capture('bookmarks');

  const [title = ''] = await listVisibleTitles(page);
  await dragLeft(page, getCard(page, title), 150);
  await capture('bookmarks-swipe');
  await page.mouse.up();
  await capture('bookmarks-undo');

  await breakBookmarkReads(page, 'error');
  await phone.launch();
  await page.getByRole('tab', { name: t('Bookmarks') }).click();
  await expect(page.getByText(t("Couldn't open your bookmarks"))).toBeVisible();
  await capture('bookmarks-error');

  await breakBookmarkReads(page, 'hang');
  await phone.launch();
  await page.getByRole('tab', { name: t('Bookmarks') }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('bookmarks-loading');
});
