import { getMood, type Mood } from '@/core/domain/mood';
import { useAppState } from '@/core/store/store-context';

export function usePetMood(): Mood {
  return useAppState(({ data, moment }) => getMood(data, moment.now));
}
