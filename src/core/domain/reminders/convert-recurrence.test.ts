import type { RepeatRule } from '../recurrence';
import { convertRecurrence } from './convert-recurrence';
import type { ReminderRecurrence } from './reminder';

const MONDAY = '2027-01-11';
const DAILY: ReminderRecurrence = { frequency: 'daily', interval: 1 };
const WEEKLY: ReminderRecurrence = { frequency: 'weekly', interval: 1 };
const MONTHLY: ReminderRecurrence = { frequency: 'monthly', interval: 1 };

it.each<[string, ReminderRecurrence, RepeatRule]>([
  ['every day', DAILY, { kind: 'daily' }],
  ['every 365 days', { ...DAILY, interval: 365 }, { kind: 'everyN', interval: 365 }],
  ['Monday to Friday', { ...WEEKLY, weekdays: [5, 4, 3, 2, 1] }, { kind: 'weekdays' }],
  ['weekends', { ...WEEKLY, weekdays: [6, 0] }, { kind: 'weekly', weekdays: [0, 6] }],
  ['daily on chosen days', { ...DAILY, weekdays: [2] }, { kind: 'weekly', weekdays: [2] }],
  ['every 2 weeks', { ...WEEKLY, interval: 2 }, { kind: 'everyN', interval: 14 }],
  [
    'every other Monday',
    { ...WEEKLY, interval: 2, weekdays: [1] },
    { kind: 'everyN', interval: 14 },
  ],
  ['every month', MONTHLY, { kind: 'monthly', dayOfMonth: 11 }],
  ['the 20th', { ...MONTHLY, daysOfMonth: [20] }, { kind: 'monthly', dayOfMonth: 20 }],
  ['the last day', { ...MONTHLY, daysOfMonth: [-1] }, { kind: 'monthly', dayOfMonth: 31 }],
])('keeps %s', (_, recurrence, expected) => {
  expect(convertRecurrence(recurrence, MONDAY, 0)).toEqual(expected);
});

it.each<[string, ReminderRecurrence]>([
  ['every year', { frequency: 'yearly', interval: 1 }],
  ['every 366 days', { ...DAILY, interval: 366 }],
  ['every 3 months', { ...MONTHLY, interval: 3 }],
  ['the 1st and the 15th', { ...MONTHLY, daysOfMonth: [1, 15] }],
  ['the second to last day', { ...MONTHLY, daysOfMonth: [-2] }],
  ['monthly by weekday', { ...MONTHLY, weekdays: [1] }],
  ['two days of every other week', { ...WEEKLY, interval: 2, weekdays: [1, 4] }],
  ['a repeat that ends', { ...DAILY, hasOtherConstraints: true }],
])('has no rule for %s', (_, recurrence) => {
  expect(convertRecurrence(recurrence, MONDAY, 0)).toBeUndefined();
});

describe('when the local due date differs from the source date', () => {
  it('shifts the weekdays', () => {
    expect(convertRecurrence({ ...WEEKLY, weekdays: [0, 1] }, MONDAY, -1)).toEqual({
      kind: 'weekly',
      weekdays: [0, 6],
    });
  });

  it.each([
    [15, 1, 16],
    [1, -1, 31],
    [-1, 1, 1],
    [28, 1, undefined],
    [31, -1, undefined],
  ])('shifts day %i by %i to %s', (day, dayOffset, expected) => {
    const rule = convertRecurrence({ ...MONTHLY, daysOfMonth: [day] }, MONDAY, dayOffset);
    expect(rule?.dayOfMonth).toBe(expected);
  });
});
