import type { Page } from '@playwright/test';
import { openApp, pressDevControls } from './app';
import { pressButton } from './feedback';

/** Opens the import with permission granted, then presses the dev controls with `labels`. */
export async function openReminderLists(page: Page, ...labels: string[]) {
  await openApp(page, 'empty', { path: '/reminders-import' });
  await pressDevControls(page, 'Reminders granted', ...labels);
}

export async function importAllLists(page: Page) {
  await pressButton(page, 'Select all');
  await page.getByRole('button', { name: /^Import [\d,]+ reminders$/ }).click();
}
