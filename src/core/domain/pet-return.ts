import { selectReviewTasks } from './absence-tasks';
import { hasAccess } from './access';
import type { AppData } from './app-data';
import { DAY_MS, type LocalDate } from './local-date';
import { createMoment, type Moment } from './moment';
import { NEUTRAL_SCORE } from './mood';
import { getNextPenaltyDate } from './penalty';
import type { PetReturn, PetState } from './pet';

export const IDLE_RETURN_MS = DAY_MS;
export const IDLE_REVIEW_MS = 3 * DAY_MS;

/** Applies the end of a vacation, a lapse or an idle period at `moment`. */
export function applyReturn(pet: PetState, lastReturn: PetReturn, moment: Moment): PetState {
  return {
    ...pet,
    moodScore: Math.max(pet.moodScore, NEUTRAL_SCORE),
    lastUpdated: moment.now,
    nextPenaltyDate: getNextPenaltyDate(moment.today),
    lastReturn,
  };
}

/** Ends the active vacation at `moment`, and records `endsOn` as its last day. */
export function endVacation(data: AppData, endsOn: LocalDate, moment: Moment): AppData {
  if (!data.vacation.active) return data;
  const { startsOn, pastPeriods } = data.vacation;
  // After a westward flight, the local date can precede `startsOn`.
  const period = { startsOn: startsOn < endsOn ? startsOn : endsOn, endsOn };
  const { lastReturn } = data.pet;
  // An unanswered review of the previous absence is merged into this one.
  const absentFrom = lastReturn?.isReviewPending ? lastReturn.absentFrom : period.startsOn;
  return {
    ...data,
    vacation: { active: false, pastPeriods: [...pastPeriods, period] },
    pet: applyReturn(data.pet, { reason: 'vacation', absentFrom, isReviewPending: true }, moment),
  };
}

export function applyReviewPending(data: AppData, isReviewPending: boolean): AppData {
  const { lastReturn } = data.pet;
  if (!lastReturn) return data;
  return { ...data, pet: { ...data.pet, lastReturn: { ...lastReturn, isReviewPending } } };
}

/**
 * Closes a review that had no tasks when the user was last present, so that tasks which come due
 * after the return cannot open it.
 */
function closeEmptyReview(data: AppData, timeZone: string): AppData {
  const { lastReturn, lastActiveAt } = data.pet;
  if (!lastReturn?.isReviewPending || lastReturn.greetedAt === undefined) return data;
  const lastActiveDate = createMoment(lastActiveAt, timeZone).today;
  const reviewTasks = selectReviewTasks(data.tasks, lastReturn.absentFrom, lastActiveDate);
  return reviewTasks.length > 0 ? data : applyReviewPending(data, false);
}

function createIdleReturn(pet: PetState, moment: Moment): PetReturn {
  const { lastReturn, lastActiveAt } = pet;
  // A vacation that ended while the app was closed keeps its greeting.
  if (lastReturn && lastReturn.greetedAt === undefined) return lastReturn;
  if (lastReturn?.isReviewPending) return { ...lastReturn, reason: 'idle', greetedAt: undefined };
  return {
    reason: 'idle',
    absentFrom: createMoment(lastActiveAt, moment.timeZone).today,
    isReviewPending: moment.now - lastActiveAt >= IDLE_REVIEW_MS,
  };
}

/** Records that the user is present at `moment`, to which `advancedData` must be advanced. */
export function recordActivity(advancedData: AppData, moment: Moment): AppData {
  const data = closeEmptyReview(advancedData, moment.timeZone);
  const isFrozen = data.vacation.active || !hasAccess(data, moment.now);
  const isIdleReturn = !isFrozen && moment.now - data.pet.lastActiveAt >= IDLE_RETURN_MS;
  const pet = isIdleReturn
    ? applyReturn(data.pet, createIdleReturn(data.pet, moment), moment)
    : data.pet;
  const lastReturn =
    pet.lastReturn && pet.lastReturn.greetedAt === undefined
      ? { ...pet.lastReturn, greetedAt: moment.now }
      : pet.lastReturn;
  return { ...data, pet: { ...pet, lastActiveAt: moment.now, lastReturn } };
}
