import { buildData, MONDAY_MORNING } from '@test/builders';
import { DAY_MS } from './local-date';
import type { Membership } from './membership';
import { describeMembership } from './membership-summary';

const NOW = MONDAY_MORNING.now;
const ACTIVE: Membership = { status: 'active', expiresAt: NOW + DAY_MS };
const LAPSED: Membership = { status: 'lapsed', expiresAt: NOW - 10 * DAY_MS };

it.each<[Membership, string, string]>([
  [{ ...ACTIVE, willRenew: true }, 'Member', 'Renews on Jan 12, 2027.'],
  [{ ...ACTIVE, willRenew: false }, 'Member', 'Ends on Jan 12, 2027 and won’t renew.'],
  [ACTIVE, 'Member', 'Active until Jan 12, 2027.'],
  [
    { ...ACTIVE, status: 'trial', willRenew: true },
    'Free trial',
    'Your paid plan starts on Jan 12, 2027.',
  ],
  [
    { status: 'active', expiresAt: NOW },
    'Waiting for the App Store',
    'Everything works until Jan 14, 2027.',
  ],
  [
    { status: 'lapsed', expiresAt: NOW },
    'Membership ended',
    'Everything works until Jan 14, 2027.',
  ],
  [LAPSED, 'Membership ended', 'Everything is kept to read or export.'],
])('describes %j', (membership, title, detail) => {
  const locale = { languageTag: 'en-US', uses24HourClock: false };
  expect(describeMembership(buildData({ membership }), MONDAY_MORNING, locale)).toEqual({
    title,
    detail,
  });
});
