import { getCalendars, getLocales } from 'expo-localization';
import type { Clock } from './clock';
import { subscribeToMinutes } from './minute-timer';

export const iosClock: Clock = {
  getNow: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  getLocale: () => ({
    languageTag: getLocales()[0].languageTag,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
  }),
  subscribe: (listener) => subscribeToMinutes(Date.now, listener),
};
