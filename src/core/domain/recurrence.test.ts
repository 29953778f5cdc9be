import fc from 'fast-check';
import { addDays } from './local-date';
import { getCurrentOccurrence, getFirstOccurrence, getNextOccurrence } from './recurrence';

const MONDAY_AND_THURSDAY = { kind: 'weekly', weekdays: [1, 4] };

describe('getNextOccurrence', () => {
  it.each([
    [{ kind: 'daily' }, '2027-12-31', '2028-01-01'],
    [{ kind: 'weekdays' }, '2027-01-15', '2027-01-18'],
    [MONDAY_AND_THURSDAY, '2027-01-11', '2027-01-14'],
    [MONDAY_AND_THURSDAY, '2027-01-14', '2027-01-18'],
    [{ kind: 'weekly' }, '2027-01-13', '2027-01-20'],
    [{ kind: 'weekly', weekdays: [] }, '2027-01-13', '2027-01-20'],
    [{ kind: 'monthly', dayOfMonth: 31 }, '2027-01-31', '2027-02-28'],
    [{ kind: 'monthly', dayOfMonth: 31 }, '2027-02-28', '2027-03-31'],
    [{ kind: 'monthly', dayOfMonth: 30 }, '2028-01-30', '2028-02-29'],
    [{ kind: 'monthly', dayOfMonth: 31 }, '2027-01-02', '2027-01-31'],
    [{ kind: 'everyN', interval: 365 }, '2027-01-11', '2028-01-11'],
  ])('advances %j from %s to %s', (rule, dueDate, expected) => {
    expect(getNextOccurrence(rule, dueDate)).toBe(expected);
  });
});

describe('getCurrentOccurrence', () => {
  it('keeps a due date in the future', () => {
    expect(getCurrentOccurrence({ kind: 'daily' }, '2027-01-14', '2027-01-11')).toBe('2027-01-14');
  });

  it('keeps a rescheduled due date until the rule matches again', () => {
    expect(getCurrentOccurrence(MONDAY_AND_THURSDAY, '2027-01-12', '2027-01-13')).toBe(
      '2027-01-12',
    );
  });

  it('equals the last date reached by stepping with getNextOccurrence', () => {
    const rules = fc.oneof(
      fc.constantFrom({ kind: 'daily' }, { kind: 'weekdays' }),
      fc.subarray([0, 1, 2, 3, 4, 5, 6]).map((weekdays) => ({ kind: 'weekly', weekdays })),
      fc.integer({ min: 1, max: 31 }).map((dayOfMonth) => ({ kind: 'monthly', dayOfMonth })),
      fc.integer({ min: 1, max: 40 }).map((interval) => ({ kind: 'everyN', interval })),
    );
    fc.assert(
      fc.property(rules, fc.nat(500), fc.nat(120), (rule, dueOffset, elapsedDays) => {
        const dueDate = addDays('2027-01-01', dueOffset);
        const today = addDays(dueDate, elapsedDays);
        let expected = dueDate;
        while (getNextOccurrence(rule, expected) <= today)
          expected = getNextOccurrence(rule, expected);
        expect(getCurrentOccurrence(rule, dueDate, today)).toBe(expected);
      }),
    );
  });
});

it('starts a weekday repeat created on Saturday on the next Monday', () => {
  expect(getFirstOccurrence({ kind: 'weekdays' }, '2027-01-16')).toBe('2027-01-18');
});
