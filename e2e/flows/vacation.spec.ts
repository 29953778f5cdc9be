import type { Page } from '@playwright/test';
import { expect, openApp, openTab, pressDevControls, relaunchApp, test } from '../support/app';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

test('a whole vacation, ended by its date', async ({ page }) => {
  const moodMeter = page.getByRole('progressbar', { name: 'Mood' });
  const sheet = page.getByRole('dialog', { name: 'Welcome back' });
  await openApp(page, 'typical');

  await getButton(page, 'Vacation mode').click();
  await getButton(page, 'Start vacation').click();
  await expect(page.getByText('Away through Wed, Jan 20')).toBeVisible();

  await pressDevControls(page, '+1 day', '+1 day');
  await relaunchApp(page);
  await expect(moodMeter).toHaveAttribute('aria-valuenow', '65');

  await getButton(page, 'Change last day').click();
  await page.getByRole('radio', { name: 'One week' }).click();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Away through Fri, Jan 22')).toBeVisible();

  await pressDevControls(page, '+1 week');
  await expect(page.getByText('Buddy is calm')).toBeVisible();
  await expect(sheet.getByText('8 tasks came due while you were away.')).toBeVisible();
  await sheet.getByRole('button', { name: 'Spread over the week' }).click();
  await expect(page.getByText('8 tasks spread over the week')).toBeVisible();

  await getButton(page, 'Undo').click();
  await sheet.getByRole('button', { name: 'Move to today' }).click();
  await expect(page.getByText('8 tasks moved to today')).toBeVisible();
  await expect(sheet).toBeHidden();
});

test('a sick day started from You, with its tasks moved, and ended by hand', async ({ page }) => {
  await openApp(page, 'typical');
  await openTab(page, 'You');
  await getButton(page, 'Vacation mode').click();
  await page.getByRole('radio', { name: 'Today only' }).click();
  await page.getByRole('switch', { name: 'Move to Fri, Jan 15' }).click();
  await getButton(page, 'Start vacation').click();

  await expect(page.getByText('5 tasks moved to Fri, Jan 15')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Call the dentist' })).toBeHidden();

  await getButton(page, 'I’m back').click();
  await expect(page.getByText('Buddy is happy')).toBeVisible();
});

test('tasks can be completed while away', async ({ page }) => {
  await openApp(page, 'vacation');
  await page.getByRole('checkbox', { name: 'Call the dentist' }).click();
  await expect(page.getByRole('progressbar', { name: 'Mood' })).toHaveAttribute(
    'aria-valuenow',
    '71',
  );
});

test.describe('on the smallest screen', () => {
  test.use({ viewport: { width: 375, height: 667 } });

  test('the choices stay in view while 200 tasks scroll', async ({ page }) => {
    const sheet = page.getByRole('dialog', { name: 'Welcome back' });
    await openApp(page, 'many-due-today');
    await pressDevControls(page, '+1 week');
    const lastChoice = sheet.getByRole('button', { name: 'Leave as they are' });
    await expect(lastChoice).toBeInViewport({ ratio: 1 });

    const firstRow = sheet.getByLabel(/High priority/).first();
    const firstLabel = await firstRow.getAttribute('aria-label');
    await firstRow.hover();
    await page.mouse.wheel(0, 3000);

    await expect(sheet.getByLabel(`${firstLabel}`, { exact: true })).not.toBeInViewport();
    await expect(lastChoice).toBeInViewport({ ratio: 1 });
  });
});
