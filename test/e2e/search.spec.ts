import type { Page } from '@playwright/test';

import { ARTICLE_SLUGS, findArticle, openArticle } from './support/article';
import { getCard, getCards, listVisibleTitles, scrollToFooter } from './support/feed';
import { expect, test } from './support/test';

// Off by default, because the interface language is English.
const RUSSIAN_PUBLISHER_ID = 'gorodskie-vorota';

async function searchTag(page: Page, text: string) {
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('searchbox').press('Enter');
}

test.beforeEach(async ({ page, phone }) => {
  await phone.launchAndOnboard();
  await expect(getCards(page).first()).toBeVisible();
});

test(
  'lists every article with the tag, newest first',
  { tag: '@acceptance-4' },
  async ({ page, server }) => {
    const taggedArticles = await server.listArticles({ tags: 'economy' });
    const articles = taggedArticles.filter(
      ({ publisherId }) => publisherId !== RUSSIAN_PUBLISHER_ID,
    );

    await searchTag(page, 'economy');
    const titles = await scrollToFooter(page, page.getByText('No older news').last());

    const publicationTimes = articles.map(({ publishedAt }) => Date.parse(publishedAt));
    expect(titles).toEqual(articles.map(({ title }) => title));
    expect(articles.length).toBeGreaterThan(5);
    expect(articles.filter(({ tags }) => !tags.includes('economy'))).toEqual([]);
    expect(publicationTimes).toEqual([...publicationTimes].sort((a, b) => b - a));
  },
);

test(
  'searches the saved articles offline',
  { tag: '@offline' },
  async ({ page, phone, server }) => {
    const [newestArticle] = await server.listArticles({ tags: 'economy' });
    await phone.setAirplaneMode(true);

    await searchTag(page, 'Економіка');

    await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toBeVisible();
    await expect.poll(async () => (await listVisibleTitles(page))[0]).toBe(newestArticle?.title);
  },
);

test('keeps the field on screen while results load', async ({ page }) => {
  await page.route(
    (url) => url.searchParams.has('tags'),
    () => {},
  );

  await searchTag(page, 'meteorites');

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeInViewport();
});

test('a tag on an article searches for it', async ({ page, phone, server }) => {
  const article = await findArticle(server, ARTICLE_SLUGS.everyElement);
  await openArticle(page, phone, article);

  await page.getByRole('button', { name: 'пояснюємо', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Remove tag пояснюємо' })).toBeVisible();
  await expect(getCard(page, article.title)).toBeVisible();
});
