import { expect, test, type Page } from '@playwright/test';
import { findSeriousViolations, scaleText } from './accessibility';

const ANIMATION_TIMEOUT_MS = 700;

/**
 * Writes `screenshots/<variant>/<name>.png` once entry animations have finished. A project's
 * metadata can also ask for scaled text and for an axe scan.
 */
export async function captureScreen(page: Page, name: string) {
  const { name: projectName, metadata } = test.info().project;
  // A background task runs only after React's deferred renders.
  await page.evaluate('scheduler.postTask(() => {}, { priority: "background" })');
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  if (metadata.textScale) {
    await scaleText(page, metadata.textScale);
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  }
  await page.screenshot({
    path: `screenshots/${projectName.replace('screenshots-', '')}/${name}.png`,
    style: '[aria-label="Dev panel"] { visibility: hidden }',
  });
  if (metadata.isScanned) expect.soft(await findSeriousViolations(page), name).toEqual([]);
}
