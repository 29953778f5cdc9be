import { formatDate, type Locale } from '@/core/domain/format';
import { getWeekEnd } from '@/core/domain/letters/letter-weeks';
import type { LocalDate } from '@/core/domain/local-date';

/** "Jan 4 – Jan 10", or "Jan 4 – Jan 10, 2027" with `endStyle` set to `withYear`. */
export function formatWeekRange(
  weekStart: LocalDate,
  locale: Locale,
  endStyle: 'monthDay' | 'withYear' = 'monthDay',
): string {
  const start = formatDate(weekStart, 'monthDay', locale);
  return `${start} – ${formatDate(getWeekEnd(weekStart), endStyle, locale)}`;
}
