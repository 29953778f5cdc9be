import { expect, openApp, pressDevControls, relaunchApp, test } from '../support/app';

test('resubscribes and stays a member offline after a relaunch', async ({ page }) => {
  await openApp(page, 'lapsed');
  await page.getByRole('button', { name: 'Wake up' }).click();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.getByRole('button', { name: 'Join for $3.99 a month' }).click();
  await expect(page.getByRole('heading', { name: 'Buddy is awake' })).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();
  await pressDevControls(page, 'Unreachable store');
  await relaunchApp(page);
  await expect(page.getByText(/^Buddy is (calm|happy|glowing)$/)).toBeVisible();
});

test('keeps the typed task under the Paywall', async ({ page }) => {
  await openApp(page, 'empty', { path: '/task/new' });
  await page.getByRole('textbox', { name: 'Title' }).fill('Buy stamps');
  await pressDevControls(page, 'Refund');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Buy stamps');
});

test('shows the price, the terms and close on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openApp(page, 'lapsed', { path: '/paywall' });
  await expect(page.getByRole('radio', { name: 'Yearly' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/^Renews automatically/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 });
});
