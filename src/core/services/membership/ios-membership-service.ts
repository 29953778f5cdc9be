import { isSubscribed, type Entitlement } from '@/core/domain/membership';
import type { Offer } from '@/core/domain/offer';
import { Billing, type ProductRecord, type TransactionRecord } from '../../../../modules/billing';
import type { BuildConfig } from '../build-config/build-config';
import type { Clock } from '../clock/clock';
import type { MembershipService } from './membership-service';

const UNSUCCESSFUL_OUTCOMES = {
  pending: 'pending',
  userCancelled: 'cancelled',
  failed: 'declined',
} as const;

/** Undefined for a product with a period that the paywall's terms cannot describe. */
function toOffer(product: ProductRecord): Offer | undefined {
  const { id: productId, displayPrice, price, periodUnit: period, freeTrialUnit: unit } = product;
  if (product.periodValue !== 1 || (period !== 'year' && period !== 'month')) return undefined;
  // StoreKit reports eligibility for the whole group, also for a product with no offer.
  const trial =
    product.isEligibleForIntroOffer && unit ? { count: product.freeTrialValue, unit } : undefined;
  return { productId, period, displayPrice, price, trial };
}

/** The latest transaction that covers `now`, or else the latest one. */
function selectTransaction(
  transactions: TransactionRecord[],
  now: number,
): TransactionRecord | undefined {
  const candidates = transactions
    .filter(({ isUpgraded }) => !isUpgraded)
    .sort((first, second) => second.purchasedAt - first.purchasedAt);
  return (
    candidates.find(({ revokedAt, expiresAt }) => !revokedAt && now < expiresAt) ?? candidates[0]
  );
}

async function readEntitlement(
  transactions: TransactionRecord[],
  now: number,
): Promise<Entitlement> {
  const transaction = selectTransaction(transactions, now);
  if (!transaction) return { status: 'none' };
  // Renewal information can require the network. The transaction alone is enough for access.
  const renewals = await Billing.getRenewals(transaction.groupId).catch(() => []);
  const renewal = renewals.find(({ originalId }) => originalId === transaction.originalId);
  const entitlement: Entitlement = {
    status: transaction.isIntroductory && now < transaction.expiresAt ? 'trial' : 'active',
    productId: transaction.productId,
    expiresAt: Math.max(transaction.expiresAt, renewal?.gracePeriodExpiresAt ?? 0),
    revokedAt: transaction.revokedAt ?? undefined,
    willRenew: renewal?.willAutoRenew,
  };
  return isSubscribed(entitlement, now) ? entitlement : { ...entitlement, status: 'lapsed' };
}

export function createIosMembershipService(
  { yearlyProductId, monthlyProductId }: BuildConfig,
  clock: Clock,
): MembershipService {
  const productIds = [yearlyProductId, monthlyProductId];

  async function getEntitlement(): Promise<Entitlement> {
    return readEntitlement(await Billing.getTransactions(), clock.getNow());
  }

  return {
    getEntitlement,
    async getOffers() {
      // StoreKit returns products in no particular order.
      const offers = (await Billing.getProducts(productIds)).flatMap((item) => toOffer(item) ?? []);
      return productIds.flatMap((id) => offers.filter(({ productId }) => productId === id));
    },
    async purchase(productId) {
      const { outcome, transaction } = await Billing.purchase(productId);
      if (outcome !== 'success') return { outcome: UNSUCCESSFUL_OUTCOMES[outcome] };
      const entitlement = await readEntitlement(transaction ? [transaction] : [], clock.getNow());
      // StoreKit can answer with an earlier, expired transaction and sell nothing.
      if (!isSubscribed(entitlement, clock.getNow())) return { outcome: 'declined' };
      return { outcome: 'purchased', entitlement };
    },
    restore: async () => ((await Billing.sync()) ? getEntitlement() : undefined),
    manageSubscription: () => Billing.showManageSubscriptions(),
    subscribe(listener) {
      const subscription = Billing.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },
  };
}
