import * as z from 'zod/mini';
import type { AppData } from '../app-data';
import type { Locale } from '../format';
import { localDateSchema, localTimeSchema } from '../local-date';
import { timestampSchema, type Moment } from '../moment';

/** iOS drops requests beyond 64; MAX_PENDING_COUNT leaves 4 spare. */
export const MAX_PENDING_COUNT = 60;

export const notificationItemSchema = z.object({
  /** The same notification has the same ID in every build of the schedule. */
  id: z.string(),
  kind: z.enum(['rundown', 'reminder', 'promise', 'greeting', 'letter']),
  title: z.string(),
  body: z.string(),
  date: localDateSchema,
  time: localTimeSchema,
  /** Set when delivery follows elapsed time. Otherwise `date` and `time` apply in any time zone. */
  exactAt: z.optional(timestampSchema),
  /** For a reminder: the task and the occurrence that it is about. */
  taskId: z.optional(z.string()),
  occurrenceDate: z.optional(localDateSchema),
  /** For a letter notice: the letter that it announces. */
  letterId: z.optional(z.string()),
});
export type NotificationItem = z.infer<typeof notificationItemSchema>;

export type NotificationTrigger = Pick<NotificationItem, 'date' | 'time' | 'exactAt'>;

/** Returns the notifications of one kind. The schedule drops those that are not in the future. */
export type NotificationBuilder = (
  data: AppData,
  moment: Moment,
  locale: Locale,
) => NotificationItem[];

const ITEM_KEYS = z.keyof(notificationItemSchema).options;

export function isSameNotification(first: NotificationItem, second: NotificationItem): boolean {
  return ITEM_KEYS.every((key) => first[key] === second[key]);
}

export function isTriggerAfter(trigger: NotificationTrigger, moment: Moment): boolean {
  if (trigger.exactAt !== undefined) return trigger.exactAt > moment.now;
  return trigger.date === moment.today ? trigger.time > moment.time : trigger.date > moment.today;
}

/** Sort comparator that puts the earlier trigger first. */
export function compareTriggers(first: NotificationTrigger, second: NotificationTrigger): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.time !== second.time) return first.time < second.time ? -1 : 1;
  return (first.exactAt ?? 0) - (second.exactAt ?? 0);
}
