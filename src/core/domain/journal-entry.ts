import * as z from 'zod/mini';
import { localDateSchema } from './local-date';
import { timestampSchema } from './moment';

/** A bare file name with no separator or leading dot, so it cannot leave the photo directory. */
export const photoFileNameSchema = z
  .string()
  .check(z.regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,63}\.jpg$/));

export const journalEntrySchema = z.object({
  id: z.string(),
  date: localDateSchema,
  text: z.string(),
  /** A name in the photo directory. The directory's path can change between app updates. */
  photoFileName: z.optional(photoFileNameSchema),
  emoji: z.optional(z.string()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;
