import { formatCount, formatDate, type DateStyle, type Locale } from '@/core/domain/format';
import type { LocalDate } from '@/core/domain/local-date';
import type { ReviewAnswer } from '@/core/domain/return-review';

/** "through Sunday, January 24", "for today" or "until you’re back". */
export function describeVacationEnd(
  endsOn: LocalDate | undefined,
  today: LocalDate,
  locale: Locale,
  style: DateStyle = 'full',
): string {
  if (endsOn === undefined) return 'until you’re back';
  if (endsOn === today) return 'for today';
  return `through ${formatDate(endsOn, style, locale)}`;
}

/** "3 tasks moved to today, 1 skipped". */
export function describeReviewAnswer(answer: ReviewAnswer): string {
  const skippedCount = answer.skippedTaskIds.length;
  const movedCount = answer.choice === 'leave' ? 0 : answer.reviewTasks.length - skippedCount;
  if (movedCount === 0) return `${formatCount(skippedCount, 'task')} skipped`;
  const result = answer.choice === 'today' ? 'moved to today' : 'spread over the week';
  const skippedText = skippedCount > 0 ? `, ${skippedCount} skipped` : '';
  return `${formatCount(movedCount, 'task')} ${result}${skippedText}`;
}
