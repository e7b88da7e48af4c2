import { dragRubric } from '../e2e/support/dragRubric';
import { getButton, scrollTo } from './controls';
import { test } from './support';

test('feed settings', async ({ page, phone, t, capture }) => {
  await phone.launchAndOnboard();
  await getButton(page, t('Feed settings')).click();
  await page.getByRole('switch').nth(1).click();
  await capture('feed-settings-rubrics');

  await dragRubric(page, 'war', 1.3);
  await capture('feed-settings-drag');
  await page.mouse.up();

  await getButton(page, t('Reorder')).click();
  await capture('feed-settings-reorder');

  await page.getByRole('radio', { name: t('Publishers') }).click();
  await capture('feed-settings-publishers');

  await page.getByRole('searchbox', { name: t('Find a publisher') }).fill('Кур’єр');
  await capture('feed-settings-publishers-not-found');

  await page.getByRole('radio', { name: t('Appearance') }).click();
  await capture('feed-settings-appearance');

  await page.getByRole('switch', { name: t('Dividers') }).click();
  await scrollTo(page.getByRole('heading', { name: t('Preview') }), 'start');
  await capture('feed-settings-sample-without-dividers');
});

test('feed settings without sources', async ({ page, phone, t, capture }) => {
  await page.route('**/v1/**', (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await phone.launchAndOnboard();
  await getButton(page, t('Feed settings')).click();
  await page.getByRole('radio', { name: t('Publishers') }).click();
  await getButton(page, t('Retry')).waitFor();
  await page.getByText(t("Couldn't refresh")).waitFor({ state: 'detached' });
  await capture('feed-settings-publishers-error');

  await page.route('**/v1/**', () => undefined);
  await getButton(page, t('Retry')).click();
  await capture('feed-settings-publishers-loading');
});
