import { buildData, buildMoment, buildTask, MONDAY_MORNING } from '@test/builders';
import type { AppData } from '../app-data';
import { applyDueLetters } from '../letters/due-letters';
import { DAY_MS } from '../local-date';
import { createMoment, type Moment } from '../moment';
import { getOccurrenceDate, type Task } from '../task';
import { applyCompletion, revertCompletion } from '../task-completion';
import { editTask } from '../task-edits';
import type { NotificationItem } from './notification';
import { buildNotificationSchedule } from './schedule';
import { applySnooze } from './snoozes';

const LOCALE = { languageTag: 'en-US', uses24HourClock: true };
const MONDAY_DAWN = buildMoment('2027-01-11 07:30');
const DENTIST = buildTask({
  title: 'Dentist',
  dueDate: '2027-01-11',
  dueTime: '11:00',
  reminderOn: true,
});

function buildItems(kind: NotificationItem['kind'], data: AppData, moment = MONDAY_MORNING) {
  return buildNotificationSchedule(data, moment, LOCALE).filter((item) => item.kind === kind);
}

function listTriggers(items: NotificationItem[]): string[] {
  return items.map(({ date, time }) => `${date} ${time}`);
}

function listTaskLines(rundown: NotificationItem): string[] {
  return rundown.body.split('\n').slice(1);
}

/** The Completion's ID is the task's ID. */
function completeAt(data: AppData, task: Task, moment: Moment): AppData {
  const occurrenceDate = getOccurrenceDate(task, moment.today);
  return applyCompletion(
    data,
    { completionId: task.id, taskId: task.id, occurrenceDate, via: 'app' },
    moment,
  );
}

function addSeconds(moment: Moment, secondCount: number): Moment {
  return createMoment(moment.now + secondCount * 1000, moment.timeZone);
}

describe('the schedule', () => {
  it.each<[string, Parameters<typeof buildData>[0]]>([
    ['before the welcome flow is done', { settings: { welcomeDoneAt: undefined } }],
    [
      'while away',
      { vacation: { active: true, startedAt: 0, startsOn: '2027-01-10', pastPeriods: [] } },
    ],
    ['while lapsed', { membership: { status: 'lapsed', expiresAt: 0 } }],
  ])('is empty %s', (_, overrides) => {
    const data = buildData({ tasks: [DENTIST], ...overrides });
    expect(buildNotificationSchedule(data, MONDAY_MORNING, LOCALE)).toEqual([]);
  });

  it('holds nothing from the end of access on', () => {
    const expiresAt = buildMoment('2027-01-10 08:00').now;
    const data = buildData({ membership: { status: 'active', expiresAt } });
    expect(listTriggers(buildNotificationSchedule(data, MONDAY_MORNING, LOCALE))).toEqual([
      '2027-01-12 08:00',
    ]);
  });

  it('holds only reminders when every toggle is off', () => {
    const settings = {
      notifyRundown: false,
      notifyGreetings: false,
      notifyPromises: false,
      notifyLetter: false,
    };
    const other = { ...DENTIST, id: 'other' };
    const data = completeAt(
      buildData({ tasks: [DENTIST, other], settings }),
      other,
      MONDAY_MORNING,
    );
    expect(buildNotificationSchedule(data, MONDAY_MORNING, LOCALE).map(({ id }) => id)).toEqual([
      'reminder:Dentist:2027-01-11',
    ]);
  });

  describe('with 100 future reminders', () => {
    const tasks = Array.from({ length: 100 }, (_, index) => {
      const { today } = createMoment(MONDAY_MORNING.now + (100 - index) * DAY_MS, 'UTC');
      return buildTask({ title: `Day ${100 - index}`, dueDate: today, reminderOn: true });
    });
    const data = buildData({ tasks });

    it('fits the earliest in 60 requests', () => {
      const schedule = buildNotificationSchedule(data, MONDAY_MORNING, LOCALE);
      expect(schedule).toHaveLength(60);
      // 7 rundowns, 2 greetings and the letter notice leave 50 requests.
      expect(schedule.at(-1)?.title).toBe('Day 50');
    });

    it('is identical in a second build', () => {
      expect(buildNotificationSchedule(data, addSeconds(MONDAY_MORNING, 90), LOCALE)).toEqual(
        buildNotificationSchedule(data, MONDAY_MORNING, LOCALE),
      );
    });
  });
});

