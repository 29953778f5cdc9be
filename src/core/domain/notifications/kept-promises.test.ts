import { buildData, buildMoment, MONDAY_MORNING } from '@test/builders';
import { addSeconds, buildItems, completeTaskAt, DENTIST } from '@test/notification-schedule';
import { type Task } from '../task';
import { revertCompletion } from '../task-completion';

const MONDAY_DAWN = buildMoment('2027-01-11 07:30');

describe('kept promises', () => {
  const other = { ...DENTIST, id: 'Bank', title: 'Bank' };

  describe('for a task due 11:00 with a reminder, completed 07:30', () => {
    const data = completeTaskAt(buildData({ tasks: [DENTIST] }), DENTIST, MONDAY_DAWN);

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
    const data = completeTaskAt(buildData({ tasks: [task] }), task, MONDAY_MORNING);
    expect(buildItems('promise', data)).toEqual([]);
  });

  it('ignore the second early completion of a day', () => {
    const data = completeTaskAt(buildData({ tasks: [DENTIST, other] }), DENTIST, MONDAY_DAWN);
    expect(buildItems('promise', completeTaskAt(data, other, MONDAY_MORNING))).toEqual([]);
  });

  it('count a note delivered after midnight toward the new day', () => {
    const beforeMidnight = addSeconds(buildMoment('2027-01-10 23:59'), 58);
    const data = completeTaskAt(buildData({ tasks: [DENTIST, other] }), DENTIST, beforeMidnight);
    expect(buildItems('promise', completeTaskAt(data, other, MONDAY_MORNING))).toEqual([]);
  });
});
