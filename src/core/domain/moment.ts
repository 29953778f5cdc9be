import * as z from 'zod/mini';
import { DAY_MS, MINUTE_MS, type LocalDate, type LocalTime } from './local-date';

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);
export const timestampSchema = z.number().check(z.gte(0), z.lte(MAX_TIMESTAMP));

/** An instant together with its local date and time in `timeZone`. */
export interface Moment {
  now: Timestamp;
  timeZone: string;
  today: LocalDate;
  time: LocalTime;
}

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

// Hermes caches the process time zone, so every conversion names its zone explicitly.
function getZoneFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

export function createMoment(now: Timestamp, timeZone: string): Moment {
  // The format is "MM/DD/YYYY, HH:mm".
  const [month, day, year, hour, minute] = getZoneFormat(timeZone).format(now).split(/\D+/);
  return { now, timeZone, today: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** Reads a local date and time as if the zone were UTC. */
export function toUtcTimestamp(date: LocalDate, time: LocalTime): Timestamp {
  return Date.parse(`${date}T${time}:00Z`);
}

function getUtcOffsetMs(timestamp: Timestamp, timeZone: string): number {
  const { today, time } = createMoment(timestamp, timeZone);
  return toUtcTimestamp(today, time) - Math.floor(timestamp / MINUTE_MS) * MINUTE_MS;
}

/**
 * The instant of a local date and time. Around a DST change, a repeated time resolves to its first
 * instant and a skipped time resolves forward.
 */
export function toTimestamp(date: LocalDate, time: LocalTime, timeZone: string): Timestamp {
  const utcTimestamp = toUtcTimestamp(date, time);
  const offsetBefore = getUtcOffsetMs(utcTimestamp - DAY_MS, timeZone);
  const offsetAfter = getUtcOffsetMs(utcTimestamp + DAY_MS, timeZone);
  const offset = [offsetBefore, offsetAfter].find(
    (candidate) => getUtcOffsetMs(utcTimestamp - candidate, timeZone) === candidate,
  );
  return utcTimestamp - (offset ?? offsetBefore);
}
