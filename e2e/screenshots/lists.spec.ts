import { expect, openApp, test } from '../support/app';
import { captureScreen } from '../support/capture';

test('lists', async ({ page }) => {
  await openApp(page, 'typical', { path: '/lists' });
  await captureScreen(page, 'lists');
  await page.getByTestId('drag-handle-Home').hover();
  await page.mouse.down();
  await page.mouse.move(340, 290, { steps: 20 });
  await captureScreen(page, 'lists-dragging');
});

test('only Inbox', async ({ page }) => {
  await openApp(page, 'empty', { path: '/lists' });
  await captureScreen(page, 'lists-empty');
  await page.getByRole('button', { name: /^Inbox/ }).click();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen(page, 'lists-edit-inbox');
});

test('50 lists', async ({ page }) => {
  await openApp(page, 'many-lists', { path: '/lists' });
  await captureScreen(page, 'lists-full');
});

test('new list', async ({ page }) => {
  await openApp(page, 'typical', { path: '/lists' });
  await page.getByRole('button', { name: 'New list' }).click();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen(page, 'lists-new');
  await page.getByRole('textbox', { name: 'Name' }).fill('home');
  await page.getByRole('button', { name: 'Create list' }).click();
  await captureScreen(page, 'lists-duplicate-name');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Things to bring to Grandma’s in February');
  await page.getByRole('button', { name: 'Create list' }).click();
  await captureScreen(page, 'lists-long-name');
});

test('edit and delete', async ({ page }) => {
  await openApp(page, 'typical', { path: '/lists' });
  await page.getByRole('button', { name: /^Work/ }).click();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen(page, 'lists-edit');
  await page.getByRole('button', { name: 'Delete list' }).click();
  await captureScreen(page, 'lists-deleted');
});
