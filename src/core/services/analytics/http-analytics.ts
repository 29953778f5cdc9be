import type { Analytics } from './analytics';

export const httpAnalytics: Analytics = {
  async send(url, counts) {
    await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(counts),
      // A cookie would let the server link one request to the next.
      credentials: 'omit',
      // A redirect would deliver the counts to an address that the build does not name.
      redirect: 'error',
    });
  },
};
