import { createStore, type StoreApi } from 'zustand';
import type { EventCounts } from '@/core/domain/analytics/event-counts';
import type { Analytics } from '@/core/services/analytics/analytics';
import { httpAnalytics } from '@/core/services/analytics/http-analytics';

/** The `.invalid` domain is reserved and never resolves. */
export const FAKE_ANALYTICS_URL = 'https://analytics.invalid/counts';

interface FakeAnalyticsState {
  isOffline: boolean;
  /** Also makes the production HTTP request, for inspection in the browser's network log. */
  usesHttp: boolean;
  requests: { url: string; counts: EventCounts }[];
}

export interface FakeAnalytics extends Analytics {
  state: StoreApi<FakeAnalyticsState>;
}

export function createFakeAnalytics(): FakeAnalytics {
  const state = createStore<FakeAnalyticsState>(() => ({
    isOffline: false,
    usesHttp: false,
    requests: [],
  }));
  return {
    state,
    async send(url, counts) {
      if (state.getState().isOffline) throw new TypeError('Network request failed');
      state.setState(({ requests }) => ({ requests: [...requests, { url, counts }] }));
      if (state.getState().usesHttp) await httpAnalytics.send(url, counts);
    },
  };
}
