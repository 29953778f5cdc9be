import * as z from 'zod/mini';

// The `Codable` types in targets/widget/Models.swift have the same fields as these schemas.

/** A widget ignores a snapshot of another version. */
export const SNAPSHOT_VERSION = 1;

export const widgetMoodSchema = z.enum(['sleeping', 'away', 'droopy', 'calm', 'happy', 'glowing']);

export const widgetTaskSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** The second line of the row. */
  detail: z.string(),
  occurrenceDate: z.string(),
  /** What a completion adds before `maxScore` is applied. */
  scoreDelta: z.number(),
});
export type WidgetTask = z.infer<typeof widgetTaskSchema>;

export const widgetDaySchema = z.object({
  date: z.string(),
  /** The number of open tasks due on `date`. Like the count on Home, it excludes overdue tasks. */
  dueCount: z.number(),
  hasCompletions: z.boolean(),
  /** The first of the tasks due on `date` and then of the overdue ones, in Home's order. */
  tasks: z.array(widgetTaskSchema),
  hasMoreTasks: z.boolean(),
});
export type WidgetDay = z.infer<typeof widgetDaySchema>;

/** The pet from `at` until the next entry, if nothing is tapped. */
export const moodEntrySchema = z.object({
  at: z.number(),
  /** The local date of `at`. The last entries have no matching day. */
  date: z.string(),
  mood: widgetMoodSchema,
  /** The score at `at`. */
  score: z.number(),
});
export type MoodEntry = z.infer<typeof moodEntrySchema>;

export const moodBandSchema = z.object({ mood: widgetMoodSchema, minScore: z.number() });

/** The numbers with which a widget shows the effect of taps that the app has not applied yet. */
export const moodRulesSchema = z.object({
  neutralScore: z.number(),
  maxScore: z.number(),
  decayPerHourAboveNeutral: z.number(),
  decayPerHourBelowNeutral: z.number(),
  /** In ascending order. */
  bands: z.array(moodBandSchema),
});
export type MoodRules = z.infer<typeof moodRulesSchema>;

export const widgetSnapshotSchema = z.object({
  version: z.literal(SNAPSHOT_VERSION),
  generation: z.string(),
  timeZone: z.string(),
  petName: z.string(),
  rules: moodRulesSchema,
  /** In time order, and never empty. */
  entries: z.array(moodEntrySchema),
  days: z.array(widgetDaySchema),
  /** A first tap from this time on is a return. Absent if a return would not change the score. */
  idleReturnAt: z.optional(z.number()),
  /** Events that still have a file, though this snapshot includes their effect. */
  handledEventIds: z.array(z.string()),
});
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;
