import fc from 'fast-check';
import { buildData, buildMoment, buildTask } from '@test/builders';
import { selectReviewTasks } from './absence-tasks';
import { addDays } from './local-date';
import type { RepeatRule } from './recurrence';
import { planReview, type ReviewChoice } from './return-review';
import { comparePriority, EFFORT_POINTS, EFFORTS, PRIORITIES, type Task } from './task';
import { getFollowingOccurrence } from './task-edits';

const ABSENT_FROM = '2027-01-11';
const MONDAY_BACK = buildMoment('2027-01-18 09:00');
const WEEK = Array.from({ length: 7 }, (_, index) => addDays(MONDAY_BACK.today, index));

function planDueDates(tasks: Task[], choice: ReviewChoice, skippedTaskIds: string[] = []) {
  const reviewTasks = selectReviewTasks(tasks, ABSENT_FROM, MONDAY_BACK.today);
  const answer = { reviewTasks, skippedTaskIds, choice };
  return Object.fromEntries(planReview(buildData({ tasks }), answer, MONDAY_BACK));
}

function buildAbsenceTask(title: string, overrides: Partial<Task> = {}): Task {
  return buildTask({ title, dueDate: '2027-01-12', ...overrides });
}

const WEEKLY_TASK = buildAbsenceTask('Weekly', { repeatRule: { kind: 'weekly', weekdays: [2] } });
const DAILY_TASK = buildAbsenceTask('Daily', { repeatRule: { kind: 'daily' } });

describe('the choices', () => {
  it('moves every task to today', () => {
    expect(planDueDates([buildAbsenceTask('Call'), WEEKLY_TASK], 'today')).toEqual({
      Call: '2027-01-18',
      Weekly: '2027-01-18',
    });
  });

  it('changes nothing when the tasks are left', () => {
    expect(planDueDates([buildAbsenceTask('Call'), WEEKLY_TASK], 'leave')).toEqual({});
  });

  it.each(['today', 'spread', 'leave'] as const)(
    'advances a skipped task to its following occurrence with the choice %s',
    (choice) => {
      expect(planDueDates([WEEKLY_TASK], choice, ['Weekly'])).toEqual({ Weekly: '2027-01-19' });
    },
  );

  it('never skips a task that does not repeat', () => {
    expect(planDueDates([buildAbsenceTask('Call')], 'leave', ['Call'])).toEqual({});
  });
});

describe('spreading over the week', () => {
  it('puts higher priority on earlier days', () => {
    const tasks = [
      buildAbsenceTask('None'),
      buildAbsenceTask('Low', { priority: 'low' }),
      buildAbsenceTask('High', { priority: 'high' }),
    ];
    expect(planDueDates(tasks, 'spread')).toEqual({
      High: '2027-01-18',
      Low: '2027-01-19',
      None: '2027-01-20',
    });
  });

  it('balances effort points and not the number of tasks', () => {
    const largeTasks = ['A', 'B', 'C', 'D', 'E', 'F'].map((title) =>
      buildAbsenceTask(title, { effort: 'large', priority: 'high' }),
    );
    const tinyTasks = ['V', 'W', 'X', 'Y', 'Z'].map((title) =>
      buildAbsenceTask(title, { effort: 'tiny' }),
    );
    expect(planDueDates([...tinyTasks, ...largeTasks], 'spread')).toMatchObject({
      A: '2027-01-18',
      F: '2027-01-23',
      V: '2027-01-24',
      Z: '2027-01-24',
    });
  });

  it('avoids days that already have tasks due', () => {
    const tasks = [
      buildAbsenceTask('Call'),
      buildTask({ title: 'Report', dueDate: '2027-01-18', effort: 'large' }),
      buildTask({ title: 'Move', dueDate: '2027-01-19', effort: 'large' }),
    ];
    expect(planDueDates(tasks, 'spread')).toEqual({ Call: '2027-01-20' });
  });

  it('counts the later occurrences of repeating tasks', () => {
    const tasks = [
      buildAbsenceTask('Call'),
      buildTask({ title: 'Standup', dueDate: '2027-01-18', repeatRule: { kind: 'weekdays' } }),
    ];
    expect(planDueDates(tasks, 'spread')).toEqual({ Call: '2027-01-23' });
  });

  it('does not count a skipped occurrence', () => {
    const repeatRule = { kind: 'weekly' as const, weekdays: [1] };
    const mondayTask = buildTask({ title: 'Monday', dueDate: '2027-01-11', repeatRule });
    expect(planDueDates([mondayTask, buildAbsenceTask('Call')], 'spread', ['Monday'])).toEqual({
      Call: '2027-01-18',
      Monday: '2027-01-25',
    });
  });

  it('keeps a daily task on today', () => {
    const tasks = [DAILY_TASK, buildAbsenceTask('High', { priority: 'high', effort: 'large' })];
    expect(planDueDates(tasks, 'spread').Daily).toBe('2027-01-18');
  });

  it('keeps a repeating task before its following occurrence', () => {
    const tasks = [WEEKLY_TASK, buildAbsenceTask('High', { priority: 'high', effort: 'large' })];
    expect(planDueDates(tasks, 'spread').Weekly).toBe('2027-01-18');
  });
});

