import type { AppData } from './app-data';
import { repairCompletions } from './completion-repair';
import { mergeSettings, type ExportedData } from './exported-data';
import { repairLists } from './list-repair';
import type { Moment, Timestamp } from './moment';
import { hasProblem } from './storage-problem';
import type { Vacation } from './vacation';

interface RecoverableRecord {
  id: string;
  createdAt?: Timestamp;
}

/**
 * The current record wins, unless it was created later than the recovered one with its ID. The app
 * then recreated it after the loss, as it does with Inbox and with letters.
 */
function mergeRecords<T extends RecoverableRecord>(current: T[], recovered: T[] | undefined): T[] {
  if (!recovered) return current;
  const recordsById = new Map(recovered.map((record) => [record.id, record]));
  for (const record of current) {
    const originalCreatedAt = recordsById.get(record.id)?.createdAt ?? Infinity;
    if ((record.createdAt ?? 0) <= originalCreatedAt) recordsById.set(record.id, record);
  }
  return [...recordsById.values()];
}

/** A vacation that was started or ended after the loss takes precedence. */
function mergeVacation(current: Vacation, recovered: Vacation): Vacation {
  if (!current.active && current.pastPeriods.length === 0) return recovered;
  return { ...current, pastPeriods: [...recovered.pastPeriods, ...current.pastPeriods] };
}

/** Gives up the collections that did not load. Lost settings can have held an analytics opt-out. */
export function acceptLosses(data: AppData, { timeZone }: Moment): AppData {
  const settings = hasProblem(data.storageProblems, 'settings')
    ? { ...data.settings, analyticsOn: false }
    : data.settings;
  return repairCompletions({ ...data, settings, storageProblems: [] }, timeZone);
}

/** Merges the collections in `recovered` into `data`, and leaves the others as they are. */
export function applyRecovery(
  data: AppData,
  recovered: Partial<ExportedData>,
  now: Timestamp,
): AppData {
  const completions = mergeRecords(data.completions, recovered.completions);
  const merged: ExportedData = {
    lists: mergeRecords(data.lists, recovered.lists),
    tasks: mergeRecords(data.tasks, recovered.tasks),
    completions: recovered.completions
      ? completions.sort((first, second) => first.completedAt - second.completedAt)
      : completions,
    pet: recovered.pet ?? data.pet,
    petInteractions: mergeRecords(data.petInteractions, recovered.petInteractions),
    journalEntries: mergeRecords(data.journalEntries, recovered.journalEntries),
    letters: mergeRecords(data.letters, recovered.letters),
    vacation: recovered.vacation ? mergeVacation(data.vacation, recovered.vacation) : data.vacation,
    settings: recovered.settings
      ? mergeSettings(data.settings, recovered.settings, now)
      : data.settings,
  };
  return repairLists({ ...data, ...merged }, now);
}
