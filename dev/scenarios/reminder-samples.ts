import { addDays, type LocalDate } from '@/core/domain/local-date';
import { toUtcTimestamp } from '@/core/domain/moment';
import type { Reminder, ReminderList } from '@/core/domain/reminders/reminder';

export interface SampleList extends Omit<ReminderList, 'reminderCount'> {
  reminders: Reminder[];
}

const BULK_LIST_COUNT = 10;

function createSampleList(
  title: string,
  colorHex: string | undefined,
  items: Partial<Reminder>[],
): SampleList {
  const reminders = items.map((item, index) => ({
    externalId: `${title}-${index}`,
    title: '',
    priority: 0,
    ...item,
  }));
  return { id: title, title, colorHex, reminders };
}

function createTypicalLists(today: LocalDate): SampleList[] {
  return [
    createSampleList('Groceries', '#63DA38', [
      { title: 'Oat milk' },
      { title: 'Lemons' },
      { title: 'Coffee beans', notes: 'The medium roast', priority: 5 },
    ]),
    createSampleList('Home', '#FF9500', [
      {
        title: 'Put the bins out',
        due: { date: today, time: '19:00' },
        recurrence: { frequency: 'weekly', interval: 1 },
        alerts: ['dueTime'],
      },
      { title: 'Descale the kettle', due: { date: addDays(today, 2) } },
    ]),
    createSampleList('Family', '#FF2968', [
      {
        title: 'Order flowers for Mom’s birthday',
        due: { date: addDays(today, 12) },
        recurrence: { frequency: 'yearly', interval: 1 },
        priority: 1,
      },
      { title: 'Pick up the framed photo', alerts: ['location'] },
      { title: 'Plan the lake weekend', notes: 'Ask about the cabin and the canoe. '.repeat(60) },
      { title: '' },
    ]),
    createSampleList('Books and films that people keep recommending', '#1BADF8', [
      { title: 'A Psalm for the Wild-Built', url: 'https://example.com/books/psalm' },
      { title: 'My Neighbor Totoro' },
    ]),
    createSampleList('Packing', '#CC73E1', []),
  ];
}

/** Half of the reminders have a due time in a time zone, and a quarter repeat. */
function createBulkLists(reminderCount: number, today: LocalDate): SampleList[] {
  const date = addDays(today, 30);
  const due = { date, time: '15:00', timestamp: toUtcTimestamp(date, '15:00') };
  return Array.from({ length: BULK_LIST_COUNT }, (_, listIndex) =>
    createSampleList(
      `Project ${listIndex + 1}`,
      undefined,
      Array.from({ length: reminderCount / BULK_LIST_COUNT }, (_, index) => ({
        title: `Step ${index + 1} of project ${listIndex + 1}`,
        priority: index % 10,
        due: index % 2 === 0 ? due : undefined,
        recurrence: index % 4 === 0 ? { frequency: 'weekly', interval: 1 } : undefined,
      })),
    ),
  );
}

/** The contents of the fake Reminders app, by the label that the dev panel shows. */
export const REMINDER_SAMPLES = {
  'Typical reminders': createTypicalLists,
  'No reminder lists': () => [],
  '500 reminders': (today) => createBulkLists(500, today),
  '5,000 reminders': (today) => createBulkLists(5000, today),
} satisfies Record<string, (today: LocalDate) => SampleList[]>;

export type ReminderSampleName = keyof typeof REMINDER_SAMPLES;
