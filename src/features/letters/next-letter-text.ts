import { hasAccess } from '@/core/domain/access';
import { formatDate, formatTime } from '@/core/domain/format';
import { findNextLetterWeek, getWeekEnd, LETTER_TIME } from '@/core/domain/letters/letter-weeks';
import type { AppState } from '@/core/store/app-store';

/** One sentence that says when the next letter comes. */
export function selectNextLetterText({ data, moment, locale }: AppState): string {
  const subject = `Your ${data.letters.length === 0 ? 'first' : 'next'} letter`;
  if (!hasAccess(data, moment.now)) return `${subject} comes after ${data.pet.name} wakes up.`;
  const weekStart = findNextLetterWeek(data, moment);
  if (!weekStart) return `${subject} comes after your time away.`;
  const date = getWeekEnd(weekStart);
  const day = date === moment.today ? 'today' : `on ${formatDate(date, 'full', locale)}`;
  return `${subject} comes ${day} at ${formatTime(LETTER_TIME, locale)}.`;
}
