import * as z from 'zod/mini';
import {
  addDays,
  countDaysBetween,
  getDateInMonth,
  getDayOfMonth,
  getWeekday,
  type LocalDate,
} from './local-date';

export const MAX_REPEAT_INTERVAL_DAYS = 365;
const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

export const repeatRuleSchema = z.object({
  kind: z.enum(['daily', 'weekdays', 'weekly', 'monthly', 'everyN']),
  /** For `weekly`: 0 (Sunday) to 6. Defaults to the weekday of the due date. */
  weekdays: z.optional(z.array(z.int().check(z.gte(0), z.lte(6)))),
  /** For `monthly`. Defaults to the day of the due date. */
  dayOfMonth: z.optional(z.int().check(z.gte(1), z.lte(31))),
  /** For `everyN`, in days. */
  interval: z.optional(z.int().check(z.gte(1), z.lte(MAX_REPEAT_INTERVAL_DAYS))),
});
export type RepeatRule = z.infer<typeof repeatRuleSchema>;

function getIntervalDays(rule: RepeatRule): number {
  return rule.kind === 'everyN' ? (rule.interval ?? 1) : 1;
}

function getRuleWeekdays(rule: RepeatRule, dueDate: LocalDate): number[] {
  if (rule.kind === 'weekdays') return WORKING_WEEKDAYS;
  return rule.weekdays?.length ? rule.weekdays : [getWeekday(dueDate)];
}

function getRuleDayOfMonth(rule: RepeatRule, dueDate: LocalDate): number {
  return rule.dayOfMonth ?? getDayOfMonth(dueDate);
}

/** The nearest date that matches `rule`, starting at `date` inclusive and moving in `direction`. */
function findOccurrence(
  rule: RepeatRule,
  dueDate: LocalDate,
  date: LocalDate,
  direction: 1 | -1,
): LocalDate {
  switch (rule.kind) {
    case 'daily':
    case 'everyN': {
      const interval = getIntervalDays(rule);
      const round = direction === 1 ? Math.ceil : Math.floor;
      return addDays(dueDate, round(countDaysBetween(dueDate, date) / interval) * interval);
    }
    case 'weekdays':
    case 'weekly': {
      const startWeekday = getWeekday(date);
      const distances = getRuleWeekdays(rule, dueDate).map(
        (weekday) => ((weekday - startWeekday) * direction + 7) % 7,
      );
      return addDays(date, Math.min(...distances) * direction);
    }
    case 'monthly': {
      const dayOfMonth = getRuleDayOfMonth(rule, dueDate);
      const candidate = getDateInMonth(date, 0, dayOfMonth);
      const isInDirection = direction === 1 ? candidate >= date : candidate <= date;
      return isInDirection ? candidate : getDateInMonth(date, direction, dayOfMonth);
    }
  }
}

/** The first occurrence after `dueDate`. */
export function getNextOccurrence(rule: RepeatRule, dueDate: LocalDate): LocalDate {
  return findOccurrence(rule, dueDate, addDays(dueDate, 1), 1);
}

/** The latest occurrence on or before `today`, or `dueDate` if there is none after it. */
export function getCurrentOccurrence(
  rule: RepeatRule,
  dueDate: LocalDate,
  today: LocalDate,
): LocalDate {
  if (dueDate >= today) return dueDate;
  const occurrence = findOccurrence(rule, dueDate, today, -1);
  return occurrence > dueDate ? occurrence : dueDate;
}

/** The first occurrence on or after `startDate`, for a rule that has no due date yet. */
export function getFirstOccurrence(rule: RepeatRule, startDate: LocalDate): LocalDate {
  return findOccurrence(rule, startDate, startDate, 1);
}

/** Makes the defaults that depend on `dueDate` explicit, so a later due date cannot change them. */
export function resolveRuleDefaults(rule: RepeatRule, dueDate: LocalDate): RepeatRule {
  switch (rule.kind) {
    case 'weekly':
      return { kind: 'weekly', weekdays: getRuleWeekdays(rule, dueDate) };
    case 'monthly':
      return { kind: 'monthly', dayOfMonth: getRuleDayOfMonth(rule, dueDate) };
    case 'everyN':
      return { kind: 'everyN', interval: getIntervalDays(rule) };
    default:
      return { kind: rule.kind };
  }
}
