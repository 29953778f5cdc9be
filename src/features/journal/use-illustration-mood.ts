import { getMood, type Mood } from '@/core/domain/mood';
import { useAppState } from '@/core/store/store-context';

/** The pet is happy in the journal whatever its score, unless it is asleep or away. */
export function useIllustrationMood(): Mood {
  const mood = useAppState(({ data, moment }) => getMood(data, moment.now));
  return mood === 'sleeping' || mood === 'away' ? mood : 'happy';
}
