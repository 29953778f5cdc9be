import fc from 'fast-check';
import {
  buildCompletion,
  buildData,
  buildMoment,
  buildTask,
  MONDAY_MORNING,
  TEST_TIME_ZONE,
} from '@test/builders';
import { advanceTime } from '../advance-time';
import { createInitialData, type AppData } from '../app-data';
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS } from '../local-date';
import { createMoment } from '../moment';
import { applyDecay, getMood } from '../mood';
import { getOccurrenceDate, PRIORITIES } from '../task';
import { selectOverdueTasks, selectTodayTasks } from '../task-selectors';
import { buildWidgetSnapshot, isSameSnapshot } from './build-snapshot';
import { MAX_TASKS_PER_DAY } from './widget-days';

const LOCALE = { languageTag: 'en-US', uses24HourClock: true };
const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';

function buildSnapshot(data: AppData, moment = MONDAY_MORNING, eventIds: string[] = []) {
  return buildWidgetSnapshot(data, moment, LOCALE, eventIds)!;
}

/** The entries in 2027 at which the mood changes, as `YYYY-MM-DD HH:mm mood`. */
function listMoodChanges(data: AppData): string[] {
  return buildSnapshot(data)
    .entries.filter((entry, index, entries) => entry.mood !== entries[index - 1]?.mood)
    .filter(({ date }) => date.startsWith('2027'))
    .map(({ at, date, mood }) => `${date} ${createMoment(at, TEST_TIME_ZONE).time} ${mood}`);
}

function buildTasks(count: number, dueDate: string) {
  return Array.from({ length: count }, (_, index) =>
    buildTask({ title: `Task ${index}`, dueDate }),
  );
}

const taskArbitrary = fc.record({
  dueDate: fc.integer({ min: -10, max: 9 }).map((offset) => addDays(MONDAY, offset)),
  dueTime: fc.constantFrom(undefined, '08:00', '17:30'),
  priority: fc.constantFrom(...PRIORITIES),
  status: fc.constantFrom('open', 'open', 'completed', 'deleted'),
  repeatRule: fc.constantFrom(
    undefined,
    { kind: 'daily' },
    { kind: 'weekdays' },
    { kind: 'weekly' },
    { kind: 'everyN', interval: 3 },
  ),
});
const tasksArbitrary = fc
  .array(taskArbitrary, { maxLength: 20, size: 'max' })
  .map((tasks) =>
    tasks.map((task, index) => buildTask({ ...task, title: `${index}`, createdAt: index })),
  );

it('has no snapshot before the welcome flow', () => {
  expect(
    buildWidgetSnapshot(createInitialData(MONDAY_MORNING), MONDAY_MORNING, LOCALE),
  ).toBeUndefined();
});

it('shows calm and 2 left at 08:00, after a last use at 22:00 with score 70', () => {
  const evening = buildMoment('2027-01-11 22:00');
  const data = buildData({ pet: { moodScore: 70 }, tasks: buildTasks(2, TUESDAY) }, evening);
  const { entries, days } = buildSnapshot(data, evening);

  const entry = entries.findLast(({ at }) => at <= buildMoment('2027-01-12 08:00').now);

  expect(entry?.mood).toBe('calm');
  expect(days.find(({ date }) => date === entry?.date)?.dueCount).toBe(2);
});

describe('mood entries', () => {
  it('follow decay through each band', () => {
    expect(listMoodChanges(buildData({ pet: { moodScore: 90 } }))).toEqual([
      '2027-01-11 09:00 glowing',
      '2027-01-11 11:31 happy',
      '2027-01-12 00:01 calm',
    ]);
  });

  it('include the noon penalty and the recovery from it', () => {
    expect(listMoodChanges(buildData({ tasks: buildTasks(2, '2027-01-10') }))).toEqual([
      '2027-01-11 09:00 calm',
      '2027-01-11 12:00 droopy',
      '2027-01-11 15:01 calm',
    ]);
  });

  it('include the end of a vacation that is weeks away', () => {
    const vacation = {
      active: true,
      startedAt: MONDAY_MORNING.now,
      startsOn: MONDAY,
      endsOn: '2027-01-24',
      pastPeriods: [],
    };
    expect(listMoodChanges(buildData({ vacation, pet: { moodScore: 70 } }))).toEqual([
      '2027-01-11 09:00 away',
      '2027-01-25 00:00 happy',
      '2027-01-25 05:01 calm',
    ]);
  });

  it('include the end of access', () => {
    const membership = { status: 'active', expiresAt: MONDAY_MORNING.now } as const;
    expect(listMoodChanges(buildData({ membership }))).toEqual([
      '2027-01-11 09:00 calm',
      '2027-01-14 09:00 sleeping',
    ]);
  });

  it('give the score and the mood that Home would compute at any time in the next week', () => {
    const input = fc.record({
      tasks: tasksArbitrary,
      moodScore: fc.integer({ min: 32, max: 100 }),
      expiryHours: fc.integer({ min: -80, max: 200 }),
      // An odd minute, because a rising score enters its band a minute before its entry.
      minutes: fc.nat(3.5 * 24 * 60).map((value) => 2 * value + 1),
    });
    fc.assert(
      fc.property(input, ({ tasks, moodScore, expiryHours, minutes }) => {
        const expiresAt = MONDAY_MORNING.now + expiryHours * HOUR_MS;
        const data = buildData({
          tasks,
          pet: { moodScore },
          membership: { status: 'active', expiresAt },
        });
        const moment = createMoment(MONDAY_MORNING.now + minutes * MINUTE_MS, TEST_TIME_ZONE);
        const expectedData = advanceTime(data, moment);

        const entry = buildSnapshot(data).entries.findLast(({ at }) => at <= moment.now)!;

        const elapsedMs = entry.mood === 'sleeping' ? 0 : moment.now - entry.at;
        expect(applyDecay(entry.score, elapsedMs)).toBeCloseTo(expectedData.pet.moodScore);
        expect([entry.date, entry.mood]).toEqual([moment.today, getMood(expectedData, moment.now)]);
      }),
    );
  });

  it('say when a tap becomes a return, if the score can be below 50', () => {
    const data = buildData({ pet: { moodScore: 40 } }, buildMoment('2027-01-11 08:20'));
    expect(buildSnapshot(data).idleReturnAt).toBe(buildMoment('2027-01-12 09:00').now);
  });
});

