import type { Via } from '@/core/domain/completion';
import type { LocalDate } from '@/core/domain/local-date';
import type { Moment } from '@/core/domain/moment';
import { findRecord } from '@/core/domain/records';
import { applyCompletion, revertCompletion } from '@/core/domain/task-completion';
import {
  applyDueDates,
  createTask,
  editTask,
  markTaskDeleted,
  unmarkTaskDeleted,
  type DueDates,
  type NewTaskInput,
  type TaskFields,
} from '@/core/domain/task-edits';
import type { AppStore } from './app-store';
import { editData } from './update-data';

/** Returns the new task's ID, or undefined if the edit was refused. */
export function addTask(store: AppStore, input: NewTaskInput): string | undefined {
  const id = store.services.createId();
  const isAdded = editData(store, (data, moment) => ({
    ...data,
    tasks: [...data.tasks, createTask(id, input, moment)],
  }));
  return isAdded ? id : undefined;
}

export function updateTask(store: AppStore, taskId: string, changes: Partial<TaskFields>): boolean {
  return editData(store, (data, moment) => editTask(data, taskId, changes, moment));
}

export function deleteTask(store: AppStore, taskId: string): boolean {
  return editData(store, (data, moment) => markTaskDeleted(data, taskId, moment));
}

export function restoreTask(store: AppStore, taskId: string): boolean {
  return editData(store, (data, moment) => unmarkTaskDeleted(data, taskId, moment));
}

/** Returns the previous due dates, which undo the change, or undefined if it was refused. */
export function rescheduleTasks(store: AppStore, dueDates: DueDates): DueDates | undefined {
  const tasks = store.getState().data.tasks.filter((task) => dueDates.has(task.id));
  const isApplied = editData(store, (data, moment) => applyDueDates(data, dueDates, moment));
  return isApplied ? new Map(tasks.map((task) => [task.id, task.dueDate])) : undefined;
}

export interface CompleteTaskInput {
  taskId: string;
  /** The due date that the user saw when tapping. */
  occurrenceDate: LocalDate | undefined;
  via?: Via;
  /** The time of the tap. Defaults to the current time. */
  moment?: Moment;
}

/** Returns the new Completion's ID, or undefined if the request was refused or ignored. */
export function completeTask(store: AppStore, input: CompleteTaskInput): string | undefined {
  const { taskId, occurrenceDate, via = 'app' } = input;
  const task = findRecord(store.getState().data.tasks, taskId);
  const request = { completionId: store.services.createId(), taskId, occurrenceDate, via };
  if (
    !task ||
    !editData(store, (data, moment) => applyCompletion(data, request, moment), input.moment)
  ) {
    return undefined;
  }
  store.setState({
    petEvent: { id: request.completionId, kind: 'completion', effort: task.effort },
  });
  return request.completionId;
}

/** Undoes a Completion or reopens its task. */
export function reopenTask(store: AppStore, completionId: string): boolean {
  const isReopened = editData(store, (data, moment) =>
    revertCompletion(data, completionId, moment),
  );
  if (isReopened) store.setState({ petEvent: { id: store.services.createId(), kind: 'undo' } });
  return isReopened;
}
