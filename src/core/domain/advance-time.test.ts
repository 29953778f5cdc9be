import fc from 'fast-check';
import {
  buildCompletion,
  buildData,
  buildMoment,
  buildTask,
  MONDAY_MORNING,
  TEST_TIME_ZONE,
} from '@test/builders';
import { advanceTime } from './advance-time';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './local-date';
import { createMoment } from './moment';

const buildTasksDueOn = (dueDate, count) =>
  Array.from({ length: count }, (_, index) =>
    buildTask({ title: `Task ${dueDate} ${index}`, dueDate }),
  );
const getScoreAt = (data, dateTime) => advanceTime(data, buildMoment(dateTime)).pet.moodScore;

describe('overdue penalty', () => {
  const tasks = buildTasksDueOn('2027-01-10', 2);

  it.each([
    [1, 41],
    [2, 32],
    [5, 32],
  ])('lowers 50 at noon for %d tasks due yesterday to %d', (count, expected) => {
    expect(
      getScoreAt(buildData({ tasks: buildTasksDueOn('2027-01-10', count) }), '2027-01-11 12:00'),
    ).toBe(expected);
  });

  it('does not apply before noon', () => {
    expect(getScoreAt(buildData({ tasks }), '2027-01-11 11:59')).toBe(50);
  });

  it('recovers from noon when the app opens later', () => {
    expect(getScoreAt(buildData({ tasks }), '2027-01-11 15:00')).toBe(35);
  });

  it('counts a repeating task that had an occurrence yesterday', () => {
    const task = buildTask({ dueDate: '2027-01-05', repeatRule: { kind: 'daily' } });
    expect(getScoreAt(buildData({ tasks: [task] }), '2027-01-11 12:00')).toBe(41);
  });

  it('ignores older tasks', () => {
    expect(
      getScoreAt(buildData({ tasks: buildTasksDueOn('2027-01-09', 2) }), '2027-01-11 12:00'),
    ).toBe(50);
  });

  it('does not apply after a completion today', () => {
    const data = buildData({ tasks, completions: [buildCompletion('2027-01-11 08:00')] });
    expect(getScoreAt(data, '2027-01-11 12:00')).toBe(50);
  });

  it('does not apply without activity in the preceding 24 hours', () => {
    const data = buildData({ tasks: buildTasksDueOn('2027-01-11', 2) });
    expect(getScoreAt(data, '2027-01-12 12:00')).toBe(50);
  });

  it('does not apply before nextPenaltyDate', () => {
    expect(
      getScoreAt(buildData({ tasks, pet: { nextPenaltyDate: '2027-01-12' } }), '2027-01-11 12:00'),
    ).toBe(50);
  });

  it('sets nextPenaltyDate two days later', () => {
    expect(
      advanceTime(buildData({ tasks }), buildMoment('2027-01-11 12:00')).pet.nextPenaltyDate,
    ).toBe('2027-01-13');
  });
});

it('keeps the score when the clock is set back', () => {
  expect(getScoreAt(buildData({ pet: { moodScore: 70 } }), '2027-01-10 09:00')).toBe(70);
});

it('freezes the score when access ends', () => {
  const expiresAt = MONDAY_MORNING.now - 3 * DAY_MS + 2 * HOUR_MS;
  const data = buildData({ pet: { moodScore: 80 }, membership: { status: 'active', expiresAt } });
  expect(getScoreAt(data, '2027-01-13 09:00')).toBe(76);
});

it('gives the same score in several steps as in one', () => {
  const stepMinutes = fc.array(fc.nat(600), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(
      fc.integer({ min: 25, max: 100 }),
      fc.nat(3),
      stepMinutes,
      (moodScore, taskCount, steps) => {
        const initialData = buildData({
          pet: { moodScore },
          tasks: buildTasksDueOn('2027-01-10', taskCount),
        });
        let data = initialData;
        let moment = MONDAY_MORNING;
        for (const minutes of steps) {
          moment = createMoment(moment.now + minutes * MINUTE_MS, TEST_TIME_ZONE);
          data = advanceTime(data, moment);
        }
        expect(data.pet.moodScore).toBeCloseTo(advanceTime(initialData, moment).pet.moodScore, 9);
      },
    ),
  );
});
