import type { Page } from '@playwright/test';
import { openApp, pressDevControls, test } from '../support/app';
import { captureScreen } from '../support/capture';

async function openNewLetter(page: Page) {
  await page.getByRole('button', { name: 'New letter' }).first().click();
}

test('the first letter', async ({ page }) => {
  await openApp(page, 'empty', { path: '/letters' });
  await captureScreen(page, 'letters-empty');

  await pressDevControls(page, '+1 week');
  await captureScreen(page, 'letters-sparse');

  await openNewLetter(page);
  await captureScreen(page, 'letter-no-completions');
});

test('a full archive', async ({ page }) => {
  await openApp(page, 'typical', { path: '/letters' });
  await captureScreen(page, 'letters-full');

  await openNewLetter(page);
  await captureScreen(page, 'letter');

  await page.getByText('Effort points').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'letter-signature');
});

test('the archive while lapsed', async ({ page }) => {
  await openApp(page, 'lapsed', { path: '/letters' });
  await captureScreen(page, 'letters-lapsed');
});

test('an unknown letter', async ({ page }) => {
  await openApp(page, 'typical', { path: '/letters/unknown' });
  await captureScreen(page, 'letter-not-found');
});
