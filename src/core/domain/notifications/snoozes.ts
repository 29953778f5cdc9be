import type { AppData } from '../app-data';
import { getHour, HOUR_MS } from '../local-date';
import { createMoment, type Moment } from '../moment';
import { findRecord } from '../records';
import { isDueOn, type Task } from '../task';
import { selectVariant } from '../variants';
import type { NotificationItem } from './notification';
import { SNOOZE_LINES } from './notification-lines';
import type { Snooze } from './notification-state';

const SNOOZE_DURATION_MS = HOUR_MS;

export type SnoozeRequest = Omit<Snooze, 'until'>;

/** Undefined once the occurrence is completed, skipped, moved or deleted, or its reminder is off. */
function findSnoozedTask(data: AppData, request: SnoozeRequest): Task | undefined {
  const task = findRecord(data.tasks, request.taskId);
  return task?.reminderOn && isDueOn(task, request.occurrenceDate) ? task : undefined;
}

/** Replaces the task's earlier snooze. Returns `data` itself if the reminder no longer applies. */
export function applySnooze(data: AppData, request: SnoozeRequest, { now }: Moment): AppData {
  if (data.vacation.active || !findSnoozedTask(data, request)) return data;
  const otherSnoozes = data.notificationState.snoozes.filter(
    ({ taskId, until }) => taskId !== request.taskId && until > now,
  );
  const snoozes = [...otherSnoozes, { ...request, until: now + SNOOZE_DURATION_MS }];
  return { ...data, notificationState: { ...data.notificationState, snoozes } };
}

export function buildSnoozes(data: AppData, { timeZone }: Moment): NotificationItem[] {
  return data.notificationState.snoozes.flatMap((snooze) => {
    const task = findSnoozedTask(data, snooze);
    if (!task) return [];
    const { today, time } = createMoment(snooze.until, timeZone);
    return {
      id: `snooze:${task.id}`,
      kind: 'reminder',
      date: today,
      time,
      exactAt: snooze.until,
      title: task.title,
      body: `${data.pet.name}: ${selectVariant(SNOOZE_LINES, getHour(time))}`,
      taskId: task.id,
      occurrenceDate: snooze.occurrenceDate,
    };
  });
}
