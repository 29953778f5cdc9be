import fc from 'fast-check';
import { buildData, buildTask, MONDAY_MORNING } from '@test/builders';
import { createTestStore, setLocalTime } from '@test/test-store';
import { HOUR_MS } from '../domain/local-date';
import { EFFORTS, getOccurrenceDate } from '../domain/task';
import { readMoment } from './app-store';
import { recordPetting } from './pet-actions';
import {
  addTask,
  completeTask,
  deleteTask,
  reopenTask,
  rescheduleTasks,
  restoreTask,
  updateTask,
} from './task-actions';
import { refreshTime } from './update-data';

const DAILY = { kind: 'daily' };
const getData = (store) => store.getState().data;
const getTask = (store) => getData(store).tasks[0];
const getScore = (store) => getData(store).pet.moodScore;
const createStoreWithTask = (task, pet = {}) =>
  createTestStore(buildData({ tasks: [buildTask(task)], pet }));

function completeCurrentOccurrence(store, task = getTask(store)) {
  const occurrenceDate = getOccurrenceDate(task, readMoment(store.services.clock).today);
  return completeTask(store, { taskId: task.id, occurrenceDate });
}

describe('completing a repeating task', () => {
  it.each([
    [DAILY, '2027-01-07', '2027-01-10', '2027-01-11'],
    [{ kind: 'everyN', interval: 3 }, '2027-01-04', '2027-01-11', '2027-01-13'],
    [{ kind: 'weekly', weekdays: [1, 4] }, '2027-01-14', '2027-01-12', '2027-01-18'],
  ])(
    'advances %j due %s and completed %s to %s with one Completion',
    async (repeatRule, dueDate, date, expected) => {
      const store = await createStoreWithTask({ repeatRule, dueDate });
      setLocalTime(`${date} 09:00`);
      completeCurrentOccurrence(store);
      expect(getData(store)).toMatchObject({
        tasks: [{ dueDate: expected }],
        completions: [{ localDate: date }],
      });
    },
  );

  it('returns to day 31 after a shorter month', async () => {
    const store = await createStoreWithTask({
      repeatRule: { kind: 'monthly', dayOfMonth: 31 },
      dueDate: '2027-01-31',
    });
    const dueDates = [1, 2, 3].map(() => {
      setLocalTime(`${getTask(store).dueDate} 09:00`);
      completeCurrentOccurrence(store);
      return getTask(store).dueDate;
    });
    expect(dueDates).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
  });

  it('completes once for two requests that name the same occurrence', async () => {
    const store = await createStoreWithTask({
      repeatRule: DAILY,
      dueDate: '2027-01-11',
      effort: 'tiny',
    });
    const request = { taskId: getTask(store).id, occurrenceDate: '2027-01-11' };
    completeTask(store, request);
    jest.advanceTimersByTime(200);
    completeTask(store, request);
    expect(getData(store).completions).toHaveLength(1);
    expect(getScore(store)).toBeCloseTo(53);
  });
});

describe('undo', () => {
  it('restores the due date of a repeating task', async () => {
    const store = await createStoreWithTask({
      repeatRule: { kind: 'everyN', interval: 2 },
      dueDate: '2027-01-11',
    });
    reopenTask(store, completeCurrentOccurrence(store));
    expect(getData(store)).toMatchObject({ tasks: [{ dueDate: '2027-01-11' }], completions: [] });
  });

  it('removes only the amount that was added under the cap', async () => {
    const store = await createStoreWithTask({ effort: 'large' }, { moodScore: 95 });
    reopenTask(store, completeCurrentOccurrence(store));
    expect(getScore(store)).toBe(95);
  });

  it('returns to exactly 50 after 4 seconds of decay', async () => {
    const store = await createStoreWithTask({ effort: 'medium' });
    const completionId = completeCurrentOccurrence(store);
    jest.advanceTimersByTime(4000);
    reopenTask(store, completionId);
    expect(getScore(store)).toBe(50);
  });

  it('leaves the score alone for a Completion from an earlier day', async () => {
    const store = await createStoreWithTask({ effort: 'large' });
    setLocalTime('2027-01-11 23:00');
    const completionId = completeCurrentOccurrence(store);
    setLocalTime('2027-01-12 00:00');
    reopenTask(store, completionId);
    expect(getScore(store)).toBe(63);
  });

  it('refuses a Completion that is not the latest of its task', async () => {
    const store = await createStoreWithTask({ repeatRule: DAILY, dueDate: '2027-01-11' });
    const firstId = completeCurrentOccurrence(store);
    completeCurrentOccurrence(store);
    expect(reopenTask(store, firstId)).toBe(false);
  });

  it('restores the state for any task and score', async () => {
    const tasks = fc.record({
      effort: fc.constantFrom(...EFFORTS),
      dueDate: fc.constantFrom('2026-12-31', '2027-01-11', '2027-02-02'),
      repeatRule: fc.constantFrom(
        undefined,
        DAILY,
        { kind: 'monthly', dayOfMonth: 31 },
        { kind: 'weekly', weekdays: [2] },
      ),
      updatedAt: fc.constant(MONDAY_MORNING.now),
    });
    await fc.assert(
      fc.asyncProperty(tasks, fc.integer({ min: 25, max: 100 }), async (task, moodScore) => {
        const store = await createStoreWithTask(task, { moodScore });
        const initialData = getData(store);
        expect(reopenTask(store, completeCurrentOccurrence(store))).toBe(true);
        expect(getData(store)).toEqual(initialData);
      }),
    );
  });
});

