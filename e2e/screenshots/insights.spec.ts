import { openApp, pressDevControls, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { scrollList } from '../support/task-rows';

for (const scenario of ['empty', 'few-completions', 'typical', 'large-dataset'] as const) {
  test(`insights, ${scenario}`, async ({ page }) => {
    await openApp(page, scenario, { path: '/insights' });
    await captureScreen(page, `insights-${scenario}`);
  });
}

test('insights, a selected bar and the observations', async ({ page }) => {
  await openApp(page, 'typical', { path: '/insights' });
  const chart = page.getByRole('slider', { name: /by hour/ });
  await chart.getByText(/^6\sPM$/).click({ position: { x: 5, y: 5 }, delay: 300 });
  await captureScreen(page, 'insights-selected');
  await scrollList(page, 2000);
  await captureScreen(page, 'insights-observations');
});

test('insights, with nothing in the last 28 days', async ({ page }) => {
  await openApp(page, 'typical', { path: '/insights' });
  await pressDevControls(page, '+1 week', '+1 week', '+1 week', '+1 week');
  await captureScreen(page, 'insights-inactive');
});

test('the suggested time', async ({ page }) => {
  await openApp(page, 'typical', { path: '/task/new' });
  await captureScreen(page, 'task-editor-suggested-time');
});
