import { test as base, expect, type Page } from '@playwright/test';
import type { ScenarioName } from '../../dev/scenarios/scenarios';

/** Thursday 10:00 in New York, the browser's time zone. */
const DEFAULT_TIME = '2027-01-14T10:00:00-05:00';

/** Fails any test in which the page throws. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});
export { expect };

/** Loads `scenario` with the browser's clock running from `time`, an ISO 8601 instant. */
export async function openApp(
  page: Page,
  scenario: ScenarioName,
  { path = '/', time = DEFAULT_TIME } = {},
) {
  await page.clock.setSystemTime(time);
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}scenario=${scenario}`);
  await page.getByRole('heading').first().waitFor();
}

/** Leaves the foreground, as closing the app does, and loads the page again. */
export async function relaunchApp(page: Page) {
  await pressDevControls(page, 'Leave and return');
  await page.reload();
  await page.getByRole('heading').first().waitFor();
}

/** Opens the dev panel, presses the controls with these labels in order, and closes it. */
export async function pressDevControls(page: Page, ...labels: string[]) {
  await page.getByRole('button', { name: 'Dev panel', exact: true }).click();
  for (const label of labels) await page.getByLabel(label, { exact: true }).click();
  await page.getByRole('button', { name: 'Close dev panel' }).click();
}

export async function openTab(page: Page, name: string, options?: { delay: number }) {
  await page.getByRole('tab', { name }).click(options);
}
