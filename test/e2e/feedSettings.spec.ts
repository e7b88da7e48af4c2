import type { Page } from '@playwright/test';

import { dragRubric } from './support/dragRubric';
import { getCard, getCards, scrollList, scrollToFooter } from './support/feed';
import { listMyFeedTitles } from './support/listMyFeedTitles';
import { expect, test } from './support/test';

function listSwitchNames(page: Page) {
  return page
    .getByRole('switch')
    .evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

test(
  'a disabled rubric leaves My feed',
  { tag: '@acceptance-2' },
  async ({ page, phone, server }) => {
    const sportArticles = await server.listArticles({ rubricIds: 'sport' });
    const sportTitles = sportArticles.map(({ title }) => title);
    await phone.launchAndOnboard();
    await expect(getCard(page, sportTitles[0]!)).toBeAttached();

    await page.getByRole('button', { name: 'Feed settings' }).click();
    await page.getByRole('switch', { name: 'Sport' }).click();
    await page.getByRole('button', { name: 'Back', exact: true }).click();

    const titles = await scrollToFooter(page, page.getByText('No older news'));
    const allTitles = await listMyFeedTitles(server);
    expect(titles).toEqual(allTitles.filter((title) => !sportTitles.includes(title)));
  },
);

test(
  'the mode Never leaves no expanded card',
  { tag: '@acceptance-8' },
  async ({ page, phone }) => {
    await phone.launchAndOnboard();
    await expect(page.getByTestId('expanded-card').first()).toBeVisible();

    await page.getByRole('button', { name: 'Feed settings' }).click();
    await page.getByRole('radio', { name: 'Appearance' }).click();
    await expect(page.getByRole('radio', { name: 'Sometimes' })).toBeChecked();
    await page.getByRole('radio', { name: 'Never' }).click();
    await page.getByRole('button', { name: 'Back', exact: true }).click();

    for (let screenIndex = 0; screenIndex < 4; screenIndex += 1) {
      await expect(getCards(page).first()).toBeAttached();
      await expect(page.getByTestId('expanded-card')).toHaveCount(0);
      await scrollList(page, 800);
    }
  },
);

test('a dragged rubric keeps its position after a restart', async ({ page, phone }) => {
  await phone.launchAndOnboard();
  await page.getByRole('button', { name: 'Feed settings' }).click();

  await dragRubric(page, 'economy', -2);
  await page.mouse.up();
  await expect.poll(async () => (await listSwitchNames(page))[0]).toBe('Economy');
  await phone.launch();
  await page.getByRole('button', { name: 'Feed settings' }).click();

  await expect
    .poll(async () => (await listSwitchNames(page)).slice(0, 4))
    .toEqual(['Economy', 'War', 'Politics', 'World']);
});
