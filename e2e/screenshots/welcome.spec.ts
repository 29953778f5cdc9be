import { expect, openApp, test } from '../support/app';
import { captureScreen } from '../support/capture';

const KEYBOARD_HEIGHT = 260;

test('welcome steps', async ({ page }) => {
  await openApp(page, 'first-launch');
  await captureScreen(page, 'welcome-name');
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'welcome-time');
  await page.getByRole('button', { name: 'Morning rundown' }).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport({ ratio: 1 });
  await page.getByTestId('date-time-picker').fill('06:30');
  await captureScreen(page, 'welcome-time-picker');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'welcome-permission');
  await page.getByRole('button', { name: 'Not now' }).click();
  await captureScreen(page, 'welcome-offer');
  await page.getByRole('button', { name: 'Start free trial' }).click();
  await captureScreen(page, 'welcome-member');
});

test('welcome in the space above a keyboard', async ({ page, viewport }) => {
  await page.setViewportSize({
    width: viewport!.width,
    height: viewport!.height - KEYBOARD_HEIGHT,
  });
  await openApp(page, 'first-launch');
  await page.getByRole('textbox', { name: 'Pet name' }).fill('Mochi');
  await captureScreen(page, 'welcome-typing');
  await page.getByRole('textbox', { name: 'Pet name' }).fill('Bartholomew the Third');
  await captureScreen(page, 'welcome-name-error');
});
