import { expect, openApp, test } from '../support/app';
import { pressButton } from '../support/feedback';

test('a toast appears above the footer of a screen', async ({ page }) => {
  await openApp(page, 'typical', { path: '/lists' });
  const footer = page.getByRole('button', { name: 'New list' }).locator('..');
  const footerTop = (await footer.boundingBox())!.y;
  await page.getByRole('button', { name: /^Work/ }).click();
  await pressButton(page, 'Delete list');
  await expect
    .poll(async () => {
      const { y, height } = (await page.getByRole('status').boundingBox())!;
      return y + height;
    })
    .toBeLessThan(footerTop);
});
