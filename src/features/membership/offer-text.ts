import { formatCount } from '@/core/domain/format';
import type { Offer, TrialPeriod } from '@/core/domain/offer';

export const PLAN_NAMES = { year: 'Yearly', month: 'Monthly' } as const;

export const RENEWAL_TERMS =
  'Renews automatically on your Apple Account unless you cancel in Settings at least a day before.';

/** "2 weeks free". */
export function formatTrial({ count, unit }: TrialPeriod): string {
  return `${formatCount(count, unit)} free`;
}

/** "2 weeks free, then $29.99 a year." */
export function describeBilling({ displayPrice, period, trial }: Offer): string {
  const price = `${displayPrice} a ${period}`;
  return trial ? `${formatTrial(trial)}, then ${price}.` : `${price}, starting today.`;
}

export function getPurchaseLabel({ displayPrice, period, trial }: Offer): string {
  return trial ? 'Start free trial' : `Join for ${displayPrice} a ${period}`;
}
