import { fireEvent, screen, within } from 'expo-router/testing-library';
import { buildCompletion, buildData, buildTask } from '@test/builders';
import { press } from '@test/press';
import { readSavedData, relaunchApp, renderApp } from '@test/render-app';
import {
  getRowTitles,
  pressButton,
  pressCheckbox,
  runRowAction,
  submitQuickAdd,
  waitForRowExit,
} from '@test/task-rows';
import type { Completion } from '@/core/domain/completion';
import type { Task } from '@/core/domain/task';
import { createInbox } from '@/core/domain/task-list';

const TODAY = '2027-01-11';
const inbox = createInbox(0);
const lists = [inbox, { ...inbox, id: 'work', name: 'Work', sortOrder: 1, isInbox: false }];
const dentistTask = buildTask({ title: 'Call the dentist', dueDate: TODAY });
const invoiceTask = buildTask({ title: 'Send the invoice', listId: 'work', priority: 'high' });
const dailyTask = buildTask({ title: 'Stretch', dueDate: TODAY, repeatRule: { kind: 'daily' } });

function renderTasks(tasks: Task[], completions: Completion[] = []) {
  return renderApp({ data: buildData({ lists, tasks, completions }), url: '/tasks' });
}

function selectOption(name: string): void {
  fireEvent.press(screen.getByRole('radio', { name }));
}

function searchFor(query: string): void {
  fireEvent.changeText(screen.getByLabelText('Search tasks'), query);
}

describe('list picker', () => {
  it('counts the open tasks of every list', async () => {
    await renderTasks([dentistTask, invoiceTask, buildTask({ status: 'deleted' })]);
    expect(screen.getByText('2 open')).toBeOnTheScreen();
  });

  it('shows only the selected list', async () => {
    await renderTasks([dentistTask, invoiceTask]);
    selectOption('Work');
    expect(getRowTitles({ checked: false })).toEqual(['Send the invoice']);
  });

  it('explains an empty list', async () => {
    await renderTasks([dentistTask]);
    selectOption('Work');
    expect(screen.getByRole('heading', { name: 'Nothing in this list' })).toBeOnTheScreen();
  });

  it('quick adds to the selected list, with no date', async () => {
    const services = await renderTasks([]);
    selectOption('Work');
    submitQuickAdd('Paint 3rd bedroom');
    const [task] = (await readSavedData(services)).tasks;
    expect([task?.listId, task?.dueDate]).toEqual(['work', undefined]);
  });
});

it('does not call the list clear while tasks await recovery', async () => {
  const data = buildData({ storageProblems: [{ id: 'tasks', kind: 'corrupt' }] });
  await renderApp({ data, url: '/tasks' });
  expect(screen.getByRole('heading', { name: 'Some tasks didn’t open' })).toBeOnTheScreen();
});

