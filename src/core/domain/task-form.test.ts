import { buildTask } from '@test/builders';
import { addCurrentOccurrence, createTaskForm, getChangedFields } from './task-form';
import { EMPTY_SCHEDULE } from './task-schedule';

const TODAY = '2027-01-11';
const TASK = buildTask({ dueDate: '2027-01-04', repeatRule: { kind: 'everyN', interval: 3 } });
const FORM = createTaskForm(TASK, TODAY);

it('shows the current occurrence as the due date', () => {
  expect(FORM.schedule.dueDate).toBe('2027-01-10');
});

it('reports only the changed field', () => {
  expect(getChangedFields(FORM, { ...FORM, effort: 'large' })).toStrictEqual({ effort: 'large' });
});

it('does not count surrounding spaces as a change', () => {
  const values = { ...FORM, title: ' Water the plants ', notes: '\n' };
  expect(getChangedFields(FORM, values)).toStrictEqual({});
});

it('reports cleared fields as undefined', () => {
  expect(getChangedFields(FORM, { ...FORM, schedule: EMPTY_SCHEDULE })).toStrictEqual({
    dueDate: undefined,
    repeatRule: undefined,
  });
});

it('keeps the current occurrence when the repeat is removed', () => {
  expect(addCurrentOccurrence({ repeatRule: undefined }, TASK, TODAY).dueDate).toBe('2027-01-10');
});

it('keeps a cleared date cleared when the repeat is removed with it', () => {
  const changes = { dueDate: undefined, repeatRule: undefined };
  expect(addCurrentOccurrence(changes, TASK, TODAY).dueDate).toBeUndefined();
});
