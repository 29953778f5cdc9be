import type { FeedbackCategory } from '@/core/domain/feedback-draft';
import type { Variants } from '@/core/domain/variants';

export const THANK_YOU_LINES: Record<FeedbackCategory, Variants<string>> = {
  bug: [
    'Good spotting. Thank you!',
    'Thank you! I love chasing bugs.',
    'Thanks for the sharp eyes.',
  ],
  idea: ['Ooh, an idea. Thank you!', 'Thank you! My ears perked up.', 'I love ideas. Thank you!'],
  other: ['Thank you for writing.', 'I love mail. Thank you!', 'Thank you. I’m purring.'],
};

export const SLEEPING_THANK_YOU_LINE = 'Mmm… thank you… zzz';
