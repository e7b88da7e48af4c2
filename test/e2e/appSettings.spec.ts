import type { Page } from '@playwright/test';

import { THEMES } from '@/theme/themes';

import { ARTICLE_SLUGS, findArticle, getArticleScrollView, openArticle } from './support/article';
import { getCard, getCards, scrollList } from './support/feed';
import { expect, test } from './support/test';

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}

function toCssColor(hexColor: string) {
  const channels = [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
  return `rgb(${channels.join(', ')})`;
}

test(
  'a bookmark stays readable after Clear cache',
  { tag: ['@acceptance-6', '@offline'] },
  async ({ page, phone, server }) => {
    const article = await findArticle(server, ARTICLE_SLUGS.long);
    await phone.launchAndOnboard();
    await openArticle(page, phone, article);
    const lastParagraph = [...article.bodyHtml!.matchAll(/<p>([^<&]+)<\/p>/g)].at(-1)![1]!;
    await expect(getArticleScrollView(page)).toContainText(lastParagraph);
    await pressButton(page, 'Bookmark');
    await pressButton(page, 'Back');
    await phone.setAirplaneMode(true);

    await pressButton(page, 'App settings');
    await pressButton(page, 'Clear cache');
    await pressButton(page, 'Clear');
    await expect(page.getByText('0 articles saved', { exact: true })).toBeVisible();
    await phone.launch();

    await expect(
      page.getByRole('heading', { name: /^(No saved news yet|Saved news was cleared)$/ }),
    ).toBeVisible();
    await expect(getCards(page)).toHaveCount(0);
    await page.getByRole('tab', { name: 'Bookmarks' }).click();
    await getCard(page, article.title).click();
    await expect(getArticleScrollView(page)).toContainText(lastParagraph);
  },
);

test(
  'a relaunch in January applies the winter theme',
  { tag: '@acceptance-9' },
  async ({ page, phone }) => {
    const accentWord = page.getByRole('heading', { name: 'My feed' }).getByText('feed');
    await page.clock.setSystemTime('2026-07-15T12:00:00');
    await phone.launchAndOnboard();
    await pressButton(page, 'App settings');
    await page.getByRole('switch', { name: 'Switch by season' }).click();
    await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();

    await page.clock.setSystemTime('2027-01-15T12:00:00');
    await phone.launch();

    await expect(accentWord).toHaveCSS('color', toCssColor(THEMES.midnight.colors.accent));
    await expect(page.locator('body')).toHaveCSS(
      'background-color',
      toCssColor(THEMES.midnight.colors.background),
    );
  },
);

test('a new language applies at once and after a restart', async ({ page, phone }) => {
  await phone.launchAndOnboard();
  await pressButton(page, 'App settings');

  await pressButton(page, 'Language, English');
  await page.getByRole('radio', { name: 'Українська' }).click();

  await expect(page.getByRole('heading', { name: 'Налаштування' })).toBeVisible();
  await phone.launch();
  await expect(page.getByRole('heading', { name: 'Моя стрічка' })).toBeVisible();
});

test('sponsor cards disappear after a purchase', async ({ page, phone }) => {
  const sponsorCards = page.getByRole('link', { name: /^Sponsored/ });
  // The first sponsor card follows the tenth article.
  const sponsorOffset = 1200;
  await phone.launchAndOnboard({ purchase: 'owned' });
  await scrollList(page, sponsorOffset);
  await expect(sponsorCards.first()).toBeAttached();

  await pressButton(page, 'App settings');
  await pressButton(page, 'Remove ads');
  await pressButton(page, 'Buy');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await scrollList(page, sponsorOffset);

  await expect(getCards(page).first()).toBeAttached();
  await expect(sponsorCards).toHaveCount(0);
});
