import { getAccessEnd } from './access';
import type { AppData } from './app-data';
import { addDays } from './local-date';
import { createMoment, toTimestamp, type Moment, type Timestamp } from './moment';
import { applyDecay, MIN_SCORE } from './mood';
import { findPenalty, getNextPenaltyDate, type Penalty } from './penalty';
import type { PetState } from './pet';
import { endVacation } from './pet-return';

function decayUntil(pet: PetState, end: Timestamp): PetState {
  return { ...pet, moodScore: applyDecay(pet.moodScore, end - pet.lastUpdated), lastUpdated: end };
}

function applyPenalty(pet: PetState, penalty: Penalty): PetState {
  const decayedPet = decayUntil(pet, penalty.at);
  return {
    ...decayedPet,
    moodScore: Math.max(decayedPet.moodScore - penalty.amount, MIN_SCORE),
    nextPenaltyDate: getNextPenaltyDate(penalty.date),
  };
}

function endExpiredVacation(data: AppData, { today, timeZone }: Moment): AppData {
  const endsOn = data.vacation.active ? data.vacation.endsOn : undefined;
  if (endsOn === undefined || today <= endsOn) return data;
  // After an eastward flight, midnight in the new zone can precede the last update.
  const endedAt = Math.max(
    toTimestamp(addDays(endsOn, 1), '00:00', timeZone),
    data.pet.lastUpdated,
  );
  return endVacation(data, endsOn, createMoment(endedAt, timeZone));
}

function advancePet(data: AppData, { now, timeZone }: Moment): PetState {
  if (data.vacation.active) return data.pet;
  const end = Math.min(now, getAccessEnd(data));
  const penalty = findPenalty(data, end, timeZone);
  return decayUntil(penalty ? applyPenalty(data.pet, penalty) : data.pet, end);
}

/**
 * Applies everything that happens with no user input between `pet.lastUpdated` and `moment`: the
 * end of a vacation, decay and the overdue penalty. It does not count as activity.
 */
export function advanceTime(data: AppData, moment: Moment): AppData {
  const currentData = endExpiredVacation(data, moment);
  return { ...currentData, pet: { ...advancePet(currentData, moment), lastUpdated: moment.now } };
}
