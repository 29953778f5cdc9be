import { useEffect, useState } from 'react';
import type { Services } from '@/core/services/services';
import type { AppStore } from '@/core/store/app-store';
import { openStore } from '@/core/store/open-store';
import { startSubscribers } from '@/core/store/start-subscribers';

type LoadState =
  | { status: 'loading' }
  | { status: 'ready'; store: AppStore }
  | { status: 'failed'; error: unknown; retry: () => void };

/** Loads the stored data, and runs the store's subscribers while the caller is mounted. */
export function useStoreLoader(services: Services): LoadState {
  const [state, setState] = useState<LoadState>({ status: 'loading' });

  useEffect(() => {
    let isMounted = true;
    let stopSubscribers: (() => void) | undefined;
    async function loadStore(): Promise<void> {
      try {
        const store = await openStore(services);
        if (!isMounted) return;
        stopSubscribers?.();
        stopSubscribers = startSubscribers(store);
        setState({ status: 'ready', store });
      } catch (error) {
        setState({ status: 'failed', error, retry: () => void loadStore() });
      }
    }
    void loadStore();
    return () => {
      isMounted = false;
      stopSubscribers?.();
    };
  }, [services]);

  return state;
}
