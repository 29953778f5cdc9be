import { getMood, type Mood } from '@/core/domain/mood';
import { useAppState } from './store-context';

export function useMood(): Mood {
  return useAppState(({ data, moment }) => getMood(data, moment.now));
}
