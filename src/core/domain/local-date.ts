import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import * as z from 'zod/mini';

dayjs.extend(utc);

/** `YYYY-MM-DD` with no time zone. Values compare and sort as strings. */
export type LocalDate = string;
/** `HH:mm` with no time zone. Values compare and sort as strings. */
export type LocalTime = string;

export const localDateSchema = z.iso.date();
export const localTimeSchema = z.iso.time({ precision: z.TimePrecision.Minute });

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

function toLocalDate(day: Dayjs): LocalDate {
  return day.toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(dayjs.utc(date).add(dayCount, 'day'));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(date: LocalDate): number {
  return dayjs.utc(date).day();
}

export function getDayOfMonth(date: LocalDate): number {
  return dayjs.utc(date).date();
}

/** The Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -((getWeekday(date) + 6) % DAYS_PER_WEEK));
}

/** `dayOfMonth` in the month `monthOffset` months after `date`, clamped to the month's last day. */
export function getDateInMonth(
  date: LocalDate,
  monthOffset: number,
  dayOfMonth: number,
): LocalDate {
  const month = dayjs.utc(date).date(1).add(monthOffset, 'month');
  return toLocalDate(month.date(Math.min(dayOfMonth, month.daysInMonth())));
}

export function getHour(time: LocalTime): number {
  return Number(time.slice(0, 2));
}

export function getMinute(time: LocalTime): number {
  return Number(time.slice(3, 5));
}

export function toLocalTime(hour: number, minute: number): LocalTime {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}
