import { getAccessEnd, hasAccess, INTRO_ACCESS_DAYS } from './access';
import type { AppData } from './app-data';
import { formatDate, type Locale } from './format';
import { isSubscribed } from './membership';
import { createMoment, type Moment, type Timestamp } from './moment';

export interface MembershipSummary {
  title: string;
  detail: string;
}

/** The membership's state in the user's words. It requires a subscription or a finished welcome. */
export function describeMembership(
  data: AppData,
  moment: Moment,
  locale: Locale,
): MembershipSummary {
  const { status, expiresAt = 0, willRenew } = data.membership;
  const formatDay = (timestamp: Timestamp): string =>
    formatDate(createMoment(timestamp, moment.timeZone).today, 'withYear', locale);

  if (isSubscribed(data.membership, moment.now)) {
    const title = status === 'trial' ? 'Free trial' : 'Member';
    const date = formatDay(expiresAt);
    if (willRenew === undefined) return { title, detail: `Active until ${date}.` };
    if (!willRenew) return { title, detail: `Ends on ${date} and won’t renew.` };
    const event = status === 'trial' ? 'Your paid plan starts' : 'Renews';
    return { title, detail: `${event} on ${date}.` };
  }
  if (!hasAccess(data, moment.now)) {
    return {
      title:
        status === 'none' ? `Your ${INTRO_ACCESS_DAYS} free days are over` : 'Membership ended',
      detail: 'Everything is kept to read or export.',
    };
  }
  const detail = `Everything works until ${formatDay(getAccessEnd(data))}.`;
  if (status === 'none') {
    return {
      title: `Your first ${INTRO_ACCESS_DAYS} days are free`,
      detail: `${detail} After that, adding and editing need a membership.`,
    };
  }
  return { title: status === 'lapsed' ? 'Membership ended' : 'Waiting for the App Store', detail };
}
