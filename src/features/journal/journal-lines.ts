import type { Variants } from '@/core/domain/variants';

/** The pet's question of the day. It is also the placeholder of a new entry. */
export const PROMPT_LINES: Variants<string> = [
  'What made you smile today?',
  'What caught your eye today?',
  'What tasted good today?',
  'Who was kind to you lately?',
  'What’s worth remembering?',
  'What felt easy today?',
  'What sounded lovely today?',
  'Where did you feel cozy?',
  'What surprised you a little?',
];

export const SAVED_LINES: Variants<string> = [
  'Saved. I’ll keep it safe.',
  'Saved. Thank you for telling me.',
  'Saved. I tucked it away for you.',
  'Saved. I’m glad you wrote it down.',
];
