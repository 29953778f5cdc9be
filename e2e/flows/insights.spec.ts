import { expect, openApp, openTab, test } from '../support/app';
import { getCheckbox } from '../support/task-rows';

test('a tap on a bar shows its count', async ({ page }) => {
  await openApp(page, 'typical', { path: '/insights' });
  const chart = page.getByRole('slider', { name: /by day/ });
  // The browser reports the chart's width some time after the first frame.
  await expect(async () => {
    await chart.getByText('Thu').click();
    await expect(chart.getByText('Today: 2 tasks')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a drag moves across the narrow hour bars', async ({ page }) => {
  await openApp(page, 'typical', { path: '/insights' });
  const chart = page.getByRole('slider', { name: /by hour/ });
  const box = await chart.boundingBox();
  if (!box) throw new Error('The chart has no bounding box');
  const centerY = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width / 2, centerY);
  await page.mouse.down();
  await page.mouse.move(box.x + 1, centerY, { steps: 20 });
  await expect(chart).toHaveAttribute('aria-valuetext', /^12\sAM: 0 tasks$/);
});

test('a completion advances the progress toward 14', async ({ page }) => {
  await openApp(page, 'few-completions', { path: '/insights' });
  await expect(page.getByText('5 of 14')).toBeVisible();
  await page.getByRole('button', { name: 'See today’s tasks' }).click();
  await getCheckbox(page, 'Call the dentist').click();
  await openTab(page, 'Insights');
  await expect(page.getByText('6 of 14')).toBeVisible();
});

test('the suggested time becomes the due time', async ({ page }) => {
  await openApp(page, 'typical', { path: '/task/new' });
  const chip = page.getByRole('button', { name: /^Suggested time/ });
  const time = (await chip.innerText()).replace('Suggested time: ', '');
  await chip.click();
  await expect(page.getByRole('button', { name: 'Time', exact: true })).toContainText(time);
});
