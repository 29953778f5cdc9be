import { openApp, pressDevControls, test } from '../support/app';
import { captureScreen } from '../support/capture';

test('new task', async ({ page }) => {
  await openApp(page, 'typical', { path: '/task/new' });
  await captureScreen(page, 'task-editor-new');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'task-editor-no-title');
  await page.getByLabel('Title').fill('Write a very long title. '.repeat(9));
  await captureScreen(page, 'task-editor-long-title');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await captureScreen(page, 'task-editor-discard');
});

test('saved task', async ({ page }) => {
  await openApp(page, 'typical', { path: '/task/open-0' });
  await captureScreen(page, 'task-editor-edit');
  await page.getByRole('button', { name: 'Time', exact: true }).click();
  await captureScreen(page, 'task-editor-time-sheet');
  await page.getByTestId('date-time-picker').fill('16:45');
  await captureScreen(page, 'task-editor-time-changed');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Delete task' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'task-editor-edit-end');
  await page.getByRole('button', { name: 'List', exact: true }).click();
  await captureScreen(page, 'task-editor-list-sheet');
  await page.getByRole('radio', { name: 'Work' }).click();
  await page.getByRole('button', { name: 'Delete task' }).click();
  await captureScreen(page, 'task-editor-delete');
});

test('repeat rules', async ({ page }) => {
  await openApp(page, 'typical', { path: '/task/open-7' });
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await captureScreen(page, 'task-editor-weekly');
  await page.getByRole('button', { name: 'Repeat' }).click();
  await captureScreen(page, 'task-editor-repeat-sheet');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.getByLabel('Day of the month').fill('31');
  await captureScreen(page, 'task-editor-monthly');
  await page.getByRole('button', { name: 'Repeat' }).click();
  await page.getByRole('radio', { name: 'Every few days' }).click();
  await page.getByLabel('Number of days').fill('400');
  await captureScreen(page, 'task-editor-invalid-interval');
});

test('notifications denied', async ({ page }) => {
  await openApp(page, 'typical', { path: '/task/open-0' });
  await pressDevControls(page, 'Notifications denied', 'Leave and return');
  await page.getByRole('button', { name: 'Open Settings' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'task-editor-notifications-denied');
});

test('unknown task', async ({ page }) => {
  await openApp(page, 'typical', { path: '/task/unknown' });
  await captureScreen(page, 'task-editor-not-found');
});

test('unknown URL', async ({ page }) => {
  await openApp(page, 'typical', { path: '/unknown' });
  await captureScreen(page, 'not-found');
});
