import { buildTask, MONDAY_MORNING } from './builders';
import type { AppData } from '@/core/domain/app-data';
import { createMoment, type Moment } from '@/core/domain/moment';
import { getOccurrenceDate, type Task } from '@/core/domain/task';
import { applyCompletion } from '@/core/domain/task-completion';
import type { NotificationItem } from '@/core/domain/notifications/notification';
import { buildNotificationSchedule } from '@/core/domain/notifications/schedule';

export const LOCALE = { languageTag: 'en-US', uses24HourClock: true };
/** Due on Monday at 11:00, with a reminder. */
export const DENTIST = buildTask({
  title: 'Dentist',
  dueDate: '2027-01-11',
  dueTime: '11:00',
  reminderOn: true,
});

/** The scheduled notifications of one `kind`. */
export function buildItems(kind: NotificationItem['kind'], data: AppData, moment = MONDAY_MORNING) {
  return buildNotificationSchedule(data, moment, LOCALE).filter((item) => item.kind === kind);
}

export function listTriggers(items: NotificationItem[]): string[] {
  return items.map(({ date, time }) => `${date} ${time}`);
}

/** The Completion's ID is the task's ID. */
export function completeTaskAt(data: AppData, task: Task, moment: Moment): AppData {
  const occurrenceDate = getOccurrenceDate(task, moment.today);
  return applyCompletion(
    data,
    { completionId: task.id, taskId: task.id, occurrenceDate, via: 'app' },
    moment,
  );
}

export function addSeconds(moment: Moment, secondCount: number): Moment {
  return createMoment(moment.now + secondCount * 1000, moment.timeZone);
}
