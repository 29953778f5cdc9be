import type { LocalDate } from '../local-date';
import type { Vacation } from '../vacation';

/** Whether any day from `firstDate` to `lastDate` is in a past vacation or the active one. */
export function isOnVacation(
  vacation: Vacation,
  firstDate: LocalDate,
  lastDate: LocalDate = firstDate,
): boolean {
  const periods = vacation.active ? [...vacation.pastPeriods, vacation] : vacation.pastPeriods;
  return periods.some(
    ({ startsOn, endsOn }) => startsOn <= lastDate && (endsOn === undefined || endsOn >= firstDate),
  );
}
