import type { AppData } from './app-data';
import { addDays, DAY_MS, type LocalDate } from './local-date';
import { createMoment, toTimestamp, type Timestamp } from './moment';
import { isDueOn } from './task';

const PENALTY_TIME = '12:00';
const PENALTY_PER_TASK = 9;
const MAX_PENALTY = 18;
const PENALTY_COOLDOWN_DAYS = 2;

export interface Penalty {
  at: Timestamp;
  date: LocalDate;
  amount: number;
}

export function getNextPenaltyDate(today: LocalDate): LocalDate {
  return addDays(today, PENALTY_COOLDOWN_DAYS);
}

function getPenaltyAmount(data: AppData, date: LocalDate): number {
  if (data.completions.some((completion) => completion.localDate === date)) return 0;
  const previousDate = addDays(date, -1);
  const taskCount = data.tasks.filter((task) => isDueOn(task, previousDate)).length;
  return Math.min(taskCount * PENALTY_PER_TASK, MAX_PENALTY);
}

/** The overdue penalty that falls after `pet.lastUpdated` and no later than `end`, if any. */
export function findPenalty(data: AppData, end: Timestamp, timeZone: string): Penalty | undefined {
  const { lastUpdated, lastActiveAt, nextPenaltyDate } = data.pet;
  // A penalty requires activity in the preceding 24 hours, so at most two dates are candidates.
  const latest = Math.min(end, lastActiveAt + DAY_MS);
  const firstDate = createMoment(lastUpdated, timeZone).today;
  for (const date of [firstDate, addDays(firstDate, 1)]) {
    if (date < nextPenaltyDate) continue;
    const at = toTimestamp(date, PENALTY_TIME, timeZone);
    if (at > latest) return undefined;
    const amount = at > lastUpdated ? getPenaltyAmount(data, date) : 0;
    if (amount > 0) return { at, date, amount };
  }
  return undefined;
}
