import type { Locator, Page } from '@playwright/test';
import { expect, openApp, pressDevControls, test } from '../support/app';

async function openScheduledList(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: 'Dev panel', exact: true }).click();
  return page.getByRole('group', { name: 'Scheduled notifications' });
}

test('a new rundown time moves the rundowns', async ({ page }) => {
  await openApp(page, 'empty', { path: '/you' });
  await page.getByRole('button', { name: 'Rundown time' }).click();
  await page.getByRole('textbox', { name: 'Rundown time' }).fill('06:45');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect((await openScheduledList(page)).getByText('06:45 rundown')).toHaveCount(7);
});

test('a permission revoked and restored in Settings keeps the choices', async ({ page }) => {
  await openApp(page, 'empty', { path: '/you' });
  const greetings = page.getByRole('switch', { name: 'Greetings' });
  const rundown = page.getByRole('switch', { name: 'Morning rundown' });
  await greetings.click();
  await pressDevControls(page, 'Notifications denied');
  await expect(rundown).toBeDisabled();
  await pressDevControls(page, 'Notifications granted');
  await expect(rundown).toBeChecked();
  await expect(greetings).not.toBeChecked();
});

test('a delivered reminder opens its task', async ({ page }) => {
  await openApp(page, 'typical');
  await pressDevControls(page, '+6 hours', 'Tap reminder');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Call the dentist');
});

test('"Done" completes the task on Home', async ({ page }) => {
  await openApp(page, 'typical');
  await pressDevControls(page, '+6 hours', 'Reminder: Done');
  await expect(page.getByRole('checkbox', { name: 'Call the dentist' })).toBeChecked();
});

test('"In an hour" schedules the reminder again', async ({ page }) => {
  await openApp(page, 'typical');
  await pressDevControls(page, '+6 hours', 'Reminder: In an hour');
  await expect(await openScheduledList(page)).toContainText('17:00 reminder: Call the dentist');
});
