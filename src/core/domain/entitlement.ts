import { getAccessEnd, hasAccess } from './access';
import type { AppData } from './app-data';
import { isSubscribed, type Entitlement, type Membership } from './membership';
import { createMoment, type Moment, type Timestamp } from './moment';
import type { PetReturn } from './pet';
import { applyReturn, IDLE_REVIEW_MS } from './pet-return';
import { hasProblem } from './storage-problem';

/**
 * StoreKit answers from its own cache when it is offline or signed out, so an empty answer, or an
 * expired one that predates `cached`, is not evidence that the membership ended.
 */
function isStale(entitlement: Entitlement, cached: Membership, now: Timestamp): boolean {
  if (entitlement.status === 'none') return true;
  if (entitlement.revokedAt !== undefined || isSubscribed(entitlement, now)) return false;
  return (entitlement.expiresAt ?? 0) < (cached.expiresAt ?? 0);
}

/** Whether the cached entitlement did not load and has not been read from the App Store since. */
export function isMembershipLost({ membership, storageProblems }: AppData): boolean {
  return hasProblem(storageProblems, 'membership') && membership.lastVerified === undefined;
}

function createLapseReturn(lapsedData: AppData, { now, timeZone }: Moment): PetReturn {
  const { lastReturn } = lapsedData.pet;
  if (lastReturn?.isReviewPending) return { ...lastReturn, reason: 'lapse', greetedAt: now };
  const accessEnd = getAccessEnd(lapsedData);
  return {
    reason: 'lapse',
    absentFrom: createMoment(accessEnd, timeZone).today,
    greetedAt: now,
    isReviewPending: now - accessEnd >= IDLE_REVIEW_MS,
  };
}

/** Caches `entitlement` unless it is stale, and wakes the pet if it ends a lapse. */
export function applyEntitlement(data: AppData, entitlement: Entitlement, moment: Moment): AppData {
  const { now } = moment;
  if (isStale(entitlement, data.membership, now)) return data;
  const updatedData = { ...data, membership: { ...entitlement, lastVerified: now } };
  const isLapseEnding =
    !isMembershipLost(data) && !hasAccess(data, now) && hasAccess(updatedData, now);
  // During a vacation, the return is applied when the vacation ends.
  if (!isLapseEnding || data.vacation.active) return updatedData;
  return { ...updatedData, pet: applyReturn(data.pet, createLapseReturn(data, moment), moment) };
}
