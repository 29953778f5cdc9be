import { createEllipsePath, type Box, type Drawing } from './drawing';
import { PET_COLORS as COLORS } from './palette';
import { addMirrorImages } from './pet-drawings';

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

const HEAD_PATH =
  'M120 50C164 50 194 78 194 112C194 144 162 158 120 158C78 158 46 144 46 112C46 78 76 50 120 50Z';

export const HEAD: Drawing = {
  box: [30, 48, 180, 112],
  shapes: [
    { d: HEAD_PATH, fill: COLORS.fur },
    {
      d: 'M120 104C131 104 135 118 152 121C170 124 182 124 188.4 132.5C177 151 150 158.3 120 158.3C90 158.3 63 151 51.6 132.5C58 124 70 124 88 121C105 118 109 104 120 104Z',
      fill: COLORS.cream,
    },
    { d: HEAD_PATH, stroke: COLORS.fur, strokeWidth: 1.6 },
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
  shapes: addMirrorImages([
    { d: createEllipsePath(92, 110, 10, 9.5), fill: COLORS.ink },
    { d: 'M80 111Q84 100.5 95 101', stroke: COLORS.ink, strokeWidth: 2.6 },
    { d: createEllipsePath(94.6, 106.6, 3.8), fill: COLORS.white },
    { d: createEllipsePath(88.4, 114, 1.8), fill: COLORS.white, opacity: 0.8 },
    { d: 'M83 97.5Q89 93.5 97 94.5', stroke: COLORS.furShade, strokeWidth: 2.2 },
  ]),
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
