import {
  createEllipsePath,
  createHalo,
  createSparklePath,
  transformShape,
  type Box,
  type Drawing,
  type Shape,
} from './drawing';
import { PET_COLORS as COLORS } from './palette';

/** The coordinate space of every pet drawing. The pet is symmetric about x = 120. */
export const PET_FRAME: Box = [0, 0, 240, 240];

/** `shapes` and their reflections about the pet's center line. */
export function addMirrorImages(shapes: Shape[]): Shape[] {
  return [...shapes, ...shapes.map((shape) => transformShape(shape, 'matrix(-1 0 0 1 240 0)'))];
}

export const SHADOW: Drawing = {
  box: [50, 208, 140, 22],
  shapes: [{ d: createEllipsePath(120, 219, 68, 9), fill: COLORS.deepGreen, opacity: 0.18 }],
};

export const GLOW: Drawing = { box: PET_FRAME, shapes: [createHalo(120, 122, 118, COLORS.glow)] };

export const TAIL: Drawing = {
  box: [144, 148, 72, 70],
  shapes: [
    { d: 'M158 203C192 208 208 186 201 162', stroke: COLORS.furShade, strokeWidth: 21 },
    { d: 'M183 203.5l2.5 5M195.5 195l5 4', stroke: COLORS.stripe, strokeWidth: 5 },
    { d: 'M202.5 171C202.4 168 201.9 165 201 162', stroke: COLORS.cream, strokeWidth: 18.2 },
  ],
};

export const BODY: Drawing = {
  box: [58, 126, 124, 98],
  shapes: [
    ...addMirrorImages([
      { d: createEllipsePath(84, 197, 21, 21), fill: COLORS.furShade },
      { d: 'M66.5 190l7 2.5M65.5 199l7 .5', stroke: COLORS.stripe, strokeWidth: 3.6 },
    ]),
    {
      d: 'M120 128C148 128 163 158 163 188C163 210 150 218 120 218C90 218 77 210 77 188C77 158 92 128 120 128Z',
      fill: COLORS.fur,
    },
    { d: createEllipsePath(120, 189, 25, 28), fill: COLORS.cream },
    ...addMirrorImages([
      {
        d: createEllipsePath(79, 213, 14, 8),
        fill: COLORS.cream,
        stroke: COLORS.furShade,
        strokeWidth: 1.4,
      },
    ]),
  ],
};

export const ARM: Drawing = {
  box: [80, 156, 40, 68],
  shapes: [
    { d: 'M94 169L104 207', stroke: COLORS.fur, strokeWidth: 20 },
    { d: 'M88.4 187L93.6 207M108.6 186L113.4 204', stroke: COLORS.furShade, strokeWidth: 1.4 },
    {
      d: createEllipsePath(104.5, 211.5, 12, 10),
      fill: COLORS.cream,
      stroke: COLORS.furShade,
      strokeWidth: 1.4,
    },
    { d: 'M100.5 215.5v5M108.5 215.5v5', stroke: COLORS.furShade, strokeWidth: 1.4 },
  ],
};

export const SCARF: Drawing = {
  box: [78, 142, 84, 46],
  shapes: [
    {
      d: 'M83 145H157Q161 151 159 158Q146 171 126 183Q120 187 114 183Q94 171 81 158Q79 151 83 145Z',
      fill: COLORS.scarf,
    },
    { d: 'M82 146H158V153Q120 174 82 153Z', fill: COLORS.deepGreen, opacity: 0.55 },
    { d: createEllipsePath(120, 174, 3.6), fill: COLORS.gold },
  ],
};

export function createSparkle(x: number, y: number, radius: number): Drawing {
  return {
    box: [x - radius, y - radius, 2 * radius, 2 * radius],
    shapes: [{ d: createSparklePath(x, y, radius), fill: COLORS.gold }],
  };
}

export function createSleepMark(x: number, y: number, size: number): Drawing {
  const d = `M${x} ${y}h${size}l${-size} ${size}h${size}`;
  return {
    box: [x - 3, y - 3, size + 6, size + 6],
    shapes: [{ d, stroke: COLORS.sleepMark, strokeWidth: 3.5 }],
  };
}

export const HEART: Drawing = {
  box: [-12, -12, 24, 24],
  shapes: [{ d: 'M0 10C-18-2-8-16 0-6C8-16 18-2 0 10Z', fill: COLORS.heart }],
};
