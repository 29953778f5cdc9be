import fc from 'fast-check';
import { buildMoment, buildTask } from '@test/builders';
import { addDays, getWeekday } from './local-date';
import {
  createSchedule,
  EMPTY_SCHEDULE,
  getNextReminderDate,
  getRepeatRule,
  listDueDates,
  scheduleSchema,
  setDueDate,
  setDueTime,
  setRepeat,
  setRepeatKind,
} from './task-schedule';

const THURSDAY = '2027-01-14';
const THURSDAY_MORNING = buildMoment('2027-01-14 10:00');
const DUE_THURSDAY = setDueDate(EMPTY_SCHEDULE, THURSDAY);

describe('choosing a repeat', () => {
  it('starts a weekly rule on the weekday of the due date', () => {
    const schedule = setRepeatKind(setDueDate(EMPTY_SCHEDULE, '2027-01-19'), 'weekly', THURSDAY);
    expect(getRepeatRule(schedule)).toEqual({ kind: 'weekly', weekdays: [2] });
  });

  it('starts a monthly rule on the day of the due date', () => {
    const schedule = setRepeatKind(setDueDate(EMPTY_SCHEDULE, '2027-01-19'), 'monthly', THURSDAY);
    expect(getRepeatRule(schedule)).toEqual({ kind: 'monthly', dayOfMonth: 19 });
  });

  it('gives a task with no date its first occurrence from today', () => {
    expect(setRepeatKind(EMPTY_SCHEDULE, 'weekdays', '2027-01-16').dueDate).toBe('2027-01-18');
  });

  it('moves a due date outside the rule to the next occurrence', () => {
    const schedule = setRepeat(DUE_THURSDAY, { repeatKind: 'weekly', weekdays: [1] }, THURSDAY);
    expect(schedule.dueDate).toBe('2027-01-18');
  });

  it('returns to the picked date when the rule includes it again', () => {
    const onMonday = setRepeat(DUE_THURSDAY, { repeatKind: 'weekly', weekdays: [1] }, THURSDAY);
    expect(setRepeat(onMonday, { weekdays: [1, 4] }, THURSDAY).dueDate).toBe('2027-01-14');
  });

  it('does not start before a picked date', () => {
    const inMarch = setDueDate(EMPTY_SCHEDULE, '2027-03-10');
    const schedule = setRepeat(inMarch, { repeatKind: 'monthly', dayOfMonthText: '20' }, THURSDAY);
    expect(schedule.dueDate).toBe('2027-03-20');
  });

  it('skips no month when a saved monthly task moves to an earlier day', () => {
    const repeatRule = { kind: 'monthly', dayOfMonth: 31 } as const;
    const saved = createSchedule(buildTask({ dueDate: '2027-01-31', repeatRule }), THURSDAY);
    expect(setRepeat(saved, { dayOfMonthText: '20' }, THURSDAY).dueDate).toBe('2027-01-20');
  });

  it('uses the weekday of the due date when no weekday is selected', () => {
    const schedule = setRepeat(DUE_THURSDAY, { repeatKind: 'weekly', weekdays: [] }, THURSDAY);
    expect(getRepeatRule(schedule)).toEqual({ kind: 'weekly', weekdays: [4] });
  });

  it('always leaves a weekly task due on one of its weekdays', () => {
    const weekdaysArbitrary = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
    fc.assert(
      fc.property(fc.integer({ min: -60, max: 60 }), weekdaysArbitrary, (dayOffset, weekdays) => {
        const picked = setDueDate(EMPTY_SCHEDULE, addDays(THURSDAY, dayOffset));
        const { dueDate } = setRepeat(picked, { repeatKind: 'weekly', weekdays }, THURSDAY);
        expect(weekdays).toContain(getWeekday(dueDate!));
      }),
    );
  });
});

it('keeps the weekdays when a date outside the rule is picked', () => {
  const schedule = setDueDate(setRepeatKind(DUE_THURSDAY, 'weekly', THURSDAY), '2027-01-15');
  expect(listDueDates(schedule, THURSDAY, 3)).toEqual(['2027-01-15', '2027-01-21', '2027-01-28']);
});

it.each([
  ['17:00', '2027-01-14'],
  ['09:00', '2027-01-15'],
])('at 10:00, a time of %s with no date is due on %s', (dueTime, expected) => {
  expect(setDueTime(EMPTY_SCHEDULE, dueTime, THURSDAY_MORNING).dueDate).toBe(expected);
});

describe('scheduleSchema', () => {
  it.each(['', '0', '366', '1.5', '-2', '1e2', 'two'])('rejects an interval of "%s"', (text) => {
    const result = scheduleSchema.safeParse({
      ...DUE_THURSDAY,
      repeatKind: 'everyN',
      intervalText: text,
    });
    expect(result.error?.issues).toMatchObject([{ message: 'Enter a number from 1 to 365.' }]);
  });

  it.each(['1', '365'])('accepts an interval of "%s"', (intervalText) => {
    const schedule = { ...DUE_THURSDAY, repeatKind: 'everyN', intervalText };
    expect(scheduleSchema.safeParse(schedule).success).toBe(true);
  });

  it('rejects day 32 of the month', () => {
    const schedule = { ...DUE_THURSDAY, repeatKind: 'monthly', dayOfMonthText: '32' };
    expect(scheduleSchema.safeParse(schedule).error?.issues).toMatchObject([
      { message: 'Enter a day from 1 to 31.' },
    ]);
  });

  it('ignores the number of a rule that is not selected', () => {
    const schedule = { ...DUE_THURSDAY, repeatKind: 'daily', intervalText: '999' };
    expect(scheduleSchema.safeParse(schedule).success).toBe(true);
  });
});

describe('getNextReminderDate', () => {
  it('is undefined when the time has passed', () => {
    expect(getNextReminderDate(DUE_THURSDAY, '08:00', THURSDAY_MORNING)).toBeUndefined();
  });

  it('is the next occurrence when the time has passed for a repeating task', () => {
    const schedule = setRepeatKind(DUE_THURSDAY, 'daily', THURSDAY);
    expect(getNextReminderDate(schedule, '08:00', THURSDAY_MORNING)).toBe('2027-01-15');
  });
});
