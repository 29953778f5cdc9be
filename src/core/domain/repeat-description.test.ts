import type { RepeatRule } from './recurrence';
import { describeRepeatRule } from './repeat-description';

it.each<[RepeatRule, string]>([
  [{ kind: 'daily' }, 'Every day'],
  [{ kind: 'weekdays' }, 'Every weekday'],
  [{ kind: 'weekly' }, 'Every week'],
  [{ kind: 'weekly', weekdays: [3] }, 'Every Wednesday'],
  [{ kind: 'weekly', weekdays: [4, 1] }, 'Every Monday and Thursday'],
  [{ kind: 'weekly', weekdays: [0, 1, 6] }, 'Every Monday, Saturday and Sunday'],
  [{ kind: 'weekly', weekdays: [1, 2, 4, 5] }, 'Every Mon, Tue, Thu and Fri'],
  [{ kind: 'weekly', weekdays: [0, 1, 2, 3, 4, 5, 6] }, 'Every day'],
  [{ kind: 'monthly' }, 'Every month'],
  [{ kind: 'monthly', dayOfMonth: 1 }, 'Every month on the 1st'],
  [{ kind: 'monthly', dayOfMonth: 12 }, 'Every month on the 12th'],
  [{ kind: 'monthly', dayOfMonth: 23 }, 'Every month on the 23rd'],
  [{ kind: 'everyN', interval: 1 }, 'Every day'],
  [{ kind: 'everyN', interval: 3 }, 'Every 3 days'],
])('describes %j as "%s"', (rule, expected) => {
  expect(describeRepeatRule(rule, { languageTag: 'en-US', uses24HourClock: false })).toBe(expected);
});
