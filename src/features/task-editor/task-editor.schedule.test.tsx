import { act, screen } from 'expo-router/testing-library';
import type { FakeServices } from '@dev/fake-services';
import { buildData, buildTask } from '@test/builders';
import { press } from '@test/press';
import { advanceTimers, readSavedData, renderApp } from '@test/render-app';
import { openNewTask, openTask, switchReminderOn, typeText } from '@test/task-editor';
import { createTestServices } from '@test/test-store';

async function openTaskBeforePermissionPrompt(promptResult: 'granted' | 'denied') {
  const tasks = [buildTask({ id: 'task', dueDate: '2027-01-12' })];
  const services = await createTestServices(buildData({ tasks }));
  services.notifications.state.setState({ permission: 'undetermined', promptResult });
  return renderApp({ services, url: '/task/task' });
}

async function pressDoneOnReminder(services: FakeServices) {
  await advanceTimers(1000);
  const item = (await services.notifications.getPending()).find(({ kind }) => kind === 'reminder')!;
  act(() => services.notifications.emit({ action: 'complete', item }));
  await advanceTimers(0);
}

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
