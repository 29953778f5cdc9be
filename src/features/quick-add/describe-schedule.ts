import { formatRelativeDate, formatTime, type Locale } from '@/core/domain/format';
import type { LocalDate } from '@/core/domain/local-date';
import type { QuickAddResult } from '@/core/domain/quick-add';
import { describeRepeatRule } from '@/core/domain/repeat-description';

/** The chip's text, such as "Tomorrow · 5:00 PM". Undefined if no schedule was typed. */
export function describeSchedule(
  { dueDate, dueTime, repeatRule }: QuickAddResult,
  today: LocalDate,
  locale: Locale,
): string | undefined {
  if (!dueDate) return undefined;
  const day = repeatRule
    ? describeRepeatRule(repeatRule, locale)
    : formatRelativeDate(dueDate, today, locale);
  return dueTime ? `${day} · ${formatTime(dueTime, locale)}` : day;
}
