import { expect, test } from './support/test';

const API_PATTERN = /\/v1\/(articles|sources)/;

test.describe('in a narrow window', () => {
  test.use({ display: 'narrow', language: 'uk' });

  test('the title of My feed takes one line', async ({ page, phone }) => {
    await phone.launchAndOnboard();

    const titleBox = await page.getByRole('heading', { name: 'Моя стрічка' }).boundingBox();

    expect(titleBox?.height).toBeLessThan(40);
  });

  test('a toast stays below the button of an empty state', async ({ page, phone }) => {
    await page.route(API_PATTERN, (route) => route.fulfill({ status: 500 }));

    await phone.launchAndOnboard();

    const toastTop = await page
      .getByRole('alert')
      .evaluate((toast) => toast.getBoundingClientRect().top);
    const buttonBottom = await page
      .getByRole('button', { name: 'Повторити' })
      .evaluate((button) => button.getBoundingClientRect().bottom);
    expect(buttonBottom).toBeLessThanOrEqual(toastTop);
  });
});

for (const display of ['narrow', 'landscape'] as const) {
  test.describe(`on the ${display} display`, () => {
    test.use({ display, language: 'uk' });

    test('the button of an empty state needs no scrolling', async ({ page, phone }) => {
      await phone.setAirplaneMode(true);

      await phone.launchAndOnboard();

      await expect(page.getByRole('button', { name: 'Повторити' })).toBeInViewport({ ratio: 1 });
    });
  });
}
