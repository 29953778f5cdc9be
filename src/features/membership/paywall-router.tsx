import { useEffect } from 'react';
import { hasAccess } from '@/core/domain/access';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { openPaywall } from './open-paywall';

/** Opens the Paywall when an edit is refused, also before mount. Mount it beside the root navigator. */
export function PaywallRouter(): null {
  const store = useAppStore();
  const refusedEditCount = useAppState((state) => state.refusedEditCount);
  useEffect(() => {
    // A widget event can be refused at a past time, when access has returned since.
    const isLapsed = !hasAccess(store.getState().data, store.services.clock.getNow());
    if (refusedEditCount > 0 && isLapsed) openPaywall();
  }, [store, refusedEditCount]);
  return null;
}
