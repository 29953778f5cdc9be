import type { AppData } from '../app-data';
import { UNDO_TIMEOUT_MS, type Completion } from '../completion';
import { DAY_MS } from '../local-date';
import { createMoment, toTimestamp, type Moment } from '../moment';
import type { Task } from '../task';
import { getDayIndex, selectVariant } from '../variants';
import type { NotificationItem } from './notification';
import { PROMISE_LINES } from './notification-lines';
import { formatListedTitle } from './task-title';

/** The margin covers the trigger's rounding to whole seconds and the cancellation after an undo. */
const PROMISE_DELAY_MS = UNDO_TIMEOUT_MS + 2000;

function isCompletedEarly(completion: Completion, task: Task, timeZone: string): boolean {
  if (task.status === 'deleted' || !task.dueTime || !completion.occurrenceDate) return false;
  return completion.completedAt < toTimestamp(completion.occurrenceDate, task.dueTime, timeZone);
}

function buildKeptPromise(task: Task, delivery: Moment, petName: string): NotificationItem {
  return {
    id: `promise:${delivery.today}`,
    kind: 'promise',
    date: delivery.today,
    time: delivery.time,
    exactAt: delivery.now,
    title: `${petName} · A promise kept`,
    body: `${selectVariant(PROMISE_LINES, getDayIndex(delivery.today))}\n✓ ${formatListedTitle(task)}`,
  };
}

/** The first early completion of each day, dated by its delivery, which can be after midnight. */
export function buildKeptPromises(data: AppData, { now, timeZone }: Moment): NotificationItem[] {
  if (!data.settings.notifyPromises) return [];
  const recentCompletions = data.completions.filter(
    ({ completedAt }) => completedAt > now - DAY_MS && completedAt <= now,
  );
  if (!recentCompletions.some(({ completedAt }) => completedAt + PROMISE_DELAY_MS > now)) return [];

  const taskIds = new Set(recentCompletions.map(({ taskId }) => taskId));
  const tasks = data.tasks.filter(({ id }) => taskIds.has(id));
  const itemsByDate = new Map<string, NotificationItem>();
  for (const completion of recentCompletions) {
    const task = tasks.find(({ id }) => id === completion.taskId);
    if (!task?.dueTime) continue;
    const delivery = createMoment(completion.completedAt + PROMISE_DELAY_MS, timeZone);
    if (itemsByDate.has(delivery.today) || !isCompletedEarly(completion, task, timeZone)) continue;
    itemsByDate.set(delivery.today, buildKeptPromise(task, delivery, data.pet.name));
  }
  return [...itemsByDate.values()];
}
