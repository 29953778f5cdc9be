import type { Completion } from '../completion';
import { addDays, type LocalDate } from '../local-date';

export const RECENT_DAY_COUNT = 28;
const HOURS_PER_DAY = 24;
/** Insights and the suggested time need this many Completions, of any age. */
export const MIN_COMPLETION_COUNT = 14;
/** An observation or a suggested time needs this many Completions behind it. */
export const MIN_DATA_POINT_COUNT = 5;
const BEST_HOUR_COUNT = 2;

export interface HourTotal {
  hour: number;
  count: number;
  effortPoints: number;
}

/** The Completions of `today` and the 27 days before it. */
export function selectRecentCompletions(completions: Completion[], today: LocalDate): Completion[] {
  const startDate = addDays(today, 1 - RECENT_DAY_COUNT);
  return completions.filter(({ localDate }) => localDate >= startDate && localDate <= today);
}

/** One total for each hour from 0 to 23. */
export function getHourTotals(completions: Completion[]): HourTotal[] {
  const totals = Array.from({ length: HOURS_PER_DAY }, (_, hour) => ({
    hour,
    count: 0,
    effortPoints: 0,
  }));
  for (const { hourOfDay, effortPoints } of completions) {
    const total = totals[hourOfDay];
    if (!total) continue;
    total.count += 1;
    total.effortPoints += effortPoints;
  }
  return totals;
}

/** Up to two hours, the highest count first. A tie goes to the earlier hour. */
export function selectBestHours(totals: HourTotal[]): HourTotal[] {
  return totals
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count || first.hour - second.hour)
    .slice(0, BEST_HOUR_COUNT);
}
