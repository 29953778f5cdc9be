const TICK_STEPS = [1, 2, 3, 4, 5, 6, 8, 10];

/** Three round, whole values from highest to 0. The highest is at least `maxCount`. */
export function getTicks(maxCount: number): [number, number, number] {
  const minStep = Math.max(maxCount / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = TICK_STEPS.map((multiple) => multiple * magnitude);
  const step = Math.min(...steps.filter((candidate) => candidate >= minStep));
  return [2 * step, step, 0];
}

/** The bar under `x`. A position outside the plot selects the nearest bar. */
export function getBarIndex(x: number, plotWidth: number, barCount: number): number {
  return Math.min(Math.max(Math.floor((x / plotWidth) * barCount), 0), barCount - 1);
}
