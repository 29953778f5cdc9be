import type { Entitlement } from '@/core/domain/membership';
import type { Offer } from '@/core/domain/offer';

/** A `pending` purchase waits for approval, such as Ask to Buy, and arrives through `subscribe`. */
export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  | { outcome: 'pending' | 'cancelled' | 'declined' };

/** Each request rejects if the App Store cannot be reached. */
export interface MembershipService {
  /** The plans on sale, yearly first. */
  getOffers(): Promise<Offer[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Prompts for sign-in, so call it only on request. Resolves to undefined if the user cancels. */
  restore(): Promise<Entitlement | undefined>;
  /** Never prompts. Offline, it can resolve to an empty or outdated entitlement. */
  getEntitlement(): Promise<Entitlement>;
  /** Shows the App Store's sheet for changing or cancelling the subscription. */
  manageSubscription(): Promise<void>;
  /** Calls `listener` on a renewal, an approval or a refund. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
