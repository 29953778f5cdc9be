import * as z from 'zod/mini';

/** The only names that can be counted or sent. */
export const ANALYTICS_EVENTS = [
  'task_added',
  'task_completed',
  'task_deleted',
  'list_created',
  'pet_petted',
  'widget_used',
  'journal_entry_added',
  'letter_read',
  'vacation_started',
  'reminders_imported',
] as const;
export type AnalyticsEvent = (typeof ANALYTICS_EVENTS)[number];

/** The stored queue, and also the whole payload of a request. */
export const eventCountsSchema = z.partialRecord(
  z.enum(ANALYTICS_EVENTS),
  z.int().check(z.positive()),
);
export type EventCounts = z.infer<typeof eventCountsSchema>;

export function hasCounts(counts: EventCounts): boolean {
  return Object.keys(counts).length > 0;
}

export function incrementCounts(counts: EventCounts, events: AnalyticsEvent[]): EventCounts {
  const newCounts = { ...counts };
  for (const event of events) newCounts[event] = (newCounts[event] ?? 0) + 1;
  return newCounts;
}
