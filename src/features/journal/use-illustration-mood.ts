import { isFrozenMood, type Mood } from '@/core/domain/mood';
import { useMood } from '@/core/store/use-mood';

/** The pet is happy in the journal whatever its score, unless it is asleep or away. */
export function useIllustrationMood(): Mood {
  const mood = useMood();
  return isFrozenMood(mood) ? mood : 'happy';
}
