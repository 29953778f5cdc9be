import { unzipSync } from 'fflate';
import { expect, openApp, openTab, pressDevControls, test } from '../support/app';
import { chooseFile, damageStorage, downloadExport } from '../support/data';
import { pressButton } from '../support/feedback';

const TASK_TITLE = 'Call the dentist';

test('export with photos, delete all data and restore brings everything back', async ({ page }) => {
  await openApp(page, 'typical', { path: '/you' });
  await pressButton(page, 'Export data');
  const file = await downloadExport(page, 'Export with photos');
  await pressButton(page, 'Back');

  await pressButton(page, 'Delete all data');
  await expect(page.getByRole('group', { name: 'What gets deleted' })).toBeVisible();
  await pressButton(page, 'Delete all data');
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delete');
  await pressButton(page, 'Delete everything');
  await expect(page.getByRole('textbox', { name: 'Pet name' })).toBeVisible();

  await pressButton(page, 'Restore from export');
  await chooseFile(page, file);
  await pressButton(page, 'Restore');
  await expect(page.getByText(TASK_TITLE).first()).toBeVisible();

  await page.waitForTimeout(1000);
  await page.reload();
  await openTab(page, 'You');
  await pressButton(page, 'Export data');
  const [before, after] = [file, await downloadExport(page, 'Export with photos')].map(
    ({ buffer }) => Object.entries(unzipSync(buffer)).filter(([path]) => path.endsWith('.jpg')),
  );
  expect(before.length).toBeGreaterThan(0);
  expect(after).toEqual(before);
});

test('a restore from You asks first and ends on Home', async ({ page }) => {
  await openApp(page, 'typical', { path: '/export' });
  const file = await downloadExport(page, 'Export without photos');
  await openApp(page, 'empty', { path: '/you' });
  await pressButton(page, 'Restore from export');
  await chooseFile(page, file);
  await pressButton(page, 'Restore');
  await pressButton(page, 'Replace and restore');
  await expect(page.getByText(TASK_TITLE).first()).toBeVisible();
});

test('corrupt tasks are recovered from the backup', async ({ page }) => {
  await openApp(page, 'typical');
  await damageStorage(page, 'Corrupt tasks');
  await pressButton(page, 'Recover');
  await expect(page.getByText(TASK_TITLE).first()).toBeVisible();
});

test('the welcome flow offers recovery when every key is lost', async ({ page }) => {
  await openApp(page, 'typical');
  await damageStorage(page, 'Lose every key');
  await pressButton(page, 'Recover');
  await expect(page.getByText(TASK_TITLE).first()).toBeVisible();
});

test('the write failure banner goes away once a retry succeeds', async ({ page }) => {
  const banner = page.getByRole('alert').getByText('Changes aren’t saved yet');
  await openApp(page, 'typical');
  await pressDevControls(page, 'Failing disk', 'Leave and return');
  await expect(banner).toBeVisible();
  await page.waitForTimeout(3500);
  await pressDevControls(page, 'Failing disk');
  await pressButton(page, 'Retry');
  await expect(banner).toBeHidden();
});
