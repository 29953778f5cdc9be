import type { AppData } from './app-data';
import type { Completion } from './completion';
import { getHour } from './local-date';
import { createMoment } from './moment';
import { NEUTRAL_SCORE } from './mood';
import { EFFORT_POINTS, type Task } from './task';

/** The score gain is unknown, so reopening the task leaves the score as it is. */
function recreateCompletion(task: Task, timeZone: string): Completion {
  const { now, today, time } = createMoment(task.completedAt ?? task.updatedAt, timeZone);
  return {
    id: `recreated-${task.id}`,
    taskId: task.id,
    completedAt: now,
    localDate: today,
    hourOfDay: getHour(time),
    effortPoints: EFFORT_POINTS[task.effort],
    via: 'app',
    occurrenceDate: task.dueDate,
    scoreBefore: NEUTRAL_SCORE,
    scoreDelta: 0,
  };
}

/** Recreates the Completion of each completed task that has none, since no screen could show it. */
export function repairCompletions(data: AppData, timeZone: string): AppData {
  const taskIds = new Set(data.completions.map(({ taskId }) => taskId));
  const recreated = data.tasks
    .filter(({ id, status }) => status === 'completed' && !taskIds.has(id))
    .map((task) => recreateCompletion(task, timeZone));
  if (recreated.length === 0) return data;
  return { ...data, completions: [...recreated, ...data.completions] };
}
