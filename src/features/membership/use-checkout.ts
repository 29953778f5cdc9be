import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { purchaseMembership, restoreMembership } from '@/core/store/membership-actions';
import { useAppStore } from '@/core/store/store-context';
import { playHaptic } from '@/ui/motion';
import { PURCHASE_NOTICES, RESTORE_NOTICES, type OutcomeNotice } from './outcome-notices';

type RequestKind = 'purchase' | 'restore';

export interface Checkout {
  activeRequest?: RequestKind;
  /** Why the latest request did not end in a membership. */
  notice?: OutcomeNotice;
  purchaseOffer: (productId: string) => void;
  restorePurchases: () => void;
}

/** Runs one App Store request at a time. */
export function useCheckout(onRestored?: () => void): Checkout {
  const store = useAppStore();
  const [state, setState] = useState<Pick<Checkout, 'activeRequest' | 'notice'>>({});
  // Two taps can arrive before the render that disables the button.
  const isBusyRef = useRef(false);

  async function runRequest(
    kind: RequestKind,
    request: () => Promise<OutcomeNotice | undefined>,
  ): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setState({ activeRequest: kind });
    const notice = await request();
    isBusyRef.current = false;
    setState({ notice });
    if (!notice) return;
    if (notice.tone === 'destructive') playHaptic('error');
    AccessibilityInfo.announceForAccessibility(`${notice.title}. ${notice.message}`);
  }

  return {
    ...state,
    purchaseOffer: (productId) =>
      runRequest(
        'purchase',
        async () => PURCHASE_NOTICES[await purchaseMembership(store, productId)],
      ),
    restorePurchases: () =>
      runRequest('restore', async () => {
        const outcome = await restoreMembership(store);
        if (outcome === 'restored') onRestored?.();
        return RESTORE_NOTICES[outcome];
      }),
  };
}
