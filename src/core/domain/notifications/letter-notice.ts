import type { AppData } from '../app-data';
import { selectWeekVariant } from '../letters/compose-letter';
import { findNextLetterWeek, getWeekEnd, LETTER_TIME } from '../letters/letter-weeks';
import type { Moment } from '../moment';
import type { NotificationItem } from './notification';
import { LETTER_LINES } from './notification-lines';

/** The notice of the next letter. It holds no stats, since the week is not over when it is built. */
export function buildLetterNotice(data: AppData, moment: Moment): NotificationItem[] {
  const weekStart = data.settings.notifyLetter ? findNextLetterWeek(data, moment) : undefined;
  if (!weekStart) return [];
  return [
    {
      id: `letter:${weekStart}`,
      kind: 'letter',
      date: getWeekEnd(weekStart),
      time: LETTER_TIME,
      title: `A letter from ${data.pet.name}`,
      body: selectWeekVariant(LETTER_LINES, weekStart),
      letterId: weekStart,
    },
  ];
}
