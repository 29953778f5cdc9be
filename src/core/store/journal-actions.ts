import { reinsertEntry, removeEntry, writeEntry } from '@/core/domain/journal-edits';
import type { JournalEntry } from '@/core/domain/journal-entry';
import type { EntryFields } from '@/core/domain/journal-form';
import type { AppStore } from './app-store';
import { editData, updateData } from './update-data';

export function addEntry(store: AppStore, fields: EntryFields): boolean {
  return updateEntry(store, store.services.createId(), fields);
}

export function updateEntry(store: AppStore, entryId: string, fields: EntryFields): boolean {
  return editData(store, (data, moment) => writeEntry(data, entryId, fields, moment));
}

export function deleteEntry(store: AppStore, entryId: string): boolean {
  return editData(store, (data, moment) => removeEntry(data, entryId, moment));
}

/** Undoes `deleteEntry`. It needs no access, so a lapse during the toast cannot cost the entry. */
export function restoreEntry(store: AppStore, entry: JournalEntry): void {
  updateData(store, (data, moment) => reinsertEntry(data, entry, moment));
}
