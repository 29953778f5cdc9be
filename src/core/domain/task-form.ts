import * as z from 'zod/mini';
import type { LocalDate } from './local-date';
import {
  EFFORTS,
  getOccurrenceDate,
  notesInputSchema,
  PRIORITIES,
  titleInputSchema,
  type Task,
} from './task';
import type { TaskFields } from './task-edits';
import { createSchedule, EMPTY_SCHEDULE, getRepeatRule, scheduleSchema } from './task-schedule';

export const taskFormSchema = z.object({
  title: titleInputSchema,
  notes: notesInputSchema,
  listId: z.string(),
  schedule: scheduleSchema,
  priority: z.enum(PRIORITIES),
  effort: z.enum(EFFORTS),
});
export type TaskFormValues = z.infer<typeof taskFormSchema>;

export function createEmptyTaskForm(listId: string): TaskFormValues {
  return {
    title: '',
    notes: '',
    listId,
    schedule: EMPTY_SCHEDULE,
    priority: 'none',
    effort: 'small',
  };
}

export function createTaskForm(task: Task, today: LocalDate): TaskFormValues {
  const { title, notes = '', listId, priority, effort } = task;
  return { title, notes, listId, schedule: createSchedule(task, today), priority, effort };
}

export function toTaskFields({ schedule, ...values }: TaskFormValues): TaskFields {
  return {
    ...values,
    title: values.title.trim(),
    notes: values.notes.trim() || undefined,
    dueDate: schedule.dueDate,
    dueTime: schedule.dueTime,
    repeatRule: getRepeatRule(schedule),
    reminderOn: schedule.reminderOn,
  };
}

/** The task fields that differ between the two forms. A cleared field is present as undefined. */
export function getChangedFields(
  initialValues: TaskFormValues,
  values: TaskFormValues,
): Partial<TaskFields> {
  const initialFields: Record<string, unknown> = toTaskFields(initialValues);
  return Object.fromEntries(
    Object.entries(toTaskFields(values)).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialFields[name]),
    ),
  );
}

/**
 * The stored due date of a repeating task can be earlier than the occurrence on screen. A change of
 * rule must count from that occurrence, so it is added to `changes` unless they set a date.
 */
export function addCurrentOccurrence(
  changes: Partial<TaskFields>,
  task: Task,
  today: LocalDate,
): Partial<TaskFields> {
  if (!('repeatRule' in changes)) return changes;
  return { dueDate: getOccurrenceDate(task, today), ...changes };
}
