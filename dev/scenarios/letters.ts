import type { AppData } from '@/core/domain/app-data';
import { applyDueLetters } from '@/core/domain/letters/due-letters';
import type { Moment } from '@/core/domain/moment';

/** Adds the letters that the app would have written for `data`. Only the latest is unread. */
export function addLetters(data: AppData, moment: Moment): AppData {
  const { letters } = applyDueLetters(data, moment);
  return {
    ...data,
    letters: letters.map((letter, index) => ({ ...letter, read: index < letters.length - 1 })),
  };
}
