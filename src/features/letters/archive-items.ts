import type { WeeklyLetter } from '@/core/domain/letters/letter';
import { getWeekEnd } from '@/core/domain/letters/letter-weeks';
import type { LocalDate } from '@/core/domain/local-date';

export type ArchiveItem =
  | { type: 'month'; key: string; date: LocalDate }
  | { type: 'sealed' | 'opened'; key: string; letter: WeeklyLetter };

/** The letters, newest first, under the month of the Sunday on which each arrived. */
export function buildArchiveItems(letters: WeeklyLetter[]): ArchiveItem[] {
  const sortedLetters = [...letters].sort((first, second) =>
    first.weekStart < second.weekStart ? 1 : -1,
  );
  const items: ArchiveItem[] = [];
  let currentMonth: string | undefined;
  for (const letter of sortedLetters) {
    const date = getWeekEnd(letter.weekStart);
    const month = date.slice(0, 7);
    if (month !== currentMonth) items.push({ type: 'month', key: month, date });
    currentMonth = month;
    items.push({ type: letter.read ? 'opened' : 'sealed', key: letter.id, letter });
  }
  return items;
}
