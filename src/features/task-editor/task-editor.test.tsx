import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { AppData } from '@/core/domain/app-data';
import { DAY_MS } from '@/core/domain/local-date';
import type { Task } from '@/core/domain/task';
import { createInbox } from '@/core/domain/task-list';
import type { FakeServices } from '@dev/fake-services';
import { buildData, buildTask } from '@test/builders';
import { press } from '@test/press';
import { advanceTimers, readSavedData, renderApp } from '@test/render-app';
import { createTestServices } from '@test/test-store';

const WORK_LIST = { ...createInbox(0), id: 'work', name: 'Work', sortOrder: 1, isInbox: false };

function openNewTask(overrides: Partial<AppData> = {}, url = '/task/new') {
  return renderApp({ data: buildData({ lists: [createInbox(0), WORK_LIST], ...overrides }), url });
}

function openTask(overrides: Partial<Task> = {}) {
  return openNewTask({ tasks: [buildTask({ id: 'task', ...overrides })] }, '/task/task');
}

async function openTaskBeforePermissionPrompt(promptResult: 'granted' | 'denied') {
  const tasks = [buildTask({ id: 'task', dueDate: '2027-01-12' })];
  const services = await createTestServices(buildData({ tasks }));
  services.notifications.state.setState({ permission: 'undetermined', promptResult });
  return renderApp({ services, url: '/task/task' });
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers(0);
}

async function chooseRepeat(name: string) {
  await press('Repeat');
  await press(name, 'radio');
}

async function switchReminderOn() {
  fireEvent(screen.getByRole('switch', { name: 'Reminder' }), 'valueChange', true);
  await advanceTimers(0);
}

async function pressDoneOnReminder(services: FakeServices) {
  await advanceTimers(1000);
  const item = (await services.notifications.getPending()).find(({ kind }) => kind === 'reminder')!;
  act(() => services.notifications.emit({ action: 'complete', item }));
  await advanceTimers(0);
}

describe('a new task', () => {
  it('saves every field', async () => {
    const services = await openNewTask();
    await typeText('Title', ' Send the report ');
    await typeText('Notes', 'With the chart');
    await press('Tomorrow', 'radio');
    await press('Time');
    await press('Done');
    await chooseRepeat('Weekly');
    await press('Friday', 'checkbox');
    await switchReminderOn();
    await press('List');
    await press('Work', 'radio');
    await press('High', 'radio');
    await press('Large', 'radio');
    await press('Save');

    expect((await readSavedData(services)).tasks).toMatchObject([
      {
        title: 'Send the report',
        notes: 'With the chart',
        dueDate: '2027-01-12',
        dueTime: '10:00',
        repeatRule: { kind: 'weekly', weekdays: [2, 5] },
        reminderOn: true,
        listId: 'work',
        priority: 'high',
        effort: 'large',
      },
    ]);
  });

  it.each([
    ['work', 'Work'],
    ['unknown', 'Inbox'],
  ])('opened for the list ID "%s" starts in %s', async (listId, text) => {
    await openNewTask({}, `/task/new?listId=${listId}`);
    expect(screen.getByRole('button', { name: 'List' })).toHaveAccessibilityValue({ text });
  });

  it('is added once after a double tap on Save', async () => {
    const services = await openNewTask();
    await typeText('Title', 'Call Grandma');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await press('Save');
    expect((await readSavedData(services)).tasks).toHaveLength(1);
  });

  it('stays in the editor when access ends before the save', async () => {
    await openNewTask();
    await typeText('Title', 'Call Grandma');
    jest.setSystemTime(Date.now() + 1000 * DAY_MS);
    await press('Save');
    expect(screen.getByLabelText('Title', { includeHiddenElements: true })).toHaveDisplayValue(
      'Call Grandma',
    );
  });

  it('turns pasted line breaks in the title into spaces', async () => {
    await openNewTask();
    await typeText('Title', 'Call\r\nGrandma');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call Grandma');
  });
});

describe('limits', () => {
  it.each([
    ['Title', '  ', 'Give the task a title.'],
    ['Title', 'x'.repeat(201), 'Keep it to 200 characters or fewer.'],
    ['Notes', 'x'.repeat(2001), 'Keep it to 2,000 characters or fewer.'],
    ['Number of days', '366', 'Enter a number from 1 to 365.'],
  ])('%s keeps invalid text beside its message (%#)', async (label, text, message) => {
    await openTask({ dueDate: '2027-01-11', repeatRule: { kind: 'everyN', interval: 3 } });
    await typeText(label, text);
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
  });
});

