import { DAYS_PER_WEEK, getDayOfMonth, getWeekday, type LocalDate } from '../local-date';
import { MAX_REPEAT_INTERVAL_DAYS, type RepeatRule } from '../recurrence';
import type { ReminderRecurrence } from './reminder';

/** `RepeatRule` clamps this day to the end of every month. */
const LAST_DAY_OF_MONTH = 31;
const SHORTEST_MONTH_DAY_COUNT = 28;

function createIntervalRule(dayCount: number): RepeatRule | undefined {
  if (dayCount === 1) return { kind: 'daily' };
  return dayCount <= MAX_REPEAT_INTERVAL_DAYS ? { kind: 'everyN', interval: dayCount } : undefined;
}

function createWeeklyRule(sourceWeekdays: number[], dayOffset: number): RepeatRule {
  const weekdays = sourceWeekdays
    .map((weekday) => (weekday + dayOffset + DAYS_PER_WEEK) % DAYS_PER_WEEK)
    .sort();
  return weekdays.join() === '1,2,3,4,5' ? { kind: 'weekdays' } : { kind: 'weekly', weekdays };
}

function createMonthlyRule(sourceDay: number, dayOffset: number): RepeatRule | undefined {
  // Day 0 is the day before the 1st, so an offset can cross the month boundary in both directions.
  const day = (sourceDay < 0 ? sourceDay + 1 : sourceDay) + dayOffset;
  const dependsOnMonthLength =
    dayOffset !== 0 && Math.max(sourceDay, day) > SHORTEST_MONTH_DAY_COUNT;
  if (day < 0 || dependsOnMonthLength) return undefined;
  return { kind: 'monthly', dayOfMonth: day === 0 ? LAST_DAY_OF_MONTH : day };
}

/**
 * The equivalent `RepeatRule`, or undefined if there is none. `sourceDate` is the due date in the
 * reminder's time zone, and the local due date is `dayOffset` days after it.
 */
export function convertRecurrence(
  recurrence: ReminderRecurrence,
  sourceDate: LocalDate | undefined,
  dayOffset: number,
): RepeatRule | undefined {
  const { frequency, interval, weekdays = [], daysOfMonth = [] } = recurrence;
  if (recurrence.hasOtherConstraints || frequency === 'yearly') return undefined;

  if (frequency === 'monthly') {
    if (interval > 1 || weekdays.length > 0 || daysOfMonth.length > 1) return undefined;
    const sourceDay = daysOfMonth[0] ?? (sourceDate ? getDayOfMonth(sourceDate) : undefined);
    return sourceDay === undefined ? { kind: 'monthly' } : createMonthlyRule(sourceDay, dayOffset);
  }
  if (daysOfMonth.length > 0) return undefined;
  if (frequency === 'daily' && weekdays.length === 0) return createIntervalRule(interval);
  if (interval === 1) return createWeeklyRule(weekdays, dayOffset);

  const isOnDueWeekday = weekdays.every((day) => sourceDate && day === getWeekday(sourceDate));
  if (frequency !== 'weekly' || !isOnDueWeekday) return undefined;
  return createIntervalRule(interval * DAYS_PER_WEEK);
}
