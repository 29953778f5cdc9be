import type { Variants } from '../variants';
import type { DayPart, Occasion } from './week-summary';

// A day can be "last Sunday evening", so it never starts a sentence. A title can end in its own
// punctuation, so none follows it. The lists differ in length, which varies their combinations.

/** "on Friday", but "last Sunday evening". */
function formatOnDay(day: string): string {
  return day.startsWith('last') ? day : `on ${day}`;
}

export const OCCASION_LINES: Record<Occasion, Variants<string>> = {
  firstWeek: [
    'This is my very first letter, so please excuse the paw prints.',
    'We met this week, and I already like you enough to learn to write.',
    'I’ve never written a letter before, but I’ve never had a you before.',
  ],
  vacation: [
    'You took some time off this week, and I’m glad you did.',
    'Part of this week was for resting, which is my special subject.',
    'You stepped away for a bit, so I’m writing with sand between my toes.',
    'I hope your time away has been gentle with you.',
  ],
  return: [
    'Welcome back! I’m still shaking the sand out of my fur.',
    'You came back from your time away, and I purred so hard I hiccuped.',
    'It’s so good to have you back. The beach was nice, but it isn’t you.',
    'First things first: welcome back. I’ve put my sunglasses away.',
    'You’re back from your break, and your spot was still warm. I saw to that.',
  ],
};

export const QUIET_OPENING_LINES: Variants<string> = [
  'I have no big reason for writing, except that it’s Sunday and I like you.',
  'The meadow is soft and still, and I’m writing this lying down.',
  'I was watching the clouds go by, and the nicest of them made me think of you.',
  'Here is a small letter, with nothing in it that needs doing.',
  'I found a warm patch of grass and a clean sheet of paper, so here I am.',
  'It’s Sunday, the light has gone all golden, and you’re on my mind.',
  'I tried to mail you a purr, but it wouldn’t stay in the envelope.',
  'I hope this finds you somewhere comfortable, ideally under a blanket.',
  'This letter is mostly a hug, with some words to hold it together.',
];

export const QUIET_LINES: Variants<string> = [
  'Whatever your week held, I’m on your side.',
  'So much of a week never goes on a list, and I think those parts count too.',
  'You don’t have to do anything at all to be my favorite person.',
  'I hope somebody was kind to you, and that you had something good to eat.',
  'I like knowing you’re out there, being you.',
  'Your spot beside me is warm whenever you’d like it.',
  'If you have a minute, spend it on a long stretch. I swear by them.',
  'I’m happy just being yours.',
];

export const SINGLE_COUNT_LINES: Variants<string> = [
  'You finished one thing this week, and I’ve been admiring it from every side.',
  'One thing got done this week, and a flower came up to celebrate.',
  'You checked off one thing this week, and I felt it in my whiskers.',
  'This week you finished one thing, which is the perfect number for carrying around proudly.',
  'I’m writing to report one thing done and one very pleased cat.',
  'You saw one thing through this week, and I cheered loud enough to startle a moth.',
  'One whole thing, finished! I’ve told the bees.',
];

export const COUNT_LINES = [
  (things) => `You finished ${things} this week, and I had the best seat in the house.`,
  (things) => `I counted on my paws, then counted again to be sure: ${things} done this week.`,
  (things) => `This week you finished ${things}, and each one grew a flower.`,
  (things) => `I’m pleased to report ${things} done and one very proud cat.`,
  (things) => `You checked off ${things} this week, and my tail went up every time.`,
  (things) => `Word around the meadow is that you finished ${things}. I may have told everyone.`,
  (things) => `I set aside a pebble for everything you finished this week: ${things} in all.`,
  (things) => `You saw ${things} through this week, under my close and fluffy supervision.`,
  (things) => `I’ve been saving this up for Sunday: you finished ${things}!`,
  (things) => `According to my notes, which I slept on, you finished ${things} this week.`,
  (things) => `This week you got ${things} done, and I purred about each one.`,
] satisfies Variants<(things: string) => string>;

export const SINGLE_DAY_LINES = [
  (day) => `Naturally, ${day} was my favorite part of the week.`,
  (day) => `I’ve drawn a little heart around ${day}.`,
  (day) => `I’ll always think fondly of ${day}.`,
  (day) => `I now recommend ${day} to everyone I meet.`,
] satisfies Variants<(day: string) => string>;

export const ONE_DAY_LINES = [
  (day) => `It all happened ${formatOnDay(day)}, in one lovely pounce.`,
  (day) => `You fit it all into ${day}, the way I fit into a shoebox.`,
  (day) => `You did the whole lot ${formatOnDay(day)}. I’m still catching my breath.`,
] satisfies Variants<(day: string) => string>;

export const BEST_DAY_LINES = [
  (day, count) => `I’d say ${day} was your day, with ${count} done.`,
  (day) => `The meadow was at its fullest ${formatOnDay(day)}.`,
  (day, count) => `I’m still thinking about ${day}, when ${count} flowers came up.`,
  (day) => `Your fullest day was ${day}, and I needed a nap just from watching.`,
  (day, count) => `You finished ${count} ${formatOnDay(day)} alone, so I’ve given it a gold star.`,
  (day) => `The prize for best day goes to ${day}. The prize is a leaf.`,
  (day) => `Things really bloomed ${formatOnDay(day)}.`,
] satisfies Variants<(day: string, count: number) => string>;

export const TIED_DAY_LINES = [
  (first, second) => `Best day is a tie, so ${first} and ${second} are sharing the ribbon.`,
  (first, second) => `I tried to choose between ${first} and ${second}, and fell asleep happy.`,
  (first, second) =>
    `In the race for best day, ${first} and ${second} finished whisker to whisker.`,
  (first, second) => `Both ${first} and ${second} claim to be your best day, and both are right.`,
  (first, second) => `You had two best days, ${first} and ${second}. One for each ear.`,
] satisfies Variants<(firstDay: string, secondDay: string) => string>;

