import type { Mood } from '@/core/domain/mood';
import type { Effort } from '@/core/domain/task';
import { selectVariant, type Variants } from '@/core/domain/variants';
import type { PetEvent } from '@/core/store/app-store';
import { replaceEyes, type Pose, type Transforms } from '../art/pose';
import type { PoseStep } from './timeline';

/** A reaction plays once for each `id`. */
export type PetReaction = PetEvent | { id: string; kind: 'greeting' };

type Keyframe = readonly [durationMs: number, transforms: Partial<Transforms>];

export interface Clip {
  eyes: Parameters<typeof replaceEyes>[1];
  /** Transforms that last for the whole clip, unless a keyframe sets them. */
  held: Partial<Transforms>;
  keyframes: readonly Keyframe[];
}

const RETURN_DURATION_MS = 280;
const FADE_DURATION_MS = 200;
const FADE_HOLD_DURATION_MS = 700;
const REACTION_BLUSH = 0.9;

const ARMS_UP = { leftArmAngle: 135, rightArmAngle: 135 };
const ARMS_DOWN = { leftArmAngle: 0, rightArmAngle: 0 };

/** Crouch, rise and land. */
function createJump(height: number, airborne: Partial<Transforms> = {}): Keyframe[] {
  const airTimeMs = 140 + height * 3;
  return [
    [110, { bodyScaleY: 1 - height / 300, headY: 5, earAngle: -12 }],
    [airTimeMs, { bodyY: -height, bodyScaleY: 1.05, headY: -4, tailAngle: 24, ...airborne }],
    [airTimeMs * 0.8, { bodyScaleY: 0.96, headY: 3, earAngle: -8, tailAngle: -12 }],
  ];
}

function repeatKeyframes(count: number, ...keyframes: Keyframe[]): Keyframe[] {
  return Array.from({ length: count }, () => keyframes).flat();
}

const COMPLETION_CLIPS: Record<Effort, Clip> = {
  tiny: {
    eyes: 'smilingEyes',
    held: { earAngle: 12, mouthScaleY: 0.6 },
    keyframes: [...createJump(7), [240, { headAngle: -7 }]],
  },
  small: {
    eyes: 'smilingEyes',
    held: { earAngle: 12, mouthScaleY: 0.85 },
    keyframes: [...createJump(16, { rightArmAngle: 130 }), [320, { headAngle: 7 }]],
  },
  medium: {
    eyes: 'smilingEyes',
    held: { earAngle: 12, mouthScaleY: 1.05, leftArmAngle: 100, rightArmAngle: 100 },
    keyframes: [...createJump(24, ARMS_UP), ...createJump(13, ARMS_UP), [240, ARMS_UP]],
  },
  large: {
    eyes: 'smilingEyes',
    held: { earAngle: 14, mouthScaleY: 1.2, leftArmAngle: 100, rightArmAngle: 100 },
    keyframes: [
      ...createJump(20, { ...ARMS_UP, bodyAngle: -9 }),
      ...createJump(20, { ...ARMS_UP, bodyAngle: 9 }),
      ...createJump(34, ARMS_UP),
      [180, { leftArmAngle: 140, headAngle: 8, bodyAngle: 3 }],
      [180, { rightArmAngle: 140, headAngle: -8, bodyAngle: -3 }],
    ],
  },
};

const WAVE_CLIP: Clip = {
  eyes: 'openEyes',
  held: { earAngle: 12, mouthScaleY: 0.9, headAngle: 8, bodyAngle: 3, rightArmAngle: 0 },
  keyframes: repeatKeyframes(
    3,
    [200, { leftArmAngle: 140, tailAngle: -10 }],
    [200, { leftArmAngle: 100, tailAngle: 16 }],
  ),
};

