import { createStore, type StoreApi } from 'zustand';
import type { Locale } from '@/core/domain/format';
import type { Clock } from '@/core/services/clock/clock';
import { subscribeToMinutes } from '@/core/services/clock/minute-timer';

interface FakeClockState {
  offsetMs: number;
  timeZone: string;
  locale: Locale;
}

export interface FakeClock extends Clock {
  state: StoreApi<FakeClockState>;
}

/** The device's clock plus an offset. A change to its state counts as a tick. */
export function createFakeClock(): FakeClock {
  const device = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  const state = createStore<FakeClockState>(() => ({
    offsetMs: 0,
    timeZone: device.timeZone,
    locale: { languageTag: device.locale, uses24HourClock: !device.hour12 },
  }));
  const getNow = (): number => Date.now() + state.getState().offsetMs;
  return {
    state,
    getNow,
    getTimeZone: () => state.getState().timeZone,
    getLocale: () => state.getState().locale,
    subscribe(listener) {
      const stopFunctions = [subscribeToMinutes(getNow, listener), state.subscribe(listener)];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