describe('a repeating task', () => {
  const EVERY_THIRD_DAY = {
    dueDate: '2027-01-04',
    repeatRule: { kind: 'everyN', interval: 3 },
  } as const;

  it('reads back its rule and three dates from its current occurrence', async () => {
    await openTask(EVERY_THIRD_DAY);
    expect(screen.getByText('Every 3 days')).toBeOnTheScreen();
    expect(screen.getByText('Yesterday · Wed, Jan 13 · Sat, Jan 16')).toBeOnTheScreen();
  });

  it('keeps its stored due date when only the title changes', async () => {
    const services = await openTask(EVERY_THIRD_DAY);
    await typeText('Title', 'Water the fern');
    await press('Save');
    expect((await readSavedData(services)).tasks).toMatchObject([
      { title: 'Water the fern', dueDate: '2027-01-04' },
    ]);
  });

  it('keeps a completion that was made while the editor was open', async () => {
    const services = await openTask({
      ...EVERY_THIRD_DAY,
      dueDate: '2027-01-11',
      dueTime: '17:00',
      reminderOn: true,
    });
    await pressDoneOnReminder(services);
    await typeText('Title', 'Water the fern');
    await press('Save');
    expect((await readSavedData(services)).tasks).toMatchObject([
      { title: 'Water the fern', dueDate: '2027-01-14' },
    ]);
  });

  it('loses its time and repeat with its date', async () => {
    const services = await openTask({ ...EVERY_THIRD_DAY, dueTime: '17:00' });
    await press('Clear date');
    await press('Save');
    const [{ dueDate, dueTime, repeatRule }] = (await readSavedData(services)).tasks;
    expect([dueDate, dueTime, repeatRule]).toEqual([undefined, undefined, undefined]);
  });
});

describe('the reminder', () => {
  it('is disabled without a date', async () => {
    await openNewTask();
    expect(screen.getByRole('switch', { name: 'Reminder' })).toHaveProp('disabled', true);
  });

  it('rings at the rundown time when the task has no time', async () => {
    await openTask({ dueDate: '2027-01-12', reminderOn: true });
    expect(screen.getByText('Tomorrow at 8:00 AM')).toBeOnTheScreen();
  });

  it('asks for notification permission when it is switched on', async () => {
    const services = await openTaskBeforePermissionPrompt('granted');
    await switchReminderOn();
    expect(await services.notifications.getPermission()).toBe('granted');
  });

  it('offers Settings when the permission is denied', async () => {
    await openTaskBeforePermissionPrompt('denied');
    await switchReminderOn();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('does not ask when nothing changed', async () => {
    await openTask();
    await press('Cancel');
    expect(screen).toHavePathname('/');
  });

  it('keeps the typed text after "Keep editing"', async () => {
    await openTask();
    await typeText('Title', 'Water the fern');
    await press('Cancel');
    await press('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Water the fern');
  });

  it('saves nothing after "Discard changes"', async () => {
    const services = await openTask();
    await typeText('Title', 'Water the fern');
    await press('Cancel');
    await press('Discard changes');
    expect(screen).toHavePathname('/');
    expect((await readSavedData(services)).tasks).toMatchObject([{ title: 'Water the plants' }]);
  });

  it('asks after a swipe-down with changes', async () => {
    await openTask();
    await typeText('Title', 'Water the fern');
    fireEvent(screen.getByLabelText('Title'), 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('keeps the task when the confirmation is declined', async () => {
    const services = await openTask();
    await press('Delete task');
    await press('Keep task');
    expect((await readSavedData(services)).tasks).toMatchObject([{ status: 'open' }]);
  });

  it('deletes the task and leaves after the confirmation, even with changes', async () => {
    const services = await openTask();
    await typeText('Title', 'Water the fern');
    await press('Delete task');
    await press('Delete');
    expect(screen).toHavePathname('/');
    expect((await readSavedData(services)).tasks).toMatchObject([{ status: 'deleted' }]);
  });
});

describe('a missing route', () => {
  it('says that a deleted task is gone', async () => {
    await openTask({ status: 'deleted' });
    expect(screen.getByRole('heading', { name: 'That task is gone' })).toBeOnTheScreen();
  });

  it('leads from an unknown URL to Home', async () => {
    await openNewTask({}, '/unknown');
    await press('Go back');
    expect(screen).toHavePathname('/');
  });
});