/** In order: nuzzle, purr, wave, stretch and wiggle. */
const PETTING_CLIPS: Variants<Clip> = [
  {
    eyes: 'smilingEyes',
    held: { ...ARMS_DOWN, earAngle: -20, mouthScaleY: 0, faceY: -3 },
    keyframes: [
      [200, { headAngle: -13, bodyAngle: -3, tailAngle: -10 }],
      [420, { headAngle: 13, bodyAngle: 3, tailAngle: 18 }],
      [380, { headAngle: -8, bodyAngle: -2, tailAngle: -10 }],
    ],
  },
  {
    eyes: 'closedEyes',
    held: { ...ARMS_DOWN, earAngle: -26, mouthScaleY: 0, headY: 7, bodyScaleY: 0.95 },
    keyframes: [
      [160, {}],
      ...repeatKeyframes(6, [70, { headAngle: 1.6 }], [70, { headAngle: -1.6 }]),
    ],
  },
  WAVE_CLIP,
  {
    eyes: 'closedEyes',
    held: { earAngle: -16, faceY: -6, headY: -5 },
    keyframes: [
      [160, { bodyScaleY: 0.94, headY: 4, faceY: 0 }],
      [420, { ...ARMS_UP, bodyScaleY: 1.08, mouthScaleY: 1.3, tailAngle: -14 }],
      [380, { ...ARMS_UP, bodyScaleY: 1.09, mouthScaleY: 1.35, bodyAngle: 3 }],
    ],
  },
  {
    eyes: 'smilingEyes',
    held: { earAngle: 10, mouthScaleY: 1, leftArmAngle: 85, rightArmAngle: 85 },
    keyframes: repeatKeyframes(
      3,
      [190, { bodyAngle: -7, headAngle: -4, leftArmAngle: 125, tailAngle: 22 }],
      [190, { bodyAngle: 7, headAngle: 4, rightArmAngle: 125, tailAngle: -10 }],
    ),
  },
];

const UNDO_CLIP: Clip = {
  eyes: 'openEyes',
  held: { ...ARMS_DOWN, earAngle: 4, mouthScaleY: 0 },
  keyframes: [
    [180, { headAngle: 11 }],
    [260, { headAngle: 11, headY: 5, faceY: 3 }],
    [200, { headAngle: 8 }],
  ],
};

const SLEEPING_CLIP: Clip = {
  eyes: 'closedEyes',
  held: {},
  keyframes: [
    [320, { headAngle: 2, headY: 15, earAngle: -4, tailAngle: 24 }],
    [520, { headAngle: 13, bodyScaleY: 0.98, earAngle: -28 }],
  ],
};

/** `pettingIndex` counts earlier petting reactions, so that consecutive ones differ. */
export function selectClip(reaction: PetReaction, mood: Mood, pettingIndex: number): Clip {
  if (mood === 'sleeping') return SLEEPING_CLIP;
  switch (reaction.kind) {
    case 'completion':
      return COMPLETION_CLIPS[reaction.effort];
    case 'petting':
      return selectVariant(PETTING_CLIPS, pettingIndex);
    case 'greeting':
      return { ...WAVE_CLIP, keyframes: [...createJump(16), ...WAVE_CLIP.keyframes] };
    case 'undo':
      return UNDO_CLIP;
  }
}

/** `restPose` with the eyes and blush of `clip`. */
export function applyExpression(clip: Clip, restPose: Pose): Pose {
  return { ...replaceEyes(restPose, clip.eyes), blush: REACTION_BLUSH };
}

/** The poses that play `clip` and end at `restPose`. Under Reduce Motion only the eyes and blush change. */
export function buildPoseSteps(clip: Clip, restPose: Pose, isMotionReduced: boolean): PoseStep[] {
  const expressionPose = applyExpression(clip, restPose);
  const steps = isMotionReduced
    ? [FADE_DURATION_MS, FADE_HOLD_DURATION_MS].map((durationMs) => ({
        durationMs,
        pose: expressionPose,
      }))
    : clip.keyframes.map(([durationMs, transforms]) => ({
        durationMs,
        pose: { ...expressionPose, ...clip.held, ...transforms },
      }));
  return [...steps, { durationMs: RETURN_DURATION_MS, pose: restPose }];
}
