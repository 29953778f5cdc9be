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

function addMirrorImages(shapes: Shape[]): Shape[] {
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
    { d: 'M202.5 171C202.4 168 201.9 165 201 162', stroke: COLORS.cream, strokeWidth: 21.4 },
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

export const EAR: Drawing = {
  box: [48, 21, 64, 82],
  shapes: [
    {
      d: 'M56 84C48 62 48 38 56 27C59 23 64 23 68 25C84 33 99 46 108 60C114 72 104 96 84 100C70 100 60 94 56 84Z',
      fill: COLORS.fur,
    },
    {
      d: 'M65 72C61 60 61 48 64 39C73 44 82 51 89 60Z',
      fill: COLORS.innerEar,
      stroke: COLORS.innerEar,
      strokeWidth: 3,
    },
  ],
};

export const HEAD: Drawing = {
  box: [30, 48, 180, 112],
  shapes: [
    {
      d: 'M120 50C164 50 194 78 194 112C194 144 162 158 120 158C78 158 46 144 46 112C46 78 76 50 120 50Z',
      fill: COLORS.fur,
    },
    {
      d: 'M120 104C131 104 135 118 152 121C170 124 182 124 188.4 132.5C177 151 150 158.3 120 158.3C90 158.3 63 151 51.6 132.5C58 124 70 124 88 121C105 118 109 104 120 104Z',
      fill: COLORS.cream,
    },
    { d: 'M120 55V72M104 57l2.5 10M136 57l-2.5 10', stroke: COLORS.stripe, strokeWidth: 6 },
    ...addMirrorImages([
      {
        d: 'M55 116Q44 112 34 113M55 123Q45 123 36 127',
        stroke: COLORS.stripe,
        strokeWidth: 2,
      },
    ]),
  ],
};

export const BLUSH: Drawing = {
  box: [60, 117, 120, 18],
  shapes: addMirrorImages([{ d: createEllipsePath(73, 126, 11, 7), fill: COLORS.blush }]),
};

const EYES_BOX: Box = [76, 92, 88, 30];

export const OPEN_EYES: Drawing = {
  box: EYES_BOX,
  shapes: [92, 148].flatMap((x) => [
    { d: createEllipsePath(x, 107.5, 9.5, 11.5), fill: COLORS.ink },
    { d: createEllipsePath(x + 3, 102.5, 3.8), fill: COLORS.white },
    { d: createEllipsePath(x - 3.4, 112.5, 1.7), fill: COLORS.white, opacity: 0.8 },
  ]),
};

export const DROWSY_EYES: Drawing = {
  box: EYES_BOX,
  shapes: [
    ...addMirrorImages([
      { d: 'M82.5 107Q91 100.5 101.5 104C103 123 82 123 82.5 107Z', fill: COLORS.ink },
      { d: 'M80 109Q90 100 101.5 103.6', stroke: COLORS.ink, strokeWidth: 3 },
    ]),
    ...[92, 148].flatMap((x) => [
      { d: createEllipsePath(x + 3, 108, 3.1), fill: COLORS.white },
      { d: createEllipsePath(x - 3.4, 113.5, 1.5), fill: COLORS.white, opacity: 0.8 },
    ]),
  ],
};

export const SMILING_EYES: Drawing = {
  box: EYES_BOX,
  shapes: addMirrorImages([{ d: 'M82 111Q92 96 102 111', stroke: COLORS.ink, strokeWidth: 4.5 }]),
};

export const CLOSED_EYES: Drawing = {
  box: EYES_BOX,
  shapes: addMirrorImages([{ d: 'M82 107Q92 117 102 107', stroke: COLORS.ink, strokeWidth: 3.8 }]),
};

export const SUNGLASSES: Drawing = {
  box: [68, 90, 104, 34],
  shapes: [
    ...addMirrorImages([
      {
        d: 'M80 93H102Q112 93 111 103Q109 122 91 122Q72 122 70 103Q70 93 80 93Z',
        fill: COLORS.deepGreen,
      },
    ]),
    { d: 'M109 101Q120 95 131 101', stroke: COLORS.deepGreen, strokeWidth: 4 },
    {
      d: 'M80 108l8-8M87 110l4-4M139 108l8-8M146 110l4-4',
      stroke: COLORS.white,
      strokeWidth: 2.6,
      opacity: 0.55,
    },
  ],
};

export const OPEN_MOUTH: Drawing = {
  box: [108, 122, 24, 23],
  shapes: [
    {
      d: 'M110.5 126Q115 129 120 124Q125 129 129.5 126C130 148 110 148 110.5 126Z',
      fill: COLORS.mouth,
    },
    { d: 'M113.5 138.5Q120 130 126.5 138.5Q120 146.5 113.5 138.5Z', fill: COLORS.blush },
  ],
};

export const NOSE_AND_SMILE: Drawing = {
  box: [104, 112, 32, 20],
  shapes: [
    {
      d: 'M108 123.5Q114 131.5 120 123.5Q126 131.5 132 123.5',
      stroke: COLORS.ink,
      strokeWidth: 2.6,
    },
    {
      d: 'M114.5 116.5Q120 114 125.5 116.5Q124 122.5 120 123Q116 122.5 114.5 116.5Z',
      fill: COLORS.nose,
    },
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
