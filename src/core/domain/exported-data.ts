import * as z from 'zod/mini';
import { appDataSchema, type AppData } from './app-data';
import type { JournalEntry } from './journal-entry';
import { repairLists } from './list-repair';
import type { Timestamp } from './moment';
import type { Settings } from './settings';

/** The collections in exports and backups. `selectDeviceData` lists every other one. */
export const exportedDataSchema = z.pick(appDataSchema, {
  lists: true,
  tasks: true,
  completions: true,
  pet: true,
  petInteractions: true,
  journalEntries: true,
  letters: true,
  vacation: true,
  settings: true,
});
export type ExportedData = z.infer<typeof exportedDataSchema>;
export type ExportedName = keyof ExportedData;
export const EXPORTED_NAMES = z.keyof(exportedDataSchema).options;

/** What a restore never takes from a file. A new collection must be added here or to the export. */
function selectDeviceData(data: AppData): Omit<AppData, ExportedName> {
  return {
    membership: data.membership,
    feedbackDraft: data.feedbackDraft,
    notificationState: data.notificationState,
    widgetState: data.widgetState,
    analyticsCounts: data.analyticsCounts,
    // A restore deletes every photo that it leaves unused.
    unusedPhotos: [],
    storageProblems: [],
  };
}

/** Takes `restored`, but never turns analytics back on or restarts the introductory access period. */
export function mergeSettings(current: Settings, restored: Settings, now: Timestamp): Settings {
  return {
    ...restored,
    analyticsOn: current.analyticsOn && restored.analyticsOn,
    lastSeenVersion: current.lastSeenVersion ?? restored.lastSeenVersion,
    welcomeDoneAt: Math.min(current.welcomeDoneAt ?? now, restored.welcomeDoneAt ?? now),
  };
}

/** Replaces every exported collection. Applying the same export again gives the same result. */
export function applyExport(current: AppData, exported: ExportedData, now: Timestamp): AppData {
  const settings = mergeSettings(current.settings, exported.settings, now);
  return repairLists({ ...exported, ...selectDeviceData(current), settings }, now);
}

export function selectPhotoNames(entries: JournalEntry[]): string[] {
  return [...new Set(entries.flatMap((entry) => entry.photoFileName ?? []))];
}

/** Whether a backup of `previous` is out of date. The pet's decay over time does not count. */
export function hasExportedChanges(previous: ExportedData, current: ExportedData): boolean {
  return EXPORTED_NAMES.some((name) =>
    name === 'pet' ? previous.pet.name !== current.pet.name : previous[name] !== current[name],
  );
}

export interface DataCounts {
  openTasks: number;
  completions: number;
  lists: number;
  journalEntries: number;
  photos: number;
  letters: number;
}

export function countData(data: ExportedData): DataCounts {
  return {
    openTasks: data.tasks.filter((task) => task.status === 'open').length,
    completions: data.completions.length,
    lists: data.lists.length,
    journalEntries: data.journalEntries.length,
    photos: selectPhotoNames(data.journalEntries).length,
    letters: data.letters.length,
  };
}
