import { expect, openApp, openTab, relaunchApp, test } from '../support/app';

test('a new name survives a relaunch', async ({ page }) => {
  await openApp(page, 'typical');
  await openTab(page, 'You');
  await page.getByRole('button', { name: 'Rename Buddy' }).click();
  await page.getByRole('textbox', { name: 'Pet name' }).fill('Mochi');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await relaunchApp(page);
  await expect(page.getByRole('heading', { name: 'Mochi', exact: true })).toBeVisible();
});

for (const [name, path] of [
  ['Vacation mode', '/vacation'],
  ['Send feedback', '/feedback'],
]) {
  test(`"${name}" opens ${path}`, async ({ page }) => {
    await openApp(page, 'typical', { path: '/you' });
    await page.getByRole('button', { name }).click();
    await expect(page).toHaveURL(path);
  });
}