describe('rundowns', () => {
  it('stay at 08:00 local across the end of DST', () => {
    const moment = buildMoment('2027-11-05 09:00');
    expect(listTriggers(buildItems('rundown', buildData({}, moment), moment))).toEqual([
      '2027-11-06 08:00',
      '2027-11-07 08:00',
      '2027-11-08 08:00',
      '2027-11-09 08:00',
      '2027-11-10 08:00',
      '2027-11-11 08:00',
      '2027-11-12 08:00',
    ]);
  });

  it('list the top three by priority and count the whole day', () => {
    const dueDate = '2027-01-12';
    const tasks = [
      buildTask({ title: 'None', dueDate, dueTime: '09:00' }),
      buildTask({ title: 'Low', dueDate, priority: 'low' }),
      buildTask({ title: 'High', dueDate, priority: 'high', dueTime: '17:00' }),
      buildTask({ title: 'Medium', dueDate, priority: 'medium' }),
    ];
    const [rundown] = buildItems('rundown', buildData({ tasks }));
    expect(rundown.title).toBe('Buddy · 4 things today');
    expect(listTaskLines(rundown)).toEqual(['• High (17:00)', '• Medium', '• Low']);
  });

  it('hold a task only on its own day, and never once it is overdue', () => {
    const tasks = [
      buildTask({ title: 'Old', dueDate: '2027-01-05' }),
      buildTask({ title: 'Once', dueDate: '2027-01-13' }),
      buildTask({
        title: 'Gym',
        dueDate: '2027-01-04',
        repeatRule: { kind: 'weekly', weekdays: [1, 4] },
      }),
    ];
    expect(buildItems('rundown', buildData({ tasks })).map(listTaskLines)).toEqual([
      [],
      ['• Once'],
      ['• Gym'],
      [],
      [],
      [],
      ['• Gym'],
    ]);
  });

  it('put a long title on one short line without splitting an emoji', () => {
    const title = `a\nb${'👩‍👩‍👧'.repeat(70)}`;
    const tasks = [buildTask({ title, dueDate: '2027-01-12' })];
    expect(listTaskLines(buildItems('rundown', buildData({ tasks }))[0])).toEqual([
      `• a b${'👩‍👩‍👧'.repeat(57)}…`,
    ]);
  });

  it('have different wording on each day of a week', () => {
    const bodies = buildItems('rundown', buildData()).map(({ body }) => body);
    expect(new Set(bodies).size).toBe(7);
  });
});

describe('greetings', () => {
  it('never repeat a line in five weeks', () => {
    const bodies = [0, 7, 14, 21, 28].flatMap((dayCount) =>
      buildItems('greeting', buildData(), addSeconds(MONDAY_MORNING, dayCount * 86_400)).map(
        ({ body }) => body,
      ),
    );
    expect(new Set(bodies).size).toBe(10);
  });
});

describe('reminders', () => {
  it('keep the title as it was typed', () => {
    const title = '<b>100% & $1</b> {name} 🐈';
    expect(buildItems('reminder', buildData({ tasks: [{ ...DENTIST, title }] }))[0].title).toBe(
      title,
    );
  });

  it('use rundownTime when the task has no due time, at any distance', () => {
    const tasks = [buildTask({ dueDate: '2027-09-01', reminderOn: true })];
    const data = buildData({ tasks, settings: { rundownTime: '06:45' } });
    expect(listTriggers(buildItems('reminder', data))).toEqual(['2027-09-01 06:45']);
  });

  it('cover the following occurrences of a repeating task', () => {
    const repeatRule = { kind: 'monthly', dayOfMonth: 31 } as const;
    const data = buildData({ tasks: [{ ...DENTIST, dueDate: '2026-12-31', repeatRule }] });
    expect(listTriggers(buildItems('reminder', data)).slice(0, 3)).toEqual([
      '2027-01-31 11:00',
      '2027-02-28 11:00',
      '2027-03-31 11:00',
    ]);
  });

  it.each<Partial<Task>>([
    { reminderOn: false },
    { status: 'deleted' },
    { dueTime: '09:00' },
    { dueDate: '2027-01-10' },
    { dueDate: undefined },
  ])('leave out a task with %j', (changes) => {
    expect(buildItems('reminder', buildData({ tasks: [{ ...DENTIST, ...changes }] }))).toEqual([]);
  });
});

