import type { PetReturn } from '@/core/domain/pet';
import type { Effort } from '@/core/domain/task';
import type { Variants } from '@/core/domain/variants';

type Lines = Variants<string>;

export const COMPLETION_LINES: Record<Effort, Lines> = {
  tiny: [
    'Tiny, and I loved it.',
    'Ooh, a little blossom!',
    'That one tickled.',
    'Little things count with me.',
    'My ears just perked up.',
    'Quick as a pounce!',
    'Small and sweet. Like me.',
  ],
  small: [
    'A tulip! For me?',
    'Nicely done. I saw that.',
    'That put a hop in my step.',
    'High paw!',
    'One more for our garden.',
    'I felt that in my whiskers.',
    'Oh, that’s a good one.',
  ],
  medium: [
    'That took some doing. Hooray!',
    'Look how tall that one grew!',
    'Both paws up for that!',
    'I’m doing my happy hop.',
    'You did it! I knew you would.',
    'That deserves a proper purr.',
    'Ooh, I’m proud of us.',
  ],
  large: [
    'That was huge! I’m dancing!',
    'The big one! You did the big one!',
    'Wow. I need to sit down.',
    'Our tallest kind of flower!',
    'I’m telling everyone about this.',
    'You moved a mountain. I watched!',
    'Take a breath. That was a lot!',
  ],
};

export const UNDO_LINES: Lines = [
  'No problem. I put it back.',
  'Back on the list it goes.',
  'I’ll keep that seed for later.',
  'Undone. Easy as that.',
  'Got it. Whenever you like.',
  'I tap the wrong things too.',
  'All good. I’m holding it for you.',
];

export const PETTING_LINES: Lines = [
  'Mmm, right behind the ears.',
  'Prrrrrrr.',
  'Hello, favorite person.',
  'Oh, that’s the spot.',
  'Hee hee. Again!',
  'You have very good hands.',
  'I could do this all day.',
  'I like you a whole lot.',
  'Boop!',
  'This is my favorite task.',
  'My purr is on full volume.',
];

export const SLEEPING_PETTING_LINES: Lines = [
  'Mmm… that’s nice…',
  'Prrr… zzz…',
  'Mmm… I know that hand…',
  'Zzz… love you too…',
  'Mmm… so warm…',
  'Prrr… what a good dream…',
  'Zzz… behind the ears…',
];

export const GREETING_LINES: Record<PetReturn['reason'], Lines> = {
  idle: [
    'Good to see you. I kept your spot warm.',
    'There you are! Good to see you.',
    'Hello, you. I saved you a sunbeam.',
    'You’re here! My day just got better.',
    'Welcome back. I had a lovely nap.',
    'Oh, hello! I’m so glad it’s you.',
    'Welcome back. Come sit with me.',
  ],
  vacation: [
    'Welcome back! I brought you a shell.',
    'We’re home! Tell me everything.',
    'Welcome back! I’m still a bit sandy.',
    'Together again! Let’s ease in.',
    'Welcome home! The meadow says hi.',
    'You’re back! Best part of my trip.',
    'Home again! I saved you a big hug.',
  ],
  lapse: [
    'What a nap! Good to see you.',
    'I’m awake! I dreamed about you.',
    'Big stretch… hello again!',
    'Oh, hello! I slept so well.',
    'I woke up and here you are!',
    'All rested. I’m glad it’s you.',
    'Hello again! I kept everything safe.',
  ],
};
