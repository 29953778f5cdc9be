import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

const DEFAULT_DURATION_MS = 5000;
export const MIN_TOAST_HEIGHT = 56;

export interface Toast {
  message: string;
  /** An icon or the pet's face. */
  leading?: ReactNode;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
  /** Mounts the toast after the next frame, for a tap that shows a result of its own. */
  isDeferred?: boolean;
}

interface ToastState {
  toast?: Toast;
  /** Increases with each toast. */
  toastCount: number;
  /** Mounted hosts in order. The last one shows the toast. */
  hostIds: string[];
  /** Mounted footers in order. The toast stays above the last one. */
  footers: { id: string; height: number }[];
  /** The measured height of the latest toast. */
  toastHeight: number;
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

function createToastStore(): StoreApi<ToastState> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return createStore<ToastState>((set, get) => ({
    toastCount: 0,
    hostIds: [],
    footers: [],
    toastHeight: MIN_TOAST_HEIGHT,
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

/** The height of the current toast, or undefined while none is shown. */
export function useToastHeight(): number | undefined {
  return useStore(useToastStore(), (state) => state.toast && state.toastHeight);
}

/** Keeps toasts above a footer of `height`, which includes the bottom inset. */
export function useToastAvoidance(height: number): void {
  // The load failure screen has a footer and no `ToastProvider`.
  const store = use(ToastContext);
  const id = useId();
  useEffect(() => {
    if (!store) return;
    store.setState(({ footers }) => ({ footers: [...footers, { id, height }] }));
    return () =>
      store.setState(({ footers }) => ({ footers: footers.filter((footer) => footer.id !== id) }));
  }, [store, id, height]);
}
