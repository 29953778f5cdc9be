import * as z from 'zod/mini';
import { localDateSchema } from './local-date';
import { timestampSchema } from './moment';

export const UNDO_TIMEOUT_MS = 5000;

export const viaSchema = z.enum(['app', 'widget']);
export type Via = z.infer<typeof viaSchema>;

export const completionSchema = z.object({
  id: z.string(),
  taskId: z.string(),
  completedAt: timestampSchema,
  localDate: localDateSchema,
  hourOfDay: z.int().check(z.gte(0), z.lte(23)),
  effortPoints: z.number(),
  via: viaSchema,
  /** The due date that the user saw. Absent for a task with no due date. */
  occurrenceDate: z.optional(localDateSchema),
  /** The stored `dueDate` of a repeating task before this completion advanced it. */
  previousDueDate: z.optional(localDateSchema),
  scoreBefore: z.number(),
  /** The amount added to `moodScore` after the cap was applied. */
  scoreDelta: z.number(),
});
export type Completion = z.infer<typeof completionSchema>;
