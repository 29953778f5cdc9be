import type { Completion } from '../completion';
import { addDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '../local-date';
import {
  getHourTotals,
  MIN_COMPLETION_COUNT,
  selectBestHours,
  selectRecentCompletions,
  type HourTotal,
} from './hours';

interface DayTotal {
  date: LocalDate;
  count: number;
}

export interface ReadyInsights {
  status: 'ready';
  totalCount: number;
  recentCompletions: Completion[];
  weekCount: number;
  hourTotals: HourTotal[];
  bestHours: HourTotal[];
  /** Monday to Sunday. */
  dayTotals: DayTotal[];
}

/** `learning` has too few Completions. `inactive` has enough, but none in the last 28 days. */
export type Insights = ReadyInsights | { status: 'learning' | 'inactive'; totalCount: number };

function getDayTotals(completions: Completion[], today: LocalDate): DayTotal[] {
  const weekStart = getWeekStart(today);
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayOffset) => {
    const date = addDays(weekStart, dayOffset);
    return { date, count: completions.filter(({ localDate }) => localDate === date).length };
  });
}

export function buildInsights(completions: Completion[], today: LocalDate): Insights {
  const totalCount = completions.length;
  if (totalCount < MIN_COMPLETION_COUNT) return { status: 'learning', totalCount };
  const recentCompletions = selectRecentCompletions(completions, today);
  if (recentCompletions.length === 0) return { status: 'inactive', totalCount };

  const hourTotals = getHourTotals(recentCompletions);
  const dayTotals = getDayTotals(recentCompletions, today);
  return {
    status: 'ready',
    totalCount,
    recentCompletions,
    weekCount: dayTotals.reduce((sum, { count }) => sum + count, 0),
    hourTotals,
    bestHours: selectBestHours(hourTotals),
    dayTotals,
  };
}
