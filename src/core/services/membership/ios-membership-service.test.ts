import { DAY_MS } from '@/core/domain/local-date';
import { fakeBuildConfig } from '@dev/build-config.fake';
import { createFakeClock } from '@dev/clock.fake';
import { MONDAY_MORNING } from '@test/builders';
import { Billing, type ProductRecord, type TransactionRecord } from '../../../../modules/billing';
import { createIosMembershipService } from './ios-membership-service';

jest.mock('../../../../modules/billing', () => ({
  Billing: {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    getTransactions: jest.fn(),
    getRenewals: jest.fn(),
    sync: jest.fn(),
    addListener: jest.fn(),
  },
}));

const billing = jest.mocked(Billing);
const service = createIosMembershipService(fakeBuildConfig, createFakeClock());
const NOW = MONDAY_MORNING.now;
const YEARLY: ProductRecord = {
  id: 'com.example.petdolist.yearly',
  displayPrice: '29,99 €',
  price: 29.99,
  periodUnit: 'year',
  periodValue: 1,
  isEligibleForIntroOffer: true,
  freeTrialUnit: 'week',
  freeTrialValue: 2,
};
const MONTHLY: ProductRecord = {
  ...YEARLY,
  id: 'com.example.petdolist.monthly',
  periodUnit: 'month',
  freeTrialUnit: '',
  freeTrialValue: 0,
};
const CURRENT: TransactionRecord = {
  originalId: '1',
  productId: YEARLY.id,
  groupId: '7',
  purchasedAt: NOW - DAY_MS,
  expiresAt: NOW + DAY_MS,
  revokedAt: null,
  isIntroductory: false,
  isUpgraded: false,
};
const EXPIRED = { ...CURRENT, purchasedAt: NOW - 40 * DAY_MS, expiresAt: NOW - 10 * DAY_MS };

function getOffers(...products: ProductRecord[]) {
  billing.getProducts.mockResolvedValue(products);
  return service.getOffers();
}

function getEntitlement(...transactions: TransactionRecord[]) {
  billing.getTransactions.mockResolvedValue(transactions);
  return service.getEntitlement();
}

beforeEach(() => {
  jest.resetAllMocks();
  billing.getRenewals.mockResolvedValue([{ originalId: '1', willAutoRenew: true }]);
});

describe('getOffers', () => {
  it('keeps the store price and the trial of an eligible user', async () => {
    expect(await getOffers(YEARLY)).toEqual([
      {
        productId: YEARLY.id,
        period: 'year',
        displayPrice: '29,99 €',
        price: 29.99,
        trial: { count: 2, unit: 'week' },
      },
    ]);
  });

  it('lists the yearly plan first', async () => {
    expect(await getOffers(MONTHLY, YEARLY)).toMatchObject([
      { period: 'year' },
      { period: 'month' },
    ]);
  });

  it.each([
    ['an ineligible user', { ...YEARLY, isEligibleForIntroOffer: false }],
    ['a product with no introductory offer', MONTHLY],
  ])('has no trial for %s', async (_, product) => {
    expect(await getOffers(product)).toMatchObject([{ trial: undefined }]);
  });

  it('omits a product billed every 3 months', async () => {
    expect(await getOffers({ ...MONTHLY, periodValue: 3 })).toEqual([]);
  });
});

describe('getEntitlement', () => {
  it('is none with no history', async () => {
    expect(await getEntitlement()).toEqual({ status: 'none' });
  });

  it('is active with a current transaction among expired ones', async () => {
    expect(await getEntitlement(EXPIRED, CURRENT)).toEqual({
      status: 'active',
      productId: YEARLY.id,
      expiresAt: NOW + DAY_MS,
      willRenew: true,
    });
  });

  it('is a trial during an introductory offer', async () => {
    expect(await getEntitlement({ ...CURRENT, isIntroductory: true })).toMatchObject({
      status: 'trial',
    });
  });

  it('is lapsed with only expired history', async () => {
    expect(await getEntitlement(EXPIRED)).toMatchObject({
      status: 'lapsed',
      expiresAt: NOW - 10 * DAY_MS,
    });
  });

  it('is lapsed after a refund', async () => {
    expect(await getEntitlement({ ...CURRENT, revokedAt: NOW - 1 })).toMatchObject({
      status: 'lapsed',
      revokedAt: NOW - 1,
    });
  });

  it('prefers a valid transaction to a later, revoked one', async () => {
    const revoked = { ...CURRENT, originalId: '2', purchasedAt: NOW - 2, revokedAt: NOW - 1 };
    expect(await getEntitlement(revoked, CURRENT)).toMatchObject({ status: 'active' });
  });

  it('ignores a transaction that an upgrade replaced', async () => {
    expect(await getEntitlement({ ...CURRENT, isUpgraded: true }, EXPIRED)).toMatchObject({
      status: 'lapsed',
    });
  });

  it('is active until the end of the billing grace period', async () => {
    billing.getRenewals.mockResolvedValue([
      { originalId: '1', willAutoRenew: true, gracePeriodExpiresAt: NOW + 6 * DAY_MS },
    ]);
    expect(await getEntitlement(EXPIRED)).toMatchObject({
      status: 'active',
      expiresAt: NOW + 6 * DAY_MS,
    });
  });

  it('is active when the renewal information is unavailable', async () => {
    billing.getRenewals.mockRejectedValue(new Error('networkError'));
    expect(await getEntitlement(CURRENT)).toMatchObject({ status: 'active', willRenew: undefined });
  });

  it('does not call sync, which prompts', async () => {
    await getEntitlement(CURRENT);
    expect(billing.sync).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  it('returns the entitlement of the new transaction', async () => {
    billing.purchase.mockResolvedValue({ outcome: 'success', transaction: CURRENT });
    expect(await service.purchase(YEARLY.id)).toMatchObject({
      outcome: 'purchased',
      entitlement: { status: 'active' },
    });
  });

  it('is declined when StoreKit returns an expired transaction', async () => {
    billing.purchase.mockResolvedValue({ outcome: 'success', transaction: EXPIRED });
    expect(await service.purchase(YEARLY.id)).toEqual({ outcome: 'declined' });
  });

  it.each([
    ['pending', 'pending'],
    ['userCancelled', 'cancelled'],
    ['failed', 'declined'],
  ] as const)('reports %s as %s', async (outcome, expected) => {
    billing.purchase.mockResolvedValue({ outcome, transaction: null });
    expect(await service.purchase(YEARLY.id)).toEqual({ outcome: expected });
  });
});

describe('restore', () => {
  it('reads the entitlement after the sync', async () => {
    billing.sync.mockResolvedValue(true);
    billing.getTransactions.mockResolvedValue([CURRENT]);
    expect(await service.restore()).toMatchObject({ status: 'active' });
  });

  it('is undefined when the sign-in is cancelled', async () => {
    billing.sync.mockResolvedValue(false);
    expect(await service.restore()).toBeUndefined();
  });
});

it('forwards transaction updates', () => {
  const listener = jest.fn();
  service.subscribe(listener);
  expect(billing.addListener).toHaveBeenCalledWith('onTransactionUpdate', listener);
});
