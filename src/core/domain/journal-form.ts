import * as z from 'zod/mini';
import { photoFileNameSchema, type JournalEntry } from './journal-entry';
import { localDateSchema, type LocalDate } from './local-date';
import { createTextSchema } from './text';

export const MAX_ENTRY_LENGTH = 5000;

export const JOURNAL_MOODS = [
  { emoji: '😊', label: 'Happy' },
  { emoji: '🥰', label: 'Loved' },
  { emoji: '😌', label: 'Calm' },
  { emoji: '😎', label: 'Proud' },
  { emoji: '😴', label: 'Tired' },
  { emoji: '😔', label: 'Low' },
];

export type EntryFields = Pick<JournalEntry, 'text' | 'date' | 'emoji' | 'photoFileName'>;

/** An absent value is null, because react-hook-form reads undefined as "use the default value". */
export interface EntryFormValues {
  text: string;
  date: LocalDate;
  emoji: string | null;
  photoFileName: string | null;
}

/** Today, or `savedDate` if that is later, which it can be after a westward change of time zone. */
export function getLatestEntryDate(today: LocalDate, savedDate: LocalDate): LocalDate {
  return savedDate > today ? savedDate : today;
}

export function createEntryFormSchema(
  latestDate: LocalDate,
): z.ZodMiniType<EntryFormValues, EntryFormValues> {
  return z.object({
    text: createTextSchema(MAX_ENTRY_LENGTH, 'Write a few words first.'),
    date: localDateSchema.check(
      z.refine((date) => date <= latestDate, 'Pick today or an earlier day.'),
    ),
    emoji: z.nullable(z.string()),
    photoFileName: z.nullable(photoFileNameSchema),
  });
}

export function toEntryForm({ text, date, emoji, photoFileName }: EntryFields): EntryFormValues {
  return { text, date, emoji: emoji ?? null, photoFileName: photoFileName ?? null };
}

export function toEntryFields({ text, date, emoji, photoFileName }: EntryFormValues): EntryFields {
  return { text, date, emoji: emoji ?? undefined, photoFileName: photoFileName ?? undefined };
}

export function hasEntryChanges(initialValues: EntryFormValues, values: EntryFormValues): boolean {
  return (
    values.text.trim() !== initialValues.text.trim() ||
    values.date !== initialValues.date ||
    values.emoji !== initialValues.emoji ||
    values.photoFileName !== initialValues.photoFileName
  );
}
