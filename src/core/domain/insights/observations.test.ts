import fc from 'fast-check';
import { buildCompletion, buildTask } from '@test/builders';
import { buildCompletions } from '@test/completion-history';
import type { Completion } from '../completion';
import { addDays } from '../local-date';
import type { Task } from '../task';
import { createInbox } from '../task-list';
import { findObservations, selectDailyObservations, type Observation } from './observations';

const LISTS = [createInbox(0), { ...createInbox(0), id: 'work', name: 'Work', isInbox: false }];
const SATURDAY_MORNING = '2027-01-09 09:00';

function findKind(kind: string, completions: Completion[], task: Partial<Task> = {}) {
  return findObservations(completions, { tasks: [buildTask(task)], lists: LISTS }).find(
    (observation) => observation.kind === kind,
  );
}

const CASES: [Observation['kind'], Partial<Completion>, Partial<Task>, object][] = [
  ['partOfDay', {}, {}, { partOfDay: 'morning' }],
  ['weekday', {}, {}, { date: '2027-01-09' }],
  ['fullestDay', {}, {}, { date: '2027-01-09' }],
  ['weekend', {}, {}, {}],
  ['list', {}, { listId: 'work' }, { name: 'Work' }],
  ['routine', {}, { repeatRule: { kind: 'daily' } }, { name: 'Water the plants' }],
  ['tinyTasks', { effortPoints: 1 }, {}, {}],
  ['largeTasks', { effortPoints: 5 }, {}, {}],
  ['highPriority', {}, { priority: 'high' }, {}],
  ['early', { occurrenceDate: '2027-01-10' }, {}, {}],
  ['widget', { via: 'widget' }, {}, {}],
];

describe.each(CASES)('%s', (kind, completion, task, details) => {
  it('is observed with five completions', () => {
    const completions = buildCompletions(5, SATURDAY_MORNING, completion);
    expect(findKind(kind, completions, task)).toEqual({ kind, count: 5, ...details });
  });

  it('is not observed with four', () => {
    const completions = buildCompletions(4, SATURDAY_MORNING, completion);
    expect(findKind(kind, completions, task)).toBeUndefined();
  });
});

it('observes only the time of ordinary tasks that were done on their due date', () => {
  const completions = buildCompletions(5, '2027-01-12 09:00', { occurrenceDate: '2027-01-12' });
  const observations = findObservations(completions, { tasks: [buildTask()], lists: LISTS });
  expect(observations.map(({ kind }) => kind)).toEqual(['partOfDay', 'weekday', 'fullestDay']);
});

it.each(['partOfDay', 'weekday', 'fullestDay'])('names no leading %s on a tie', (kind) => {
  const completions = [
    ...buildCompletions(5, '2027-01-11 09:00'),
    ...buildCompletions(5, '2027-01-12 18:00'),
  ];
  expect(findKind(kind, completions)).toBeUndefined();
});

it('counts the hours on both sides of midnight as night', () => {
  const completions = [
    ...buildCompletions(3, '2027-01-11 22:00'),
    ...buildCompletions(2, '2027-01-12 04:59'),
  ];
  expect(findKind('partOfDay', completions)).toMatchObject({ partOfDay: 'night', count: 5 });
});

it('does not name a deleted task', () => {
  const task: Partial<Task> = { repeatRule: { kind: 'daily' }, status: 'deleted' };
  expect(findKind('routine', buildCompletions(5, SATURDAY_MORNING), task)).toBeUndefined();
});

it('names a fullest day only if every other day has fewer completions', () => {
  const dayOffsets = fc.array(fc.nat(3), { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(dayOffsets, (offsets) => {
      const dates = offsets.map((offset) => addDays('2027-01-04', offset));
      const completion = buildCompletion(SATURDAY_MORNING);
      const observation = findKind(
        'fullestDay',
        dates.map((localDate) => ({ ...completion, localDate })),
      );
      if (observation?.kind !== 'fullestDay') return;
      const countDate = (date: string) => dates.filter((other) => other === date).length;
      const leaders = new Set(dates.filter((date) => countDate(date) >= observation.count));
      expect([...leaders]).toEqual([observation.date]);
    }),
  );
});

describe('selectDailyObservations', () => {
  const kinds = ['weekend', 'tinyTasks', 'largeTasks', 'early', 'widget'] as const;
  const observations = kinds.map((kind) => ({ kind, count: 5 }));
  const selectKinds = (today: string) =>
    selectDailyObservations(observations, today).map(({ kind }) => kind);

  it('selects the next three each day', () => {
    expect([selectKinds('1970-01-01'), selectKinds('1970-01-02')]).toEqual([
      ['weekend', 'tinyTasks', 'largeTasks'],
      ['early', 'widget', 'weekend'],
    ]);
  });

  it('does not repeat an observation when there are only two', () => {
    expect(selectDailyObservations(observations.slice(0, 2), '2027-01-14')).toHaveLength(2);
  });
});
