import { expect, type Page } from '@playwright/test';

/** Drags a row of Feed settings by `rowOffset` rows and keeps the pointer down. */
export async function dragRubric(page: Page, rubricId: string, rowOffset: number) {
  const handle = page.getByTestId(`drag-handle-${rubricId}`);
  await handle.hover();
  const box = await handle.boundingBox();
  if (box === null) throw new Error(`The handle of the rubric "${rubricId}" has no bounding box`);
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];

  await page.mouse.down();
  // The other rows fade once the drag has started.
  await expect(page.locator('[style*="opacity: 0.6"]').first()).toBeVisible();
  await page.mouse.move(x, y + rowOffset * box.height, { steps: 20 });
}
