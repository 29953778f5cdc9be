import type { AppData } from './app-data';
import type { Completion, Via } from './completion';
import { getHour, type LocalDate } from './local-date';
import type { Moment } from './moment';
import { addEffortPoints, removeScoreGain } from './mood';
import { findRecord, removeRecord, updateRecord } from './records';
import { EFFORT_POINTS, getOccurrenceDate, type Task } from './task';
import { getFollowingOccurrence } from './task-edits';

export interface CompletionRequest {
  completionId: string;
  taskId: string;
  /** The due date that the user saw when tapping. */
  occurrenceDate: LocalDate | undefined;
  via: Via;
}

/** Returns `data` itself unless the task is open and `occurrenceDate` is its current occurrence. */
export function applyCompletion(
  data: AppData,
  request: CompletionRequest,
  moment: Moment,
): AppData {
  const task = findRecord(data.tasks, request.taskId);
  if (task?.status !== 'open') return data;
  if (getOccurrenceDate(task, moment.today) !== request.occurrenceDate) return data;

  const nextDueDate = getFollowingOccurrence(task, moment.today);
  const moodScore = addEffortPoints(data.pet.moodScore, task.effort);
  const completion: Completion = {
    id: request.completionId,
    taskId: task.id,
    completedAt: moment.now,
    localDate: moment.today,
    hourOfDay: getHour(moment.time),
    effortPoints: EFFORT_POINTS[task.effort],
    via: request.via,
    occurrenceDate: request.occurrenceDate,
    previousDueDate: nextDueDate && task.dueDate,
    scoreBefore: data.pet.moodScore,
    scoreDelta: moodScore - data.pet.moodScore,
  };
  const changes: Partial<Task> = nextDueDate
    ? { dueDate: nextDueDate }
    : { status: 'completed', completedAt: moment.now };
  return {
    ...data,
    tasks: updateRecord(data.tasks, task.id, { ...changes, updatedAt: moment.now }),
    completions: [...data.completions, completion],
    pet: { ...data.pet, moodScore },
  };
}

/** Only the latest Completion of a task that has not been deleted can be reverted. */
function canRevertCompletion(data: AppData, completion: Completion): boolean {
  const task = findRecord(data.tasks, completion.taskId);
  if (!task || task.status === 'deleted') return false;
  return data.completions.findLast(({ taskId }) => taskId === task.id)?.id === completion.id;
}

/** Undo and reopening. Returns `data` itself if the Completion cannot be reverted. */
export function revertCompletion(data: AppData, completionId: string, moment: Moment): AppData {
  const completion = findRecord(data.completions, completionId);
  if (!completion || !canRevertCompletion(data, completion)) return data;

  const changes: Partial<Task> = completion.previousDueDate
    ? { dueDate: completion.previousDueDate }
    : { status: 'open', completedAt: undefined };
  const moodScore =
    completion.localDate === moment.today
      ? removeScoreGain(data.pet.moodScore, completion)
      : data.pet.moodScore;
  return {
    ...data,
    tasks: updateRecord(data.tasks, completion.taskId, { ...changes, updatedAt: moment.now }),
    completions: removeRecord(data.completions, completionId),
    pet: { ...data.pet, moodScore },
  };
}
