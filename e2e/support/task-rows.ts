import type { Locator, Page } from '@playwright/test';

export const LONG_TITLE = 'Ask the neighbors about the parcel and the ladder, '
  .repeat(4)
  .slice(0, 200);

const LONG_PRESS_DURATION_MS = 700;
const SCROLL_TIMEOUT_MS = 400;

export function getCheckbox(page: Page, title: string): Locator {
  return page.getByRole('checkbox', { name: title, exact: true });
}

export function getRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: title, exact: true });
}

export async function addTask(page: Page, text: string) {
  const field = page.getByRole('textbox', { name: 'Add a task' });
  await field.fill(text);
  await field.press('Enter');
}

export async function longPressRow(page: Page, title: string) {
  await getRow(page, title).click({ delay: LONG_PRESS_DURATION_MS });
}

/** Drags a row from its center by `distance` points, negative to the left, without releasing it. */
export async function dragRow(page: Page, title: string, distance: number) {
  const row = getRow(page, title);
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error(`Row "${title}" has no bounding box`);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 12 });
}

export async function swipeRow(page: Page, title: string, distance: number) {
  await dragRow(page, title, distance);
  await page.mouse.up();
}

export async function scrollList(page: Page, distance: number) {
  await page.mouse.move(10, 300);
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(SCROLL_TIMEOUT_MS);
}
