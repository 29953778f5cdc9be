import { openApp, pressDevControls, test } from '../support/app';
import { captureScreen } from '../support/capture';

const DEV_CONTROLS_BY_STATE = {
  undetermined: ['Notifications undetermined'],
  denied: ['Notifications denied'],
  failing: ['Failing scheduler', '+1 day'],
};

for (const [state, labels] of Object.entries(DEV_CONTROLS_BY_STATE)) {
  test(`notifications, ${state}`, async ({ page }) => {
    await openApp(page, 'typical', { path: '/you' });
    await pressDevControls(page, ...labels);
    await page.getByText('Time off').evaluate((element) => element.scrollIntoView());
    await captureScreen(page, `notifications-${state}`);
  });
}

test('the rundown time picker', async ({ page }) => {
  await openApp(page, 'typical', { path: '/you' });
  await page.getByRole('button', { name: 'Rundown time' }).click();
  await captureScreen(page, 'notifications-time');
});

test('a reminder completed from its notification', async ({ page }) => {
  await openApp(page, 'typical');
  await pressDevControls(page, '+6 hours', 'Reminder: Done');
  await captureScreen(page, 'notifications-done');
});
