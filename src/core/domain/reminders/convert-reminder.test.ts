import { buildReminder } from '@test/reminder-builders';
import { convertReminder } from './convert-reminder';
import type { Reminder } from './reminder';

function convertInBerlin(overrides: Partial<Reminder>) {
  return convertReminder(buildReminder(overrides), 'Europe/Berlin');
}

it.each([
  [0, 'none'],
  [1, 'high'],
  [4, 'high'],
  [5, 'medium'],
  [6, 'low'],
  [9, 'low'],
])('maps priority %i to %s', (priority, expected) => {
  expect(convertInBerlin({ priority }).input.priority).toBe(expected);
});

describe('due date', () => {
  const NEW_YORK_EVENING = {
    date: '2027-01-15',
    time: '20:00',
    timestamp: Date.parse('2027-01-15T20:00:00-05:00'),
  };

  it('gives a date-only reminder no dueTime', () => {
    const due = { date: '2027-01-15', timestamp: Date.parse('2027-01-15T00:00:00+09:00') };
    expect(convertInBerlin({ due }).input).toMatchObject({
      dueDate: '2027-01-15',
      dueTime: undefined,
    });
  });

  it('keeps a floating time at midnight', () => {
    expect(convertInBerlin({ due: { date: '2027-01-15', time: '00:00' } }).input).toMatchObject({
      dueDate: '2027-01-15',
      dueTime: '00:00',
    });
  });

  it('converts a time in another zone to the local date and time', () => {
    expect(convertInBerlin({ due: NEW_YORK_EVENING }).input).toMatchObject({
      dueDate: '2027-01-16',
      dueTime: '02:00',
    });
  });

  it('moves a weekly repeat with the local date', () => {
    const { input } = convertInBerlin({
      due: NEW_YORK_EVENING,
      recurrence: { frequency: 'weekly', interval: 1, weekdays: [5] },
    });
    expect(input.repeatRule).toEqual({ kind: 'weekly', weekdays: [6] });
  });

  it('keeps the due date when it drops the repeat', () => {
    expect(
      convertInBerlin({
        due: { date: '2027-01-15' },
        recurrence: { frequency: 'yearly', interval: 1 },
      }),
    ).toMatchObject({
      input: { dueDate: '2027-01-15', repeatRule: undefined },
      adjustments: ['repeatDropped'],
    });
  });
});

describe('text', () => {
  it('keeps a title of exactly 200 characters', () => {
    expect(convertInBerlin({ title: 'a'.repeat(200) }).adjustments).toEqual([]);
  });

  it('shortens a title without splitting a character', () => {
    expect(convertInBerlin({ title: '👩‍👧'.repeat(201) })).toMatchObject({
      input: { title: '👩‍👧'.repeat(200) },
      adjustments: ['titleTruncated'],
    });
  });

  it('shortens notes to 2,000 characters', () => {
    expect(convertInBerlin({ notes: 'a'.repeat(2001) })).toMatchObject({
      input: { notes: 'a'.repeat(2000) },
      adjustments: ['notesTruncated'],
    });
  });

  it('puts a title on one line', () => {
    expect(convertInBerlin({ title: ' Call\r\nMom ' }).input.title).toBe('Call Mom');
  });

  it('takes an empty title from the first line of the notes', () => {
    expect(convertInBerlin({ title: ' ', notes: '\nGate code\n4821' }).input).toMatchObject({
      title: 'Gate code',
      notes: 'Gate code\n4821',
    });
  });

  it('has no task for a reminder with no text', () => {
    expect(convertInBerlin({ title: ' ', notes: '\n' })).toBeUndefined();
  });

  it.each([
    ['Read it', 'Read it\nhttps://example.com/a'],
    ['See https://example.com/a', 'See https://example.com/a'],
  ])('puts the URL in the notes "%s" once', (notes, expected) => {
    expect(convertInBerlin({ notes, url: 'https://example.com/a' }).input.notes).toBe(expected);
  });
});

it.each<[Reminder['alerts'], boolean, string[]]>([
  [[], false, []],
  [['dueTime'], true, []],
  [['otherTime'], true, ['alertDropped']],
  [['location'], false, ['alertDropped']],
])('maps the alerts %j to reminderOn %s', (alerts, reminderOn, adjustments) => {
  expect(convertInBerlin({ due: { date: '2027-01-15', time: '09:00' }, alerts })).toMatchObject({
    input: { reminderOn },
    adjustments,
  });
});
