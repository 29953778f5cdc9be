import type { Completion } from '@/core/domain/completion';
import type { LocalDate } from '@/core/domain/local-date';
import { EFFORT_POINTS, EFFORTS, type Effort } from '@/core/domain/task';
import { selectVariant } from '@/core/domain/variants';
import { createEllipsePath, type Box, type Drawing, type Point, type Shape } from './drawing';
import { FLOWER_COLORS as COLORS } from './palette';

export interface Flower {
  id: string;
  effort: Effort;
}

export interface PlacedFlower extends Flower {
  slotIndex: number;
  /** How the flower last changed, which selects its animation. */
  status: 'initial' | 'added' | 'removed';
}

/**
 * The base of each stem in `SCENE_FRAME`, in the order of use. Slots alternate sides and fill the
 * widest gaps first, so that any number of flowers looks balanced.
 */
// prettier-ignore
const SLOTS: readonly [Point, ...Point[]] = [
  [58, 254], [306, 256], [96, 264], [338, 244], [24, 246], [276, 266], [82, 230], [290, 224],
  [42, 222], [322, 216], [38, 268], [326, 270], [108, 222], [262, 212], [12, 218], [348, 218],
  [74, 270], [252, 272], [64, 210], [304, 204], [10, 268], [350, 268], [116, 272], [318, 238],
  [96, 206], [280, 202], [44, 242], [294, 272], [28, 206], [338, 202], [104, 244], [286, 244],
  [72, 240], [354, 240], [6, 238], [232, 276], [136, 277], [306, 230], [56, 276], [270, 230],
  [80, 202], [321, 200], [48, 202], [208, 280], [158, 281], [338, 278], [22, 278], [184, 282],
];

const MAX_FLOWER_COUNT = SLOTS.length;

const HEIGHTS: Record<Effort, number> = { tiny: 29, small: 37, medium: 46, large: 58 };
/** The y at which a flower has its full height. Flowers above it are farther away and smaller. */
const FULL_SIZE_Y = 256;
const VANISHING_Y = 140;
/** The stem's base is at the origin. */
const FLOWER_BOX: Box = [-15, -50, 30, 50];
const BLOOM_Y = -35;

/** One flower for each Completion on `date`, oldest first. */
export function selectFlowers(completions: readonly Completion[], date: LocalDate): Flower[] {
  return completions
    .filter(({ localDate }) => localDate === date)
    .map(({ id, effortPoints }) => ({
      id,
      effort: EFFORTS.find((effort) => EFFORT_POINTS[effort] >= effortPoints) ?? 'large',
    }));
}

function createPetalRing(count: number, distance: number, radius: number): string {
  return Array.from({ length: count }, (_, index) => {
    const angle = (index / count) * 2 * Math.PI;
    const x = Math.round(Math.sin(angle) * distance * 10) / 10;
    const y = Math.round((BLOOM_Y - Math.cos(angle) * distance) * 10) / 10;
    return createEllipsePath(x, y, radius);
  }).join('');
}

function createBloom(effort: Effort, fill: string): Shape[] {
  const center = { d: createEllipsePath(0, BLOOM_Y, 4.6), fill: COLORS.center };
  switch (effort) {
    case 'tiny':
    case 'medium':
      return [{ d: createPetalRing(5, 7.8, 6.2), fill }, center];
    case 'small':
      return [
        {
          d: 'M-10-45L-5-40L0-47L5-40L10-45C14-20-14-20-10-45Z',
          fill,
          stroke: fill,
          strokeWidth: 2,
        },
      ];
    case 'large':
      return [
        { d: createPetalRing(8, 9.6, 4.7) + createEllipsePath(0, BLOOM_Y, 8), fill },
        { d: createEllipsePath(0, BLOOM_Y, 7), fill: COLORS.center, opacity: 0.35 },
        center,
      ];
  }
}

export function createFlowerDrawing(effort: Effort, slotIndex: number): Drawing {
  const leafPath = 'M0-7Q1-18 11-18Q10-8 0-7ZM0-11Q-1-20-9-20Q-8-12 0-11Z';
  return {
    box: FLOWER_BOX,
    shapes: [
      { d: `M0-1.5Q-2-16 0 ${BLOOM_Y}`, stroke: COLORS.stem, strokeWidth: 2.8 },
      { d: leafPath, fill: COLORS.leaf, transform: `scale(${slotIndex % 3 === 0 ? -1 : 1} 1)` },
      ...createBloom(effort, selectVariant(COLORS.petals, slotIndex)),
    ],
  };
}

/** The flower's bounds in `SCENE_FRAME`. */
export function getFlowerBox(effort: Effort, slotIndex: number): Box {
  const [x, y] = selectVariant(SLOTS, slotIndex);
  const perspectiveScale = Math.min((y - VANISHING_Y) / (FULL_SIZE_Y - VANISHING_Y), 1);
  const height = HEIGHTS[effort] * perspectiveScale;
  const width = (height * FLOWER_BOX[2]) / FLOWER_BOX[3];
  return [x - width / 2, y - height, width, height];
}

/**
 * Gives a slot to each of the latest `MAX_FLOWER_COUNT` flowers. A flower in `previous` keeps its
 * slot, and one that is no longer in `flowers` is returned once more with the status `removed`.
 */
export function placeFlowers(
  flowers: readonly Flower[],
  previous?: PlacedFlower[],
): PlacedFlower[] {
  const visibleFlowers = flowers.slice(-MAX_FLOWER_COUNT);
  const visibleIds = new Set(visibleFlowers.map(({ id }) => id));
  const existing = (previous ?? []).filter(({ status }) => status !== 'removed');
  const kept = existing.filter(({ id }) => visibleIds.has(id));
  const keptIds = new Set(kept.map(({ id }) => id));
  const usedSlots = new Set(kept.map(({ slotIndex }) => slotIndex));
  const freeSlots = [...SLOTS.keys()].filter((slotIndex) => !usedSlots.has(slotIndex));

  const removed = existing
    .filter(({ id }) => !visibleIds.has(id))
    .map((flower): PlacedFlower => ({ ...flower, status: 'removed' }));
  const added = visibleFlowers
    .filter(({ id }) => !keptIds.has(id))
    .map((flower, index): PlacedFlower => ({
      ...flower,
      slotIndex: freeSlots[index] ?? index,
      status: previous ? 'added' : 'initial',
    }));
  return [...kept, ...removed, ...added];
}
