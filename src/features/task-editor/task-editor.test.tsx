import { fireEvent, screen } from 'expo-router/testing-library';
import { DAY_MS } from '@/core/domain/local-date';
import { press } from '@test/press';
import { readSavedData } from '@test/render-app';
import { openNewTask, openTask, switchReminderOn, typeText } from '@test/task-editor';

async function chooseRepeat(name: string) {
  await press('Repeat');
  await press(name, 'radio');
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
