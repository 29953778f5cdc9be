import { formatDate, formatRelativeDate, formatTime } from './format';

const US = { languageTag: 'en-US', uses24HourClock: false };

it('orders a date for the device locale', () => {
  expect(formatDate('2027-01-14', 'monthDay', { ...US, languageTag: 'en-GB' })).toBe('14 Jan');
});

it('follows the 24-hour setting rather than the language', () => {
  expect(formatTime('17:05', { ...US, uses24HourClock: true })).toBe('17:05');
});

it('adds the year to a date in another year', () => {
  expect(formatRelativeDate('2028-01-05', '2027-01-11', US)).toBe('Jan 5, 2028');
});
