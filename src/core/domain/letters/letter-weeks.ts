import { getAccessEnd } from '../access';
import type { AppData } from '../app-data';
import { addDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '../local-date';
import { createMoment, toTimestamp, type Moment, type Timestamp } from '../moment';
import { findRecord } from '../records';
import { isOnVacation } from './vacation-days';

/** A letter's week ends, and the letter is due, at this local time on Sunday. */
export const LETTER_TIME = '18:00';

/** The instants that a letter covers, from `start` up to but not including `end`. */
export interface LetterPeriod {
  weekStart: LocalDate;
  start: Timestamp;
  end: Timestamp;
}

/** The Sunday of the week. */
export function getWeekEnd(weekStart: LocalDate): LocalDate {
  return addDays(weekStart, DAYS_PER_WEEK - 1);
}

function addWeeks(weekStart: LocalDate, weekCount: number): LocalDate {
  return addDays(weekStart, weekCount * DAYS_PER_WEEK);
}

/** The week whose letter covers `moment`. On Sunday evening, this is the following week. */
function getLetterWeek({ today, time }: Moment): LocalDate {
  const weekStart = getWeekStart(today);
  const isFinished = today === getWeekEnd(weekStart) && time >= LETTER_TIME;
  return isFinished ? addWeeks(weekStart, 1) : weekStart;
}

function canHaveNewLetter(data: AppData, weekStart: LocalDate): boolean {
  if (findRecord(data.letters, weekStart)) return false;
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index));
  return !dates.every((date) => isOnVacation(data.vacation, date));
}

/** The latest week that has finished by `moment` and finished while the user had access. */
export function getLatestFinishedWeek(data: AppData, moment: Moment): LocalDate {
  const accessEnd = getAccessEnd(data);
  const lastMoment = moment.now < accessEnd ? moment : createMoment(accessEnd - 1, moment.timeZone);
  return addWeeks(getLetterWeek(lastMoment), -1);
}

/** The weeks up to `lastWeek` that follow both the welcome flow and the latest letter, in order. */
export function listUnwrittenWeeks(
  data: AppData,
  lastWeek: LocalDate,
  timeZone: string,
): LocalDate[] {
  const { welcomeDoneAt } = data.settings;
  if (welcomeDoneAt === undefined || findRecord(data.letters, lastWeek)) return [];
  // A letter after `lastWeek` was written while the clock was ahead, and must not block this one.
  const firstWeek = data.letters.reduce(
    (latest, { weekStart }) => (weekStart > latest && weekStart < lastWeek ? weekStart : latest),
    getLetterWeek(createMoment(welcomeDoneAt, timeZone)),
  );
  const weeks: LocalDate[] = [];
  for (let weekStart = firstWeek; weekStart <= lastWeek; weekStart = addWeeks(weekStart, 1)) {
    if (canHaveNewLetter(data, weekStart)) weeks.push(weekStart);
  }
  return weeks;
}

/**
 * The period starts at the instant where the previous letter ended, so a time zone change between
 * two letters leaves neither a gap nor an overlap.
 */
export function getLetterPeriod(
  data: AppData,
  weekStart: LocalDate,
  timeZone: string,
): LetterPeriod {
  const previousEnd = findRecord(data.letters, addWeeks(weekStart, -1))?.coveredUntil;
  return {
    weekStart,
    start: previousEnd ?? toTimestamp(addDays(weekStart, -1), LETTER_TIME, timeZone),
    end: toTimestamp(getWeekEnd(weekStart), LETTER_TIME, timeZone),
  };
}

/** The week of the next letter. Undefined if a vacation covers the weeks ahead. */
export function findNextLetterWeek(data: AppData, moment: Moment): LocalDate | undefined {
  const currentWeek = getLetterWeek(moment);
  return [currentWeek, addWeeks(currentWeek, 1)].find((week) => canHaveNewLetter(data, week));
}
