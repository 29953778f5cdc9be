import type { Locator, Page } from '@playwright/test';
import { expect, openApp, pressDevControls, test } from '../support/app';

async function openWidgetSection(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: 'Dev panel', exact: true }).click();
  return page.getByRole('group', { name: 'Widgets' });
}

test('a task completed on the widget is done on Home', async ({ page }) => {
  await openApp(page, 'typical');
  await pressDevControls(page, 'Widget: complete Call the dentist', 'Leave and return');
  await expect(page.getByRole('checkbox', { name: 'Call the dentist' })).toBeChecked();
});

test('a tap from while the app was closed is applied at launch', async ({ page }) => {
  await openApp(page, 'typical');
  await pressDevControls(page, 'Widget: complete Call the dentist');
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Call the dentist' })).toBeChecked();
});

test('a task completed on Home leaves the widget', async ({ page }) => {
  await openApp(page, 'typical');
  await page.getByRole('checkbox', { name: 'Call the dentist' }).click();
  const section = await openWidgetSection(page);
  await expect(section.getByText('4 left', { exact: true })).toBeVisible();
  await expect(section).not.toContainText('Call the dentist');
});

test('unusable events are deleted', async ({ page }) => {
  await openApp(page, 'typical');
  await pressDevControls(page, 'Unreadable event', 'Event from deleted data', 'Leave and return');
  await expect(await openWidgetSection(page)).toContainText('Event files: 0');
});
