import { expect, pressDevControls, relaunchApp, test } from '../support/app';
import { pressButton } from '../support/feedback';
import { getEntryCard, getEntryField, openJournal, startEntry } from '../support/journal';

test('an entry and its photo survive a relaunch', async ({ page }) => {
  await openJournal(page, 'empty');
  await startEntry(page, 'First snow');
  await page.getByRole('radio', { name: 'Happy' }).click();
  await pressButton(page, 'Add a photo');
  await pressButton(page, 'Save');
  await expect(getEntryCard(page, 'Today, Happy, First snow')).toBeVisible();

  await relaunchApp(page);
  await pressButton(page, 'Photo from Thursday, January 14');
  const photo = page.getByRole('img', { name: 'Journal photo' });
  await expect(photo).toHaveJSProperty('naturalWidth', 800);
  await pressButton(page, 'Close photo');
  await expect(getEntryCard(page, 'Today, Happy, First snow')).toBeVisible();
});

test('changing the date moves an entry to its month', async ({ page }) => {
  await openJournal(page, 'empty');
  await startEntry(page, 'Fireworks');
  await pressButton(page, 'Save');
  await getEntryCard(page, 'Fireworks').click();
  await pressButton(page, 'Date: Today');
  await page.getByTestId('date-time-picker').fill('2026-12-31');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'December 2026' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'January 2027' })).toBeHidden();
});

test('undo brings back a deleted entry with its photo', async ({ page }) => {
  await openJournal(page, 'typical');
  await getEntryCard(page, 'long way home').click();
  await pressButton(page, 'Delete entry');
  await expect(getEntryCard(page, 'long way home')).toBeHidden();
  await pressButton(page, 'Undo');
  const photo = page.getByRole('button', { name: 'Photo from Wednesday, January 13' });
  await expect(photo.locator('img')).toHaveJSProperty('naturalWidth', 800);
});

test('a draft survives a look at its photo and a declined discard', async ({ page }) => {
  await openJournal(page, 'empty');
  await startEntry(page, 'First snow');
  await pressButton(page, 'Add a photo');
  await pressButton(page, 'View photo');
  await pressButton(page, 'Close photo');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Keep editing');
  await expect(getEntryField(page)).toHaveValue('First snow');
});

test('a missing photo file does not hide the text', async ({ page }) => {
  await openJournal(page, 'typical');
  await pressDevControls(page, 'Delete photo files');
  await relaunchApp(page);
  await expect(page.getByText('This photo isn’t on this phone.').first()).toBeVisible();
  await expect(getEntryCard(page, 'long way home')).toBeVisible();
});
