import type { Page } from '@playwright/test';

import { expect, test } from './support/test';

const MESSAGE = 'Please add the district newspaper.';

async function openFeedback(page: Page) {
  await page.getByRole('button', { name: 'App settings' }).click();
  await page.getByRole('button', { name: 'Feedback' }).click();
}

async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

test(
  'offline feedback is queued, then sent on reconnection',
  { tag: ['@acceptance-10', '@offline'] },
  async ({ page, phone }) => {
    await phone.launchAndOnboard();
    await openFeedback(page);
    await phone.setAirplaneMode(true);

    await sendMessage(page, MESSAGE);
    await expect(page.getByText('Queued', { exact: true })).toBeVisible();
    await phone.setAirplaneMode(false);

    await expect(page.getByText('Feedback sent. Thank you!')).toBeVisible();
    await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  },
);

test('queued feedback is sent at the next launch', { tag: '@offline' }, async ({ page, phone }) => {
  await phone.launchAndOnboard();
  await openFeedback(page);
  await phone.setAirplaneMode(true);
  await sendMessage(page, MESSAGE);
  await expect(page.getByText('Saved. We will send it as soon as we can.')).toBeVisible();

  await page.goto('about:blank');
  await phone.setAirplaneMode(false);
  await phone.launch();
  await openFeedback(page);

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
});

test(
  'queued feedback survives an offline restart and is sent on reconnection',
  { tag: '@offline' },
  async ({ page, phone }) => {
    await phone.launchAndOnboard();
    await openFeedback(page);
    await phone.setAirplaneMode(true);
    await sendMessage(page, MESSAGE);
    await expect(page.getByText('Saved. We will send it as soon as we can.')).toBeVisible();
    await phone.launch();
    await openFeedback(page);
    await expect(page.getByText('Queued', { exact: true })).toBeVisible();

    await phone.setAirplaneMode(false);

    await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  },
);

test('the server accepts the longest message that the form accepts', async ({ page, phone }) => {
  await phone.launchAndOnboard();
  await openFeedback(page);

  await sendMessage(page, '🌻'.repeat(2000));

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
});
