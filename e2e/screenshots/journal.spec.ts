import { openApp, pressDevControls, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { pressButton } from '../support/feedback';
import { getEntryCard, getEntryField, openJournal, startEntry } from '../support/journal';

const TEXT = 'The heron was back on the jetty, pretending not to see me.';

test('the first entry', async ({ page }) => {
  await openJournal(page, 'empty');
  await captureScreen(page, 'journal-empty');
  await pressButton(page, 'New entry');
  await captureScreen(page, 'journal-editor-new');
  await getEntryField(page).fill(TEXT);
  await page.getByRole('radio', { name: 'Calm' }).click();
  await pressButton(page, 'Add a photo');
  await captureScreen(page, 'journal-editor-filled');
  await pressButton(page, 'Save');
  await captureScreen(page, 'journal-sparse');
});

test('a full journal', async ({ page }) => {
  await openJournal(page, 'typical');
  await captureScreen(page, 'journal-full');
  await page.getByRole('button', { name: 'Photo from Wednesday' }).first().click();
  await captureScreen(page, 'journal-photo');
  await pressButton(page, 'Close photo');
  await getEntryCard(page, 'long way home').hover();
  await page.mouse.wheel(0, 5000);
  await captureScreen(page, 'journal-end');
});

test('editing and deleting', async ({ page }) => {
  await openJournal(page, 'typical');
  await getEntryCard(page, 'bus driver').click();
  await captureScreen(page, 'journal-editor-saved');
  await pressButton(page, 'Date: Today');
  await captureScreen(page, 'journal-editor-date');
  await pressButton(page, 'Done');
  await pressButton(page, 'Delete entry');
  await captureScreen(page, 'journal-deleted');
});

test('editor errors', async ({ page }) => {
  await openJournal(page, 'empty');
  await pressDevControls(page, 'Photo picker fails');
  await startEntry(page, '');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add a photo');
  await captureScreen(page, 'journal-editor-errors');
  await getEntryField(page).fill(`${TEXT} `.repeat(90));
  await page.getByText('/ 5,000').scrollIntoViewIfNeeded();
  await captureScreen(page, 'journal-editor-too-long');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'journal-editor-discard');
});

test('while lapsed', async ({ page }) => {
  await openJournal(page, 'lapsed');
  await captureScreen(page, 'journal-lapsed');
  await getEntryCard(page, 'bus driver').click();
  await captureScreen(page, 'journal-editor-lapsed');
});

test('missing photo files', async ({ page }) => {
  await openJournal(page, 'typical');
  await pressDevControls(page, 'Delete photo files');
  await page.reload();
  await page.getByText('This photo isn’t on this phone.').first().waitFor();
  await captureScreen(page, 'journal-photo-missing');
});

test('not found', async ({ page }) => {
  await openApp(page, 'empty', { path: '/entry/unknown' });
  await captureScreen(page, 'journal-entry-not-found');
  await openApp(page, 'empty', { path: '/photo?fileName=unknown.jpg' });
  await captureScreen(page, 'journal-photo-not-found');
});
