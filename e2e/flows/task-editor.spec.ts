import { expect, openApp, relaunchApp, test } from '../support/app';

test('an edit survives a relaunch', async ({ page }) => {
  await openApp(page, 'typical', { path: '/task/open-0' });
  await page.getByLabel('Title').fill('Call the vet');
  await page.getByRole('radio', { name: 'Pick a date' }).click();
  await page.getByTestId('date-time-picker').fill('2027-02-03');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await relaunchApp(page);
  await page.goto('/task/open-0');
  await expect(page.getByLabel('Title')).toHaveValue('Call the vet');
  await expect(page.getByText('Wed, Feb 3', { exact: true })).toBeVisible();
});

test('Save scrolls to the invalid field', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openApp(page, 'empty', { path: '/task/new' });
  await page.getByRole('radio', { name: 'Large' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByLabel('Title')).toBeFocused();
  await expect(page.getByText('Give the task a title.')).toBeInViewport();
});

test('Save focuses an invalid interval', async ({ page }) => {
  await openApp(page, 'typical', { path: '/task/open-1' });
  await page.getByLabel('Number of days').fill('0');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByLabel('Number of days')).toBeFocused();
});

test('Cancel asks again after the question was dismissed', async ({ page }) => {
  await openApp(page, 'empty', { path: '/task/new' });
  await page.getByLabel('Title').fill('Call the vet');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeHidden();

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Discard changes' }).click();
  await expect(page.getByLabel('Title')).toBeHidden();
});
