import type { Lifecycle } from '@/core/services/lifecycle/lifecycle';

export interface FakeLifecycle extends Lifecycle {
  emit: (isForeground: boolean) => void;
  /** Leaves the foreground, runs `change` and returns, as a visit to the Settings app does. */
  runInBackground: (change: () => void) => void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<(isForeground: boolean) => void>();
  function emit(isForeground: boolean): void {
    listeners.forEach((listener) => listener(isForeground));
  }
  return {
    emit,
    runInBackground(change) {
      emit(false);
      change();
      emit(true);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
