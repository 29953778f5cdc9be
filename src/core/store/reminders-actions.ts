import {
  applyImport,
  type ImportResult,
  type ImportSource,
} from '@/core/domain/reminders/import-reminders';
import type { ReminderList } from '@/core/domain/reminders/reminder';
import type { AppStore } from './app-store';
import { editData, requireAccess } from './update-data';

interface ImportOptions {
  signal?: AbortSignal;
  /** Called with the index in `lists` of the list that is about to be read. */
  onListStart?: (listIndex: number) => void;
}

/**
 * Reads every list, then adds the new reminders in one edit. It rejects if a read fails, and
 * resolves to undefined if it is aborted or refused. In each of those cases nothing is added.
 */
export async function importReminders(
  store: AppStore,
  lists: ReminderList[],
  { signal, onListStart }: ImportOptions = {},
): Promise<ImportResult | undefined> {
  if (!requireAccess(store)) return undefined;
  const sources: ImportSource[] = [];
  for (const [listIndex, list] of lists.entries()) {
    onListStart?.(listIndex);
    sources.push({ list, reminders: await store.services.reminders.getReminders(list.id) });
    if (signal?.aborted) return undefined;
  }
  let result: ImportResult | undefined;
  editData(store, (data, moment) => {
    const applied = applyImport(data, sources, () => store.services.createId(), moment);
    result = applied.result;
    return applied.data;
  });
  return result;
}
