import type { Page } from '@playwright/test';
import { openApp, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { addTask, getCheckbox, LONG_TITLE, scrollList } from '../support/task-rows';

async function completeTasks(page: Page, titles: string[]) {
  for (const title of titles) await getCheckbox(page, title).click();
  await page.getByText('All done for today').waitFor();
}

test('home on a typical day', async ({ page }) => {
  await openApp(page, 'typical');
  await captureScreen(page, 'home-typical');
  await scrollList(page, 2000);
  await captureScreen(page, 'home-typical-scrolled');
});

test('home before the first task', async ({ page }) => {
  await openApp(page, 'empty');
  await captureScreen(page, 'home-empty');
});

test('home with nothing due', async ({ page }) => {
  await openApp(page, 'empty');
  await addTask(page, 'Call the dentist tomorrow');
  await captureScreen(page, 'home-nothing-due');
});

test('home with everything done, at night', async ({ page }) => {
  await openApp(page, 'empty', { time: '2027-01-14T21:30:00-05:00' });
  const titles = ['Send the invoice', 'Call the dentist', 'Water the plants'];
  for (const title of titles) await addTask(page, title);
  await completeTasks(page, titles);
  await captureScreen(page, 'home-all-done');
});

test('home with a 200-character title', async ({ page }) => {
  await openApp(page, 'empty');
  await addTask(page, LONG_TITLE);
  await scrollList(page, 2000);
  await captureScreen(page, 'home-long-title');
});

test('quick add with a schedule, and past the length limit', async ({ page }) => {
  await openApp(page, 'empty');
  const field = page.getByRole('textbox', { name: 'Add a task' });
  await field.fill('Water the plants every monday 5pm');
  await scrollList(page, 2000);
  await captureScreen(page, 'home-quick-add-schedule');
  await field.fill(`${LONG_TITLE} and more`);
  await captureScreen(page, 'home-quick-add-too-long');
});

test('home with 200 tasks due', async ({ page }) => {
  await openApp(page, 'many-due-today');
  await captureScreen(page, 'home-many-due');
  await page.getByRole('button', { name: 'Pick something small' }).click();
  await captureScreen(page, 'home-picked-small');
});

test('home with many earlier tasks', async ({ page }) => {
  await openApp(page, 'large-dataset');
  await captureScreen(page, 'home-large-dataset');
  await scrollList(page, 20_000);
  await scrollList(page, 20_000);
  await captureScreen(page, 'home-earlier');
});

test('home on vacation', async ({ page }) => {
  await openApp(page, 'vacation');
  await captureScreen(page, 'home-away');
});