describe('days', () => {
  it('cover today and the next 7 days', () => {
    const dates = buildSnapshot(buildData()).days.map(({ date }) => date);
    expect([dates.length, dates[0], dates.at(-1)]).toEqual([8, '2027-01-11', '2027-01-18']);
  });

  it('describe a row with its time, list and score gain', () => {
    const tasks = [
      buildTask({ title: 'Call', dueDate: MONDAY, dueTime: '14:30', effort: 'large' }),
    ];
    expect(buildSnapshot(buildData({ tasks })).days[0].tasks).toEqual([
      {
        id: 'Call',
        title: 'Call',
        detail: '14:30 · Inbox',
        occurrenceDate: MONDAY,
        scoreDelta: 15,
      },
    ]);
  });

  it('list an unfinished task on the next day without counting it', () => {
    expect(buildSnapshot(buildData({ tasks: buildTasks(1, MONDAY) })).days[1]).toMatchObject({
      dueCount: 0,
      tasks: [{ detail: 'From earlier · Inbox', occurrenceDate: MONDAY }],
    });
  });

  it('say that something was completed only on the day of the completion', () => {
    const { days } = buildSnapshot(
      buildData({ completions: [buildCompletion('2027-01-11 08:00')] }),
    );
    expect([days[0].hasCompletions, days[1].hasCompletions]).toEqual([true, false]);
  });

  it('list what Home would list on each date', () => {
    fc.assert(
      fc.property(tasksArbitrary, (tasks) => {
        for (const day of buildSnapshot(buildData({ tasks })).days) {
          const todayTasks = selectTodayTasks(tasks, day.date);
          const expectedTasks = [...todayTasks, ...selectOverdueTasks(tasks, day.date)];
          expect(day).toMatchObject({
            dueCount: todayTasks.length,
            hasMoreTasks: expectedTasks.length > MAX_TASKS_PER_DAY,
            tasks: expectedTasks
              .slice(0, MAX_TASKS_PER_DAY)
              .map((task) => ({ id: task.id, occurrenceDate: getOccurrenceDate(task, day.date) })),
          });
        }
      }),
    );
  });

  it('stay under 25,000 characters with 2,000 long titles due today', () => {
    const tasks = buildTasks(2000, MONDAY).map((task) => ({ ...task, title: 'a'.repeat(200) }));
    expect(JSON.stringify(buildSnapshot(buildData({ tasks }))).length).toBeLessThan(25_000);
  });
});

describe('isSameSnapshot', () => {
  const data = buildData({ pet: { moodScore: 55 } });

  it('ignores decay', () => {
    const later = createMoment(MONDAY_MORNING.now + 47 * MINUTE_MS, TEST_TIME_ZONE);
    expect(isSameSnapshot(buildSnapshot(data), buildSnapshot(data, later))).toBe(true);
  });

  it('detects a new score within the same band', () => {
    const snapshot = buildSnapshot(buildData({ pet: { moodScore: 58 } }));
    expect(isSameSnapshot(buildSnapshot(data), snapshot)).toBe(false);
  });

  it('detects a new day', () => {
    const tomorrow = createMoment(MONDAY_MORNING.now + DAY_MS, TEST_TIME_ZONE);
    expect(isSameSnapshot(buildSnapshot(data), buildSnapshot(data, tomorrow))).toBe(false);
  });

  it('detects a newly handled event', () => {
    expect(isSameSnapshot(buildSnapshot(data), buildSnapshot(data, MONDAY_MORNING, ['a']))).toBe(
      false,
    );
  });

  it('ignores the deletion of a handled event', () => {
    expect(isSameSnapshot(buildSnapshot(data, MONDAY_MORNING, ['a']), buildSnapshot(data))).toBe(
      true,
    );
  });
});
