import { hasAccess } from './access';
import type { AppData } from './app-data';
import type { Completion } from './completion';
import { HOUR_MS } from './local-date';
import type { Timestamp } from './moment';
import { EFFORT_POINTS, type Effort } from './task';

export type Mood = 'sleeping' | 'away' | 'droopy' | 'calm' | 'happy' | 'glowing';

export const MIN_SCORE = 25;
export const NEUTRAL_SCORE = 50;
export const MAX_SCORE = 100;
export const DECAY_PER_HOUR_ABOVE_NEUTRAL = 2;
export const DECAY_PER_HOUR_BELOW_NEUTRAL = 1;
/** The lowest score of each band. A score below `calm` is droopy. */
export const MOOD_THRESHOLDS = { calm: 35, happy: 60, glowing: 85 } as const;
const SCORE_PER_EFFORT_POINT = 3;

/** The score that a completion adds before the cap is applied. */
export function getScoreGain(effort: Effort): number {
  return EFFORT_POINTS[effort] * SCORE_PER_EFFORT_POINT;
}

export function addEffortPoints(moodScore: number, effort: Effort): number {
  return Math.min(moodScore + getScoreGain(effort), MAX_SCORE);
}

/** Removes the gain of `completion` without going lower than decay alone would have. */
export function removeScoreGain(moodScore: number, completion: Completion): number {
  const lowerBound = Math.min(completion.scoreBefore, moodScore, NEUTRAL_SCORE);
  return Math.max(moodScore - completion.scoreDelta, lowerBound);
}

/** Moves `moodScore` toward `NEUTRAL_SCORE`. A negative `elapsedMs` counts as zero. */
export function applyDecay(moodScore: number, elapsedMs: number): number {
  const elapsedHours = Math.max(elapsedMs, 0) / HOUR_MS;
  return moodScore > NEUTRAL_SCORE
    ? Math.max(moodScore - elapsedHours * DECAY_PER_HOUR_ABOVE_NEUTRAL, NEUTRAL_SCORE)
    : Math.min(moodScore + elapsedHours * DECAY_PER_HOUR_BELOW_NEUTRAL, NEUTRAL_SCORE);
}

export function getMoodBand(moodScore: number): Mood {
  if (moodScore < MOOD_THRESHOLDS.calm) return 'droopy';
  if (moodScore < MOOD_THRESHOLDS.happy) return 'calm';
  if (moodScore < MOOD_THRESHOLDS.glowing) return 'happy';
  return 'glowing';
}

/** Whether the score is frozen and hidden in `mood`. */
export function isFrozenMood(mood: Mood): boolean {
  return mood === 'away' || mood === 'sleeping';
}

/** `data` must already be advanced to `now`; see `advanceTime`. */
export function getMood(data: AppData, now: Timestamp): Mood {
  if (!hasAccess(data, now)) return 'sleeping';
  if (data.vacation.active) return 'away';
  return getMoodBand(data.pet.moodScore);
}
