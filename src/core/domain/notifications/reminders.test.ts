import { buildData, buildMoment, buildTask } from '@test/builders';
import { buildItems, completeTaskAt, DENTIST, listTriggers } from '@test/notification-schedule';
import { type Task } from '../task';
import { editTask } from '../task-edits';
import { applySnooze } from './snoozes';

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
    expect(buildItems('reminder', completeTaskAt(data, DENTIST, moment), moment)).toEqual([]);
  });

  it('end when the task is moved to another day', () => {
    const movedData = editTask(data, 'Dentist', { dueDate: '2027-01-12' }, moment);
    expect(listTriggers(buildItems('reminder', movedData, moment))).toEqual(['2027-01-12 11:00']);
  });
});
