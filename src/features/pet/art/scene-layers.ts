import { getHour, type LocalTime } from '@/core/domain/local-date';
import {
  createEllipsePath,
  createHalo,
  createSparklePath,
  type Box,
  type Drawing,
  type Point,
  type Shape,
} from './drawing';
import type { Layer } from './layer';
import { SCENE_COLORS, SCENE_PALETTES, type DayPeriod, type ScenePalette } from './palette';

export type Backdrop = 'meadow' | 'beach';

/** The coordinate space of every scene drawing. */
export const SCENE_FRAME: Box = [0, 0, 360, 270];
/** The position of `PET_FRAME` within `SCENE_FRAME`. */
export const PET_BOX: Box = [82, 72, 196, 196];

export function getDayPeriod(time: LocalTime): DayPeriod {
  const hour = getHour(time);
  if (hour < 5 || hour >= 20) return 'night';
  if (hour < 8) return 'dawn';
  return hour < 17 ? 'day' : 'dusk';
}

const SUN_POSITIONS: Record<DayPeriod, Point> = {
  dawn: [58, 160],
  day: [312, 100],
  dusk: [300, 158],
  night: [310, 100],
};

// prettier-ignore
const STAR_GROUPS: Point[][] = [
  [[24, 30], [70, 92], [104, 66], [270, 72], [338, 42], [38, 138]],
  [[46, 66], [16, 104], [92, 128], [180, 62], [304, 20], [344, 140], [276, 134]],
];

function createSky(period: DayPeriod, { sky, sun }: ScenePalette): Drawing {
  const [x, y] = SUN_POSITIONS[period];
  const stops = sky.map((color, index) => ({ offset: index / (sky.length - 1), color }));
  const moonPath = `M${x - 3} ${y - 20}A20 20 0 1 0 ${x + 19} ${y + 6}A17 17 0 0 1 ${x - 3} ${y - 20}Z`;
  const isNight = period === 'night';
  return {
    box: [0, 0, 360, 200],
    shapes: [
      { d: 'M0 0H360V200H0Z', fill: { kind: 'linear', stops } },
      { ...createHalo(x, y, 46, sun), opacity: isNight ? 0.16 : 0.7 },
      { d: isNight ? moonPath : createEllipsePath(x, y, 21), fill: sun },
    ],
  };
}

function createCloudLayer(x: number, y: number, scale: number, fill: string): Layer {
  const d = 'M10 28a10 10 0 0 1 1-20a4 4 0 0 1 3 .4a15 15 0 0 1 27 1.6a9 9 0 1 1 5 18Z';
  return {
    drawing: {
      box: [x - 2, y - 3, 62 * scale, 34 * scale],
      shapes: [{ d, fill, opacity: 0.9, transform: `translate(${x} ${y}) scale(${scale})` }],
    },
    loop: 'drift',
    loopPhase: x / 360,
  };
}

function createStarLayer(stars: Point[], groupIndex: number): Layer {
  const d = stars.map(([x, y], index) => createSparklePath(x, y, 2.4 + (index % 3))).join('');
  return {
    drawing: { box: [0, 10, 360, 140], shapes: [{ d, fill: SCENE_COLORS.moon }] },
    loop: 'shimmer',
    loopPhase: groupIndex / STAR_GROUPS.length,
  };
}

function createTree(x: number, y: number, radius: number, color: string): Shape[] {
  return [
    { d: `M${x} ${y}v${-radius}`, stroke: color, strokeWidth: 2.4 },
    { d: createEllipsePath(x, y - radius * 1.6, radius, radius * 1.15), fill: color },
  ];
}

function createMeadowLayers({ hills, tree }: ScenePalette): Layer[] {
  const shapes: Shape[] = [
    { d: 'M0 180Q60 150 140 172T270 168T360 172V270H0Z', fill: hills[0] },
    ...createTree(24, 180, 9, tree),
    ...createTree(41, 178, 6, tree),
    ...createTree(338, 180, 8, tree),
    { d: 'M0 206Q70 186 170 200T360 196V270H0Z', fill: hills[1] },
    { d: 'M0 244Q180 218 360 246V270H0Z', fill: hills[2] },
    {
      d: 'M28 222l-2-5M31 222l1-7M34 222l3-4M268 214l-2-4M271 214l1-6M326 226l-2-5M329 226l1-7M332 226l3-4',
      stroke: hills[2],
      strokeWidth: 1.6,
    },
  ];
  return [{ drawing: { box: [0, 148, 360, 122], shapes } }];
}

function createBeachLayers(palette: ScenePalette): Layer[] {
  const { sea, sand, parasol, parasolStripe, wood } = palette;
  const shorePath = 'M0 212Q90 194 190 204T360 202';
  const parasolShapes: Shape[] = [
    { d: 'M0-44V78', stroke: wood, strokeWidth: 3.6 },
    { d: 'M-54 0C-50-54 50-54 54 0Q36-9 18 0Q0-9-18 0Q-36-9-54 0Z', fill: parasol },
    { d: 'M0-40.5Q17-28 18 0Q0-9-18 0Q-17-28 0-40.5Z', fill: parasolStripe },
  ].map((shape) => ({ ...shape, transform: 'translate(66 156) rotate(10)' }));
  const seaShapes: Shape[] = [
    { d: 'M0 170H360V230H0Z', fill: sea },
    { d: 'M322 167V146L336 167ZM319 167V153L310 167Z', fill: parasolStripe },
    { d: 'M309 169H337L333 174H313Z', fill: parasol },
  ];
  const foamShapes: Shape[] = [
    { d: 'M16 182h26M84 188h16M272 181h22M312 189h26', strokeWidth: 2 },
    { d: shorePath, strokeWidth: 9 },
  ].map((shape) => ({ ...shape, stroke: SCENE_COLORS.foam, opacity: 0.55 }));
  const sandShapes: Shape[] = [
    { d: `${shorePath}V270H0Z`, fill: sand[0] },
    { d: 'M0 248Q180 226 360 250V270H0Z', fill: sand[1] },
    { d: createEllipsePath(60, 234, 36, 5), fill: wood, opacity: 0.14 },
    ...parasolShapes,
  ];
  return [
    { drawing: { box: [0, 144, 360, 86], shapes: seaShapes } },
    { drawing: { box: [0, 178, 360, 42], shapes: foamShapes }, loop: 'wave' },
    { drawing: { box: [0, 106, 360, 164], shapes: sandShapes } },
  ];
}

/** Everything behind the pet and the flowers. */
export function createBackdropLayer(backdrop: Backdrop, period: DayPeriod): Layer {
  const palette = SCENE_PALETTES[period];
  const skyLayers =
    period === 'night'
      ? STAR_GROUPS.map(createStarLayer)
      : [
          createCloudLayer(18, 76, 1, palette.cloud),
          createCloudLayer(270, 106, 0.7, palette.cloud),
        ];
  const groundLayers =
    backdrop === 'beach' ? createBeachLayers(palette) : createMeadowLayers(palette);
  return { drawing: createSky(period, palette), children: [...skyLayers, ...groundLayers] };
}
