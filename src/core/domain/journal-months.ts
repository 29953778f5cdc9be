import type { JournalEntry } from './journal-entry';
import type { LocalDate } from './local-date';

export interface JournalMonth {
  /** The first day of the month. */
  startDate: LocalDate;
  entries: JournalEntry[];
}

function compareNewestFirst(first: JournalEntry, second: JournalEntry): number {
  if (first.date !== second.date) return first.date > second.date ? -1 : 1;
  return second.createdAt - first.createdAt;
}

/** Months and their entries, newest first. Entries of one day are ordered by `createdAt`. */
export function groupEntriesByMonth(entries: JournalEntry[]): JournalMonth[] {
  const months: JournalMonth[] = [];
  for (const entry of [...entries].sort(compareNewestFirst)) {
    const month = months.at(-1);
    if (month && entry.date >= month.startDate) month.entries.push(entry);
    else months.push({ startDate: `${entry.date.slice(0, 7)}-01`, entries: [entry] });
  }
  return months;
}
