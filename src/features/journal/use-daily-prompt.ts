import { getDayIndex, selectVariant } from '@/core/domain/variants';
import { useAppState } from '@/core/store/store-context';
import { PROMPT_LINES } from './journal-lines';

export function useDailyPrompt(): string {
  const today = useAppState((state) => state.moment.today);
  return selectVariant(PROMPT_LINES, getDayIndex(today));
}
