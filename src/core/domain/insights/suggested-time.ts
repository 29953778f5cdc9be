import type { Completion } from '../completion';
import { toLocalTime, type LocalDate, type LocalTime } from '../local-date';
import type { Moment } from '../moment';
import { EFFORT_POINTS, type Effort } from '../task';
import {
  getHourTotals,
  MIN_COMPLETION_COUNT,
  MIN_DATA_POINT_COUNT,
  selectBestHours,
  selectRecentCompletions,
  type HourTotal,
} from './hours';

/** The best hours that have enough Completions to be suggested. */
export function selectCandidateHours(completions: Completion[], today: LocalDate): HourTotal[] {
  if (completions.length < MIN_COMPLETION_COUNT) return [];
  const totals = getHourTotals(selectRecentCompletions(completions, today));
  return selectBestHours(totals).filter(({ count }) => count >= MIN_DATA_POINT_COUNT);
}

/** A task with no `dueDate` becomes due at the next `dueTime`, which is always in the future. */
function isInFuture(dueDate: LocalDate | undefined, dueTime: LocalTime, moment: Moment): boolean {
  if (dueDate === undefined || dueDate > moment.today) return true;
  return dueDate === moment.today && dueTime > moment.time;
}

/** The future candidate whose average effort is nearest the task's. A tie goes to the first. */
export function getSuggestedTime(
  candidates: HourTotal[],
  task: { effort: Effort; dueDate?: LocalDate },
  moment: Moment,
): LocalTime | undefined {
  return candidates
    .map(({ hour, count, effortPoints }) => ({
      time: toLocalTime(hour, 0),
      distance: Math.abs(effortPoints / count - EFFORT_POINTS[task.effort]),
    }))
    .filter(({ time }) => isInFuture(task.dueDate, time, moment))
    .sort((first, second) => first.distance - second.distance)
    .at(0)?.time;
}
