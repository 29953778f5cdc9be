import { createStore, type StoreApi } from 'zustand';
import type { MailService } from '@/core/services/mail/mail-service';

interface FakeMailState {
  hasAccount: boolean;
  canOpenUrl: boolean;
  canCopy: boolean;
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
    canCopy: true,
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
    async copyText(clipboardText) {
      if (!state.getState().canCopy) throw new Error('The clipboard is unavailable');
      state.setState({ clipboardText });
    },
  };
}

/** The recipient and the header fields of a `mailto:` URL, decoded as a mail app decodes them. */
export function parseMailtoUrl(url: string): Record<string, string> {
  const { pathname, search } = new URL(url);
  // URLSearchParams would decode "+" as a space, which RFC 6068 does not.
  const fields = search
    .slice(1)
    .split('&')
    .map((field) => field.split('=').map(decodeURIComponent));
  return { to: decodeURIComponent(pathname), ...Object.fromEntries(fields) };
}
