import type { Locator, Page } from '@playwright/test';

import {
  getCard,
  getCards,
  listVisibleCards,
  listVisibleTitles,
  longPress,
  scrollList,
  scrollToFooter,
} from './support/feed';
import { listMyFeedTitles } from './support/listMyFeedTitles';
import { expect, test } from './support/test';
import { waitForSavedImages } from './support/waitForSavedImages';

const TITLE = 'Нова підстанція дасть світло ще сорока тисячам осель уже до лютого';
const LAST_PARAGRAPH = /Будівництво коштувало 212 мільйонів гривень/;
const BANNER = 'Offline — showing saved news';
const API_PATTERN = /\/v1\/(articles|sources)/;
const MEDIA_PATTERN = /\/v1\/media\//;

function getBanner(page: Page) {
  return page.getByRole('alert').filter({ hasText: BANNER });
}

/** The browser preview keeps saved images in IndexedDB, so a saved image has a blob URL. */
async function isSavedImageLoaded(container: Locator) {
  return container
    .locator('img')
    .evaluateAll((images: HTMLImageElement[]) =>
      images.some(({ src, naturalWidth }) => src.startsWith('blob:') && naturalWidth > 400),
    );
}

test.describe('reading offline', { tag: '@offline' }, () => {
  test(
    'an opened article shows its full text in airplane mode, under the offline banner',
    { tag: '@acceptance-3' },
    async ({ page, phone }) => {
      await phone.launchAndOnboard();
      await getCard(page, TITLE).click();
      await expect(page.getByText(LAST_PARAGRAPH)).toBeVisible();
      await page.getByRole('button', { name: 'Back' }).click();

      await phone.setAirplaneMode(true);
      await expect(getBanner(page)).toContainText(/Updated at \d\d:\d\d/);
      await getCard(page, TITLE).click();

      await expect(page.getByText(LAST_PARAGRAPH)).toBeVisible();
    },
  );

  test('an article that was never opened has its text and image after a restart', async ({
    page,
    phone,
    server,
  }) => {
    await Promise.all([waitForSavedImages(page, server), phone.launchAndOnboard()]);

    await phone.setAirplaneMode(true);
    await phone.launch();
    await getCard(page, TITLE).click();

    await expect(page.getByText(LAST_PARAGRAPH)).toBeVisible();
    const articleImages = page.getByRole('button').filter({ has: page.locator('img') });
    await expect.poll(() => isSavedImageLoaded(articleImages)).toBe(true);
  });

  test('a first launch without a network explains the empty feed', async ({ page, phone }) => {
    await phone.setAirplaneMode(true);

    await phone.launchAndOnboard();

    await expect(page.getByRole('heading', { name: 'No saved news yet' })).toBeVisible();
  });

  test('reconnecting fills an empty feed by itself', async ({ page, phone }) => {
    await phone.setAirplaneMode(true);
    await phone.launchAndOnboard();
    await expect(page.getByRole('heading', { name: 'No saved news yet' })).toBeVisible();

    await phone.setAirplaneMode(false);

    await expect(getCard(page, TITLE)).toBeVisible();
    await expect(getBanner(page)).toBeHidden();
  });

  test('a signal that carries no data raises the banner over the saved news', async ({
    page,
    phone,
  }) => {
    await phone.launchAndOnboard();
    await expect(getCard(page, TITLE)).toBeVisible();

    await page.route(API_PATTERN, () => undefined);
    await phone.launch();

    await expect(getCard(page, TITLE)).toBeVisible();
    await expect(getBanner(page)).toBeVisible({ timeout: 30_000 });
  });

  test('with images off no image is requested', async ({ page, phone }) => {
    await phone.setAirplaneMode(true);
    await phone.launchAndOnboard();
    await page.getByRole('button', { name: 'Feed settings' }).click();
    await page.getByRole('radio', { name: 'Appearance' }).click();
    await page.getByRole('switch', { name: 'Images' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
    const requestedUrls: string[] = [];
    page.on('request', (request) => requestedUrls.push(request.url()));

    await phone.setAirplaneMode(false);
    await getCard(page, TITLE).click();
    await page.getByRole('button', { name: 'Back' }).click();
    await scrollList(page, 1200);
    await page.getByRole('tab', { name: 'Publishers' }).click();
    await expect(page.getByRole('button', { name: 'Арена' })).toBeVisible();

    expect(requestedUrls.filter((url) => MEDIA_PATTERN.test(url))).toEqual([]);
  });
});

test.describe('refreshing', { tag: '@offline' }, () => {
  test('new articles wait behind the button without moving the list', async ({
    page,
    phone,
    server,
  }) => {
    const title = 'Міст відкрили для руху раніше, ніж обіцяли';
    await phone.launchAndOnboard();
    await scrollList(page, 900);
    const expectedCards = await listVisibleCards(page);

    await server.publishArticle({ title });
    await phone.switchAwayAndBack();

    await expect(page.getByRole('button', { name: '1 new' })).toBeInViewport();
    expect(await listVisibleCards(page)).toEqual(expectedCards);
    await page.getByRole('button', { name: '1 new' }).click();
    await expect.poll(async () => (await listVisibleTitles(page))[0]).toBe(title);
    await expect(page.getByRole('heading', { name: 'My feed' })).toBeInViewport();
  });

  test('a correction arrives and the article stays read', async ({ page, phone, server }) => {
    const guid = 'correction';
    await server.publishArticle({ guid, title: 'Ярмарок відкриють у суботу' });
    await phone.launchAndOnboard();
    await longPress(getCard(page, 'Ярмарок відкриють у суботу'));
    await page.getByRole('button', { name: 'Mark read' }).click();

    await server.publishArticle({ guid, title: 'Ярмарок відкриють у неділю' });
    await phone.switchAwayAndBack();

    await expect(getCard(page, 'Ярмарок відкриють у неділю')).toHaveAccessibleName(/, read$/);
    await expect(getCard(page, 'Ярмарок відкриють у суботу')).toBeHidden();
  });

  test('scrolling reaches every article once, in order', async ({ page, phone, server }) => {
    test.slow();
    const expectedTitles = await listMyFeedTitles(server);
    await phone.launchAndOnboard();

    const actualTitles = await scrollToFooter(page, page.getByText('No older news'));

    expect(actualTitles).toEqual(expectedTitles);
  });
});

test.describe('the position', { tag: '@offline' }, () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.launchAndOnboard();
    await scrollList(page, 1800);
  });

  test('survives Back', async ({ page }) => {
    // A read title is lighter and can take one line less, which moves only the cards below it.
    const expectedCards = (await listVisibleCards(page)).slice(0, 3);

    await getCard(page, expectedCards[2]?.title ?? '').click();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect
      .poll(async () => (await listVisibleCards(page)).slice(0, 3))
      .toEqual(expectedCards);
  });

  test('survives a tab change', async ({ page }) => {
    const expectedCards = await listVisibleCards(page);

    await page.getByRole('tab', { name: 'Publishers' }).click();
    await page.getByRole('tab', { name: 'My feed' }).click();

    await expect.poll(() => listVisibleCards(page)).toEqual(expectedCards);
  });

  test('survives the appearance of the offline banner', async ({ page, phone }) => {
    const expectedCards = await listVisibleCards(page);

    await phone.setAirplaneMode(true);

    await expect(getBanner(page)).toBeAttached();
    await expect.poll(() => listVisibleCards(page)).toEqual(expectedCards);
  });

  test('survives rotation', async ({ page, phone }) => {
    const [, expectedTitle] = await listVisibleTitles(page);

    await phone.setDisplay('landscape');
    await expect(page.getByRole('heading', { name: 'Choose an article' })).toBeVisible();
    await expect.poll(() => listVisibleTitles(page)).toContain(expectedTitle);
    await phone.setDisplay('portrait');

    await expect(page.getByRole('heading', { name: 'Choose an article' })).toBeHidden();
    await expect
      .poll(async () => (await listVisibleTitles(page)).slice(0, 3))
      .toContain(expectedTitle);
  });

  test('and the open article survive rotation together', async ({ page, phone }) => {
    const [, title = ''] = await listVisibleTitles(page);
    await getCard(page, title).click();

    await phone.setDisplay('landscape');
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expect(getCard(page, title)).toBeInViewport();
    await expect(getCard(page, title)).toHaveAttribute('aria-selected', 'true');
    await phone.setDisplay('portrait');

    await expect(getCards(page)).toHaveCount(0);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
  });
});
