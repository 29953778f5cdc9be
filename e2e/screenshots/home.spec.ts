import { openApp, test } from '../support/app';
import { captureScreen } from '../support/capture';

test('home', async ({ page }) => {
  await openApp(page, 'typical');
  await captureScreen(page, 'home-typical');
});
