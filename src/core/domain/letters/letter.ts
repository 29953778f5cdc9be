import * as z from 'zod/mini';
import { localDateSchema } from '../local-date';
import { timestampSchema } from '../moment';

export const weeklyLetterSchema = z.object({
  id: z.string(),
  /** The Monday of the week. */
  weekStart: localDateSchema,
  body: z.string(),
  stats: z.object({
    completed: z.int(),
    effortPoints: z.int(),
    /** A weekday name. Absent for a week with no completions. */
    bestDay: z.optional(z.string()),
    journalCount: z.int(),
  }),
  read: z.boolean(),
  createdAt: timestampSchema,
});
export type WeeklyLetter = z.infer<typeof weeklyLetterSchema>;
