import type { Variants } from '@/core/domain/variants';

/** Spoken on the setup screen. Each line suits an illness as well as a trip. */
export const DEPARTURE_LINES: Variants<string> = [
  'Go rest. I’ll be right here.',
  'Take all the time you need.',
  'You rest. I’ll mind the list.',
  'I already packed my sunglasses.',
  'Look after yourself first.',
  'A break sounds good to me too.',
  'I’ll keep your spot warm.',
];

/** Spoken on the vacation screen while away. */
export const EXTENSION_LINES: Variants<string> = [
  'Stay as long as you like.',
  'No hurry. The sand is warm.',
  'I’m comfy. Are you?',
  'Whenever you’re ready.',
  'The list and I are both fine.',
  'More rest? Good idea.',
  'I’m happy right here.',
];

/** Spoken in the welcome-back sheet. */
export const REVIEW_LINES: Variants<string> = [
  'I kept your list safe.',
  'Let’s ease back in together.',
  'One tap and we’re all settled.',
  'I looked after everything.',
  'We’ll go at your pace.',
  'Everything is where you left it.',
  'Let’s make it a gentle week.',
];