describe('snoozes', () => {
  const request = { taskId: 'Dentist', occurrenceDate: '2027-01-11' };
  const moment = buildMoment('2027-01-11 11:05');
  const data = applySnooze(buildData({ tasks: [DENTIST] }), request, moment);

  it('ring an hour later', () => {
    expect(buildItems('reminder', data, moment)).toMatchObject([
      { title: 'Dentist', exactAt: buildMoment('2027-01-11 12:05').now, ...request },
    ]);
  });

  it('replace the earlier snooze of the task', () => {
    const laterData = applySnooze(data, request, buildMoment('2027-01-11 11:30'));
    expect(listTriggers(buildItems('reminder', laterData, moment))).toEqual(['2027-01-11 12:30']);
  });

  it('last one elapsed hour when DST repeats the hour', () => {
    const night = buildMoment('2027-11-07 01:30');
    const nightData = applySnooze(buildData({ tasks: [DENTIST] }, night), request, night);
    expect(buildItems('reminder', nightData, night)).toMatchObject([
      { time: '01:30', exactAt: Date.parse('2027-11-07T01:30:00-05:00') },
    ]);
  });

  it('end when the task is completed', () => {
    expect(buildItems('reminder', completeAt(data, DENTIST, moment), moment)).toEqual([]);
  });

  it('end when the task is moved to another day', () => {
    const movedData = editTask(data, 'Dentist', { dueDate: '2027-01-12' }, moment);
    expect(listTriggers(buildItems('reminder', movedData, moment))).toEqual(['2027-01-12 11:00']);
  });
});

describe('kept promises', () => {
  const other = { ...DENTIST, id: 'Bank', title: 'Bank' };

  describe('for a task due 11:00 with a reminder, completed 07:30', () => {
    const data = completeAt(buildData({ tasks: [DENTIST] }), DENTIST, MONDAY_DAWN);

    it('deliver one note just after the undo window', () => {
      expect(buildItems('promise', data, MONDAY_DAWN)).toMatchObject([
        { exactAt: MONDAY_DAWN.now + 7000, body: expect.stringContaining('Dentist') },
      ]);
    });

    it('leave no reminder', () => {
      expect(buildItems('reminder', data, MONDAY_DAWN)).toEqual([]);
    });

    it('leave the task out of the rundown', () => {
      expect(buildItems('rundown', data, MONDAY_DAWN)[0]).toMatchObject({
        date: '2027-01-11',
        body: expect.not.stringContaining('Dentist'),
      });
    });

    it('are cancelled by undo', () => {
      const undoneData = revertCompletion(data, 'Dentist', MONDAY_DAWN);
      expect(buildItems('promise', undoneData, MONDAY_DAWN)).toEqual([]);
    });
  });

  it.each<[string, Partial<Task>]>([
    ['at its due time', { dueTime: '09:00' }],
    ['a day after its due time', { dueDate: '2027-01-10' }],
    ['with no due time', { dueTime: undefined }],
  ])('ignore a task completed %s', (_, changes) => {
    const task = { ...DENTIST, ...changes };
    const data = completeAt(buildData({ tasks: [task] }), task, MONDAY_MORNING);
    expect(buildItems('promise', data)).toEqual([]);
  });

  it('ignore the second early completion of a day', () => {
    const data = completeAt(buildData({ tasks: [DENTIST, other] }), DENTIST, MONDAY_DAWN);
    expect(buildItems('promise', completeAt(data, other, MONDAY_MORNING))).toEqual([]);
  });

  it('count a note delivered after midnight toward the new day', () => {
    const beforeMidnight = addSeconds(buildMoment('2027-01-10 23:59'), 58);
    const data = completeAt(buildData({ tasks: [DENTIST, other] }), DENTIST, beforeMidnight);
    expect(buildItems('promise', completeAt(data, other, MONDAY_MORNING))).toEqual([]);
  });
});

describe('the letter notice', () => {
  it('is at 18:00 on the next Sunday and names its letter', () => {
    expect(buildItems('letter', buildData())).toMatchObject([
      { date: '2027-01-17', time: '18:00', title: 'A letter from Buddy', letterId: '2027-01-11' },
    ]);
  });

  it('moves to the following Sunday at 18:00', () => {
    const items = buildItems('letter', buildData(), buildMoment('2027-01-17 18:00'));
    expect(listTriggers(items)).toEqual(['2027-01-24 18:00']);
  });

  it('is absent when its toggle is off', () => {
    expect(buildItems('letter', buildData({ settings: { notifyLetter: false } }))).toEqual([]);
  });

  it('skips a week spent fully on vacation', () => {
    const pastPeriods = [{ startsOn: '2027-01-11', endsOn: '2027-01-17' }];
    const data = buildData({ vacation: { active: false, pastPeriods } });
    const items = buildItems('letter', data, buildMoment('2027-01-17 10:00'));
    expect(listTriggers(items)).toEqual(['2027-01-24 18:00']);
  });

  it('skips a letter that was written before a westward flight', () => {
    const data = applyDueLetters(buildData(), buildMoment('2027-01-17 18:30'));
    const landing = buildMoment('2027-01-17 17:00', 'America/Los_Angeles');
    expect(listTriggers(buildItems('letter', data, landing))).toEqual(['2027-01-24 18:00']);
  });
});
