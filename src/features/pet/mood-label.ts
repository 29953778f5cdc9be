import type { Mood } from '@/core/domain/mood';

const MOOD_DESCRIPTIONS: Record<Mood, string> = {
  sleeping: 'is sleeping',
  // The no-break space keeps the last word from wrapping alone.
  away: 'is on vacation\u00a0too',
  droopy: 'is a little droopy',
  calm: 'is calm',
  happy: 'is happy',
  glowing: 'is glowing',
};

/** "Buddy is happy". */
export function formatMoodLabel(petName: string, mood: Mood): string {
  return `${petName} ${MOOD_DESCRIPTIONS[mood]}`;
}
