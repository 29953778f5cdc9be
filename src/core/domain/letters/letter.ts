import * as z from 'zod/mini';
import { localDateSchema } from '../local-date';
import { timestampSchema } from '../moment';

export const weeklyLetterSchema = z.object({
  /** Equal to `weekStart`, so a week cannot have two letters. */
  id: z.string(),
  /** The Monday of the week. */
  weekStart: localDateSchema,
  /** The greeting, the paragraphs and the sign-off, joined by `joinLetterBody`. */
  body: z.string(),
  /** The pet's name when the letter was written. */
  signature: z.optional(z.string()),
  stats: z.object({
    completed: z.int(),
    effortPoints: z.int(),
    /** A weekday name. Absent for a week with no completions. */
    bestDay: z.optional(z.string()),
    /** The weekday names, in order, when exactly two days tie for the most completions. */
    tiedDays: z.optional(z.array(z.string())),
    journalCount: z.int(),
  }),
  /** The end of the period that the stats cover, and the start of the next letter's period. */
  coveredUntil: z.optional(timestampSchema),
  read: z.boolean(),
  createdAt: timestampSchema,
});
export type WeeklyLetter = z.infer<typeof weeklyLetterSchema>;
export type LetterStats = WeeklyLetter['stats'];

export interface LetterText {
  greeting: string;
  paragraphs: string[];
  signOff: string;
}

const PARAGRAPH_SEPARATOR = '\n\n';

export function joinLetterBody({ greeting, paragraphs, signOff }: LetterText): string {
  return [greeting, ...paragraphs, signOff].join(PARAGRAPH_SEPARATOR);
}

export function splitLetterBody(body: string): LetterText {
  const [greeting = '', ...rest] = body.split(PARAGRAPH_SEPARATOR);
  return { greeting, paragraphs: rest.slice(0, -1), signOff: rest.at(-1) ?? '' };
}
