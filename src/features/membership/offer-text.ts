import { formatCount } from '@/core/domain/format';
import type { Offer, TrialPeriod } from '@/core/domain/offer';

export const PLAN_NAMES = { year: 'Yearly', month: 'Monthly' } as const;

export const RENEWAL_TERMS =
  'Payment is charged to your Apple Account. The membership renews automatically unless you cancel at least 24 hours before the period or free trial ends. Manage or cancel it in the You tab or in Settings.';

/** "2 weeks free". */
export function formatTrial({ count, unit }: TrialPeriod): string {
  return `${formatCount(count, unit)} free`;
}

/** "2 weeks free, then $29.99 a year. Renews until you cancel." */
export function describeBilling({ displayPrice, period, trial }: Offer): string {
  const prefix = trial ? `${formatTrial(trial)}, then ` : '';
  return `${prefix}${displayPrice} a ${period}. Renews until you cancel.`;
}

export function getPurchaseLabel({ displayPrice, period, trial }: Offer): string {
  return trial ? 'Start free trial' : `Join for ${displayPrice} a ${period}`;
}
