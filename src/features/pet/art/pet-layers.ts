import type { Mood } from '@/core/domain/mood';
import type { Box, Drawing, Point } from './drawing';
import * as head from './head-drawings';
import type { Layer } from './layer';
import * as drawings from './pet-drawings';

const GROUND_PIVOT: Point = [120, 218];
const EYES_PIVOT: Point = [120, 109];
const SHOULDER_PIVOT: Point = [94, 169];
const EAR_LAYER: Layer = {
  drawing: head.EAR,
  pivot: [82, 72],
  bindings: { angle: 'earAngle' },
};

function mirrorLayer(layer: Layer): Layer {
  return { pivot: GROUND_PIVOT, isMirrored: true, children: [layer] };
}

/** Open eyes also flatten as they fade, so that a change of expression looks like a blink. */
function createEyesLayer(drawing: Drawing, key: 'openEyes' | 'drowsyEyes'): Layer {
  return { drawing, pivot: EYES_PIVOT, bindings: { opacity: key, scaleY: key } };
}

const FACE_LAYER: Layer = {
  loop: 'glance',
  bindings: { y: 'faceY' },
  children: [
    { drawing: head.BLUSH, bindings: { opacity: 'blush' } },
    {
      pivot: EYES_PIVOT,
      loop: 'blink',
      children: [
        createEyesLayer(head.OPEN_EYES, 'openEyes'),
        createEyesLayer(head.DROWSY_EYES, 'drowsyEyes'),
      ],
    },
    { drawing: head.SMILING_EYES, bindings: { opacity: 'smilingEyes' } },
    { drawing: head.CLOSED_EYES, bindings: { opacity: 'closedEyes' } },
    { drawing: head.SUNGLASSES, bindings: { opacity: 'sunglasses' } },
    { drawing: head.OPEN_MOUTH, pivot: [120, 126], bindings: { scaleY: 'mouthScaleY' } },
    { drawing: head.NOSE_AND_SMILE },
  ],
};

/** The square of `PET_FRAME` that holds `HEAD_LAYER` while `headAngle` is 0. */
export const HEAD_BOX: Box = [24, -5, 192, 192];

export const HEAD_LAYER: Layer = {
  pivot: [120, 140],
  bindings: { angle: 'headAngle' },
  loop: 'sway',
  children: [
    { ...EAR_LAYER, loop: 'twitch' },
    mirrorLayer(EAR_LAYER),
    { drawing: head.HEAD },
    FACE_LAYER,
  ],
};

export const PET_LAYER: Layer = {
  children: [
    { drawing: drawings.GLOW, bindings: { opacity: 'glow' } },
    { drawing: drawings.SHADOW },
    {
      pivot: GROUND_PIVOT,
      bindings: { y: 'bodyY', angle: 'bodyAngle', scaleY: 'bodyScaleY' },
      loop: 'breathe',
      children: [
        {
          drawing: drawings.TAIL,
          pivot: [160, 202],
          bindings: { angle: 'tailAngle' },
          loop: 'wag',
        },
        { drawing: drawings.BODY },
        { drawing: drawings.ARM, pivot: SHOULDER_PIVOT, bindings: { angle: 'leftArmAngle' } },
        mirrorLayer({
          drawing: drawings.ARM,
          pivot: SHOULDER_PIVOT,
          bindings: { angle: 'rightArmAngle' },
        }),
        { drawing: drawings.SCARF, bindings: { y: 'headY' }, children: [HEAD_LAYER] },
      ],
    },
  ],
};

function createSparkleLayer(x: number, y: number, radius: number, loopPhase: number): Layer {
  return {
    drawing: drawings.createSparkle(x, y, radius),
    pivot: [x, y],
    loop: 'twinkle',
    loopPhase,
  };
}

/** Marks that surround the pet in some moods. */
export const MOOD_MARK_LAYERS: Partial<Record<Mood, Layer>> = {
  glowing: {
    children: [
      createSparkleLayer(22, 70, 11, 0),
      createSparkleLayer(214, 52, 13, 0.35),
      createSparkleLayer(30, 190, 7, 0.6),
      createSparkleLayer(116, 20, 7, 0.8),
    ],
  },
  sleeping: {
    children: [
      { drawing: drawings.createSleepMark(182, 44, 9), loop: 'float', loopPhase: 0.7 },
      { drawing: drawings.createSleepMark(198, 32, 12), loop: 'float', loopPhase: 0.45 },
      { drawing: drawings.createSleepMark(216, 16, 16), loop: 'float', loopPhase: 0.2 },
    ],
  },
};
