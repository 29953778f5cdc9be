import type { Moment } from '../moment';
import {
  isSameNotification,
  isTriggerAfter,
  MAX_PENDING_COUNT,
  type NotificationItem,
} from './notification';

export interface ScheduleDiff {
  idsToCancel: string[];
  /** New and changed notifications. Scheduling an ID again replaces its pending request. */
  itemsToSchedule: NotificationItem[];
}

/** The minute tick can run before iOS has delivered the notifications of that minute. */
function isBeingDelivered(item: NotificationItem, moment: Moment): boolean {
  return item.date === moment.today && item.time === moment.time && !isTriggerAfter(item, moment);
}

/** The calls that turn `pendingItems` into `schedule`, leaving alone what is due at `moment`. */
export function diffSchedule(
  pendingItems: NotificationItem[],
  schedule: NotificationItem[],
  moment: Moment,
): ScheduleDiff {
  const waitingItems = pendingItems.filter((item) => !isBeingDelivered(item, moment));
  const dueCount = pendingItems.length - waitingItems.length;
  const expectedItems = schedule.slice(0, Math.max(MAX_PENDING_COUNT - dueCount, 0));
  const expectedIds = new Set(expectedItems.map(({ id }) => id));
  return {
    idsToCancel: waitingItems.map(({ id }) => id).filter((id) => !expectedIds.has(id)),
    itemsToSchedule: expectedItems.filter(
      (item) => !waitingItems.some((waitingItem) => isSameNotification(waitingItem, item)),
    ),
  };
}
