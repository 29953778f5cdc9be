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
        box: [46, 144, 32, 28],
        shapes: [
          {
            d: 'M62 157C57 146 48 146 49 153C50 159 56 160 62 160C68 160 74 159 75 153C76 146 67 146 62 157Z',
            fill: COLORS.upperWing,
          },
          {
            d: 'M62 160C54 159 51 164 54 167C57 170 61 166 62 161C63 166 67 170 70 167C73 164 70 159 62 160Z',
            fill: COLORS.lowerWing,
          },
          { d: 'M62 154v10', stroke: COLORS.body, strokeWidth: 1.6 },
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
