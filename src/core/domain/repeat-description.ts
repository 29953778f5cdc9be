import { formatDate, type Locale } from './format';
import { addDays, DAYS_PER_WEEK } from './local-date';
import type { RepeatRule } from './recurrence';

/** Weekday numbers in display order, Monday to Sunday. */
export const ORDERED_WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const REFERENCE_SUNDAY = '2023-01-01';
const MAX_LONG_WEEKDAY_COUNT = 3;
const ORDINAL_SUFFIXES: Record<number, string> = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
  31: 'st',
};

/** The name of `weekday`, from 0 (Sunday) to 6. */
export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'shortWeekday',
  locale: Locale,
): string {
  return formatDate(addDays(REFERENCE_SUNDAY, weekday), style, locale);
}

function describeWeekdays(weekdays: number[], locale: Locale): string {
  const orderedWeekdays = ORDERED_WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  if (orderedWeekdays.length === 0) return 'Every week';
  if (orderedWeekdays.length === DAYS_PER_WEEK) return 'Every day';
  const style = orderedWeekdays.length > MAX_LONG_WEEKDAY_COUNT ? 'shortWeekday' : 'weekday';
  const names = orderedWeekdays.map((weekday) => formatWeekday(weekday, style, locale));
  const lastName = names.pop();
  return names.length ? `Every ${names.join(', ')} and ${lastName}` : `Every ${lastName}`;
}

function describeDayOfMonth(dayOfMonth: number | undefined): string {
  if (dayOfMonth === undefined) return 'Every month';
  return `Every month on the ${dayOfMonth}${ORDINAL_SUFFIXES[dayOfMonth] ?? 'th'}`;
}

/** "Every day", "Every Monday and Thursday", "Every month on the 15th", "Every 3 days". */
export function describeRepeatRule(rule: RepeatRule, locale: Locale): string {
  switch (rule.kind) {
    case 'daily':
      return 'Every day';
    case 'weekdays':
      return 'Every weekday';
    case 'weekly':
      return describeWeekdays(rule.weekdays ?? [], locale);
    case 'monthly':
      return describeDayOfMonth(rule.dayOfMonth);
    case 'everyN':
      return (rule.interval ?? 1) === 1 ? 'Every day' : `Every ${rule.interval} days`;
  }
}
