import type { AppStore } from './app-store';
import { refreshEntitlement } from './membership-actions';

/** Refreshes the entitlement at launch, on foreground and on each transaction update. */
export function startMembershipSync(store: AppStore): () => void {
  const { lifecycle, membership } = store.services;
  const stopFunctions = [
    membership.subscribe(() => void refreshEntitlement(store)),
    lifecycle.subscribe((isForeground) => {
      if (isForeground) void refreshEntitlement(store);
    }),
  ];
  void refreshEntitlement(store);
  return () => stopFunctions.forEach((stop) => stop());
}
