import { createStore, type StoreApi } from 'zustand';
import { DAY_MS } from '@/core/domain/local-date';
import { isSubscribed, type Entitlement, type Membership } from '@/core/domain/membership';
import type { Offer } from '@/core/domain/offer';
import type { Clock } from '@/core/services/clock/clock';
import type {
  MembershipService,
  PurchaseResult,
} from '@/core/services/membership/membership-service';
import { fakeBuildConfig } from './build-config.fake';

export const SLOW_DELAY_MS = 3000;
const TRIAL_DAYS = 14;
const PERIOD_DAYS = { year: 365, month: 30 };
const OFFERS: Offer[] = [
  {
    productId: fakeBuildConfig.yearlyProductId,
    period: 'year',
    displayPrice: '$29.99',
    price: 29.99,
    trial: { count: TRIAL_DAYS / 7, unit: 'week' },
  },
  {
    productId: fakeBuildConfig.monthlyProductId,
    period: 'month',
    displayPrice: '$3.99',
    price: 3.99,
  },
];

interface FakeMembershipState {
  /** It never renews by itself, and reads as `lapsed` from its `expiresAt`. */
  entitlement: Entitlement;
  isTrialEligible: boolean;
  /** Hides `entitlement` until `restore`, as a phone that has not synced its purchases does. */
  isRestoreRequired: boolean;
  isSlow: boolean;
  isUnreachable: boolean;
  /** `cancelled` also cancels the sign-in prompt of `restore`. */
  purchaseOutcome: PurchaseResult['outcome'];
  pendingProductId?: string;
  manageCount: number;
}

export interface FakeMembership extends MembershipService {
  /** A change to `entitlement` is delivered as a transaction update. */
  state: StoreApi<FakeMembershipState>;
  /** Puts the store in the state from which `membership` was cached. */
  seed(membership: Membership): void;
  approvePendingPurchase(): void;
  /** Refunds the subscription. */
  revoke(): void;
}

export function createFakeMembership(clock: Clock): FakeMembership {
  const state = createStore<FakeMembershipState>(() => ({
    entitlement: { status: 'none' },
    isTrialEligible: true,
    isRestoreRequired: false,
    isSlow: false,
    isUnreachable: false,
    purchaseOutcome: 'purchased',
    manageCount: 0,
  }));

  async function simulateRequest(): Promise<void> {
    if (state.getState().isSlow) await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    if (state.getState().isUnreachable) throw new Error('Network request failed');
  }

  function readOffers(): Offer[] {
    const { isTrialEligible } = state.getState();
    return isTrialEligible ? OFFERS : OFFERS.map((offer) => ({ ...offer, trial: undefined }));
  }

  function readEntitlement(): Entitlement {
    const { entitlement, isRestoreRequired } = state.getState();
    if (isRestoreRequired || entitlement.status === 'none') return { status: 'none' };
    if (isSubscribed(entitlement, clock.getNow())) return entitlement;
    return { ...entitlement, status: 'lapsed' };
  }

  function completePurchase(productId: string): Entitlement {
    const offer = readOffers().find((candidate) => candidate.productId === productId);
    if (!offer) throw new RangeError(`No product has productId ${productId}`);
    const entitlement: Entitlement = {
      status: offer.trial ? 'trial' : 'active',
      productId,
      expiresAt: clock.getNow() + (offer.trial ? TRIAL_DAYS : PERIOD_DAYS[offer.period]) * DAY_MS,
      willRenew: true,
    };
    state.setState({
      entitlement,
      isTrialEligible: false,
      isRestoreRequired: false,
      pendingProductId: undefined,
    });
    return entitlement;
  }

  return {
    state,
    getOffers: () => simulateRequest().then(readOffers),
    getEntitlement: () => simulateRequest().then(readEntitlement),
    async purchase(productId) {
      await simulateRequest();
      const outcome = state.getState().purchaseOutcome;
      if (outcome === 'purchased') return { outcome, entitlement: completePurchase(productId) };
      if (outcome === 'pending') state.setState({ pendingProductId: productId });
      return { outcome };
    },
    async restore() {
      await simulateRequest();
      if (state.getState().purchaseOutcome === 'cancelled') return undefined;
      state.setState({ isRestoreRequired: false });
      return readEntitlement();
    },
    async manageSubscription() {
      await simulateRequest();
      state.setState(({ manageCount }) => ({ manageCount: manageCount + 1 }));
    },
    subscribe: (listener) =>
      state.subscribe(({ entitlement }, previousState) => {
        if (entitlement !== previousState.entitlement) listener();
      }),
    seed({ lastVerified, ...entitlement }) {
      state.setState({ entitlement, isTrialEligible: entitlement.status === 'none' });
    },
    approvePendingPurchase() {
      const { pendingProductId } = state.getState();
      if (pendingProductId) completePurchase(pendingProductId);
    },
    revoke() {
      const { entitlement } = state.getState();
      if (entitlement.status === 'none') return;
      state.setState({
        entitlement: { ...entitlement, status: 'lapsed', revokedAt: clock.getNow() },
      });
    },
  };
}
