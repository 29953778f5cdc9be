import { getBarIndex, getTicks } from './chart-scale';

it.each([
  [0, [2, 1, 0]],
  [3, [4, 2, 0]],
  [13, [16, 8, 0]],
  [20, [20, 10, 0]],
  [113, [120, 60, 0]],
])('scales a highest count of %i to whole ticks', (maxCount, ticks) => {
  expect(getTicks(maxCount)).toEqual(ticks);
});

it.each([
  [-30, 0],
  [105, 10],
  [240, 23],
  [400, 23],
])('maps x = %i on a 240-point plot to bar %i', (x, index) => {
  expect(getBarIndex(x, 240, 24)).toBe(index);
});
