import type { Variants } from '../variants';

export const RUNDOWN_LINES: Variants<string> = [
  'I had a peek at today. Here’s the plan.',
  'Stretched, washed and ready when you are.',
  'One at a time is plenty. I’d start here.',
  'I saved us a sunny spot to work in.',
  'You do the doing, I’ll do the cheering.',
  'Here’s our day. I like it already.',
  'I lined these up with my paw.',
  'Pick any one and I’ll come along.',
];

export const CLEAR_DAY_LINES: Variants<string> = [
  'Nothing is planned for today. I vote for a nap.',
  'An open day! I’ll be watching the clouds.',
  'No plans on today’s page. Room for something nice.',
  'Today is wide open. I’m happy either way.',
  'A quiet page today. I’m curled up on it.',
  'No plans today, so I’m chasing a leaf.',
  'Today’s page is blank. I left a paw print on it.',
  'Nothing planned. Shall we just see what happens?',
];

export const REMINDER_LINES: Variants<string> = [
  'You asked me to nudge you. Nudge.',
  'I’ll keep you company for this one.',
  'Here it is, whenever you’re ready.',
  'A soft paw on your shoulder.',
  'I’ve been keeping this one safe for you.',
  'Shall we? I’ll bring the purring.',
  'I remembered! I’m rather proud.',
  'There’s a flower waiting in this one.',
];

export const SNOOZE_LINES: Variants<string> = [
  'Back from my nap, as promised.',
  'I kept this warm for an hour.',
  'Me again. Is now a good time?',
  'One hour, counted on my paws.',
];

export const PROMISE_LINES: Variants<string> = [
  'Done with time to spare. I’m so proud.',
  'You said you would, and you did.',
  'Ahead of the clock! I did a little spin.',
  'Early, even. My tail won’t keep still.',
  'I saw that. It made my whole day.',
  'All done, and the spare time is yours.',
  'That’s a promise kept. I’m purring.',
  'You beat the clock. I’m telling the birds.',
];

export const GREETING_LINES: Variants<string> = [
  'Just saying hello. That’s the whole message.',
  'I found a sunbeam and thought of you.',
  'A butterfly landed on my nose. Big day.',
  'This is your invitation to stretch like a cat.',
  'I hope something small and good happens today.',
  'I watched a cloud that looked like a fish.',
  'Had some water lately? I just had mine.',
  'No reason. I just like you.',
  'I sat in a box today. Highly recommended.',
  'Sending one slow blink your way.',
];

export const LETTER_LINES: Variants<string> = [
  'I wrote to you. The ink is nearly dry.',
  'Special delivery! I licked the envelope myself.',
  'It’s sealed with a paw, and it’s all yours.',
  'Something to read with your feet up.',
  'It’s Sunday, so I got out my good paper.',
  'You have mail. I’m sitting on it to keep it warm.',
  'A few words from the meadow, whenever you like.',
  'I used my best handwriting for this one.',
];
