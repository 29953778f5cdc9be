import type { Completion } from '@/core/domain/completion';
import { buildCompletion } from './builders';

/** `count` Completions at the local `YYYY-MM-DD HH:mm` in `dateTime`, each with its own ID. */
export function buildCompletions(
  count: number,
  dateTime: string,
  overrides: Partial<Completion> = {},
): Completion[] {
  const completion = buildCompletion(dateTime, overrides);
  return Array.from({ length: count }, (_, index) => ({
    ...completion,
    id: `${completion.id} ${index}`,
  }));
}
