import { buildCompletion, buildTask } from '@test/builders';
import { selectCompletedEntries } from './completed-entries';
import type { Task } from './task';
import {
  createDueDateComparator,
  createPriorityComparator,
  selectLowestEffortTasks,
  selectOverdueTasks,
  selectTodayTasks,
} from './task-selectors';

const TODAY = '2027-01-11';

function getTitles(tasks: Task[]): string[] {
  return tasks.map((task) => task.title);
}

describe('selectTodayTasks', () => {
  it('keeps only open tasks that occur today', () => {
    const tasks = [
      buildTask({ title: 'today', dueDate: TODAY }),
      buildTask({ title: 'daily', dueDate: '2027-01-07', repeatRule: { kind: 'daily' } }),
      buildTask({ title: 'earlier', dueDate: '2027-01-10' }),
      buildTask({ title: 'undated' }),
      buildTask({ title: 'completed', dueDate: TODAY, status: 'completed' }),
    ];
    expect(getTitles(selectTodayTasks(tasks, TODAY))).toEqual(['today', 'daily']);
  });

  it('orders by time, then priority, then creation', () => {
    const tasks = [
      buildTask({ title: 'newer', dueDate: TODAY, createdAt: 2 }),
      buildTask({ title: 'older', dueDate: TODAY, createdAt: 1 }),
      buildTask({ title: 'high', dueDate: TODAY, priority: 'high' }),
      buildTask({ title: '17:00', dueDate: TODAY, dueTime: '17:00' }),
      buildTask({ title: '09:30', dueDate: TODAY, dueTime: '09:30' }),
    ];
    expect(getTitles(selectTodayTasks(tasks, TODAY))).toEqual([
      '09:30',
      '17:00',
      'high',
      'older',
      'newer',
    ]);
  });
});

describe('selectOverdueTasks', () => {
  it('keeps only open tasks whose occurrence has passed', () => {
    const tasks = [
      buildTask({ title: 'earlier', dueDate: '2027-01-10' }),
      buildTask({ title: 'daily', dueDate: '2027-01-07', repeatRule: { kind: 'daily' } }),
      buildTask({ title: 'deleted', dueDate: '2027-01-10', status: 'deleted' }),
      buildTask({ title: 'undated' }),
    ];
    expect(getTitles(selectOverdueTasks(tasks, TODAY))).toEqual(['earlier']);
  });

  it('orders a repeating task by its current occurrence', () => {
    const repeatRule = { kind: 'everyN', interval: 3 } as const;
    const tasks = [
      buildTask({ title: '01-10', dueDate: '2027-01-04', repeatRule }),
      buildTask({ title: '01-08', dueDate: '2027-01-08' }),
    ];
    expect(getTitles(selectOverdueTasks(tasks, TODAY))).toEqual(['01-08', '01-10']);
  });
});

describe('comparators', () => {
  const tasks = [
    buildTask({ title: 'undated high', priority: 'high' }),
    buildTask({ title: 'later high', dueDate: '2027-02-01', priority: 'high' }),
    buildTask({ title: 'today low', dueDate: TODAY, priority: 'low' }),
  ];

  it('puts undated tasks last in due date order', () => {
    const sortedTasks = [...tasks].sort(createDueDateComparator(TODAY));
    expect(getTitles(sortedTasks)).toEqual(['today low', 'later high', 'undated high']);
  });

  it('breaks priority ties by due date', () => {
    const sortedTasks = [...tasks].sort(createPriorityComparator(TODAY));
    expect(getTitles(sortedTasks)).toEqual(['later high', 'undated high', 'today low']);
  });
});

describe('selectLowestEffortTasks', () => {
  it('keeps the lowest effort that is present', () => {
    const tasks = [
      buildTask({ title: 'large', effort: 'large' }),
      buildTask({ title: 'medium', effort: 'medium' }),
    ];
    expect(getTitles(selectLowestEffortTasks(tasks))).toEqual(['medium']);
  });
});

describe('selectCompletedEntries', () => {
  const completions = [buildCompletion('2027-01-09 08:00'), buildCompletion('2027-01-10 08:00')];

  it('lists the newest first and marks only it as the latest', () => {
    expect(selectCompletedEntries([buildTask()], completions)).toMatchObject([
      { completion: { localDate: '2027-01-10' }, isLatest: true },
      { completion: { localDate: '2027-01-09' }, isLatest: false },
    ]);
  });

  it('omits deleted tasks', () => {
    expect(selectCompletedEntries([buildTask({ status: 'deleted' })], completions)).toEqual([]);
  });
});
