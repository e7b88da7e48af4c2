import type { Page } from '@playwright/test';

import {
  ARTICLE_SLUGS,
  findArticle,
  getArticleScrollView,
  openArticle,
  overrideArticle,
} from './support/article';
import { getCard } from './support/feed';
import { expect, test } from './support/test';

const LONG_ARTICLE_HEADING = 'Суперечка про ліхтарі';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name });
}

test(
  'Copy and Share carry the article',
  { tag: '@acceptance-11' },
  async ({ page, phone, server }) => {
    const article = await findArticle(server, ARTICLE_SLUGS.everyElement);
    const { title, link } = article;
    await phone.launchAndOnboard();
    await openArticle(page, phone, article);
    await expect(getHeading(page, 'З чого почати')).toBeVisible();

    await getButton(page, 'Copy').click();
    await expect(page.getByText('Article copied')).toBeVisible();
    const clipboardText = await phone.readClipboard();
    await getButton(page, 'Share').click();

    expect(clipboardText).toContain(`${title}\n\nБільшість незручностей під час відключень`);
    expect(clipboardText).toContain(`завжди менше, ніж охочих.\n\n${link}`);
    await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText(link);
  },
);

test(
  'a text that was not saved arrives after reconnecting',
  { tag: '@offline' },
  async ({ page, phone, server }) => {
    const article = (await server.listArticles({ publisherIds: 'verbohrad-sohodni' }))[0]!;
    await overrideArticle(page, article, { bodyHtml: null, bodyStatus: 'pending' });
    await phone.launchAndOnboard();
    await expect(getCard(page, article.title)).toBeVisible();
    await page.unrouteAll({ behavior: 'wait' });
    await phone.setAirplaneMode(true);

    await getCard(page, article.title).click();
    await expect(page.getByText('Full text unavailable offline')).toBeVisible();
    await expect(getArticleScrollView(page)).toContainText(article.summary);
    await phone.setAirplaneMode(false);

    await expect(getArticleScrollView(page)).toContainText('Будівництво коштувало 212 мільйонів');
  },
);

test('a body that could not be cleaned leads to the original', async ({ page, phone, server }) => {
  const article = await findArticle(server, ARTICLE_SLUGS.summaryOnly);
  await phone.launchAndOnboard();
  await openArticle(page, phone, article);
  await expect(getArticleScrollView(page)).toContainText(article.summary);

  const browserPage = page.waitForEvent('popup');
  await getButton(page, 'Open original').click();

  await expect(await browserPage).toHaveURL(article.link);
});

test('requests no image with images off', async ({ page, phone, server }) => {
  await phone.launchAndOnboard();
  await getButton(page, 'Feed settings').click();
  await page.getByRole('radio', { name: 'Appearance' }).click();
  await page.getByRole('switch', { name: 'Images' }).click();
  await phone.launch();
  const imageUrls: string[] = [];
  page.on(
    'request',
    (request) => request.url().includes('/v1/media/') && imageUrls.push(request.url()),
  );
  await expect(page.getByRole('tablist')).toBeVisible();

  await openArticle(page, phone, await findArticle(server, ARTICLE_SLUGS.everyElement));
  await getButton(page, 'Open original').scrollIntoViewIfNeeded();

  expect(imageUrls).toEqual([]);
});

test('a lead image that fails leaves no frame', async ({ page, phone, server }) => {
  await page.route('**/v1/media/**', (route) => route.fulfill({ status: 404 }));
  await phone.launchAndOnboard();

  await openArticle(page, phone, await findArticle(server, ARTICLE_SLUGS.long));

  await expect(getButton(page, 'Enlarge image')).toBeHidden();
});

test.describe('reading position', () => {
  test.beforeEach(async ({ page, phone, server }) => {
    await phone.launchAndOnboard();
    await openArticle(page, phone, await findArticle(server, ARTICLE_SLUGS.long));
    await getHeading(page, LONG_ARTICLE_HEADING).evaluate((heading) =>
      heading.scrollIntoView({ block: 'center' }),
    );
  });

  test('is restored on reopening', async ({ page, phone, server }) => {
    await getButton(page, 'Back').click();

    await openArticle(page, phone, await findArticle(server, ARTICLE_SLUGS.long));

    await expect(getHeading(page, LONG_ARTICLE_HEADING)).toBeInViewport();
  });

  test('survives a change of the font size', async ({ page }) => {
    await getButton(page, 'Reading settings').click();

    await page.getByRole('slider', { name: 'Font size' }).click({ position: { x: 345, y: 22 } });

    await expect(page.getByRole('dialog').getByText('24')).toBeVisible();
    await expect(page.getByText(LONG_ARTICLE_HEADING)).toBeInViewport();
  });

  test('survives rotation to two panes', async ({ page, phone }) => {
    await phone.setDisplay('tablet');

    await expect(getButton(page, 'Back')).toBeHidden();
    await expect(getHeading(page, LONG_ARTICLE_HEADING)).toBeInViewport();
  });
});

test.describe('image viewer', () => {
  function getImage(page: Page) {
    return page.getByRole('dialog').getByRole('img');
  }

  async function getImageBox(page: Page) {
    const { x = NaN, width = NaN } = (await getImage(page).boundingBox()) ?? {};
    return { x: Math.round(x), width: Math.round(width) };
  }

  async function drag(page: Page, deltaX: number, deltaY: number) {
    await page.mouse.move(195, 422);
    await page.mouse.down();
    await page.mouse.move(195 + deltaX, 422 + deltaY, { steps: 8 });
    await page.mouse.up();
  }

  test.beforeEach(async ({ page, phone, server }) => {
    await phone.launchAndOnboard();
    await openArticle(page, phone, await findArticle(server, ARTICLE_SLUGS.long));
    await getButton(page, 'Enlarge image').click();
    await expect(getImage(page)).toBeVisible();
  });

  test('zooms on a double tap', async ({ page }) => {
    await page.mouse.dblclick(195, 422);

    await expect.poll(() => getImageBox(page)).toMatchObject({ width: 975 });
  });

  test('zooms on a pinch', async ({ page }) => {
    const session = await page.context().newCDPSession(page);

    for (const distance of [20, 40, 60, 80, 100, 120]) {
      await session.send('Input.dispatchTouchEvent', {
        type: distance === 20 ? 'touchStart' : 'touchMove',
        touchPoints: [
          { id: 0, x: 195 - distance, y: 422 },
          { id: 1, x: 195 + distance, y: 422 },
        ],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect.poll(async () => (await getImageBox(page)).width).toBeGreaterThan(600);
  });

  test('pans a zoomed image no further than its edge', async ({ page }) => {
    await page.mouse.dblclick(100, 422);
    await expect.poll(() => getImageBox(page)).toMatchObject({ width: 975 });

    await drag(page, 190, 0);
    await drag(page, 190, 0);

    await expect.poll(() => getImageBox(page)).toEqual({ x: 0, width: 975 });
  });

  test('closes on a drag down', async ({ page }) => {
    await drag(page, 0, 300);

    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
