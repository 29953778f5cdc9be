import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** One line for each element with a serious or critical axe violation. */
export async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude('[aria-label="Dev panel"]')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
      ),
    );
}

/** Scales each text element as iOS does for Larger Text, up to its `maxFontSizeMultiplier`. */
export async function scaleText(page: Page, scale: number) {
  await page.evaluate((requestedScale) => {
    // react-native-web drops the prop, so it is read from the element's React fiber.
    function getMaxScale(element: Element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      return fiber?.memoizedProps.maxFontSizeMultiplier ?? requestedScale;
    }
    for (const element of document.querySelectorAll<HTMLElement>(
      '[dir="auto"]:not([data-scaled])',
    )) {
      const factor = Math.min(requestedScale, getMaxScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      if (lineHeight !== 'normal')
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      element.dataset.scaled = '';
    }
  }, scale);
}