describe('properties of spreading', () => {
  const fieldsArbitrary = fc.record({
    dueDate: fc.integer({ min: 0, max: 6 }).map((dayCount) => addDays(ABSENT_FROM, dayCount)),
    priority: fc.constantFrom(...PRIORITIES),
    effort: fc.constantFrom(...EFFORTS),
  });
  const tasksArbitrary = fc
    .array(fieldsArbitrary, { maxLength: 60, size: 'max' })
    .map((fields) => fields.map((field, index) => buildTask({ ...field, title: `${index}` })));
  const ruleArbitrary = fc.oneof<fc.Arbitrary<RepeatRule>[]>(
    fc.constant({ kind: 'daily' }),
    fc.constant({ kind: 'weekdays' }),
    fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }).map((weekdays) => ({
      kind: 'weekly',
      weekdays,
    })),
    fc.integer({ min: 1, max: 31 }).map((dayOfMonth) => ({ kind: 'monthly', dayOfMonth })),
  );

  it('never puts a task after one of lower priority', () => {
    fc.assert(
      fc.property(tasksArbitrary, (tasks) => {
        const dueDates = planDueDates(tasks, 'spread');
        const isInOrder = tasks.every((first) =>
          tasks.every(
            (second) =>
              comparePriority(first, second) >= 0 ||
              `${dueDates[first.id]}` <= `${dueDates[second.id]}`,
          ),
        );
        expect(isInOrder).toBe(true);
      }),
    );
  });

  it('keeps every day within one large task of the average effort', () => {
    fc.assert(
      fc.property(tasksArbitrary, (tasks) => {
        const dueDates = planDueDates(tasks, 'spread');
        const sumEffort = (dayTasks: Task[]) =>
          dayTasks.reduce((sum, task) => sum + EFFORT_POINTS[task.effort], 0);
        for (const date of WEEK) {
          const load = sumEffort(tasks.filter((task) => dueDates[task.id] === date));
          expect(Math.abs(load - sumEffort(tasks) / 7)).toBeLessThanOrEqual(5);
        }
      }),
    );
  });

  it('leaves the following occurrence of a repeating task unchanged', () => {
    fc.assert(
      fc.property(tasksArbitrary, fieldsArbitrary, ruleArbitrary, (tasks, fields, repeatRule) => {
        const task = buildTask({ ...fields, repeatRule, title: 'Repeating' });
        const dueDate = planDueDates([...tasks, task], 'spread').Repeating;
        expect(WEEK).toContain(dueDate);
        expect(getFollowingOccurrence({ ...task, dueDate }, MONDAY_BACK.today)).toBe(
          getFollowingOccurrence(task, MONDAY_BACK.today),
        );
      }),
    );
  });
});
