import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

const DEFAULT_DURATION_MS = 5000;

export interface Toast {
  message: string;
  /** An icon or the pet's face. */
  leading?: ReactNode;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

interface ToastState {
  toast?: Toast;
  /** Increases with each toast. */
  toastCount: number;
  /** Mounted hosts in order. The last one shows the toast. */
  hostIds: string[];
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

function createToastStore(): StoreApi<ToastState> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return createStore<ToastState>((set, get) => ({
    toastCount: 0,
    hostIds: [],
    showToast(toast) {
      clearTimeout(timer);
      timer = setTimeout(get().hideToast, toast.durationMs ?? DEFAULT_DURATION_MS);
      AccessibilityInfo.announceForAccessibility(toast.message);
      set({ toast, toastCount: get().toastCount + 1 });
    },
    hideToast() {
      clearTimeout(timer);
      set({ toast: undefined });
    },
  }));
}

const ToastContext = createContext<StoreApi<ToastState> | undefined>(undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createToastStore);
  return <ToastContext value={store}>{children}</ToastContext>;
}

export function useToastStore(): StoreApi<ToastState> {
  const store = use(ToastContext);
  if (!store) throw new Error('useToastStore requires a ToastProvider');
  return store;
}

/** Returns a stable function. A new toast replaces the current one. */
export function useShowToast(): (toast: Toast) => void {
  return useToastStore().getState().showToast;
}

export function useIsToastVisible(): boolean {
  return useStore(useToastStore(), (state) => state.toast !== undefined);
}
