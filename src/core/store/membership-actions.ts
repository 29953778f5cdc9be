import { applyEntitlement, isMembershipLost } from '@/core/domain/entitlement';
import { isSubscribed, type Entitlement } from '@/core/domain/membership';
import type { PurchaseResult } from '@/core/services/membership/membership-service';
import type { AppStore } from './app-store';
import { applyEventsAndRefresh } from './time-sync';
import { updateData } from './update-data';

export type PurchaseOutcome = PurchaseResult['outcome'] | 'unreachable';
export type RestoreOutcome = 'restored' | 'notFound' | 'cancelled' | 'unreachable';

/** Each store's latest refresh. A later refresh, a purchase or a restore supersedes it. */
const latestRefreshes = new WeakMap<AppStore, Promise<Entitlement>>();

function saveEntitlement(store: AppStore, entitlement: Entitlement): void {
  latestRefreshes.delete(store);
  // A transaction update can precede the foreground event, and with it the widget events.
  applyEventsAndRefresh(store);
  const wasMembershipLost = isMembershipLost(store.getState().data);
  updateData(store, (data, moment) => applyEntitlement(data, entitlement, moment));
  // Widget events wait while the cached membership is lost.
  if (wasMembershipLost) applyEventsAndRefresh(store);
}

/** Never rejects: if the App Store cannot be reached, the cached entitlement decides access. */
export async function refreshEntitlement(store: AppStore): Promise<void> {
  const request = store.services.membership.getEntitlement();
  latestRefreshes.set(store, request);
  const entitlement = await request.catch(() => undefined);
  if (entitlement && latestRefreshes.get(store) === request) saveEntitlement(store, entitlement);
}

export async function purchaseMembership(
  store: AppStore,
  productId: string,
): Promise<PurchaseOutcome> {
  const result = await store.services.membership.purchase(productId).catch(() => undefined);
  if (result?.outcome === 'purchased') saveEntitlement(store, result.entitlement);
  return result?.outcome ?? 'unreachable';
}

export async function restoreMembership(store: AppStore): Promise<RestoreOutcome> {
  const { membership, clock } = store.services;
  let entitlement: Entitlement | undefined;
  try {
    entitlement = await membership.restore();
  } catch {
    return 'unreachable';
  }
  if (!entitlement) return 'cancelled';
  saveEntitlement(store, entitlement);
  return isSubscribed(entitlement, clock.getNow()) ? 'restored' : 'notFound';
}

/** Rejects if the App Store's sheet does not open. */
export async function manageMembership(store: AppStore): Promise<void> {
  await store.services.membership.manageSubscription();
  // Turning renewal off creates no transaction, so no update reports it.
  await refreshEntitlement(store);
}
