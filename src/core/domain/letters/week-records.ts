import type { AppData } from '../app-data';
import type { Completion } from '../completion';
import type { JournalEntry } from '../journal-entry';
import type { Timestamp } from '../moment';
import type { LetterPeriod } from './letter-weeks';

/** What the user did during one letter's period. */
export interface WeekRecords extends LetterPeriod {
  completions: Completion[];
  journalEntries: JournalEntry[];
  isPetted: boolean;
}

/** Reads each collection once, however many `periods` there are. */
export function collectWeekRecords(data: AppData, periods: LetterPeriod[]): WeekRecords[] {
  const weeks = periods.map((period): WeekRecords => {
    return { ...period, completions: [], journalEntries: [], isPetted: false };
  });
  function findWeek(timestamp: Timestamp): WeekRecords | undefined {
    return weeks.find(({ start, end }) => timestamp >= start && timestamp < end);
  }

  for (const completion of data.completions) {
    findWeek(completion.completedAt)?.completions.push(completion);
  }
  // An entry's `date` can be in a week whose letter is already written; `createdAt` cannot.
  for (const entry of data.journalEntries) findWeek(entry.createdAt)?.journalEntries.push(entry);
  for (const { at } of data.petInteractions) {
    const week = findWeek(at);
    if (week) week.isPetted = true;
  }
  return weeks;
}

export function hasActivity({ completions, journalEntries, isPetted }: WeekRecords): boolean {
  return completions.length > 0 || journalEntries.length > 0 || isPetted;
}
