import { expect, type Locator, type Page } from '@playwright/test';

/** Longer than the 100 ms after which FlashList considers a scroll finished. */
const SCROLL_SETTLE_MS = 150;
const LONG_PRESS_MS = 700;

export interface VisibleCard {
  title: string;
  /** The distance from the top of the window. */
  top: number;
}

/** Hidden tabs and rubrics stay mounted, but only the list on screen exposes roles. */
export function getCards(page: Page) {
  return page.getByRole('button').and(page.getByTestId(/-card$/));
}

export function getCard(page: Page, title: string) {
  return getCards(page).filter({ hasText: title });
}

function getList(page: Page) {
  return getCards(page).first().locator('xpath=ancestor::*[@data-testid="article-list"]');
}

/** In visual order, which differs from the DOM order of recycled cells. */
export async function listVisibleCards(page: Page): Promise<VisibleCard[]> {
  await expect(getCards(page).first()).toBeAttached();
  const cards = await getCards(page).evaluateAll((elements) =>
    elements.flatMap((element) => {
      const { top, bottom } = element.getBoundingClientRect();
      const title = element.querySelector('[dir="auto"]')?.textContent ?? '';
      return bottom > 0 && top < window.innerHeight ? [{ title, top: Math.round(top) }] : [];
    }),
  );
  return cards.sort((a, b) => a.top - b.top);
}

export async function listVisibleTitles(page: Page) {
  return (await listVisibleCards(page)).map(({ title }) => title);
}

/** Scrolls in steps of at most half a screen, as a finger does, so that every row is measured. */
export async function scrollList(page: Page, distance: number) {
  const stepDistance = 300;
  for (let remaining = distance; remaining > 0; remaining -= stepDistance) {
    await getList(page).evaluate(
      (list, step) => (list.scrollTop += step),
      Math.min(remaining, stepDistance),
    );
    await page.waitForTimeout(SCROLL_SETTLE_MS);
  }
}

/** Scrolls until `footer` is on screen, and returns the titles in the order of their appearance. */
export async function scrollToFooter(page: Page, footer: Locator) {
  const titles: string[] = [];
  let previousTitles: string[] = [];
  // A list that is still measuring its first rows is at its end too, but for one step only.
  let stepCountAtEnd = 0;
  while (stepCountAtEnd < 2) {
    const isAtEnd = await getList(page).evaluate(
      (list) => list.scrollTop + list.clientHeight >= list.scrollHeight - 1,
    );
    stepCountAtEnd = isAtEnd && (await footer.isVisible()) ? stepCountAtEnd + 1 : 0;
    const visibleTitles = await listVisibleTitles(page);
    titles.push(...visibleTitles.filter((title) => !previousTitles.includes(title)));
    previousTitles = visibleTitles;
    await scrollList(page, 300);
  }
  return titles;
}

export async function longPress(target: Locator) {
  await target.click({ delay: LONG_PRESS_MS });
}

/** Drags `card` to the left and keeps the pointer down. */
export async function dragLeft(page: Page, card: Locator, distance: number) {
  await card.hover();
  const box = await card.boundingBox();
  if (box === null) throw new Error('The card to drag has no bounding box');
  // Left of the thumbnail, on which the browser would start an image drag.
  const [x, y] = [box.x + box.width * 0.6, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - distance, y, { steps: 10 });
}
