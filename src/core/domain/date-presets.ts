import { addDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from './local-date';

const MONDAY_TO_SATURDAY_DAYS = 5;

/** Shortcuts for a due date. The weekend is the first Saturday after `today`. */
export function getDatePresets(today: LocalDate): { label: string; date: LocalDate }[] {
  const saturday = addDays(getWeekStart(today), MONDAY_TO_SATURDAY_DAYS);
  return [
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: addDays(today, 1) },
    saturday > today
      ? { label: 'Weekend', date: saturday }
      : { label: 'Next weekend', date: addDays(saturday, DAYS_PER_WEEK) },
  ];
}
