import { expect, type Page } from '@playwright/test';

import type { Article } from '@/api/generated/hortai.schemas';

import type { Phone } from './Phone';
import type { TestServer } from './TestServer';

/** Fictional articles of the development server, by the last segment of their link. */
export const ARTICLE_SLUGS = {
  everyElement: 'yak-vlashtovana-merezha',
  long: 'mist-cherez-verbu',
  longHeadline: 'rynok-pratsi',
  summaryOnly: 'hryp',
};

export async function findArticle(server: TestServer, slug: string) {
  const article = (await server.listArticles()).find(({ link }) => link.endsWith(`/${slug}`));
  if (!article) throw new Error(`The server lists no article with the slug "${slug}"`);
  return article;
}

export function getArticleScrollView(page: Page) {
  return page.getByTestId('article-scroll-view');
}

export async function openArticle(page: Page, phone: Phone, { id, title }: Article) {
  await phone.openLink(`app://article/${id}`);
  await expect(getArticleScrollView(page).getByRole('heading', { name: title })).toBeVisible();
}

/** Replaces the server's version of `article` in every response that lists it. */
export async function overrideArticle(page: Page, article: Article, changes: Partial<Article>) {
  await page.route('**/v1/articles?*', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.articles = json.articles.map((other: Article) =>
      other.id === article.id ? { ...other, ...changes } : other,
    );
    await route.fulfill({ response, json });
  });
}
