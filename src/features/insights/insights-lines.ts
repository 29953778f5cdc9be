import type { Observation, PartOfDay } from '@/core/domain/insights/observations';
import type { Variants } from '@/core/domain/variants';

export const LEARNING_LINES: Variants<string> = [
  'I’m getting to know your days.',
  'I like watching how you do things.',
  'I’m taking notes. Tiny paw notes.',
];

export const INACTIVE_LINES: Variants<string> = [
  'I remember everything we did.',
  'I’m here whenever you like.',
];

export const PART_OF_DAY_NAMES: Record<PartOfDay, string> = {
  morning: 'Mornings',
  afternoon: 'Afternoons',
  evening: 'Evenings',
  night: 'Nights',
};

/** `count` is always five or more, so every noun is plural. */
type Line = (values: { count: string; subject: string }) => string;

interface ObservationLines {
  title: Line;
  messages: Variants<Line>;
}

const OBSERVATION_LINES: Record<Observation['kind'], ObservationLines> = {
  partOfDay: {
    title: ({ subject }) => `${subject} suit you`,
    messages: [
      ({ count }) =>
        `I counted ${count} finished tasks then, more than in any other part of the day.`,
      ({ count }) => `That’s when you finish the most: ${count} tasks. I make sure I’m up for it.`,
    ],
  },
  weekday: {
    title: ({ subject }) => `${subject} is your day`,
    messages: [
      ({ count }) =>
        `It has ${count} of your finished tasks, the most of any day. I look forward to it.`,
      ({ count }) => `${count} tasks got done on that day of the week. I’ve marked it with a paw.`,
    ],
  },
  fullestDay: {
    title: () => 'A day to remember',
    messages: [
      ({ count, subject }) => `On ${subject}, you finished ${count} tasks. What a garden that was.`,
      ({ count, subject }) => `I still think about ${subject}. ${count} flowers in one day!`,
    ],
  },
  list: {
    title: () => 'A well-loved list',
    messages: [
      ({ count, subject }) => `“${subject}” got the most of your care, with ${count} tasks done.`,
      ({ count, subject }) => `I watched you finish ${count} tasks from “${subject}”.`,
    ],
  },
  routine: {
    title: () => 'Our little ritual',
    messages: [
      ({ count, subject }) => `You did “${subject}” ${count} times. I never get tired of it.`,
      ({ count, subject }) => `“${subject}”, ${count} times over. I know it by heart now.`,
    ],
  },
  weekend: {
    title: () => 'Weekend wins',
    messages: [
      ({ count }) => `You finished ${count} tasks on Saturdays and Sundays. I liked the company.`,
      ({ count }) => `${count} of your flowers grew on a weekend. I napped right beside them.`,
    ],
  },
  tinyTasks: {
    title: () => 'Little things add up',
    messages: [
      ({ count }) => `You finished ${count} tiny tasks, and I felt every one.`,
      ({ count }) => `${count} tiny tasks, ${count} tiny flowers. They’re just my size.`,
    ],
  },
  largeTasks: {
    title: () => 'You do big things',
    messages: [
      ({ count }) => `You finished ${count} large tasks. I had to sit down just watching.`,
      ({ count }) => `${count} large tasks are done. I’m very proud of that.`,
    ],
  },
  highPriority: {
    title: () => 'You know what matters',
    messages: [
      ({ count }) => `You took care of ${count} high-priority tasks. I cheered for each.`,
      ({ count }) => `${count} high-priority tasks, all done. I saw them go.`,
    ],
  },
  early: {
    title: () => 'Ahead of the day',
    messages: [
      ({ count }) =>
        `You finished ${count} tasks before the day they were due. More time for pats.`,
      ({ count }) => `${count} tasks were done a day early or more. I do love a surprise.`,
    ],
  },
  widget: {
    title: () => 'Quick on the tap',
    messages: [
      ({ count }) => `You checked off ${count} tasks right from the widget. I waved each time.`,
      ({ count }) => `${count} tasks done from your Home Screen. I like my little window there.`,
    ],
  },
};

export function getObservationLines(kind: Observation['kind']): ObservationLines {
  return OBSERVATION_LINES[kind];
}
