import { hasAccess } from './access';
import type { AppData } from './app-data';
import { DAY_MS, type LocalDate } from './local-date';
import { createMoment, type Moment } from './moment';
import { NEUTRAL_SCORE } from './mood';
import { getNextPenaltyDate } from './penalty';
import type { PetReturn, PetState } from './pet';

const IDLE_RETURN_MS = DAY_MS;
const IDLE_REVIEW_MS = 3 * DAY_MS;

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
  const lastReturn: PetReturn = { reason: 'vacation', absentFrom: startsOn, isReviewPending: true };
  return {
    ...data,
    vacation: { active: false, pastPeriods: [...pastPeriods, { startsOn, endsOn }] },
    pet: applyReturn(data.pet, lastReturn, moment),
  };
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

/** Records that the user is present at `moment`. `data` must already be advanced to `moment`. */
export function recordActivity(data: AppData, moment: Moment): AppData {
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
