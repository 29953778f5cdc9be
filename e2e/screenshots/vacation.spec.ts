import type { Page } from '@playwright/test';
import { expect, openApp, pressDevControls, test } from '../support/app';
import { captureScreen } from '../support/capture';

async function scrollToText(page: Page, text: string) {
  await page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView());
}

test('vacation setup', async ({ page }) => {
  await openApp(page, 'typical', { path: '/vacation' });
  await captureScreen(page, 'vacation-setup');

  await page.getByRole('switch', { name: 'Move to Thu, Jan 21' }).click();
  await scrollToText(page, 'Show all');
  await captureScreen(page, 'vacation-setup-tasks');

  await page.getByRole('button', { name: 'Show all 8 tasks' }).click();
  await captureScreen(page, 'vacation-setup-all-tasks');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.getByRole('radio', { name: 'Pick a date' }).click();
  await captureScreen(page, 'vacation-setup-date');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.getByRole('radio', { name: 'Until I’m back' }).click();
  await scrollToText(page, 'Your tasks');
  await captureScreen(page, 'vacation-setup-open-ended');
});

test('vacation setup with nothing due', async ({ page }) => {
  await openApp(page, 'empty', { path: '/vacation', time: '2027-01-14T22:00:00-05:00' });
  await scrollToText(page, 'Your tasks');
  await captureScreen(page, 'vacation-setup-nothing-due');
});

test('away', async ({ page }) => {
  await openApp(page, 'vacation');
  await captureScreen(page, 'vacation-home');

  await page.getByRole('button', { name: 'Change last day' }).click();
  await captureScreen(page, 'vacation-manage');
});

test('return', async ({ page }) => {
  await openApp(page, 'vacation');
  await pressDevControls(page, '+1 week');
  await captureScreen(page, 'vacation-greeting');

  await expect(page.getByRole('dialog', { name: 'Welcome back' })).toBeInViewport();
  await captureScreen(page, 'vacation-welcome-back');

  await page.getByRole('button', { name: 'Skip Take out the recycling' }).click();
  await captureScreen(page, 'vacation-welcome-back-skipped');

  await page.getByRole('button', { name: 'Spread over the week' }).click();
  await captureScreen(page, 'vacation-spread');
});

test('return to many tasks', async ({ page }) => {
  await openApp(page, 'many-due-today');
  await pressDevControls(page, '+1 week');
  await expect(page.getByRole('dialog', { name: 'Welcome back' })).toBeInViewport();
  await captureScreen(page, 'vacation-welcome-back-many');
});

test('return to one task with a long title', async ({ page }) => {
  await openApp(page, 'empty');
  const quickAdd = page.getByRole('textbox', { name: 'Add a task' });
  await quickAdd.fill('Ask the neighbors to collect the parcels and feed the fish, '.repeat(3));
  await quickAdd.press('Enter');
  await pressDevControls(page, '+1 week');
  await expect(page.getByRole('dialog', { name: 'Welcome back' })).toBeInViewport();
  await captureScreen(page, 'vacation-welcome-back-one');
});
