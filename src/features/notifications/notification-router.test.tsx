import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { NotificationItem } from '@/core/domain/notifications/notification';
import type { Task } from '@/core/domain/task';
import type { NotificationAction } from '@/core/services/notifications/notification-service';
import { NOTIFICATION_SYNC_DELAY_MS } from '@/core/store/notification-sync';
import type { FakeServices } from '@dev/fake-services';
import { buildData, buildTask } from '@test/builders';
import { advanceTimers, readSavedData, renderApp } from '@test/render-app';
import { createTestServices } from '@test/test-store';

const VITAMINS = buildTask({
  title: 'Vitamins',
  dueDate: '2027-01-11',
  dueTime: '08:30',
  repeatRule: { kind: 'daily' },
  reminderOn: true,
});
const RUNDOWN: NotificationItem = {
  id: 'rundown:2027-01-11',
  kind: 'rundown',
  title: 'Buddy',
  body: '',
  date: '2027-01-11',
  time: '08:00',
};
const REMINDER: NotificationItem = {
  ...RUNDOWN,
  id: 'reminder:Vitamins:2027-01-11',
  kind: 'reminder',
  taskId: 'Vitamins',
  occurrenceDate: '2027-01-11',
};

async function launchFromReminder(action: NotificationAction, changes: Partial<Task> = {}) {
  const services = await createTestServices(buildData({ tasks: [{ ...VITAMINS, ...changes }] }));
  services.notifications.emit({ action, item: REMINDER });
  await renderApp({ services });
  await advanceTimers(NOTIFICATION_SYNC_DELAY_MS);
  return services;
}

async function emitResponse(
  services: FakeServices,
  action: NotificationAction,
  item: NotificationItem,
) {
  act(() => services.notifications.emit({ action, item }));
  await advanceTimers(NOTIFICATION_SYNC_DELAY_MS);
}

describe('a tap', () => {
  it('opens the task of a reminder from a cold start', async () => {
    await launchFromReminder('open');
    expect(screen).toHavePathname('/task/Vitamins');
  });

  it('opens Home for a rundown', async () => {
    const services = await renderApp({ data: buildData(), url: '/you' });
    await emitResponse(services, 'open', RUNDOWN);
    expect(screen).toHavePathname('/');
  });

  it('closes the screens above the tabs to open Home', async () => {
    const services = await launchFromReminder('open');
    await emitResponse(services, 'open', RUNDOWN);
    expect(screen).toHavePathname('/');
    expect(router.canDismiss()).toBe(false);
  });

  it('does not open a task a second time', async () => {
    const services = await launchFromReminder('open');
    await emitResponse(services, 'open', REMINDER);
    act(() => router.back());
    expect(screen).toHavePathname('/');
  });

  it('explains a reminder whose task was deleted', async () => {
    await launchFromReminder('open', { status: 'deleted' });
    expect(screen).toHavePathname('/');
    expect(screen.getByText('That one is already off your list.')).toBeOnTheScreen();
  });
});

describe('"Done"', () => {
  it('completes the occurrence from a cold start', async () => {
    const data = await readSavedData(await launchFromReminder('complete'));
    expect(data.completions).toMatchObject([{ taskId: 'Vitamins', occurrenceDate: '2027-01-11' }]);
  });

  it('can be undone', async () => {
    const services = await launchFromReminder('complete');
    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
    expect((await readSavedData(services)).completions).toEqual([]);
  });

  it('does not complete an occurrence twice', async () => {
    const services = await launchFromReminder('complete');
    await emitResponse(services, 'complete', REMINDER);
    expect((await readSavedData(services)).completions).toHaveLength(1);
    expect(screen.getByText('That reminder is out of date, so nothing changed.')).toBeOnTheScreen();
  });
});

it('"In an hour" schedules the reminder again', async () => {
  const services = await launchFromReminder('snooze');
  expect(services.notifications.state.getState().scheduled[0]).toMatchObject({
    title: 'Vitamins',
    date: '2027-01-11',
    time: '10:00',
  });
});
