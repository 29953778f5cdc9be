import AxeBuilder from '@axe-core/playwright';
import { expect, openApp, pressDevControls, relaunchApp, test } from '../support/app';
import { pressButton } from '../support/feedback';
import { importAllLists, openReminderLists } from '../support/reminders';

test('imported reminders are in Tasks after a relaunch', async ({ page }) => {
  await openApp(page, 'empty', { path: '/you' });
  await pressButton(page, 'Import from Reminders');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Groceries' }).click();
  await pressButton(page, 'Import 3 reminders');
  await pressButton(page, 'See my tasks');
  await expect(page).toHaveURL('/tasks');
  await relaunchApp(page);
  await expect(page.getByRole('checkbox', { name: 'Oat milk' })).toBeVisible();
});

test('granting access in Settings continues the import', async ({ page }) => {
  await openApp(page, 'empty', { path: '/reminders-import' });
  await pressDevControls(page, 'Refuse Reminders access');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await pressDevControls(page, 'Reminders granted');
  await expect(page.getByRole('checkbox', { name: 'Groceries' })).toBeVisible();
});

test('5,000 reminders import at once', async ({ page }) => {
  await openReminderLists(page, '5,000 reminders');
  await importAllLists(page);
  await expect(page.getByLabel('5,000 imported')).toBeVisible();
});

test('the lists and the result meet WCAG AA', async ({ page }) => {
  async function findViolations() {
    // Contrast is measured once the entry animation has finished.
    await page.waitForTimeout(500);
    return (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations;
  }
  await openReminderLists(page);
  expect(await findViolations()).toEqual([]);
  await importAllLists(page);
  expect(await findViolations()).toEqual([]);
});
