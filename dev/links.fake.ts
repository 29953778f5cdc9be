import { createStore, type StoreApi } from 'zustand';
import type { LinkOpener } from '@/core/services/links/link-opener';

interface FakeLinksState {
  canOpen: boolean;
  openedUrls: string[];
}

export interface FakeLinks extends LinkOpener {
  state: StoreApi<FakeLinksState>;
}

export function createFakeLinks(): FakeLinks {
  const state = createStore<FakeLinksState>(() => ({ canOpen: true, openedUrls: [] }));
  return {
    state,
    async open(url) {
      if (!state.getState().canOpen) throw new Error(`Unable to open URL: ${url}`);
      state.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
    },
  };
}
