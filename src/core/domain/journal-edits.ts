import type { AppData } from './app-data';
import type { JournalEntry } from './journal-entry';
import type { EntryFields } from './journal-form';
import type { Moment, Timestamp } from './moment';
import { findRecord, removeRecord } from './records';

/** How long the photo of a deleted or changed entry is kept: twice the duration of the undo toast. */
const PHOTO_RETENTION_MS = 10_000;

/** Replaces, adds or removes the entry with `entryId`, and keeps `unusedPhotos` in step with it. */
function replaceEntry(
  data: AppData,
  entryId: string,
  entry: JournalEntry | undefined,
  now: Timestamp,
): AppData {
  const previousFileName = findRecord(data.journalEntries, entryId)?.photoFileName;
  const otherEntries = removeRecord(data.journalEntries, entryId);
  const unusedPhotos = data.unusedPhotos.filter(
    ({ id }) => id !== previousFileName && id !== entry?.photoFileName,
  );
  if (previousFileName && previousFileName !== entry?.photoFileName)
    unusedPhotos.push({ id: previousFileName, removableAt: now + PHOTO_RETENTION_MS });
  return { ...data, journalEntries: entry ? [...otherEntries, entry] : otherEntries, unusedPhotos };
}

/** Creates the entry with `id`, or changes it if it exists. */
export function writeEntry(
  data: AppData,
  id: string,
  fields: EntryFields,
  { now }: Moment,
): AppData {
  const createdAt = findRecord(data.journalEntries, id)?.createdAt ?? now;
  return replaceEntry(data, id, { ...fields, id, createdAt, updatedAt: now }, now);
}

export function removeEntry(data: AppData, entryId: string, { now }: Moment): AppData {
  return replaceEntry(data, entryId, undefined, now);
}

export function reinsertEntry(data: AppData, entry: JournalEntry, { now }: Moment): AppData {
  return replaceEntry(data, entry.id, entry, now);
}

export function holdDraftPhoto(data: AppData, fileName: string): AppData {
  return { ...data, unusedPhotos: [...data.unusedPhotos, { id: fileName }] };
}

/** Makes the draft photos among `fileNames` removable. A photo that was saved is not affected. */
export function releaseDraftPhotos(data: AppData, fileNames: string[], now: Timestamp): AppData {
  const unusedPhotos = data.unusedPhotos.map((photo) =>
    fileNames.includes(photo.id) ? { ...photo, removableAt: photo.removableAt ?? now } : photo,
  );
  return { ...data, unusedPhotos };
}

/** Nothing is removable while a collection may be incomplete, or while an entry still uses it. */
export function selectRemovablePhotos(data: AppData, now: Timestamp): string[] {
  if (data.storageProblems.length > 0) return [];
  return data.unusedPhotos
    .filter(({ removableAt }) => removableAt !== undefined && removableAt <= now)
    .map(({ id }) => id)
    .filter((fileName) => !data.journalEntries.some((entry) => entry.photoFileName === fileName));
}
