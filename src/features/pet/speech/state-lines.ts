import type { Variants } from '@/core/domain/variants';
import type { DayPeriod } from '../art/palette';

type Lines = Variants<string>;

export const SLEEPING_LINES: Lines = [
  'Zzz… I’m keeping your list safe.',
  'Mmm… dreaming of daisies.',
  'Zzz… it’s so cozy here.',
  'Mmm… I saved you a warm spot.',
  'Zzz… chasing dream butterflies.',
  'Mmm… is that you? How nice.',
  'Zzz… five more minutes.',
];

export const AWAY_LINES: Lines = [
  'Take your time. I found a beach.',
  'Rest up. I’m watching the waves.',
  'My only plan is this parasol.',
  'I saved you a spot in the shade.',
  'Everything can wait. Even me.',
  'I have sand in my toes. Bliss.',
  'Be gentle with yourself today.',
  'I waved at a boat. It waved back.',
];

export const DROOPY_LINES: Lines = [
  'I’m a bit sleepy. Glad you’re here.',
  'Slow day? Those are my specialty.',
  'Oh, it’s you. That’s the best part.',
  'I’m low on zoomies, full of love.',
  'Let’s take it easy together.',
  'Come sit with me for a minute.',
  'I was just thinking about you.',
];

/** The stored tasks did not load whole, so these lines claim nothing about the list. */
export const UNKNOWN_LIST_LINES: Lines = [
  'I’m right here with you.',
  'Hello, you. I’m glad you came.',
  'I’ll keep you company.',
  'We’ll take it one step at a time.',
  'I’m staying close by.',
  'It’s good to have you here.',
  'You and me, side by side.',
];

/** No open task exists and nothing was completed today. */
export const EMPTY_LIST_LINES: Lines = [
  'What shall we do first?',
  'A fresh page. I love those.',
  'Tell me one thing. I’m all ears.',
  'I’m ready when you are.',
  'Tiny tasks are my favorite kind.',
  'Got something on your mind?',
  'I’ll hold your list for you.',
];

/** Open tasks exist, but none is due and nothing was completed today. */
export const FREE_DAY_LINES: Lines = [
  'Nothing due. Let’s watch the sky.',
  'A free day! I vote for a nap.',
  'Today is wide open. I like it.',
  'No plans today, just us.',
  'All clear. I’m enjoying the view.',
  'A quiet day suits me fine.',
  'Room to breathe. I’ll join you.',
];

export const ALL_DONE_LINES: Lines = [
  'That’s everything. Come sit with me.',
  'All done! Look at our garden.',
  'What a day we had.',
  'The list is clear. I’m so proud.',
  'Finished! Time for paws up.',
  'Nothing left but to enjoy it.',
  'We did it. Well, you did. I cheered.',
];

/** Tasks are due and nothing was completed today. */
export const START_LINES: Record<DayPeriod, Lines> = {
  dawn: [
    'Good morning. I saved you a sunrise.',
    'You’re up early. Me too, mostly.',
    'First a stretch, then we’ll see.',
    'The grass is still dewy. I checked.',
    'Morning! The birds say hello.',
    'I love this quiet bit of the day.',
    'A brand-new day, just for us.',
  ],
  day: [
    'Pick any one. I’ll keep you company.',
    'I have a good feeling about today.',
    'One thing at a time suits me.',
    'I found us a sunny spot to work.',
    'Start anywhere. I’m right here.',
    'I wonder what we’ll grow today.',
    'Small steps. I have small paws.',
  ],
  dusk: [
    'Look at that sky. I’m glad you came.',
    'Good evening. How was your day?',
    'One little thing, or just a cuddle?',
    'The light is all golden. Like me.',
    'Evenings are nicer with you here.',
    'We can go gently this evening.',
    'I saved the sunset for you.',
  ],
  night: [
    'The stars are out. So am I.',
    'Resting counts too, you know.',
    'I’ll watch the list while you sleep.',
    'It’s cozy here. No hurry at all.',
    'I counted the stars. Lots.',
    'Tomorrow has plenty of room.',
    'The moon and I say hello.',
  ],
};

/** Some tasks were completed today and some are left. `{done}` is the number completed. */
export const PROGRESS_LINES: Record<'calm' | 'happy' | 'glowing', Lines> = {
  calm: [
    '{done} done. I noticed.',
    'Our garden has started. I like it.',
    'This is a nice, steady pace.',
    '{done} done, and I’m feeling cozy.',
    'I’m keeping the flowers company.',
    'Bit by bit is how I like it.',
    'I’m happy just being here with you.',
  ],
  happy: [
    '{done} done, and I saw it all.',
    'My tail has a mind of its own today.',
    'It smells like flowers around here.',
    '{done} done. I’m purring.',
    'We make a good team, you and I.',
    'I like how today is going.',
    'I can’t stop smiling.',
  ],
  glowing: [
    'I’m sparkling. That’s your doing.',
    '{done} done! I might float away.',
    'Best day. I’m telling the bees.',
    'I have the zoomies!',
    'Even my whiskers are happy.',
    '{done} done! Take a bow.',
    'I’m so full of sunshine.',
  ],
};
