import { expect, openApp, pressDevControls, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { chooseFile, damageStorage, downloadExport } from '../support/data';
import { pressButton } from '../support/feedback';

test('export and restore', async ({ page }) => {
  await openApp(page, 'typical', { path: '/export' });
  await captureScreen(page, 'data-export');
  const zipFile = await downloadExport(page, 'Export with photos');
  const jsonFile = await downloadExport(page, 'Export without photos');
  await pressDevControls(page, 'Failing disk');
  await pressButton(page, 'Export with photos');
  await captureScreen(page, 'data-export-failed');

  await openApp(page, 'empty', { path: '/restore' });
  await captureScreen(page, 'data-restore');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose file'),
  ]);
  await captureScreen(page, 'data-restore-progress');
  const buffer = zipFile.buffer.subarray(0, 5000);
  await chooser.setFiles({ name: zipFile.name, buffer, mimeType: 'application/zip' });
  await captureScreen(page, 'data-restore-refused');
  await chooseFile(page, jsonFile);
  await captureScreen(page, 'data-restore-no-photos');
  await chooseFile(page, zipFile, 'Choose another file');
  await captureScreen(page, 'data-restore-review');
  await pressButton(page, 'Restore');
  await captureScreen(page, 'data-restore-confirm');
  await pressButton(page, 'Replace and restore');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(page, 'data-restored');
});

test('delete all data', async ({ page }) => {
  await openApp(page, 'typical', { path: '/delete-data' });
  await captureScreen(page, 'data-delete');
  await pressButton(page, 'Delete all data');
  const confirmationField = page.getByRole('textbox', { name: 'Type DELETE to confirm' });
  // Filling a field before its sheet has opened scrolls the sheet out of position.
  await expect(confirmationField).toBeFocused();
  await confirmationField.fill('DELETE');
  await captureScreen(page, 'data-delete-confirm');
  await pressButton(page, 'Delete everything');
  await captureScreen(page, 'data-deleted');
});

test('storage notices', async ({ page }) => {
  await openApp(page, 'typical');
  await damageStorage(page, 'Corrupt tasks');
  await expect(page.getByRole('button', { name: 'Recover' })).toBeVisible();
  await captureScreen(page, 'data-notice-recover');
  await pressButton(page, 'Go without it');
  await captureScreen(page, 'data-notice-confirm');
  await pressButton(page, 'Not now');
  await pressDevControls(page, 'Failing disk', 'Leave and return');
  await captureScreen(page, 'data-write-failure');
  await pressDevControls(page, 'Failing disk');
  await damageStorage(page, 'Lose every key');
  await expect(page.getByRole('textbox', { name: 'Pet name' })).toBeVisible();
  await captureScreen(page, 'data-notice-welcome');
});

test('load failures', async ({ page }) => {
  await openApp(page, 'typical');
  await pressDevControls(page, 'Leave and return');
  await page.evaluate(() => localStorage.setItem('formatVersion', '2'));
  await page.reload();
  await expect(page.getByText('Please update Pet Do List')).toBeVisible();
  await captureScreen(page, 'data-newer-version');
  await page.evaluate(() =>
    localStorage.setItem('dev.storage', '{"unreadableKeys":["formatVersion"]}'),
  );
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'data-load-failure');
});
