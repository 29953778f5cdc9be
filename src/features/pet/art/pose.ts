import { isFrozenMood, MAX_SCORE, MIN_SCORE, NEUTRAL_SCORE, type Mood } from '@/core/domain/mood';

/** Opacities from 0 to 1. */
const NEUTRAL_OPACITIES = {
  openEyes: 0,
  drowsyEyes: 0,
  smilingEyes: 0,
  closedEyes: 0,
  sunglasses: 0,
  blush: 0.5,
  glow: 0,
};

/** Offsets are in `PET_FRAME` units, with y pointing down. Angles are in degrees. */
const NEUTRAL_TRANSFORMS = {
  bodyY: 0,
  bodyAngle: 0,
  bodyScaleY: 1,
  headY: 0,
  headAngle: 0,
  /** Moves the eyes, nose and mouth within the head. */
  faceY: 0,
  /** Positive is upright. */
  earAngle: 0,
  /** Positive is raised. */
  leftArmAngle: 0,
  rightArmAngle: 0,
  /** Positive is lowered. */
  tailAngle: 0,
  /** 0 is closed and 1 is fully open. */
  mouthScaleY: 0,
};

type Opacities = typeof NEUTRAL_OPACITIES;
export type Transforms = typeof NEUTRAL_TRANSFORMS;
export type Pose = Opacities & Transforms;

const NEUTRAL_POSE: Pose = { ...NEUTRAL_OPACITIES, ...NEUTRAL_TRANSFORMS };

/** The score that a mood is drawn with when none is given. */
const DEFAULT_SCORES: Record<Mood, number> = {
  sleeping: MIN_SCORE,
  droopy: 30,
  calm: NEUTRAL_SCORE,
  away: NEUTRAL_SCORE,
  happy: 72,
  glowing: 95,
};

type ScoreCurve = readonly [atMinimum: number, atNeutral: number, atMaximum: number];

function interpolateCurve([atMinimum, atNeutral, atMaximum]: ScoreCurve, score: number): number {
  const [endScore, endValue] =
    score < NEUTRAL_SCORE ? [MIN_SCORE, atMinimum] : [MAX_SCORE, atMaximum];
  const progress = Math.min((score - NEUTRAL_SCORE) / (endScore - NEUTRAL_SCORE), 1);
  return atNeutral + (endValue - atNeutral) * progress;
}

const MOOD_POSES: Record<Mood, Partial<Pose>> = {
  droopy: { drowsyEyes: 1 },
  calm: { openEyes: 1 },
  happy: { openEyes: 1 },
  glowing: { smilingEyes: 1, leftArmAngle: 122, rightArmAngle: 122, tailAngle: 22 },
  away: { sunglasses: 1, headAngle: -6, earAngle: -6, mouthScaleY: 0.45, blush: 0.6 },
  sleeping: {
    closedEyes: 1,
    bodyScaleY: 0.95,
    headY: 20,
    headAngle: 10,
    faceY: 3,
    earAngle: -22,
    tailAngle: 40,
  },
};

function getVisibleScore(mood: Mood, score: number): number {
  return isFrozenMood(mood) ? DEFAULT_SCORES[mood] : score;
}

/** The pose that the pet holds between reactions. It is continuous in `score` within a mood. */
export function getRestPose(mood: Mood, score = DEFAULT_SCORES[mood]): Pose {
  const interpolate = (curve: ScoreCurve) => interpolateCurve(curve, getVisibleScore(mood, score));
  return {
    ...NEUTRAL_POSE,
    bodyScaleY: interpolate([0.96, 1, 1.03]),
    headY: interpolate([11, 2, -5]),
    headAngle: interpolate([9, 0, -6]),
    faceY: interpolate([2, 0, -3]),
    earAngle: interpolate([-40, -7, 10]),
    tailAngle: interpolate([42, 14, -10]),
    mouthScaleY: Math.min(interpolate([0, 0, 2.4]), 1.05),
    blush: interpolate([0.5, 0.45, 0.85]),
    glow: Math.max(interpolate([-1, -1, 1]), 0),
    ...MOOD_POSES[mood],
  };
}

/** The speed of breathing and tail movement, as a multiple of the speed at the neutral score. */
export function getTempo(mood: Mood, score = DEFAULT_SCORES[mood]): number {
  return interpolateCurve([0.6, 1, 2.2], getVisibleScore(mood, score));
}

/** `pose` with only the eyes named by `eyes` visible. Sunglasses stay on. */
export function replaceEyes(pose: Pose, eyes: 'openEyes' | 'smilingEyes' | 'closedEyes'): Pose {
  return { ...pose, openEyes: 0, drowsyEyes: 0, smilingEyes: 0, closedEyes: 0, [eyes]: 1 };
}
