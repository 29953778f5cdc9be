import { buildMoment } from '@test/builders';
import { buildCompletions } from '@test/completion-history';
import type { Completion } from '../completion';
import type { Effort } from '../task';
import { getSuggestedTime, selectCandidateHours } from './suggested-time';

const LARGE_AT_9 = buildCompletions(8, '2027-01-12 09:15', { effortPoints: 5 });
const TINY_AT_18 = buildCompletions(6, '2027-01-12 18:40', { effortPoints: 1 });
const HISTORY = [...LARGE_AT_9, ...TINY_AT_18];

function suggestTime(completions: Completion[], effort: Effort, dueDate?: string, time = '08:00') {
  const moment = buildMoment(`2027-01-14 ${time}`);
  const candidates = selectCandidateHours(completions, moment.today);
  return getSuggestedTime(candidates, { effort, dueDate }, moment);
}

it.each([
  ['tiny', '18:00'],
  ['small', '18:00'],
  ['large', '09:00'],
] as const)('suggests the best hour nearest a %s effort', (effort, time) => {
  expect(suggestTime(HISTORY, effort)).toBe(time);
});

it('prefers the hour with more completions when both are equally near', () => {
  expect(suggestTime(HISTORY, 'medium')).toBe('09:00');
});

it('ignores an hour that is not one of the best two', () => {
  const mediumAt14 = buildCompletions(5, '2027-01-12 14:00', { effortPoints: 3 });
  expect(suggestTime([...HISTORY, ...mediumAt14], 'medium')).toBe('09:00');
});

it('ignores a best hour with four completions', () => {
  const completions = [...LARGE_AT_9, ...LARGE_AT_9, ...TINY_AT_18.slice(0, 4)];
  expect(suggestTime(completions, 'tiny')).toBe('09:00');
});

it('suggests nothing before 14 completions', () => {
  expect(suggestTime(HISTORY.slice(1), 'large')).toBeUndefined();
});

it.each([
  ['2027-01-14', '08:59', '09:00'],
  ['2027-01-14', '09:00', '18:00'],
  ['2027-01-14', '18:30', undefined],
  ['2027-01-13', '08:00', undefined],
  ['2027-01-15', '23:00', '09:00'],
  [undefined, '23:00', '09:00'],
])('for a task due %s, at %s on 01-14, suggests %s', (dueDate, time, expectedTime) => {
  expect(suggestTime(HISTORY, 'large', dueDate, time)).toBe(expectedTime);
});
