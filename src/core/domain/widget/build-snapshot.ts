import type { AppData } from '../app-data';
import type { Locale } from '../format';
import { addDays, HOUR_MS } from '../local-date';
import type { Moment } from '../moment';
import {
  applyDecay,
  DECAY_PER_HOUR_ABOVE_NEUTRAL,
  DECAY_PER_HOUR_BELOW_NEUTRAL,
  isFrozenMood,
  MAX_SCORE,
  MIN_SCORE,
  MOOD_THRESHOLDS,
  NEUTRAL_SCORE,
} from '../mood';
import { IDLE_RETURN_MS } from '../pet-return';
import { buildMoodEntries } from './mood-entries';
import { buildWidgetDays } from './widget-days';
import { getGeneration } from './widget-event';
import {
  SNAPSHOT_VERSION,
  type MoodEntry,
  type MoodRules,
  type WidgetSnapshot,
} from './widget-snapshot';

/** The rest of today and 7 whole days. */
const DAY_COUNT = 8;
/** Decay in many steps and in one step differ by floating-point error. */
const SCORE_TOLERANCE = 0.001;

const MOOD_RULES: MoodRules = {
  neutralScore: NEUTRAL_SCORE,
  maxScore: MAX_SCORE,
  decayPerHourAboveNeutral: DECAY_PER_HOUR_ABOVE_NEUTRAL,
  decayPerHourBelowNeutral: DECAY_PER_HOUR_BELOW_NEUTRAL,
  bands: [
    { mood: 'droopy', minScore: MIN_SCORE },
    { mood: 'calm', minScore: MOOD_THRESHOLDS.calm },
    { mood: 'happy', minScore: MOOD_THRESHOLDS.happy },
    { mood: 'glowing', minScore: MOOD_THRESHOLDS.glowing },
  ],
};

/** Undefined before the welcome flow is done. */
export function buildWidgetSnapshot(
  data: AppData,
  moment: Moment,
  locale: Locale,
  handledEventIds: string[] = [],
): WidgetSnapshot | undefined {
  const generation = getGeneration(data);
  if (generation === undefined) return undefined;
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addDays(moment.today, index));
  const entries = buildMoodEntries(data, moment, dates);
  // Rounded up to the hour, because each minute tick moves `lastActiveAt`.
  const idleReturnAt = Math.ceil((data.pet.lastActiveAt + IDLE_RETURN_MS) / HOUR_MS) * HOUR_MS;
  return {
    version: SNAPSHOT_VERSION,
    generation,
    timeZone: moment.timeZone,
    petName: data.pet.name,
    rules: MOOD_RULES,
    entries,
    days: buildWidgetDays(data, dates, locale),
    idleReturnAt: entries.some(({ score }) => score < NEUTRAL_SCORE) ? idleReturnAt : undefined,
    handledEventIds,
  };
}

/** Whether `entry` is `published`, allowing for the decay between their times. */
function isSameEntry(published: MoodEntry | undefined, entry: MoodEntry, index: number): boolean {
  if (published?.mood !== entry.mood || (index > 0 && published.at !== entry.at)) return false;
  const score = applyDecay(published.score, isFrozenMood(entry.mood) ? 0 : entry.at - published.at);
  return Math.abs(score - entry.score) < SCORE_TOLERANCE;
}

/** Whether the widgets would show the same with `published` as with the later `snapshot`. */
export function isSameSnapshot(published: WidgetSnapshot, snapshot: WidgetSnapshot): boolean {
  const serializeOtherFields = (value: WidgetSnapshot): string =>
    JSON.stringify({ ...value, entries: [], handledEventIds: [] });
  const publishedEventIds = new Set(published.handledEventIds);
  return (
    serializeOtherFields(published) === serializeOtherFields(snapshot) &&
    snapshot.handledEventIds.every((id) => publishedEventIds.has(id)) &&
    published.entries.length === snapshot.entries.length &&
    snapshot.entries.every((entry, index) => isSameEntry(published.entries[index], entry, index))
  );
}
