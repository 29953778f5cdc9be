import { openApp, test } from '../support/app';
import { captureScreen } from '../support/capture';

test('the approximation of the medium widget in the dev panel', async ({ page }) => {
  await openApp(page, 'typical');
  await page.getByRole('button', { name: 'Dev panel', exact: true }).click();
  await page.getByLabel('Unreadable event').scrollIntoViewIfNeeded();
  await captureScreen(page, 'widget-preview');
  await page.getByLabel('Widget: pet', { exact: true }).click();
  await captureScreen(page, 'widget-preview-petting');
});
