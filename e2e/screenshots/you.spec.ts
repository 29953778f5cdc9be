import { expect, openApp, test } from '../support/app';
import { captureScreen } from '../support/capture';

for (const scenario of ['typical', 'empty', 'vacation', 'lapsed'] as const) {
  test(`you, ${scenario}`, async ({ page }) => {
    await openApp(page, scenario, { path: '/you' });
    await captureScreen(page, `you-${scenario}`);
  });
}

test('you, scrolled to the end', async ({ page }) => {
  await openApp(page, 'typical', { path: '/you' });
  await page.getByText('Time off').hover();
  await page.mouse.wheel(0, 5000);
  await captureScreen(page, 'you-end');
});

test('renaming the pet', async ({ page }) => {
  await openApp(page, 'typical', { path: '/you' });
  await page.getByRole('button', { name: 'Rename Buddy' }).click();
  await captureScreen(page, 'you-rename');
  const nameField = page.getByRole('textbox', { name: 'Pet name' });
  await nameField.fill('Sir Whiskerton Marmalade');
  await captureScreen(page, 'you-rename-error');
});

test('a name of 20 letters', async ({ page }) => {
  await openApp(page, 'typical', { path: '/you' });
  await page.getByRole('button', { name: 'Rename Buddy' }).click();
  const nameField = page.getByRole('textbox', { name: 'Pet name' });
  await expect(nameField).toBeFocused();
  await nameField.fill('Wolfeschlegelsteinha');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'you-long-name');
});
