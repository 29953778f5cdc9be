import { expect, openApp, relaunchApp, test } from '../support/app';

test('names the pet, picks a time and stays on Home after a relaunch', async ({ page }) => {
  await openApp(page, 'first-launch');
  await page.getByRole('textbox', { name: 'Pet name' }).fill('Mochi');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Morning rundown' }).click();
  await page.getByTestId('date-time-picker').fill('07:15');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: /Morning rundown, 7:15/ })).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await page.getByRole('button', { name: 'Later' }).click();
  await expect(page.getByText('Mochi is calm')).toBeVisible();
  await relaunchApp(page);
  await expect(page.getByText('Mochi is calm')).toBeVisible();
});

test('keeps the pet, the field and the button in the space above a keyboard', async ({ page }) => {
  // A 667-point screen less a 260-point keyboard.
  await page.setViewportSize({ width: 375, height: 407 });
  await openApp(page, 'first-launch');
  const field = page.getByRole('textbox', { name: 'Pet name' });
  await field.fill('Mochi');
  await expect(page.getByText('Mochi? I love it!')).toBeInViewport({ ratio: 1 });
  await expect(field).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Continue' })).toBeInViewport({ ratio: 1 });
});