export const SPREAD_LINES: Variants<string> = [
  'You sprinkled your check marks across the days, like seeds.',
  'You did some here and some there, which is how I like my snacks.',
  'You shared the work around, so several days got to feel special.',
  'The flowers kept coming on different days, so there was always a surprise.',
];

export const DAY_PART_LINES: Record<DayPart, Variants<string>> = {
  morning: [
    'Most of your flowers opened in the morning, with the dew still on the grass.',
    'You did most things before noon, while I was still washing my ears.',
    'Morning was your time, and the birds were impressed.',
    'The morning sun got to see most of your work.',
  ],
  afternoon: [
    'You did most things in the afternoon, and I gladly moved my nap to watch.',
    'Afternoon was your time, just when the sunbeam reaches my spot.',
    'Most of your flowers opened in the afternoon, with the bees humming along.',
  ],
  evening: [
    'Most of your flowers opened in the evening, with the fireflies looking on.',
    'Evening was your time. Mine too, as it happens.',
    'You did most things in the evening, when everything is coziest.',
  ],
};

export const ONLY_TASK_LINES = [
  (title) => `The star of the week was “${title}” and I thought you did it beautifully.`,
  (title) => `I keep saying “${title}” to myself, followed by “done.”`,
  (title) => `The flower from “${title}” had the whole meadow to itself, and it loved that.`,
  (title) => `I’ve added “${title}” to my list of reasons to be proud of you.`,
  (title) => `I was right beside you for “${title}” and I wouldn’t have been anywhere else.`,
] satisfies Variants<(title: string) => string>;

type TaskLine = (title: string, day: string) => string;

export const BIGGEST_TASK_LINES = [
  (title, day) =>
    `Your biggest task was “${title}” and you did it ${formatOnDay(day)}. I had to sit down.`,
  (title) => `Nothing was bigger than “${title}” and you climbed right over it.`,
  (title) => `The tallest flower came from “${title}” and I used it as a parasol.`,
  (title, day) => `When you finished “${title}” ${formatOnDay(day)}, I did a lap of the meadow.`,
  (title) => `I know “${title}” was the heavy one. You can put it down now.`,
  (title) => `“${title}” was the big one, and it’s done. I love that word.`,
  (title) => `I tell the story of “${title}” to anyone who sits still. It was the biggest of all.`,
] satisfies Variants<TaskLine>;

export const FAVORITE_TASK_LINES = [
  (title) => `I had a soft spot for “${title}” from the start.`,
  (title, day) => `When you finished “${title}” ${formatOnDay(day)}, I did a little spin.`,
  (title) => `I pressed the flower from “${title}” in a book, by sitting on the book.`,
  (title) => `I don’t fully understand “${title}” but I could tell you did it well.`,
  (title, day) => `I especially liked seeing “${title}” get its check mark ${formatOnDay(day)}.`,
  (title) => `“${title}” is done, and I hope you felt as light as I did.`,
  (title) => `I told a ladybug about “${title}” and she was speechless.`,
  (title) => `I’ve picked “${title}” as the one to be proudest of.`,
] satisfies Variants<TaskLine>;

export const REPEATED_TASK_LINES = [
  (title, times) => `You came back to “${title}” ${times}, and I do love a ritual.`,
  (title, times) => `You also took care of “${title}” ${times}, without any fuss.`,
  (title, times) => `“${title}” got your attention ${times}. Lucky thing.`,
  (title, times) => `I noticed you did “${title}” ${times}. It’s starting to feel like our thing.`,
  (title, times) => `You kept up with “${title}” and did it ${times}.`,
  (title, times) => `I saw “${title}” done ${times}, and it never got old.`,
  (title, times) => `You did “${title}” ${times}, the way I return to a good sunbeam.`,
  (title, times) => `You made room for “${title}” ${times}. I call that care.`,
  (title, times) => `Our friend “${title}” was checked off ${times}.`,
] satisfies Variants<(title: string, times: string) => string>;

export const JOURNAL_LINES = [
  (moments) => `You tucked ${moments} into your journal. I didn’t peek, but I did sit on it.`,
  (moments) => `You wrote down ${moments}, and I’m guarding the journal with my whole body.`,
  (moments) => `You gave ${moments} a home in your journal. It looks cozy in there.`,
  (moments) => `You saved ${moments} in your journal, which I think future you will like.`,
  (moments) => `I’m glad you stopped to write down ${moments}. Noticing is very catlike.`,
  (moments) => `You caught ${moments} for your journal. I’ve never even caught the moth.`,
] satisfies Variants<(moments: string) => string>;

export const JOURNAL_PHOTO_LINES = [
  (moments) => `You kept ${moments} in your journal, in pictures as well as words.`,
  (moments) => `You put ${moments} in your journal, photo included. I’m available to model.`,
  (moments) => `You saved ${moments} in your journal, and even took care of the illustrations.`,
  (moments) => `You added ${moments} to your journal. I hear there’s photographic evidence.`,
  (moments) => `I’m glad you kept ${moments} in your journal, picture and all.`,
] satisfies Variants<(moments: string) => string>;

export const PETTING_LINES: Variants<string> = [
  'Thank you for petting me. I haven’t washed that spot.',
  'You petted me this week, which I consider important work.',
  'I remember being petted. I replay it before naps.',
  'You found time to pet me, and I’m still a little bit melted.',
  'For the record, the petting was excellent.',
  'I was petted this week, and I’d like that written down somewhere. There.',
  'Thank you for the scratch behind the ears. That was exactly the spot.',
];
