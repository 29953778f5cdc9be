import { getAccessEnd } from '../access';
import { advanceTime } from '../advance-time';
import type { AppData } from '../app-data';
import { addDays, HOUR_MS, MINUTE_MS, type LocalDate } from '../local-date';
import { createMoment, toTimestamp, type Moment, type Timestamp } from '../moment';
import {
  DECAY_PER_HOUR_ABOVE_NEUTRAL,
  DECAY_PER_HOUR_BELOW_NEUTRAL,
  getMood,
  MOOD_THRESHOLDS,
  type Mood,
} from '../mood';
import { findPenalty } from '../penalty';
import type { MoodEntry } from './widget-snapshot';

/** The hours until decay takes `score` out of the band of `mood`. */
function getHoursInBand(mood: Mood, score: number): number {
  if (mood === 'droopy') return (MOOD_THRESHOLDS.calm - score) / DECAY_PER_HOUR_BELOW_NEUTRAL;
  if (mood !== 'happy' && mood !== 'glowing') return Infinity;
  return (score - MOOD_THRESHOLDS[mood]) / DECAY_PER_HOUR_ABOVE_NEUTRAL;
}

/** The first whole minute in the next band, which is the same whenever the timeline is built. */
function getBandChangeTime({ at, mood, score }: MoodEntry): Timestamp {
  const thresholdAt = Math.round(at + getHoursInBand(mood, score) * HOUR_MS);
  return (Math.floor(thresholdAt / MINUTE_MS) + 1) * MINUTE_MS;
}

/** The end of each of `dates`, the end of the vacation, the end of access and the penalty. */
function listFixedTimes(data: AppData, dates: LocalDate[], timeZone: string): Timestamp[] {
  const { vacation } = data;
  const lastDates = vacation.active && vacation.endsOn ? [...dates, vacation.endsOn] : dates;
  const accessEnd = getAccessEnd(data);
  const penalty = vacation.active ? undefined : findPenalty(data, accessEnd, timeZone);
  return [
    ...lastDates.map((date) => toTimestamp(addDays(date, 1), '00:00', timeZone)),
    accessEnd,
    penalty?.at ?? Infinity,
  ];
}

/** One entry for `moment`, and one for each later change of the mood or of the date in `dates`. */
export function buildMoodEntries(data: AppData, moment: Moment, dates: LocalDate[]): MoodEntry[] {
  let currentData = advanceTime(data, moment);
  const fixedTimes = listFixedTimes(currentData, dates, moment.timeZone);
  const entries: MoodEntry[] = [];
  let at = moment.now;
  while (at !== Infinity) {
    const entryMoment = createMoment(at, moment.timeZone);
    currentData = advanceTime(currentData, entryMoment);
    const entry = {
      at,
      date: entryMoment.today,
      mood: getMood(currentData, at),
      score: currentData.pet.moodScore,
    };
    entries.push(entry);
    at = Math.min(getBandChangeTime(entry), ...fixedTimes.filter((time) => time > entry.at));
  }
  return entries;
}
