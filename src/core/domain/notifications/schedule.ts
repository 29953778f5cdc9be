import { getAccessEnd, hasAccess } from '../access';
import type { AppData } from '../app-data';
import type { Locale } from '../format';
import { createMoment, type Moment, type Timestamp } from '../moment';
import { isWelcomeDone } from '../settings';
import { buildGreetings } from './greetings';
import { buildKeptPromises } from './kept-promises';
import { buildLetterNotice } from './letter-notice';
import {
  compareTriggers,
  isTriggerAfter,
  MAX_PENDING_COUNT,
  type NotificationBuilder,
  type NotificationItem,
} from './notification';
import { buildReminders } from './reminders';
import { buildRundowns } from './rundowns';
import { buildSnoozes } from './snoozes';

/** Notifications with the same trigger keep this order. */
const BUILDERS: NotificationBuilder[] = [
  buildRundowns,
  buildGreetings,
  buildLetterNotice,
  buildKeptPromises,
  buildSnoozes,
  buildReminders,
];

export function areNotificationsSuspended(data: AppData, now: Timestamp): boolean {
  return !isWelcomeDone(data.settings) || data.vacation.active || !hasAccess(data, now);
}

/** Whether the ID of `item` may be delivered only once, whatever happens to the data or the clock. */
export function isRateLimited(item: NotificationItem): boolean {
  return item.kind === 'greeting' || item.kind === 'promise' || item.kind === 'letter';
}

/** Every notification that should be pending at `moment`, earliest first. */
export function buildNotificationSchedule(
  data: AppData,
  moment: Moment,
  locale: Locale,
): NotificationItem[] {
  if (areNotificationsSuspended(data, moment.now)) return [];
  const lastAccessMoment = createMoment(getAccessEnd(data) - 1, moment.timeZone);
  return BUILDERS.flatMap((buildItems) => buildItems(data, moment, locale))
    .filter((item) => isTriggerAfter(item, moment) && !isTriggerAfter(item, lastAccessMoment))
    .filter((item) => !data.notificationState.deliveredIds.includes(item.id))
    .sort(compareTriggers)
    .slice(0, MAX_PENDING_COUNT);
}
