import { closeSheet, getButton, scrollTo } from './controls';
import { test } from './support';

test('feedback', async ({ page, phone, t, capture }) => {
  const messageField = page.getByRole('textbox', { name: t('Message') });
  const urlField = page.getByRole('textbox', { name: t('Source URL (optional)') });
  const sendButton = getButton(page, t('Send'));
  await phone.launchAndOnboard();
  await getButton(page, t('App settings')).click();
  await getButton(page, t('Feedback')).click();
  await capture('feedback');

  await messageField.fill('Додайте');
  await urlField.fill('кур’єр');
  await sendButton.click();
  await capture('feedback-errors');

  await getButton(page, t('Back')).click();
  await capture('feedback-discard');
  await closeSheet(page);

  await messageField.fill('Додайте, будь ласка, «Зарічний кур’єр»: там найшвидші новини району.');
  await urlField.fill('kurier.example');
  await sendButton.click();
  await page.getByText(t('Sent'), { exact: true }).waitFor();
  await capture('feedback-sent');

  await page.route('**/v1/feedback', (route) =>
    route.fulfill({ status: 400, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await page.getByRole('radio', { name: t('Problem') }).click();
  await messageField.fill('У статті про міст не відкривається друге фото.');
  await sendButton.click();
  await page.getByText(t('Failed'), { exact: true }).waitFor();

  await phone.setAirplaneMode(true);
  await page.getByRole('radio', { name: t('Idea') }).click();
  await messageField.fill('Було б зручно слухати статті дорогою на роботу.');
  await sendButton.click();
  const toast = page.getByText(t('Saved. We will send it as soon as we can.'));
  await toast.waitFor();
  await toast.waitFor({ state: 'detached' });
  await scrollTo(page.getByRole('heading', { name: t('Your messages') }), 'start');
  await capture('feedback-history');

  await getButton(page, t('Edit')).click();
  await capture('feedback-edit-offline');
});
