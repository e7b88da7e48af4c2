import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** A settings row is named by its label, then its value. */
export function getRow(page: Page, label: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${label}`) });
}

/** Presses the corner of the scrim, which no sheet covers. */
export async function closeSheet(page: Page) {
  await page.mouse.click(4, 4);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function scrollTo(locator: Locator, block: ScrollLogicalPosition = 'center') {
  await locator.evaluate((element, position) => element.scrollIntoView({ block: position }), block);
}
