import { closeSheet, getButton, getRow, scrollTo } from './controls';
import { test } from './support';

test('app settings and licences', async ({ page, phone, t, capture }) => {
  await phone.launchAndOnboard();
  await page.getByTestId('compact-card').first().waitFor();
  await getButton(page, t('App settings')).click();
  await capture('settings');

  await getRow(page, t('Save images')).click();
  await capture('settings-save-images');
  await closeSheet(page);

  await getRow(page, t('Clear cache')).click();
  await capture('settings-clear-cache');
  await closeSheet(page);

  await getRow(page, t('Language')).click();
  await capture('settings-language');
  await closeSheet(page);

  await scrollTo(getRow(page, t('Licences')));
  await capture('settings-end');

  await getRow(page, t('Licences')).click();
  await capture('licences');
  await getRow(page, 'Onest').click();
  await capture('licences-text');
});

test('season themes', async ({ page, phone, t, capture }) => {
  await phone.launchAndOnboard();
  await getButton(page, t('App settings')).click();
  await page.getByRole('switch', { name: t('Switch by season') }).click();
  await capture('settings-seasons');

  await getRow(page, t('Spring')).click();
  await capture('settings-season-theme');
  await closeSheet(page);

  await page.getByRole('radio', { name: t('Ocean') }).click();
  await capture('settings-season-question');
});

test('remove ads', async ({ page, phone, t, capture }) => {
  await phone.launchAndOnboard({ purchase: 'error' });
  await getButton(page, t('App settings')).click();
  await getRow(page, t('Remove ads')).click();
  await capture('remove-ads');

  await getButton(page, t('Buy')).click();
  await capture('remove-ads-error');

  await phone.setAirplaneMode(true);
  await capture('remove-ads-offline');

  await phone.setAirplaneMode(false);
  await phone.launch({ purchase: 'owned' });
  await getButton(page, t('App settings')).click();
  await getRow(page, t('Remove ads')).click();
  await getButton(page, t('Buy')).click();
  await capture('remove-ads-owned');
});
