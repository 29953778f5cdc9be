import type { AppData } from '../app-data';
import type { Timestamp } from '../moment';
import { ANALYTICS_EVENTS, type AnalyticsEvent } from './event-counts';

type EventDetector = (previous: AppData, current: AppData) => boolean;

/** The last record, if it is the only one that was added. */
function getAddedRecord<T>(previous: T[], current: T[]): T | undefined {
  return current.length === previous.length + 1 ? current.at(-1) : undefined;
}

/** False for a record that an undo has put back, since it was created before this update. */
function isCreatedNow(record: { createdAt: Timestamp } | undefined, current: AppData): boolean {
  return record?.createdAt === current.pet.lastUpdated;
}

/** Whether `predicate` became true of a record that kept its index. */
function hasNewMatch<T>(previous: T[], current: T[], predicate: (record: T) => boolean): boolean {
  if (current === previous || current.length !== previous.length) return false;
  return current.some((record, index) => {
    const previousRecord = previous[index];
    return previousRecord !== undefined && predicate(record) && !predicate(previousRecord);
  });
}

const EVENT_DETECTORS: Record<AnalyticsEvent, EventDetector> = {
  task_added: (previous, current) =>
    getAddedRecord(previous.tasks, current.tasks)?.source === 'manual',
  task_completed: (previous, current) =>
    getAddedRecord(previous.completions, current.completions) !== undefined,
  task_deleted: (previous, current) =>
    hasNewMatch(previous.tasks, current.tasks, (task) => task.status === 'deleted'),
  // An import creates its lists and their tasks in the same update.
  list_created: (previous, current) =>
    isCreatedNow(getAddedRecord(previous.lists, current.lists), current) &&
    current.tasks === previous.tasks,
  pet_petted: (previous, current) =>
    getAddedRecord(previous.petInteractions, current.petInteractions) !== undefined,
  widget_used: (previous, current) =>
    getAddedRecord(previous.completions, current.completions)?.via === 'widget' ||
    getAddedRecord(previous.petInteractions, current.petInteractions)?.via === 'widget',
  journal_entry_added: (previous, current) =>
    isCreatedNow(getAddedRecord(previous.journalEntries, current.journalEntries), current),
  letter_read: (previous, current) =>
    hasNewMatch(previous.letters, current.letters, (letter) => letter.read),
  vacation_started: (previous, current) => current.vacation.active && !previous.vacation.active,
  reminders_imported: (previous, current) =>
    current.tasks.length > previous.tasks.length && current.tasks.at(-1)?.source === 'reminders',
};

/** True for a restore or a deletion of all data. No other update replaces both collections. */
export function isDataReplaced(previous: AppData, current: AppData): boolean {
  return current.lists !== previous.lists && current.settings !== previous.settings;
}

/** The events of one store update. Each occurs at most once, however many records changed. */
export function detectEvents(previous: AppData, current: AppData): AnalyticsEvent[] {
  const isRecovery = current.storageProblems !== previous.storageProblems;
  if (isRecovery || isDataReplaced(previous, current)) return [];
  return ANALYTICS_EVENTS.filter((event) => EVENT_DETECTORS[event](previous, current));
}
