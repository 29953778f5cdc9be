import { createMoment, toTimestamp } from './moment';

it('reads the local date and time in the given zone', () => {
  const moment = createMoment(Date.parse('2027-01-11T15:05:00Z'), 'Asia/Tokyo');
  expect(moment).toMatchObject({ today: '2027-01-12', time: '00:05' });
});

it.each([
  ['an ordinary time', '2027-01-11', '09:00', 'Asia/Kolkata', '2027-01-11T03:30:00.000Z'],
  [
    'a time after a DST change',
    '2027-11-07',
    '08:00',
    'America/New_York',
    '2027-11-07T13:00:00.000Z',
  ],
  [
    'a repeated time to its first instant',
    '2027-11-07',
    '01:30',
    'America/New_York',
    '2027-11-07T05:30:00.000Z',
  ],
  ['a skipped time forward', '2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30:00.000Z'],
])('converts %s', (_name, date, time, timeZone, expected) => {
  expect(new Date(toTimestamp(date, time, timeZone)).toISOString()).toBe(expected);
});
