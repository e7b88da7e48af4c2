import { scrollToFooter } from './support/feed';
import { listMyFeedTitles } from './support/listMyFeedTitles';
import { expect, test } from './support/test';

test(
  'a pinned filter saved from a search still applies after a restart',
  { tag: '@acceptance-5' },
  async ({ page, phone, server }) => {
    const economyTitles = (await server.listArticles({ tags: 'economy' })).map(
      ({ title }) => title,
    );
    const expectedTitles = (await listMyFeedTitles(server)).filter((title) =>
      economyTitles.includes(title),
    );
    const chip = page.getByRole('button', { name: 'Economy, pinned filter' });
    await phone.launchAndOnboard();
    await page.getByRole('tab', { name: 'Search' }).click();
    await page.getByRole('searchbox', { name: 'Find a tag' }).fill('economy');
    await page.keyboard.press('Enter');

    await page.getByRole('button', { name: 'Save as feed filter' }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Economy');
    await page.getByRole('switch', { name: 'Pinned' }).click();
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(chip).toBeVisible();
    await phone.launch();

    await expect(chip).toBeVisible();
    const titles = await scrollToFooter(page, page.getByText('No older news'));
    expect(titles).toEqual(expectedTitles);
  },
);
