import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { AppState, AppStore } from './app-store';

export const StoreContext = createContext<AppStore | undefined>(undefined);

/** The store, for passing to actions. It does not subscribe the component to changes. */
export function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error('useAppStore requires a StoreContext provider');
  return store;
}

/** `selector` must return a stable reference; derive arrays and objects with `useMemo`. */
export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useAppStore(), selector);
}
