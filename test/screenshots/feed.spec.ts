import type { Page, Route } from '@playwright/test';

import type { Article } from '@/api/generated/hortai.schemas';
import { getPosition } from '@/domain/position';

import { getCards, longPress, scrollList, scrollToFooter } from '../e2e/support/feed';
import { waitForSavedImages } from '../e2e/support/waitForSavedImages';
import type { Translate } from './createTranslator';
import { expect, test } from './support';

const API_PATTERN = /\/v1\/(articles|sources)/;
const ARTICLES_PATTERN = /\/v1\/articles/;

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

async function addFilter(page: Page, t: Translate, name: string, tag: string, isPinned: boolean) {
  await getButton(page, t('Add filter')).click();
  await page.getByRole('textbox', { name: t('Name') }).fill(name);
  await page.getByRole('searchbox', { name: t('Include tags') }).fill(tag);
  await page.keyboard.press('Enter');
  if (isPinned) await page.getByRole('switch', { name: t('Pinned') }).click();
  await getButton(page, t('Save')).click();
}

function isOlderPage(route: Route) {
  return route.request().url().includes('before=');
}

function fulfillArticles(route: Route, articles: Article[], nextBefore: string | null = null) {
  return route.fulfill({ json: { articles, nextBefore, nextSince: new Date().toISOString() } });
}

test('onboarding', async ({ page, phone, t, capture }) => {
  await phone.launch();
  await expect(getButton(page, t('Continue'))).toBeVisible();
  await capture('onboarding');

  await page.getByRole('checkbox').nth(10).click();
  await page.getByRole('checkbox').nth(7).click();
  await capture('onboarding-some-off');

  for (const tile of await page.getByRole('checkbox').all()) await tile.uncheck();
  await capture('onboarding-all-off');
});

test('My feed', async ({ page, phone, server, t, capture }) => {
  await Promise.all([waitForSavedImages(page, server), phone.launchAndOnboard()]);
  await expect(getCards(page).first()).toBeVisible();
  await capture('feed');

  await longPress(getCards(page).nth(1));
  await capture('feed-card-actions');
  await getButton(page, t('Bookmark')).click();
  await longPress(getCards(page).nth(2));
  await getButton(page, t('Mark read')).click();
  await capture('feed-read-and-bookmarked');

  const sponsor = page.getByRole('link', { name: t('Sponsored') }).first();
  while (!(await sponsor.isVisible())) await scrollList(page, 300);
  await sponsor.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('feed-sponsor');

  await phone.setAirplaneMode(true);
  await expect(page.getByText(t('Offline — showing saved news'))).toBeAttached();
  await page.getByRole('tab', { name: t('My feed', 'tab') }).click();
  await capture('feed-offline');

  await getCards(page).first().click();
  await capture('feed-article-open');
});

test('My feed with new articles and its footers', async ({ page, phone, server, t, capture }) => {
  const articles = await server.listArticles({ publisherIds: 'verbohrad-sohodni' });
  const shownArticles = articles.slice(3, 8);
  const nextBefore = shownArticles.map(getPosition).at(-1);
  await page.route(ARTICLES_PATTERN, (route) =>
    isOlderPage(route)
      ? route.fulfill({ status: 500 })
      : fulfillArticles(route, shownArticles, nextBefore),
  );
  await phone.launchAndOnboard();
  await scrollToFooter(page, page.getByText(t("Couldn't load older news")));
  await capture('feed-footer-error');

  await phone.setAirplaneMode(true);
  await getButton(page, t('Retry')).click();
  await scrollList(page, 300);
  await capture('feed-footer-offline');

  await page.route(ARTICLES_PATTERN, (route) =>
    fulfillArticles(route, isOlderPage(route) ? [] : articles.slice(0, 3)),
  );
  await phone.setAirplaneMode(false);
  await scrollToFooter(page, page.getByText(t('No older news')));
  await capture('feed-footer-end');

  await page.getByRole('tab', { name: t('My feed', 'tab') }).click();
  await expect(page.getByRole('button', { name: /^3 / })).toBeVisible();
  await capture('feed-new-articles');
});

test('My feed with filters', async ({ page, phone, t, capture }) => {
  await phone.launchAndOnboard();
  await addFilter(page, t, 'Енергетика', 'energy', true);
  await addFilter(page, t, 'Футбол', 'football', false);
  await expect(getButton(page, t('Clear filters'))).toBeVisible();
  await capture('feed-empty');

  await getButton(page, t('Clear filters')).click();
  await capture('feed-filters');

  await getButton(page, t('Edit filters')).click();
  await capture('feed-filter-list');
  await getButton(page, 'Футбол').click();
  await page.getByRole('switch', { name: t('Pinned') }).click();
  await getButton(page, t('Save')).click();
  await expect(getButton(page, t('Unpin'))).toBeVisible();
  await capture('feed-empty-pinned');
});

test('My feed in other layouts', async ({ page, phone, server, t, capture }) => {
  await Promise.all([waitForSavedImages(page, server), phone.launchAndOnboard()]);
  await getButton(page, t('Feed settings')).click();
  await page.getByRole('radio', { name: t('Appearance') }).click();
  await page.getByRole('switch', { name: t('Dividers') }).click();
  await getButton(page, t('Back')).click();
  await capture('feed-no-dividers');

  await getButton(page, t('Feed settings')).click();
  await page.getByRole('radio', { name: t('Appearance') }).click();
  await page.getByRole('switch', { name: t('Dividers') }).click();
  await page.getByRole('radio', { name: t('Compact') }).click();
  await page.getByRole('radio', { name: t('Never') }).click();
  await getButton(page, t('Back')).click();
  await capture('feed-compact');

  await getButton(page, t('App settings')).click();
  await getButton(page, t('Clear cache')).click();
  await getButton(page, t('Clear')).click();
  await getButton(page, t('Back')).click();
  await expect(page.getByText(t('Saved news was cleared'))).toBeVisible();
  await expect(page.getByText(t('Cache cleared'))).toBeHidden();
  await capture('feed-cleared');
});

test('lists before the first download', async ({ page, phone, t, capture }) => {
  async function captureBothTabs(state: string) {
    await capture(`feed-${state}`);
    await page.getByRole('tab', { name: t('Publishers') }).click();
    await capture(`publishers-${state}`);
    await page.getByRole('tab', { name: t('My feed', 'tab') }).click();
  }

  await phone.setAirplaneMode(true);
  await phone.launchAndOnboard();
  await captureBothTabs('first-launch-offline');

  await page.route(API_PATTERN, (route) => route.fulfill({ status: 500 }));
  await phone.setAirplaneMode(false);
  await expect(page.getByText(t("Couldn't load the news"))).toBeVisible();
  await expect(page.getByText(t("Couldn't refresh"))).toBeHidden();
  await captureBothTabs('error');

  await page.route(API_PATTERN, () => undefined);
  await phone.launch();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureBothTabs('loading');
});
