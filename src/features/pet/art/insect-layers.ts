import { createEllipsePath, createHalo, type Point } from './drawing';
import type { Layer } from './layer';
import { INSECT_COLORS as COLORS } from './palette';

/** The number of flowers from which the scene has insects. */
export const MIN_FLOWER_COUNT_FOR_INSECTS = 4;

const FIREFLY_RADIUS = 7;
// prettier-ignore
const FIREFLY_POSITIONS: Point[] = [[44, 186], [84, 162], [318, 176]];

export const BUTTERFLY_LAYER: Layer = {
  loop: 'fly',
  children: [
    {
      pivot: [62, 158],
      loop: 'flap',
      drawing: {
        box: [50, 147, 24, 22],
        shapes: [
          { d: 'M62 158C50 142 47 160 62 159C77 160 74 142 62 158Z', fill: COLORS.upperWing },
          { d: 'M62 159C51 160 57 173 62 160C67 173 73 160 62 159Z', fill: COLORS.lowerWing },
          { d: 'M62 155v8', stroke: COLORS.body, strokeWidth: 1.6 },
        ],
      },
    },
  ],
};

export const FIREFLIES_LAYER: Layer = {
  children: FIREFLY_POSITIONS.map(([x, y], index) => ({
    loop: 'float',
    loopPhase: index / FIREFLY_POSITIONS.length,
    drawing: {
      box: [x - FIREFLY_RADIUS, y - FIREFLY_RADIUS, 2 * FIREFLY_RADIUS, 2 * FIREFLY_RADIUS],
      shapes: [
        { ...createHalo(x, y, FIREFLY_RADIUS, COLORS.firefly), opacity: 0.6 },
        { d: createEllipsePath(x, y, 1.8), fill: COLORS.firefly },
      ],
    },
  })),
};
