import type { Page } from '@playwright/test';
import { expect, openApp, relaunchApp, test } from '../support/app';

const ROW_HEIGHT = 60;

function getRows(page: Page) {
  return page.getByRole('button', { name: /, \d+ open$/ });
}

/** Presses the handle of `listName` and moves it, without releasing. */
async function dragHandle(page: Page, listName: string, offsetX: number, offsetY: number) {
  const box = (await page.getByTestId(`drag-handle-${listName}`).boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y + offsetY, { steps: Math.min(Math.abs(offsetY), 40) });
}

test('a dragged order survives a relaunch', async ({ page }) => {
  await openApp(page, 'typical', { path: '/lists' });
  await dragHandle(page, 'Errands', 0, -2 * ROW_HEIGHT);
  await page.mouse.up();
  await expect(getRows(page)).toContainText(['Inbox', 'Errands', 'Home', 'Work']);

  await relaunchApp(page);
  await expect(getRows(page)).toContainText(['Inbox', 'Errands', 'Home', 'Work']);
});

test('a sideways swipe on a handle does not reorder', async ({ page }) => {
  await openApp(page, 'typical', { path: '/lists' });
  await dragHandle(page, 'Home', -30, 2);
  await page.mouse.move(200, 400, { steps: 10 });
  await page.mouse.up();
  await expect(getRows(page)).toContainText(['Inbox', 'Home', 'Work', 'Errands']);
});

test('a row held at the bottom edge scrolls to the end of 50 lists', async ({ page }) => {
  await openApp(page, 'many-lists', { path: '/lists' });
  await dragHandle(page, 'Inbox', 0, 640);
  await expect(page.getByText('Drag its handle to reorder.')).toBeInViewport({ ratio: 1 });
  await page.mouse.up();
  await expect(getRows(page).last()).toContainText('Inbox');
});

test('a new list appears after Return', async ({ page }) => {
  await openApp(page, 'empty', { path: '/lists' });
  await page.getByRole('button', { name: 'New list' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.type('Garden');
  await page.keyboard.press('Enter');
  await expect(getRows(page)).toContainText(['Inbox', 'Garden']);
});

test('a tap outside the sheet asks before a typed name is lost', async ({ page }) => {
  await openApp(page, 'empty', { path: '/lists' });
  await page.getByRole('button', { name: 'New list' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.type('Garden');
  await page.mouse.click(200, 200);
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Garden');
});
