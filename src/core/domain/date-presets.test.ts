import { getDatePresets } from './date-presets';

it.each([
  ['2027-01-11', 'Weekend', '2027-01-16'],
  ['2027-01-15', 'Weekend', '2027-01-16'],
  ['2027-01-16', 'Next weekend', '2027-01-23'],
  ['2027-01-17', 'Next weekend', '2027-01-23'],
])('on %s offers "%s" as %s', (today, label, date) => {
  expect(getDatePresets(today)).toContainEqual({ label, date });
});
