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

/** A file in the photo directory that no entry refers to. Only files listed this way are deleted. */
export const unusedPhotoSchema = z.object({
  /** The file name. */
  id: photoFileNameSchema,
  /** Absent while an open editor holds the photo as a draft. */
  removableAt: z.optional(timestampSchema),
});
