import type { AppData } from '../app-data';
import { addDays, DAYS_PER_WEEK, getWeekday, type LocalDate, type LocalTime } from '../local-date';
import type { Moment } from '../moment';
import { getDayIndex, selectVariant, type Variants } from '../variants';
import type { NotificationItem } from './notification';
import { GREETING_LINES } from './notification-lines';

/** Wednesday and Saturday. Fixed weekdays limit every span of seven days to two greetings. */
const GREETING_WEEKDAYS = [3, 6];
/** Each must be from 10:00 to 20:00. */
const GREETING_TIMES: Variants<LocalTime> = [
  '15:20',
  '11:10',
  '17:45',
  '13:35',
  '18:50',
  '10:40',
  '16:05',
];

function buildGreeting(date: LocalDate, petName: string): NotificationItem {
  // Increases by one from each greeting to the next.
  const index = Math.floor((getDayIndex(date) * GREETING_WEEKDAYS.length) / DAYS_PER_WEEK);
  return {
    id: `greeting:${date}`,
    kind: 'greeting',
    date,
    time: selectVariant(GREETING_TIMES, index),
    title: petName,
    body: selectVariant(GREETING_LINES, index),
  };
}

/** The greetings of the seven days from today. */
export function buildGreetings(data: AppData, { today }: Moment): NotificationItem[] {
  if (!data.settings.notifyGreetings) return [];
  return GREETING_WEEKDAYS.map((weekday) => {
    const dayOffset = (weekday - getWeekday(today) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    return buildGreeting(addDays(today, dayOffset), data.pet.name);
  });
}
