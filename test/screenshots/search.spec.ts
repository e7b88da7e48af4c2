import type { Page } from '@playwright/test';

import { expect, test } from './support';

function isSearchRequest(url: URL) {
  return url.searchParams.has('tags');
}

async function addTag(page: Page, text: string) {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('searchbox').press('Enter');
}

test.beforeEach(async ({ page, phone, t }) => {
  await phone.launchAndOnboard();
  await expect(page.getByTestId('compact-card').first()).toBeVisible();
  await page.getByRole('tab', { name: t('Search') }).click();
});

test('searching', async ({ page, phone, t, capture }) => {
  await capture('search');
  await page.getByRole('searchbox').fill('е');
  await capture('search-suggestions');
  await addTag(page, 'квантова телепортація');
  await expect(page.getByText(t('Nothing found'))).toBeVisible();
  await capture('search-nothing-found');
  await page.getByRole('button', { name: t('New search') }).click();
  await addTag(page, 'economy');
  await addTag(page, 'енергетика');
  await capture('search-results');
  await phone.setAirplaneMode(true);
  await capture('search-offline');
});

test('loading, failure and recent tags', async ({ page, t, capture }) => {
  let releaseRequests = () => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(isSearchRequest, async (route) => {
    await released;
    await route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
  });

  await addTag(page, 'метеорити');
  await capture('search-loading');
  releaseRequests();
  await expect(page.getByRole('button', { name: t('Retry') })).toBeVisible();
  await capture('search-error');
  await addTag(page, 'sport');
  await capture('search-server-failed');
  const removeButtons = page.getByRole('button', {
    name: t('Remove tag {tagLabel}').split('{')[0],
  });
  await removeButtons.last().click();
  await removeButtons.last().click();
  await capture('search-recent-tags');
});
