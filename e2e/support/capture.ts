import { test, type Page } from '@playwright/test';

const ANIMATION_TIMEOUT_MS = 700;

/** Writes `screenshots/<size>-<theme>/<name>.png` once entry animations have finished. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({
    path: `screenshots/${variant}/${name}.png`,
    style: '[aria-label="Dev panel"] { visibility: hidden }',
  });
}
