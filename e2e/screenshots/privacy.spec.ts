import { openApp, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { scrollList } from '../support/task-rows';

test('privacy', async ({ page }) => {
  await openApp(page, 'typical', { path: '/privacy' });
  await captureScreen(page, 'privacy');
  await scrollList(page, 640);
  await captureScreen(page, 'privacy-counts');
  await scrollList(page, 2000);
  await captureScreen(page, 'privacy-end');
});

test('what’s new', async ({ page }) => {
  await openApp(page, 'after-update');
  await captureScreen(page, 'home-whats-new');
});
