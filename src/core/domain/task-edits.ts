import type { AppData } from './app-data';
import type { LocalDate } from './local-date';
import type { Moment } from './moment';
import { findRecord, updateRecord } from './records';
import { getFirstOccurrence, getNextOccurrence, resolveRuleDefaults } from './recurrence';
import { getOccurrenceDate, type Task } from './task';
import { INBOX_ID } from './task-list';

/** The fields that the user can edit. */
export type TaskFields = Pick<
  Task,
  | 'title'
  | 'notes'
  | 'listId'
  | 'dueDate'
  | 'dueTime'
  | 'repeatRule'
  | 'priority'
  | 'effort'
  | 'reminderOn'
>;
export type NewTaskInput = Pick<TaskFields, 'title'> & Partial<TaskFields>;

/** Due dates by task ID. */
export type DueDates = Map<string, LocalDate | undefined>;

/** Gives a repeating task a due date and explicit rule values, and drops a time with no date. */
function normalizeSchedule(task: Task, today: LocalDate): Task {
  if (!task.repeatRule) return task.dueDate ? task : { ...task, dueTime: undefined };
  const dueDate = task.dueDate ?? getFirstOccurrence(task.repeatRule, today);
  return { ...task, dueDate, repeatRule: resolveRuleDefaults(task.repeatRule, dueDate) };
}

export function createTask(id: string, input: NewTaskInput, { now, today }: Moment): Task {
  const task: Task = {
    ...input,
    id,
    listId: input.listId ?? INBOX_ID,
    priority: input.priority ?? 'none',
    effort: input.effort ?? 'small',
    reminderOn: input.reminderOn ?? false,
    status: 'open',
    source: 'manual',
    createdAt: now,
    updatedAt: now,
  };
  return normalizeSchedule(task, today);
}

export function editTask(
  data: AppData,
  taskId: string,
  changes: Partial<TaskFields>,
  { now, today }: Moment,
): AppData {
  const task = findRecord(data.tasks, taskId);
  if (!task) return data;
  const editedTask = normalizeSchedule({ ...task, ...changes, updatedAt: now }, today);
  const missingListId = editedTask.listId === task.listId ? task.missingListId : undefined;
  return { ...data, tasks: updateRecord(data.tasks, taskId, { ...editedTask, missingListId }) };
}

/** Deleted tasks are kept, for undo and for duplicate detection in the Reminders import. */
export function markTaskDeleted(data: AppData, taskId: string, { now }: Moment): AppData {
  return {
    ...data,
    tasks: updateRecord(data.tasks, taskId, { status: 'deleted', updatedAt: now }),
  };
}

export function unmarkTaskDeleted(data: AppData, taskId: string, { now }: Moment): AppData {
  const task = findRecord(data.tasks, taskId);
  if (task?.status !== 'deleted') return data;
  const status = task.completedAt === undefined ? 'open' : 'completed';
  return { ...data, tasks: updateRecord(data.tasks, taskId, { status, updatedAt: now }) };
}

/** Sets the due date of each open task in `dueDates`, in one pass. Repeat rules do not change. */
export function applyDueDates(data: AppData, dueDates: DueDates, { now, today }: Moment): AppData {
  const tasks = data.tasks.map((task) =>
    task.status === 'open' && dueDates.has(task.id)
      ? normalizeSchedule({ ...task, dueDate: dueDates.get(task.id), updatedAt: now }, today)
      : task,
  );
  return { ...data, tasks };
}

/** The occurrence after the current one. Undefined for a task that does not repeat. */
export function getFollowingOccurrence(task: Task, today: LocalDate): LocalDate | undefined {
  const occurrenceDate = getOccurrenceDate(task, today);
  if (!task.repeatRule || !occurrenceDate) return undefined;
  return getNextOccurrence(task.repeatRule, occurrenceDate);
}
