import * as z from 'zod/mini';
import { localDateSchema, localTimeSchema, type LocalDate } from './local-date';
import { timestampSchema } from './moment';
import { getCurrentOccurrence, repeatRuleSchema } from './recurrence';
import { createTextSchema } from './text';

export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2000;
export const titleInputSchema = createTextSchema(MAX_TITLE_LENGTH, 'Give the task a title.');
export const notesInputSchema = createTextSchema(MAX_NOTES_LENGTH);

/** Ordered from lowest to highest. */
export const PRIORITIES = ['none', 'low', 'medium', 'high'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const EFFORTS = ['tiny', 'small', 'medium', 'large'] as const;
export type Effort = (typeof EFFORTS)[number];
export const EFFORT_POINTS: Record<Effort, number> = { tiny: 1, small: 2, medium: 3, large: 5 };

export const taskSchema = z.object({
  id: z.string(),
  listId: z.string(),
  /** The list that the task belonged to when that list could not be loaded. */
  missingListId: z.optional(z.string()),
  title: z.string(),
  notes: z.optional(z.string()),
  dueDate: z.optional(localDateSchema),
  dueTime: z.optional(localTimeSchema),
  repeatRule: z.optional(repeatRuleSchema),
  priority: z.enum(PRIORITIES),
  effort: z.enum(EFFORTS),
  reminderOn: z.boolean(),
  status: z.enum(['open', 'completed', 'deleted']),
  completedAt: z.optional(timestampSchema),
  source: z.enum(['manual', 'reminders']),
  externalId: z.optional(z.string()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Task = z.infer<typeof taskSchema>;

/** The due date that the user sees on `today`: for a repeating task, its current occurrence. */
export function getOccurrenceDate(task: Task, today: LocalDate): LocalDate | undefined {
  if (!task.dueDate || !task.repeatRule) return task.dueDate;
  return getCurrentOccurrence(task.repeatRule, task.dueDate, today);
}

/** Whether `task` is open and has an occurrence on `date`. */
export function isDueOn(task: Task, date: LocalDate): boolean {
  return task.status === 'open' && getOccurrenceDate(task, date) === date;
}

/** Sort comparator that puts higher priority first. */
export function comparePriority(first: Task, second: Task): number {
  return PRIORITIES.indexOf(second.priority) - PRIORITIES.indexOf(first.priority);
}
