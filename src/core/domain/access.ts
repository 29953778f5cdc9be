import type { AppData } from './app-data';
import { DAY_MS } from './local-date';
import type { Timestamp } from './moment';

/** Days of full access after the welcome flow for a user who has never subscribed. */
export const INTRO_ACCESS_DAYS = 7;
/** Days of access after the cached `expiresAt`. */
export const GRACE_PERIOD_DAYS = 3;

type AccessData = Pick<AppData, 'membership' | 'settings'>;

export function getAccessEnd({ membership, settings }: AccessData): Timestamp {
  if (settings.welcomeDoneAt === undefined) return Infinity;
  if (membership.status === 'none') return settings.welcomeDoneAt + INTRO_ACCESS_DAYS * DAY_MS;
  if (membership.revokedAt !== undefined) return membership.revokedAt;
  return (membership.expiresAt ?? 0) + GRACE_PERIOD_DAYS * DAY_MS;
}

export function hasAccess(data: AccessData, now: Timestamp): boolean {
  return now < getAccessEnd(data);
}
