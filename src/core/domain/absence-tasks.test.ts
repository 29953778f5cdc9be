import { buildTask } from '@test/builders';
import { selectReviewTasks, selectVacationTasks, type AbsenceTask } from './absence-tasks';

function listRows(absenceTasks: AbsenceTask[]): string[] {
  return absenceTasks.map(({ task, dueDate }) => `${task.title} ${dueDate}`);
}

describe('selectVacationTasks', () => {
  it('includes today and the last day, earliest first', () => {
    const tasks = [
      buildTask({ title: 'After', dueDate: '2027-01-18' }),
      buildTask({ title: 'Last day', dueDate: '2027-01-17' }),
      buildTask({ title: 'First day', dueDate: '2027-01-11' }),
      buildTask({ title: 'Before', dueDate: '2027-01-10' }),
    ];
    expect(listRows(selectVacationTasks(tasks, '2027-01-17', '2027-01-11'))).toEqual([
      'First day 2027-01-11',
      'Last day 2027-01-17',
    ]);
  });

  it('excludes undated, completed and deleted tasks', () => {
    const tasks = [
      buildTask({ title: 'Undated' }),
      buildTask({ title: 'Completed', dueDate: '2027-01-12', status: 'completed' }),
      buildTask({ title: 'Deleted', dueDate: '2027-01-12', status: 'deleted' }),
    ];
    expect(selectVacationTasks(tasks, '2027-01-17', '2027-01-11')).toEqual([]);
  });

  it('lists a repeating task once, at its first occurrence during the vacation', () => {
    const repeatRule = { kind: 'weekly' as const, weekdays: [2, 5] };
    const tasks = [buildTask({ title: 'Gym', dueDate: '2027-01-08', repeatRule })];
    expect(listRows(selectVacationTasks(tasks, '2027-01-24', '2027-01-11'))).toEqual([
      'Gym 2027-01-12',
    ]);
  });
});

describe('selectReviewTasks', () => {
  it('includes the first day of the absence through yesterday', () => {
    const tasks = [
      buildTask({ title: 'Today', dueDate: '2027-01-18' }),
      buildTask({ title: 'Yesterday', dueDate: '2027-01-17' }),
      buildTask({ title: 'First day', dueDate: '2027-01-11' }),
      buildTask({ title: 'Before', dueDate: '2027-01-10' }),
    ];
    expect(listRows(selectReviewTasks(tasks, '2027-01-11', '2027-01-18'))).toEqual([
      'First day 2027-01-11',
      'Yesterday 2027-01-17',
    ]);
  });

  it('puts higher priority first', () => {
    const tasks = [
      buildTask({ title: 'Low', dueDate: '2027-01-12', priority: 'low' }),
      buildTask({ title: 'High', dueDate: '2027-01-15', priority: 'high' }),
    ];
    expect(listRows(selectReviewTasks(tasks, '2027-01-11', '2027-01-18'))).toEqual([
      'High 2027-01-15',
      'Low 2027-01-12',
    ]);
  });

  it('lists a daily task once, at its current occurrence', () => {
    const tasks = [
      buildTask({ title: 'Stretch', dueDate: '2027-01-05', repeatRule: { kind: 'daily' } }),
    ];
    expect(listRows(selectReviewTasks(tasks, '2027-01-11', '2027-01-18'))).toEqual([
      'Stretch 2027-01-18',
    ]);
  });
});
