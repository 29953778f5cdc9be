import { buildData, buildMoment, buildTask, MONDAY_MORNING } from '@test/builders';
import {
  addSeconds,
  buildItems,
  completeTaskAt,
  DENTIST,
  listTriggers,
  LOCALE,
} from '@test/notification-schedule';
import { DAY_MS } from '../local-date';
import { createMoment } from '../moment';
import { buildNotificationSchedule } from './schedule';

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
    const data = completeTaskAt(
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
