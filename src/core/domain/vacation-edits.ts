import type { AppData } from './app-data';
import type { LocalDate } from './local-date';
import type { Moment } from './moment';
import { endVacation, recordActivity } from './pet-return';

function isInPast(endsOn: LocalDate | undefined, today: LocalDate): boolean {
  return endsOn !== undefined && endsOn < today;
}

/**
 * Starts a vacation at `moment`, to which `data` must already be advanced. Returns `data` itself
 * if a vacation is active or `endsOn` is in the past.
 */
export function applyVacationStart(
  data: AppData,
  endsOn: LocalDate | undefined,
  { now, today }: Moment,
): AppData {
  const { active, pastPeriods } = data.vacation;
  if (active || isInPast(endsOn, today)) return data;
  return {
    ...data,
    vacation: { active: true, startedAt: now, startsOn: today, endsOn, pastPeriods },
  };
}

/** Returns `data` itself if no vacation is active or `endsOn` is in the past. */
export function applyVacationEndDate(
  data: AppData,
  endsOn: LocalDate | undefined,
  { today }: Moment,
): AppData {
  if (!data.vacation.active || isInPast(endsOn, today)) return data;
  return { ...data, vacation: { ...data.vacation, endsOn } };
}

/** Ends the vacation by hand. Today counts as a day away, as the partial first day does. */
export function applyManualReturn(data: AppData, moment: Moment): AppData {
  if (!data.vacation.active) return data;
  // The user is present, so the greeting starts at `moment` and not at the next activity.
  return recordActivity(endVacation(data, moment.today, moment), moment);
}
