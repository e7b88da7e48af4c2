import type { Page } from '@playwright/test';

import type { Article } from '@/api/generated/hortai.schemas';
import { DAY_MS } from '@/domain/time';

import {
  ARTICLE_SLUGS,
  findArticle,
  getArticleScrollView,
  openArticle,
} from '../e2e/support/article';
import { expect, test } from './support';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };
const WIDE_BODY_HTML = `
  <table>
    <tr><th>Район</th><th>Черга</th><th>Понеділок</th><th>Вівторок</th><th>Середа</th><th>Примітка</th></tr>
    <tr><td>Лівобережний</td><td>1</td><td>08:00–12:00</td><td>12:00–16:00</td><td>16:00–20:00</td><td>Лікарню та насосну станцію не вимикають</td></tr>
    <tr><td>Центр</td><td>2</td><td>12:00–16:00</td><td>16:00–20:00</td><td>08:00–12:00</td><td></td></tr>
  </table>
  <ol>
    <li>Зарядіть <strong>усе</strong>, що має акумулятор:
      <ul><li>телефони й <em>павербанки</em>;</li><li>ліхтарі, зокрема налобні для кожного в родині.</li></ul>
    </li>
    <li>Наберіть води.</li>
  </ol>`;

function isRequestFor(id: string) {
  return (url: URL) => url.searchParams.get('ids') === id;
}

/** Answers the request for one article, which no list contains. */
async function serveArticle(page: Page, article: Article) {
  const json = { articles: [article], nextBefore: null, nextSince: article.updatedAt };
  await page.route(isRequestFor(article.id), (route) =>
    route.fulfill({ json, headers: CORS_HEADERS }),
  );
}

async function scrollToText(page: Page, text: string) {
  await getArticleScrollView(page)
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

async function scrollToEnd(page: Page) {
  await getArticleScrollView(page).evaluate(
    (element) => (element.scrollTop = element.scrollHeight),
  );
}

test.beforeEach(async ({ phone }) => {
  await phone.launchAndOnboard();
});

test('reading', async ({ page, phone, server, t, capture }) => {
  await openArticle(page, phone, await findArticle(server, ARTICLE_SLUGS.everyElement));
  await page.getByRole('button', { name: t('Bookmark'), exact: true }).click();
  await capture('article');
  await page.getByRole('button', { name: t('Enlarge image'), exact: true }).click();
  await capture('article-image-viewer');
  await page.getByRole('button', { name: t('Close') }).click();
  await scrollToText(page, 'З чого почати');
  await capture('article-list-and-table');
  await scrollToText(page, 'Ноутбук');
  await capture('article-figure-and-quote');
  await scrollToEnd(page);
  await page.getByRole('button', { name: t('Copy') }).click();
  await capture('article-end-copied');
});

test('reading settings', async ({ page, phone, server, t, capture }) => {
  await openArticle(page, phone, await findArticle(server, ARTICLE_SLUGS.long));
  await scrollToText(page, 'Опора номер три');
  await capture('article-long');
  await page.getByRole('button', { name: t('Reading settings') }).click();
  await capture('article-reading-settings');
  await page.getByRole('radio', { name: 'Onest' }).click();
  const slider = page.getByRole('slider', { name: t('Font size') });
  const { width = 0 } = (await slider.boundingBox()) ?? {};
  await slider.click({ position: { x: width - 2, y: 22 } });
  await capture('article-reading-settings-changed');
});

test('season question in the reading settings', async ({ page, phone, server, t, capture }) => {
  await page.getByRole('button', { name: t('App settings') }).click();
  await page.getByRole('switch', { name: t('Switch by season') }).click();
  await page.getByRole('button', { name: t('Back'), exact: true }).click();
  await openArticle(page, phone, await findArticle(server, ARTICLE_SLUGS.long));
  await page.getByRole('button', { name: t('Reading settings') }).click();
  await page.getByRole('radio', { name: t('Ocean') }).click();
  await capture('article-season-question');
});

test('unusual content', async ({ page, phone, server, capture }) => {
  const article = await findArticle(server, ARTICLE_SLUGS.longHeadline);
  const publishedAt = new Date(Date.parse(article.publishedAt) - 3 * DAY_MS).toISOString();
  const oldArticle = {
    ...article,
    id: 'wide',
    publishedAt,
    imageUrl: null,
    bodyHtml: WIDE_BODY_HTML,
  };
  await serveArticle(page, oldArticle);

  await openArticle(page, phone, oldArticle);
  await capture('article-long-headline');
  await scrollToText(page, 'Район');
  await capture('article-wide-table-nested-list');
});

test('without the full text', async ({ page, phone, server, t, capture }) => {
  async function captureNotice(message: string, name: string) {
    await page
      .getByText(t(message))
      .evaluate((notice) => notice.scrollIntoView({ block: 'center' }));
    await capture(name);
  }
  const article = await findArticle(server, ARTICLE_SLUGS.summaryOnly);
  const pendingArticle: Article = { ...article, id: 'pending', bodyStatus: 'pending' };
  await serveArticle(page, pendingArticle);

  await openArticle(page, phone, article);
  await captureNotice('Only the summary is available', 'article-summary-only');
  await phone.openLink('app://article/pending');
  await captureNotice('Preparing the full text', 'article-pending');
  await phone.setAirplaneMode(true);
  await captureNotice('Full text unavailable offline', 'article-offline');
});

test('unknown article', async ({ page, phone, t, capture }) => {
  await page.route(isRequestFor('slow'), () => {});
  await page.route(isRequestFor('failing'), (route) =>
    route.fulfill({ status: 500, headers: CORS_HEADERS }),
  );

  await phone.openLink('app://article/slow');
  await capture('article-loading');
  await phone.openLink('app://article/failing');
  await expect(page.getByText(t("Couldn't load the article"))).toBeVisible();
  await capture('article-failed');
  await phone.openLink('app://article/unknown');
  await expect(page.getByText(t('This article is no longer available'))).toBeVisible();
  await capture('article-missing');
});
