import { formatCount, formatDate, type Locale } from '@/core/domain/format';
import type { LocalDate } from '@/core/domain/local-date';
import type { ReviewAnswer } from '@/core/domain/return-review';

/** "Away through Sun, Jan 24", "Away for today" or "Away until you’re back". */
export function describeVacation(
  endsOn: LocalDate | undefined,
  today: LocalDate,
  locale: Locale,
): string {
  if (endsOn === undefined) return 'Away until you’re back';
  if (endsOn === today) return 'Away for today';
  return `Away through ${formatDate(endsOn, 'short', locale)}`;
}

/** "3 tasks moved to today, 1 skipped". */
export function describeReviewAnswer(answer: ReviewAnswer): string {
  const skippedCount = answer.skippedTaskIds.length;
  const movedCount = answer.choice === 'leave' ? 0 : answer.reviewTasks.length - skippedCount;
  if (movedCount === 0) return `${formatCount(skippedCount, 'task')} skipped`;
  const result = answer.choice === 'today' ? 'moved to today' : 'spread over the week';
  const skippedText = skippedCount > 0 ? `, ${skippedCount}\u00a0skipped` : '';
  return `${formatCount(movedCount, 'task')} ${result}${skippedText}`;
}
