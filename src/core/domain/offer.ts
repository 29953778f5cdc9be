export interface TrialPeriod {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

/** A plan as the App Store sells it to this user. */
export interface Offer {
  productId: string;
  period: 'year' | 'month';
  /** The billed price, formatted by the App Store. */
  displayPrice: string;
  /** The same price as a number, for comparing plans. */
  price: number;
  /** Present only if the plan has a free trial and the user is eligible for it. */
  trial?: TrialPeriod;
}

const MONTHS_PER_YEAR = 12;

/** The whole percentage that a yearly `offer` saves over the monthly one in `offers`, or 0. */
export function getSavingPercent(offer: Offer, offers: readonly Offer[]): number {
  const monthlyOffer = offers.find(({ period }) => period === 'month');
  if (offer.period !== 'year' || !monthlyOffer) return 0;
  const monthlyTotal = monthlyOffer.price * MONTHS_PER_YEAR;
  return Math.max(Math.floor((100 * (monthlyTotal - offer.price)) / monthlyTotal), 0);
}