describe('editing', () => {
  it('starts a repeat with no due date at its first occurrence', async () => {
    const store = await createTestStore(buildData());
    addTask(store, { title: 'Bins', repeatRule: { kind: 'weekly', weekdays: [3] } });
    expect(getTask(store).dueDate).toBe('2027-01-13');
  });

  it('keeps the weekday of a weekly task that is rescheduled', async () => {
    const store = await createTestStore(buildData());
    const taskId = addTask(store, {
      title: 'Bins',
      dueDate: '2027-01-11',
      repeatRule: { kind: 'weekly' },
    });
    rescheduleTasks(store, new Map([[taskId, '2027-01-12']]));
    completeCurrentOccurrence(store);
    expect(getTask(store).dueDate).toBe('2027-01-18');
  });

  it('removes the time when the date is removed', async () => {
    const store = await createStoreWithTask({ dueDate: '2027-01-11', dueTime: '17:00' });
    updateTask(store, getTask(store).id, { dueDate: undefined });
    expect(getTask(store).dueTime).toBeUndefined();
  });

  it('restores a deleted task to its previous status', async () => {
    const store = await createStoreWithTask({
      status: 'completed',
      completedAt: MONDAY_MORNING.now,
    });
    deleteTask(store, getTask(store).id);
    restoreTask(store, getTask(store).id);
    expect(getTask(store).status).toBe('completed');
  });
});

describe('score', () => {
  it('is 50, 32 and 35 on a day with two tasks due yesterday and one tiny completion', async () => {
    const tasks = ['First', 'Second'].map((title) =>
      buildTask({ title, dueDate: '2027-01-10', effort: 'tiny' }),
    );
    const store = await createTestStore(buildData({ tasks }));
    refreshTime(store);
    const morningScore = getScore(store);
    setLocalTime('2027-01-11 12:00');
    refreshTime(store);
    const noonScore = getScore(store);
    completeCurrentOccurrence(store);
    expect([morningScore, noonScore, getScore(store)]).toEqual([50, 32, 35]);
  });

  it('is unchanged by petting', async () => {
    const store = await createTestStore(buildData());
    recordPetting(store);
    expect(getData(store)).toMatchObject({
      pet: { moodScore: 50 },
      petInteractions: [{ via: 'app' }],
    });
  });

  it('stays within 25-100 for any sequence of actions and clock changes', async () => {
    const steps = fc.array(
      fc.record({
        hours: fc.integer({ min: -30, max: 40 }),
        action: fc.constantFrom('open', 'complete', 'undo'),
        index: fc.nat(3),
      }),
      { maxLength: 40, size: 'max' },
    );
    await fc.assert(
      fc.asyncProperty(steps, async (sequence) => {
        jest.setSystemTime(MONDAY_MORNING.now);
        const tasks = EFFORTS.map((effort) =>
          buildTask({ title: effort, effort, dueDate: '2027-01-01', repeatRule: DAILY }),
        );
        const store = await createTestStore(buildData({ tasks }));
        for (const { hours, action, index } of sequence) {
          jest.setSystemTime(Date.now() + hours * HOUR_MS);
          refreshTime(store);
          if (action === 'complete') completeCurrentOccurrence(store, getData(store).tasks[index]);
          if (action === 'undo') reopenTask(store, getData(store).completions.at(-1)?.id);
          expect(getScore(store)).toBeGreaterThanOrEqual(25);
          expect(getScore(store)).toBeLessThanOrEqual(100);
        }
      }),
    );
  });
});
