import type { AppData } from '../app-data';
import type { Completion } from '../completion';
import { formatDate, type Locale } from '../format';
import { addDays, getHour, type LocalDate } from '../local-date';
import { formatListedTitle } from '../notifications/task-title';
import { EFFORT_POINTS, type Task } from '../task';
import type { LetterStats } from './letter';
import { getWeekEnd, LETTER_TIME } from './letter-weeks';
import { isOnVacation } from './vacation-days';
import type { WeekRecords } from './week-records';

/** Letters are English prose, so their weekday names do not follow the device's locale. */
const LETTER_LOCALE: Locale = { languageTag: 'en-US', uses24HourClock: false };
/** Fewer completions than this say nothing about the time of day. */
const MIN_DAY_PART_SAMPLE_COUNT = 4;
/** Each part runs from its first hour up to but not including its second. */
const DAY_PARTS = [
  { name: 'morning', hours: [5, 12] },
  { name: 'afternoon', hours: [12, 17] },
  { name: 'evening', hours: [17, 24] },
] as const;

export type DayPart = (typeof DAY_PARTS)[number]['name'];
export type Occasion = 'firstWeek' | 'vacation' | 'return';

/** The facts that a letter may state. */
export interface WeekSummary {
  weekStart: LocalDate;
  stats: LetterStats;
  occasion?: Occasion;
  /** The names of the days with the most completions. More than one is a tie. */
  topDays: string[];
  topDayCompletionCount: number;
  activeDayCount: number;
  /** The part of the day that holds more than half of the completions. */
  dayPart?: DayPart;
  /** The task with the most effort among those completed once. */
  featuredTask?: { title: string; day: string; isBiggest: boolean };
  /** The task that was completed most often, if more than once. */
  repeatedTask?: { title: string; count: number };
  hasJournalPhoto: boolean;
  isPetted: boolean;
}

interface CompletionGroup {
  key: string;
  first: Completion;
  count: number;
  effortPoints: number;
}

/** Ordered by count and then by effort, both descending. Ties keep the order of `completions`. */
function rankGroups(completions: Completion[], field: 'localDate' | 'taskId'): CompletionGroup[] {
  const groupsByKey = new Map<string, CompletionGroup>();
  for (const completion of completions) {
    const key = completion[field];
    const group = groupsByKey.get(key) ?? { key, first: completion, count: 0, effortPoints: 0 };
    group.count += 1;
    group.effortPoints += completion.effortPoints;
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()].sort(
    (first, second) => second.count - first.count || second.effortPoints - first.effortPoints,
  );
}

function formatWeekdayName(date: LocalDate): string {
  return formatDate(date, 'weekday', LETTER_LOCALE);
}

/** A period holds two Sundays. The earlier one starts in the evening, except after a flight. */
function formatDayName({ localDate, hourOfDay }: Completion, weekStart: LocalDate): string {
  const weekday = formatWeekdayName(localDate);
  if (localDate >= weekStart) return weekday;
  return hourOfDay >= getHour(LETTER_TIME) ? `last ${weekday} evening` : `last ${weekday}`;
}

function findDayPart(completions: Completion[]): DayPart | undefined {
  if (completions.length < MIN_DAY_PART_SAMPLE_COUNT) return undefined;
  return DAY_PARTS.find(({ hours: [start, end] }) => {
    const matches = completions.filter(({ hourOfDay }) => hourOfDay >= start && hourOfDay < end);
    return matches.length > completions.length / 2;
  })?.name;
}

function findOccasion(data: AppData, { weekStart, start }: WeekRecords): Occasion | undefined {
  const weekEnd = getWeekEnd(weekStart);
  if ((data.settings.welcomeDoneAt ?? 0) >= start) return 'firstWeek';
  if (isOnVacation(data.vacation, weekEnd)) return 'vacation';
  // A vacation that ended on the previous Sunday has its return in this week.
  return isOnVacation(data.vacation, addDays(weekStart, -1), weekEnd) ? 'return' : undefined;
}

function summarizeTasks(
  { completions, weekStart }: WeekRecords,
  tasksById: Map<string, Task>,
): Pick<WeekSummary, 'featuredTask' | 'repeatedTask'> {
  const groups = rankGroups(completions, 'taskId').flatMap((group) => {
    const task = tasksById.get(group.key);
    return task && task.status !== 'deleted' ? { ...group, task } : [];
  });
  const repeated = groups.find(({ count }) => count > 1);
  const featured = groups.find(({ count }) => count === 1);
  return {
    repeatedTask: repeated && { title: formatListedTitle(repeated.task), count: repeated.count },
    featuredTask: featured && {
      title: formatListedTitle(featured.task),
      day: formatDayName(featured.first, weekStart),
      isBiggest:
        featured.effortPoints >= EFFORT_POINTS.medium &&
        completions.every(
          (other) => other === featured.first || other.effortPoints < featured.effortPoints,
        ),
    },
  };
}

/** A deleted task's completions count, but its title is never used. */
export function summarizeWeek(
  data: AppData,
  week: WeekRecords,
  tasksById: Map<string, Task>,
): WeekSummary {
  const { weekStart, completions, journalEntries, isPetted } = week;
  const days = rankGroups(completions, 'localDate');
  const bestDay = days.at(0);
  const topDays = days
    .filter(({ count }) => count === bestDay?.count)
    .sort((first, second) => (first.key < second.key ? -1 : 1));
  return {
    weekStart,
    stats: {
      completed: completions.length,
      effortPoints: days.reduce((total, { effortPoints }) => total + effortPoints, 0),
      bestDay: bestDay && formatWeekdayName(bestDay.key),
      tiedDays: topDays.length === 2 ? topDays.map(({ key }) => formatWeekdayName(key)) : undefined,
      journalCount: journalEntries.length,
    },
    occasion: findOccasion(data, week),
    topDays: topDays.map(({ first }) => formatDayName(first, weekStart)),
    topDayCompletionCount: bestDay?.count ?? 0,
    activeDayCount: days.length,
    dayPart: findDayPart(completions),
    ...summarizeTasks(week, tasksById),
    hasJournalPhoto: journalEntries.some(({ photoFileName }) => photoFileName !== undefined),
    isPetted,
  };
}
