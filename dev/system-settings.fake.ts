import { createStore, type StoreApi } from 'zustand';
import type { SystemSettings } from '@/core/services/system-settings/system-settings';

export interface FakeSystemSettings extends SystemSettings {
  state: StoreApi<{ openCount: number }>;
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const state = createStore(() => ({ openCount: 0 }));
  return {
    state,
    open: async () => state.setState(({ openCount }) => ({ openCount: openCount + 1 })),
  };
}
