import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { hasAccess } from '@/core/domain/access';
import { useAppStore } from '@/core/store/store-context';

/** Wraps a screen that only creates data. Opened by a link with no access, it becomes the Paywall. */
export function AccessGate({ children }: { children: ReactNode }): ReactNode {
  const store = useAppStore();
  // Read once: if access ends while the screen is open, the user's input must stay.
  const [isAllowed] = useState(() =>
    hasAccess(store.getState().data, store.services.clock.getNow()),
  );
  return isAllowed ? children : <Redirect href="/paywall" />;
}
