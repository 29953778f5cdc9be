import fc from 'fast-check';
import { addDays } from './local-date';
import { parseQuickAdd } from './quick-add';

const MONDAY = '2027-01-11';
const parseOnMonday = (text, time = '10:00') => parseQuickAdd(text, MONDAY, time);

// Model-labelled titles that hold numbers, durations, names and day-like words.
const ORDINARY_TITLES = [
  'Buy apricots',
  'Paint 3rd bedroom',
  'Buy 2 dozen eggs',
  'Run 5k',
  'Run 5k in 30 minutes',
  'Meditate for 10 minutes',
  'Study 2 hours',
  'Take a 20 min nap',
  'Call April',
  'Email May about the lease',
  'Lunch with June',
  'Ask August for the keys',
  'Ask May 5 questions',
  'March 10 miles',
  'Buy sun cream',
  'Sit in the sun',
  'Study for SAT',
  'Fix sat nav',
  'Get wed',
  'Watch Saturday Night Live',
  'Watch Freaky Friday',
  'Plan Black Friday',
  'Black Friday shopping list',
  'Sunday roast ingredients',
  'Read the Sunday Times',
  'Monday meeting notes',
  'Renew monday.com',
  'Review Friday’s notes',
  "Print today's agenda",
  'Buy USA Today',
  'Watch Tomorrow Never Dies',
  'Tomorrow Never Dies',
  'Watch The Day After Tomorrow',
  'Read John 3:16',
  'Read Luke 15:11',
  'Buy 1/2 inch screws',
  'Add 3/4 cup sugar',
  'Stop at 7-Eleven',
  'Set thermostat at 19',
  'Meet at 10 Downing Street',
  'Meet on the 3rd floor',
  'Read chapter 12',
  'Read pages 10-20',
  'Do 3 sets of 12',
  'Pay invoice 2027',
  'Update to iOS 18.2',
  'Write weekly report',
  'Daily standup notes',
  'Cancel Entertainment Weekly',
  'Switch plan to monthly',
  'Buy everyday shoes',
  'Morning pages',
  'Buy night cream',
  'Order tickets tonight at 12',
  'Feed the baby every night at 2',
  'Book weekend trip',
  'Watch High Noon',
  'Read The 5am Club',
  '5am club summary',
  'Buy 2 amps',
  'Get second opinion',
  'Do it now',
  'Cancel 30 day trial',
  'Learn Python in 30 Days',
  'Lose 5 kg in 2 months',
  'Move the meeting to Friday',
  'Book a table for tomorrow at 7pm',
  'Send notes from last Monday',
  'Check every window',
  'Thank Wednesday Addams',
  'Order 4th of July decorations',
  'Call 555-1234',
  'Pay $15.30',
  'Plan next week’s meals',
];

it.each(ORDINARY_TITLES)('leaves "%s" unchanged', (title) => {
  expect(parseOnMonday(title)).toEqual({ title });
});

it.each([
  'Pay rent February 30',
  'Call at 25:00',
  'Call at 13pm',
  'Water every 900 days',
  'Pay every 45th',
  'Archive Jan 5 2020',
  'Bins every other Monday',
  'Insurance every year on March 3',
  'Call tomorrow Friday',
  'tomorrow',
])('does not guess at "%s"', (title) => {
  expect(parseOnMonday(title)).toEqual({ title });
});

it.each([
  ['today', '2027-01-11'],
  ['tonight', '2027-01-11'],
  ['tomorrow', '2027-01-12'],
  ['tomorrow morning', '2027-01-12'],
  ['day after tomorrow', '2027-01-13'],
  ['on Friday', '2027-01-15'],
  ['by fri', '2027-01-15'],
  ['on sat', '2027-01-16'],
  ['Sunday', '2027-01-17'],
  ['Monday', '2027-01-11'],
  ['next Monday', '2027-01-18'],
  ['this weekend', '2027-01-16'],
  ['next week', '2027-01-18'],
  ['in 3 days', '2027-01-14'],
  ['in two weeks', '2027-01-25'],
  ['Jan 11', '2027-01-11'],
  ['Jan 20', '2027-01-20'],
  ['on 3 March', '2027-03-03'],
  ['January 5th', '2028-01-05'],
  ['on the 5th', '2027-02-05'],
  ['2027-06-01', '2027-06-01'],
])('reads the date in "Call Sam %s"', (phrase, dueDate) => {
  expect(parseOnMonday(`Call Sam ${phrase}`)).toEqual({ title: 'Call Sam', dueDate });
});

