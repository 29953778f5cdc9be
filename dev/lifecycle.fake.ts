import type { Lifecycle } from '@/core/services/lifecycle/lifecycle';

export interface FakeLifecycle extends Lifecycle {
  emit: (isForeground: boolean) => void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<(isForeground: boolean) => void>();
  return {
    emit: (isForeground) => listeners.forEach((listener) => listener(isForeground)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
