import type { Page } from '@playwright/test';
import { openApp, openTab, pressDevControls, test } from '../support/app';
import { captureScreen } from '../support/capture';

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).click();
}

async function captureMembershipGroup(page: Page, name: string) {
  await page
    .getByRole('button', { name: 'Restore purchases' })
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreen(page, name);
}

test('from the sleeping pet to the wake-up', async ({ page }) => {
  await openApp(page, 'lapsed');
  await captureScreen(page, 'membership-home-lapsed');
  await pressButton(page, 'Wake up');
  await captureScreen(page, 'paywall-lapsed');
  await pressButton(page, /^Join for/);
  await captureScreen(page, 'paywall-success');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'membership-home-awake');
});

test('paywall while the store is slow', async ({ page }) => {
  await openApp(page, 'lapsed');
  await pressDevControls(page, 'Slow store');
  await pressButton(page, 'Wake up');
  await captureScreen(page, 'paywall-loading');
  await pressButton(page, /^Join for/);
  await captureScreen(page, 'paywall-purchasing');
});

test('paywall while the store is unreachable', async ({ page }) => {
  await openApp(page, 'lapsed');
  await pressDevControls(page, 'Unreachable store');
  await pressButton(page, 'Wake up');
  await captureScreen(page, 'paywall-unavailable');
});

test('paywall outcomes', async ({ page }) => {
  await openApp(page, 'lapsed', { path: '/paywall' });
  await pressButton(page, 'Restore');
  await captureScreen(page, 'paywall-nothing-to-restore');
  for (const outcome of ['cancelled', 'declined', 'pending']) {
    await pressDevControls(page, `Outcome ${outcome}`);
    await pressButton(page, /^Join for/);
    await captureScreen(page, `paywall-${outcome}`);
  }
});

test('lapsed during a vacation', async ({ page }) => {
  await openApp(page, 'vacation');
  await pressDevControls(page, 'Refund');
  await captureScreen(page, 'membership-home-vacation');
});

test('membership in You', async ({ page }) => {
  await openApp(page, 'typical', { path: '/you' });
  await captureMembershipGroup(page, 'membership-you-active');
  await pressDevControls(page, 'Refund');
  await pressButton(page, 'Restore purchases');
  await captureMembershipGroup(page, 'membership-you-lapsed');
});

test('the free days in You', async ({ page }) => {
  await openApp(page, 'first-launch');
  for (const name of ['Continue', 'Continue', 'Not now', 'Later']) await pressButton(page, name);
  await openTab(page, 'You');
  await captureMembershipGroup(page, 'membership-you-free-days');
});