describe('sorting', () => {
  it.each([
    ['2027-01-10', 'From earlier'],
    ['2027-01-11', 'Today'],
    ['2027-01-12', 'Tomorrow'],
    ['2027-01-13', 'Later'],
    [undefined, 'Anytime'],
  ])('puts a task due %s under %s', async (dueDate, name) => {
    await renderTasks([buildTask({ dueDate })]);
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('groups by priority on request', async () => {
    await renderTasks([dentistTask, invoiceTask]);
    pressButton('Sort');
    selectOption('Priority');
    expect(screen.getByRole('heading', { name: 'High priority' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'No priority' })).toBeOnTheScreen();
  });

  it('keeps the order after a relaunch', async () => {
    const services = await renderTasks([invoiceTask]);
    pressButton('Sort');
    selectOption('Priority');

    await relaunchApp(services);
    await press('Tasks', 'tab');

    expect(screen.getByRole('heading', { name: 'High priority' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  it.each([
    ['cafe', 'Café'],
    ['хлеб', 'Хлеб'],
    ['lodz', 'Łódź'],
    ["mom's", 'Mom’s gift'],
  ])('finds "%s" in %s', async (query, expectedTitle) => {
    await renderTasks(['Café', 'Хлеб', 'Łódź', 'Mom’s gift'].map((title) => buildTask({ title })));
    searchFor(query);
    expect(getRowTitles({ checked: false })).toEqual([expectedTitle]);
  });

  it('offers completed tasks when no open task matches', async () => {
    const completions = [buildCompletion('2027-01-10 09:00', { taskId: 'Call the dentist' })];
    await renderTasks([{ ...dentistTask, status: 'completed' }], completions);
    searchFor('dentist');
    pressButton('Search completed tasks');
    expect(getRowTitles({ checked: true })).toEqual(['Call the dentist']);
  });
});

describe('Completed', () => {
  const dailyCompletions = [
    buildCompletion('2027-01-09 08:00', { taskId: 'Stretch', previousDueDate: '2027-01-09' }),
    buildCompletion('2027-01-10 08:00', { taskId: 'Stretch', previousDueDate: '2027-01-10' }),
  ];

  it('reopens a task', async () => {
    const completions = [buildCompletion('2027-01-10 09:00', { taskId: 'Call the dentist' })];
    await renderTasks([{ ...dentistTask, status: 'completed' }], completions);
    selectOption('Completed');
    pressCheckbox('Call the dentist');
    await waitForRowExit();
    selectOption('All');
    expect(getRowTitles({ checked: false })).toEqual(['Call the dentist']);
  });

  it('reopens only the latest Completion of a repeating task', async () => {
    const services = await renderTasks([dailyTask], dailyCompletions);
    selectOption('Completed');
    // The older row is pressed first.
    screen
      .getAllByRole('checkbox')
      .reverse()
      .forEach((checkbox) => fireEvent.press(checkbox));
    expect((await readSavedData(services)).completions).toMatchObject([
      { localDate: '2027-01-09' },
    ]);
  });

  it('does not offer to delete a repeating task from its history', async () => {
    await renderTasks([dailyTask], dailyCompletions.slice(1));
    selectOption('Completed');
    expect(screen.getByRole('button', { name: 'Stretch' })).toHaveProp('accessibilityActions', [
      { name: 'toggle', label: 'Reopen' },
    ]);
  });
});

describe('VoiceOver', () => {
  it('reads what the icons show', async () => {
    await renderTasks([{ ...dailyTask, priority: 'high', dueTime: '21:00' }]);
    expect(screen.getByRole('button', { name: 'Stretch' })).toHaveAccessibilityValue({
      text: /^Inbox, 9:00\sPM, Every day, High priority, Small effort$/,
    });
  });

  it('completes a task', async () => {
    await renderTasks([dentistTask]);
    runRowAction('Call the dentist', 'toggle');
    expect(getRowTitles({ checked: true })).toEqual(['Call the dentist']);
  });

  it('deletes a task', async () => {
    const services = await renderTasks([dentistTask]);
    runRowAction('Call the dentist', 'delete');
    expect((await readSavedData(services)).tasks).toMatchObject([{ status: 'deleted' }]);
  });
});

describe('long-press menu', () => {
  async function openMenu(task: Task) {
    const services = await renderTasks([task]);
    runRowAction(task.title, 'menu');
    return services;
  }

  function moveToList(name: string): void {
    pressButton('Move to list');
    fireEvent.press(within(screen.getByLabelText('Move to list')).getByRole('radio', { name }));
  }

  it('moves a task to tomorrow', async () => {
    const services = await openMenu(dentistTask);
    pressButton('Tomorrow');
    expect((await readSavedData(services)).tasks).toMatchObject([{ dueDate: '2027-01-12' }]);
  });

  it('moves a task to a picked date', async () => {
    const services = await openMenu(dentistTask);
    pressButton('Pick a date');
    fireEvent.changeText(screen.getByTestId('date-time-picker'), '2027-02-03');
    pressButton('Done');
    expect((await readSavedData(services)).tasks).toMatchObject([{ dueDate: '2027-02-03' }]);
  });

  it('skips an occurrence with no Completion', async () => {
    const services = await openMenu(dailyTask);
    pressButton('Skip this one');
    expect(await readSavedData(services)).toMatchObject({
      tasks: [{ dueDate: '2027-01-12' }],
      completions: [],
    });
  });

  it('does not offer to skip a task that does not repeat', async () => {
    await openMenu(dentistTask);
    expect(screen.queryByRole('button', { name: 'Skip this one' })).toBeNull();
  });

  it('moves a task to another list', async () => {
    const services = await openMenu(dentistTask);
    moveToList('Work');
    expect((await readSavedData(services)).tasks).toMatchObject([{ listId: 'work' }]);
  });

  it('moves the task back to its list on Undo', async () => {
    const services = await openMenu(dentistTask);
    moveToList('Work');
    pressButton('Undo');
    expect((await readSavedData(services)).tasks).toMatchObject([{ listId: 'inbox' }]);
  });

  it('restores a deleted task on Undo', async () => {
    await openMenu(dentistTask);
    pressButton('Delete');
    await waitForRowExit();
    pressButton('Undo');
    expect(getRowTitles({ checked: false })).toEqual(['Call the dentist']);
  });
});
