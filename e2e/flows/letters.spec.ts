import { expect, openApp, openTab, pressDevControls, relaunchApp, test } from '../support/app';

test('a sealed letter opens from Home and stays read', async ({ page }) => {
  await openApp(page, 'typical');
  await page.getByRole('button', { name: 'Letters' }).click();
  await page.getByRole('button', { name: 'New letter, Jan 4 – Jan 10' }).click();
  await expect(page.getByText('Effort points')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await relaunchApp(page);
  await expect(
    page.getByRole('button', { name: 'Letter, Jan 4 – Jan 10', exact: true }),
  ).toBeVisible();
});

test('Insights marks the unread letter and opens the archive', async ({ page }) => {
  await openApp(page, 'typical');
  await openTab(page, 'Insights');
  await page.getByText('1 new letter from Buddy').click();
  await expect(page.getByRole('heading', { name: 'January 2027' })).toBeVisible();
});

test('the notice opens a letter about the completed task', async ({ page }) => {
  await openApp(page, 'empty');
  const quickAdd = page.getByRole('textbox', { name: 'Add a task' });
  await quickAdd.fill('Oil the hinges');
  await quickAdd.press('Enter');
  await page.getByRole('checkbox', { name: 'Oil the hinges' }).click();
  await pressDevControls(page, '+1 week', 'Tap letter');
  await expect(page.getByText('“Oil the hinges”')).toBeVisible();
});

test('the toggle cancels the notice', async ({ page }) => {
  const scheduled = page.getByRole('group', { name: 'Scheduled notifications' });
  const panelButton = page.getByRole('button', { name: 'Dev panel', exact: true });
  await openApp(page, 'empty', { path: '/you' });
  await panelButton.click();
  await expect(scheduled).toContainText('2027-01-17 18:00 letter');
  await page.getByRole('button', { name: 'Close dev panel' }).click();

  await page.getByRole('switch', { name: 'Weekly letter' }).click();

  await panelButton.click();
  await expect(scheduled).not.toContainText('18:00 letter');
});
