import * as z from 'zod/mini';
import {
  addDays,
  getDayOfMonth,
  getWeekday,
  localDateSchema,
  localTimeSchema,
  type LocalDate,
  type LocalTime,
} from './local-date';
import type { Moment } from './moment';
import {
  getCurrentOccurrence,
  getFirstOccurrence,
  getNextOccurrence,
  MAX_REPEAT_INTERVAL_DAYS,
  repeatRuleSchema,
  resolveRuleDefaults,
  type RepeatRule,
} from './recurrence';
import { getOccurrenceDate, type Task } from './task';

export const MAX_DAY_OF_MONTH = 31;
export const REPEAT_KINDS = ['none', ...repeatRuleSchema.shape.kind.options] as const;
export type RepeatKind = (typeof REPEAT_KINDS)[number];

const DEFAULT_INTERVAL_DAYS = 2;

const scheduleFieldsSchema = z.object({
  dueDate: z.optional(localDateSchema),
  dueTime: z.optional(localTimeSchema),
  reminderOn: z.boolean(),
  repeatKind: z.enum(REPEAT_KINDS),
  weekdays: z.array(z.int()),
  dayOfMonthText: z.string(),
  intervalText: z.string(),
  /** The due date before any change of the repeat rule moved it. */
  baseDate: z.optional(localDateSchema),
  /** False when `baseDate` is an occurrence of the saved rule, so a new rule may start before it. */
  isBaseDatePicked: z.boolean(),
});

/** The date, time, repeat and reminder of a task while it is being edited. */
export type Schedule = z.infer<typeof scheduleFieldsSchema>;
type RepeatChanges = Partial<
  Pick<Schedule, 'repeatKind' | 'weekdays' | 'dayOfMonthText' | 'intervalText'>
>;

/** The whole number from 1 to `max` in `text`, or undefined for any other text. */
function parsePositiveInteger(text: string, max: number): number | undefined {
  const value = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return value >= 1 && value <= max ? value : undefined;
}

/** Undefined if the task does not repeat or the typed number is invalid. */
export function getRepeatRule(schedule: Schedule): RepeatRule | undefined {
  const kind = schedule.repeatKind;
  switch (kind) {
    case 'none':
      return undefined;
    case 'weekly': {
      const rule = { kind, weekdays: [...schedule.weekdays].sort() };
      return schedule.dueDate ? resolveRuleDefaults(rule, schedule.dueDate) : rule;
    }
    case 'monthly': {
      const dayOfMonth = parsePositiveInteger(schedule.dayOfMonthText, MAX_DAY_OF_MONTH);
      return dayOfMonth ? { kind, dayOfMonth } : undefined;
    }
    case 'everyN': {
      const interval = parsePositiveInteger(schedule.intervalText, MAX_REPEAT_INTERVAL_DAYS);
      return interval ? { kind, interval } : undefined;
    }
    default:
      return { kind };
  }
}

export const scheduleSchema = scheduleFieldsSchema.check(
  z.refine(
    (schedule) => schedule.repeatKind !== 'monthly' || getRepeatRule(schedule) !== undefined,
    `Enter a day from 1 to ${MAX_DAY_OF_MONTH}.`,
  ),
  z.refine(
    (schedule) => schedule.repeatKind !== 'everyN' || getRepeatRule(schedule) !== undefined,
    `Enter a number from 1 to ${MAX_REPEAT_INTERVAL_DAYS}.`,
  ),
);

export const EMPTY_SCHEDULE: Schedule = {
  reminderOn: false,
  repeatKind: 'none',
  weekdays: [],
  dayOfMonthText: '',
  intervalText: String(DEFAULT_INTERVAL_DAYS),
  isBaseDatePicked: false,
};

/** A repeating task's due date is its current occurrence. */
export function createSchedule(task: Task, today: LocalDate): Schedule {
  const dueDate = getOccurrenceDate(task, today);
  const rule = task.repeatRule && resolveRuleDefaults(task.repeatRule, task.dueDate ?? today);
  return {
    dueDate,
    dueTime: task.dueTime,
    reminderOn: task.reminderOn,
    repeatKind: rule?.kind ?? 'none',
    weekdays: rule?.weekdays ?? [],
    dayOfMonthText: String(rule?.dayOfMonth ?? ''),
    intervalText: String(rule?.interval ?? DEFAULT_INTERVAL_DAYS),
    baseDate: dueDate,
    isBaseDatePicked: !rule,
  };
}

/** The repeat rule does not change, so a date outside the rule moves one occurrence only. */
export function setDueDate(schedule: Schedule, dueDate: LocalDate): Schedule {
  return { ...schedule, dueDate, baseDate: dueDate, isBaseDatePicked: true };
}

/** With no due date, the task becomes due at the next `dueTime`: today or tomorrow. */
export function setDueTime(
  schedule: Schedule,
  dueTime: LocalTime,
  { today, time }: Moment,
): Schedule {
  if (schedule.dueDate) return { ...schedule, dueTime };
  return setDueDate({ ...schedule, dueTime }, dueTime > time ? today : addDays(today, 1));
}

function alignDueDate(schedule: Schedule, rule: RepeatRule, today: LocalDate): LocalDate {
  const baseDate = schedule.baseDate ?? today;
  if (getFirstOccurrence(rule, baseDate) === baseDate) {
    return getCurrentOccurrence(rule, baseDate, today);
  }
  return getFirstOccurrence(rule, schedule.isBaseDatePicked && baseDate > today ? baseDate : today);
}

/** Changes the repeat rule, and moves a due date that is outside it to its first occurrence. */
export function setRepeat(schedule: Schedule, changes: RepeatChanges, today: LocalDate): Schedule {
  const changedSchedule = { ...schedule, ...changes };
  const rule = getRepeatRule({ ...changedSchedule, dueDate: schedule.baseDate ?? today });
  const dueDate = rule
    ? alignDueDate(schedule, rule, today)
    : (schedule.baseDate ?? schedule.dueDate);
  return { ...changedSchedule, dueDate };
}

/** A weekly or monthly rule starts out on the weekday or day of the due date. */
export function setRepeatKind(
  schedule: Schedule,
  repeatKind: RepeatKind,
  today: LocalDate,
): Schedule {
  if (repeatKind === schedule.repeatKind) return schedule;
  const date = schedule.baseDate ?? today;
  const defaults = { weekdays: [getWeekday(date)], dayOfMonthText: String(getDayOfMonth(date)) };
  return setRepeat(schedule, { ...defaults, repeatKind }, today);
}

/** The first `count` dates on which the task is due, starting with its current occurrence. */
export function listDueDates(schedule: Schedule, today: LocalDate, count: number): LocalDate[] {
  if (!schedule.dueDate) return [];
  const rule = getRepeatRule(schedule);
  if (!rule) return [schedule.dueDate];
  const dates: LocalDate[] = [];
  let date = getCurrentOccurrence(rule, schedule.dueDate, today);
  while (dates.length < count) {
    dates.push(date);
    date = getNextOccurrence(rule, date);
  }
  return dates;
}

/** A saved task can have its reminder on with no date to ring on. */
export function hasReminder(schedule: Schedule): boolean {
  return schedule.reminderOn && schedule.dueDate !== undefined;
}

/** The next date on which a reminder at `reminderTime` rings. Undefined if none is in the future. */
export function getNextReminderDate(
  schedule: Schedule,
  reminderTime: LocalTime,
  { today, time }: Moment,
): LocalDate | undefined {
  // The occurrence after the current one is always later than today.
  return listDueDates(schedule, today, 2).find(
    (date) => date > today || (date === today && reminderTime > time),
  );
}
