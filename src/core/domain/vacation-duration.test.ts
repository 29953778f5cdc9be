import { findDuration, getDurationEnd } from './vacation-duration';

it.each([
  ['today', '2027-01-14', '2027-01-14'],
  ['weekend', '2027-01-14', '2027-01-17'],
  ['weekend', '2027-01-16', '2027-01-17'],
  ['weekend', '2027-01-17', '2027-01-17'],
  ['oneWeek', '2027-01-14', '2027-01-20'],
  ['twoWeeks', '2027-12-25', '2028-01-07'],
  ['openEnded', '2027-01-14', undefined],
] as const)('ends %s, chosen on %s, on %s', (duration, today, expectedEnd) => {
  expect(getDurationEnd(duration, today)).toBe(expectedEnd);
});

it('finds the preferred duration when two end on the same day', () => {
  expect(findDuration('2027-01-17', '2027-01-11', 'oneWeek')).toBe('oneWeek');
});

it('finds another duration when the preferred one ends on a different day', () => {
  expect(findDuration('2027-01-24', '2027-01-11', 'oneWeek')).toBe('twoWeeks');
});

it('finds no duration for a picked date', () => {
  expect(findDuration('2027-01-20', '2027-01-11', 'oneWeek')).toBeUndefined();
});
