import { createStore, type StoreApi } from 'zustand';
import type { MailService } from '@/core/services/mail/mail-service';

interface FakeMailState {
  hasAccount: boolean;
  canOpenUrl: boolean;
  openedUrls: string[];
  clipboardText: string;
}

export interface FakeMail extends MailService {
  state: StoreApi<FakeMailState>;
}

export function createFakeMail(): FakeMail {
  const state = createStore<FakeMailState>(() => ({
    hasAccount: true,
    canOpenUrl: true,
    openedUrls: [],
    clipboardText: '',
  }));
  return {
    state,
    isAvailable: async () => state.getState().hasAccount,
    async openUrl(url) {
      if (!state.getState().canOpenUrl) throw new Error(`Unable to open URL: ${url}`);
      state.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
    },
    copyText: async (clipboardText) => state.setState({ clipboardText }),
  };
}
