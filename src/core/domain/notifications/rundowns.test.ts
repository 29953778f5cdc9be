import { buildData, buildMoment, buildTask } from '@test/builders';
import { buildItems, listTriggers } from '@test/notification-schedule';
import type { NotificationItem } from './notification';

function listTaskLines(rundown: NotificationItem): string[] {
  return rundown.body.split('\n').slice(1);
}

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
