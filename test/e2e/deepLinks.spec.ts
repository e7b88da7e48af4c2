import type { Page } from '@playwright/test';

import { expect, test } from './support/test';
import type { TestServer } from './support/TestServer';

async function getLinkedArticle(server: TestServer, index = 0) {
  const { id, title } = (await server.listArticles())[index]!;
  return { title, link: `app://article/${id}` };
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name });
}

test.beforeEach(async ({ phone }) => {
  await phone.launchAndOnboard();
});

test('Back leads to My feed after a link started the app', async ({ page, phone, server }) => {
  const { title, link } = await getLinkedArticle(server);
  await phone.launch({ link });
  await expect(getHeading(page, title)).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getHeading(page, 'My feed')).toBeVisible();
});

test('Back leads to My feed after a link arrived on another tab', async ({
  page,
  phone,
  server,
}) => {
  const { title, link } = await getLinkedArticle(server);
  await page.getByRole('tab', { name: 'Bookmarks' }).click();
  await phone.openLink(link);
  await expect(getHeading(page, title)).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(/feed/i);
});

test('a second link replaces the article of the first', async ({ page, phone, server }) => {
  const first = await getLinkedArticle(server, 0);
  const second = await getLinkedArticle(server, 1);
  await phone.openLink(first.link);
  await expect(getHeading(page, first.title)).toBeVisible();

  await phone.openLink(second.link);
  await expect(getHeading(page, second.title)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getHeading(page, 'My feed')).toBeVisible();
});

test('an article that is not cached is fetched', async ({ page, phone, server }) => {
  const bodyHtml = '<p>Текст, якого ще немає на пристрої.</p>';
  const id = await server.publishArticle({ title: 'Щойно опублікована новина', bodyHtml });

  await phone.openLink(`app://article/${id}`);

  await expect(page.getByText('Текст, якого ще немає на пристрої.')).toBeVisible();
});

test('an id that the server does not know is explained', async ({ page, phone }) => {
  await phone.openLink('app://article/unknown');

  await expect(page.getByText('This article is no longer available')).toBeVisible();
});

test('an article that is not cached is explained offline', async ({ page, phone }) => {
  await phone.setAirplaneMode(true);

  await phone.openLink('app://article/unknown');

  await expect(page.getByText('Full text unavailable offline')).toBeVisible();
});

for (const link of ['app://feed', 'app://article/', 'app://article/%%', 'app://article/a/b']) {
  test(`${link} leaves an open article for My feed`, async ({ page, phone, server }) => {
    const article = await getLinkedArticle(server);
    await phone.openLink(article.link);
    await expect(getHeading(page, article.title)).toBeVisible();

    await phone.openLink(link);

    await expect(getHeading(page, 'My feed')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Back' })).toBeHidden();
  });
}
