import { countDaysBetween, toLocalTime, type LocalDate, type LocalTime } from './local-date';
import { toUtcTimestamp } from './moment';

/** The device's display preferences for dates and times. */
export interface Locale {
  languageTag: string;
  uses24HourClock: boolean;
}

const DATE_STYLES = {
  /** Thursday, January 14 */
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Thu, Jan 14 */
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Jan 14 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Jan 14, 2027 */
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
  /** January 2027 */
  month: { year: 'numeric', month: 'long' },
  /** Thursday */
  weekday: { weekday: 'long' },
  /** Thu */
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const formatCache = new Map<string, Intl.DateTimeFormat>();

function getFormat(languageTag: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = languageTag + JSON.stringify(options);
  const format =
    formatCache.get(key) ?? new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
  formatCache.set(key, format);
  return format;
}

export function formatDate(date: LocalDate, style: DateStyle, locale: Locale): string {
  return getFormat(locale.languageTag, DATE_STYLES[style]).format(toUtcTimestamp(date, '00:00'));
}

/** "Today", "Tomorrow", "Yesterday" or a short date, with the year when it differs from `today`. */
export function formatRelativeDate(date: LocalDate, today: LocalDate, locale: Locale): string {
  if (date === today) return 'Today';
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 1) return 'Tomorrow';
  if (dayOffset === -1) return 'Yesterday';
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isSameYear ? 'short' : 'withYear', locale);
}

export function formatTime(time: LocalTime, locale: Locale): string {
  const hourCycle = locale.uses24HourClock ? 'h23' : 'h12';
  const format = getFormat(locale.languageTag, { hour: 'numeric', minute: '2-digit', hourCycle });
  return format.format(toUtcTimestamp('2000-01-01', time));
}

/** "6 AM", or "06:00" on a 24-hour clock, where a bare number would not read as a time. */
export function formatHour(hour: number, locale: Locale): string {
  const time = toLocalTime(hour, 0);
  if (locale.uses24HourClock) return formatTime(time, locale);
  const format = getFormat(locale.languageTag, { hour: 'numeric', hourCycle: 'h12' });
  return format.format(toUtcTimestamp('2000-01-01', time));
}

// `toLocaleString` would construct a formatter on each call.
const numberFormat = new Intl.NumberFormat('en-US');

/** "2,000". */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 task", "2,000 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
