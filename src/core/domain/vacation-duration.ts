import { addDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from './local-date';

export const VACATION_DURATIONS = ['today', 'weekend', 'oneWeek', 'twoWeeks', 'openEnded'] as const;
export type VacationDuration = (typeof VACATION_DURATIONS)[number];

/** The last day of a vacation that includes `today`. Undefined for `openEnded`. */
export function getDurationEnd(
  duration: VacationDuration,
  today: LocalDate,
): LocalDate | undefined {
  switch (duration) {
    case 'today':
      return today;
    case 'weekend':
      return addDays(getWeekStart(today), DAYS_PER_WEEK - 1);
    case 'oneWeek':
      return addDays(today, DAYS_PER_WEEK - 1);
    case 'twoWeeks':
      return addDays(today, 2 * DAYS_PER_WEEK - 1);
    case 'openEnded':
      return undefined;
  }
}

/**
 * The duration that ends on `endsOn`, if any. Two durations can end on the same day, such as
 * `weekend` and `oneWeek` on a Monday; `preferredDuration` then takes precedence.
 */
export function findDuration(
  endsOn: LocalDate | undefined,
  today: LocalDate,
  preferredDuration: VacationDuration,
): VacationDuration | undefined {
  return [preferredDuration, ...VACATION_DURATIONS].find(
    (duration) => getDurationEnd(duration, today) === endsOn,
  );
}