it.each([
  ['tomorrow 5pm', '2027-01-12', '17:00'],
  ['at 5:30 PM tomorrow', '2027-01-12', '17:30'],
  ['at 3pm', '2027-01-11', '15:00'],
  ['9am', '2027-01-12', '09:00'],
  ['at 17:45', '2027-01-11', '17:45'],
  ['at noon', '2027-01-11', '12:00'],
  ['tomorrow at 5', '2027-01-12', '17:00'],
  ['tomorrow at 12', '2027-01-12', '12:00'],
  ['tomorrow at 9', '2027-01-12', '09:00'],
  ['tonight at 8', '2027-01-11', '20:00'],
  ['at 7:30', '2027-01-11', '19:30'],
  ['Monday 9am', '2027-01-18', '09:00'],
  ['sat 12am', '2027-01-16', '00:00'],
  ['in 2 hours', '2027-01-11', '12:00'],
  ['Friday, 14:30', '2027-01-15', '14:30'],
])('reads the date and time in "Call Sam %s"', (phrase, dueDate, dueTime) => {
  expect(parseOnMonday(`Call Sam ${phrase}`)).toEqual({ title: 'Call Sam', dueDate, dueTime });
});

it.each([
  ['every day', '2027-01-11', { kind: 'daily' }],
  ['daily', '2027-01-11', { kind: 'daily' }],
  ['every weekday', '2027-01-11', { kind: 'weekdays' }],
  ['every Monday and Thursday', '2027-01-11', { kind: 'weekly', weekdays: [1, 4] }],
  ['every tue, thu', '2027-01-12', { kind: 'weekly', weekdays: [2, 4] }],
  ['every week', '2027-01-11', { kind: 'weekly', weekdays: [1] }],
  ['every month', '2027-01-11', { kind: 'monthly', dayOfMonth: 11 }],
  ['every month on the 1st', '2027-02-01', { kind: 'monthly', dayOfMonth: 1 }],
  ['every 3 days', '2027-01-11', { kind: 'everyN', interval: 3 }],
  ['every other week starting Friday', '2027-01-15', { kind: 'everyN', interval: 14 }],
])('reads the repeat in "Stretch %s"', (phrase, dueDate, repeatRule) => {
  expect(parseOnMonday(`Stretch ${phrase}`)).toEqual({ title: 'Stretch', dueDate, repeatRule });
});

it('starts a repeat tomorrow when its time has passed today', () => {
  expect(parseOnMonday('Stretch every day at 7am')).toMatchObject({
    dueDate: '2027-01-12',
    dueTime: '07:00',
  });
});

it.each([
  ['Call mom tomorrow about the trip', 'Call mom about the trip'],
  ['Tomorrow buy 2 lemons', 'buy 2 lemons'],
  ['Paint 3rd bedroom, tomorrow', 'Paint 3rd bedroom'],
])('keeps the other words of "%s"', (text, title) => {
  expect(parseOnMonday(text)).toEqual({ title, dueDate: '2027-01-12' });
});

it('never resolves to a past date', () => {
  const phrases = fc.constantFrom(
    'Friday',
    'this Sunday',
    'this weekend',
    'Jan 20',
    'on the 31st',
    '9am',
    'tonight',
    'every Monday',
  );
  fc.assert(
    fc.property(
      phrases,
      fc.nat(730),
      fc.constantFrom('00:30', '10:00', '23:59'),
      (phrase, dayOffset, time) => {
        const today = addDays(MONDAY, dayOffset);
        expect(parseQuickAdd(`Call Sam ${phrase}`, today, time).dueDate >= today).toBe(true);
      },
    ),
  );
});
