import type { AppData } from '@/core/domain/app-data';
import { DAY_MS, MINUTE_MS } from '@/core/domain/local-date';
import { buildData, buildMoment, buildTask } from '@test/builders';
import {
  getDelivered,
  getScheduled,
  launchStore,
  relaunchStore,
  waitForSync,
  type RunningApp,
} from '@test/running-app';
import { createTestServices, loadStoredData, setLocalTime } from '@test/test-store';
import { requestNotificationPermission, snoozeReminder } from './notification-actions';
import { addTask, completeTask, reopenTask } from './task-actions';
import { startVacation } from './vacation-actions';

const DENTIST = buildTask({
  title: 'Dentist',
  dueDate: '2027-01-11',
  dueTime: '11:00',
  reminderOn: true,
});
const COMPLETE_DENTIST = { taskId: 'Dentist', occurrenceDate: '2027-01-11' };

async function startApp(data: AppData = buildData({ tasks: [DENTIST] })): Promise<RunningApp> {
  return launchStore(await createTestServices(data));
}

describe('syncing', () => {
  it('schedules the rundowns, greetings, letter notice and reminders after launch', async () => {
    expect(getScheduled(await startApp())).toHaveLength(11);
  });

  it('calls the service only after the action has returned and the delay has passed', async () => {
    const { store, services } = await startApp();
    const cancel = jest.spyOn(services.notifications, 'cancel');
    completeTask(store, COMPLETE_DENTIST);
    await jest.advanceTimersByTimeAsync(100);
    expect(cancel).not.toHaveBeenCalled();
    await waitForSync();
    expect(cancel.mock.calls).toEqual([['reminder:Dentist:2027-01-11']]);
  });

  it('schedules nothing again when nothing changed', async () => {
    const app = await startApp();
    const schedule = jest.spyOn(app.services.notifications, 'schedule');
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    await relaunchStore(app);
    expect(schedule).not.toHaveBeenCalled();
  });

  it('syncs at once when the app leaves the foreground', async () => {
    const app = await startApp();
    completeTask(app.store, COMPLETE_DENTIST);
    app.services.lifecycle.emit(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(getScheduled(app, 'reminder')).toEqual([]);
  });

  it('keeps a snooze across a relaunch', async () => {
    setLocalTime('2027-01-11 11:05');
    const app = await startApp();
    snoozeReminder(app.store, COMPLETE_DENTIST);
    await relaunchStore(app, 10 * MINUTE_MS);
    expect(getScheduled(app, 'reminder')).toMatchObject([{ time: '12:05' }]);
  });
});

describe('a failing scheduler', () => {
  async function addReminderWhileFailing(): Promise<RunningApp> {
    const app = await startApp(buildData());
    app.services.notifications.state.setState({ isFailing: true });
    addTask(app.store, { title: 'Bank', dueDate: '2027-01-12', reminderOn: true });
    await waitForSync();
    return app;
  }

  it('does not lose the action', async () => {
    const { services } = await addReminderWhileFailing();
    expect((await loadStoredData(services)).tasks).toMatchObject([{ title: 'Bank' }]);
  });

  it('is reported', async () => {
    const { store } = await addReminderWhileFailing();
    expect(store.getState().isSchedulingFailing).toBe(true);
  });

  it('is retried within a minute', async () => {
    const app = await addReminderWhileFailing();
    app.services.notifications.state.setState({ isFailing: false });
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(getScheduled(app, 'reminder')).toMatchObject([{ title: 'Bank' }]);
    expect(app.store.getState().isSchedulingFailing).toBe(false);
  });
});

describe('permission', () => {
  it('schedules only once it is granted', async () => {
    const services = await createTestServices(buildData());
    services.notifications.state.setState({ permission: 'undetermined' });
    const app = await launchStore(services);
    expect(getScheduled(app)).toHaveLength(0);
    await requestNotificationPermission(app.store);
    await waitForSync();
    expect(getScheduled(app)).toHaveLength(10);
  });

  it('is read again on foreground', async () => {
    const { store, services } = await startApp();
    services.notifications.state.setState({ permission: 'denied' });
    services.lifecycle.emit(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(store.getState().notificationPermission).toBe('denied');
  });
});

describe('vacation', () => {
  it('calls cancelAll', async () => {
    const app = await startApp();
    const cancelAll = jest.spyOn(app.services.notifications, 'cancelAll');
    startVacation(app.store, undefined);
    await waitForSync();
    expect(cancelAll).toHaveBeenCalled();
    expect(getScheduled(app)).toEqual([]);
  });

  it('schedules nothing for a new reminder, an early completion or a relaunch', async () => {
    const app = await startApp();
    startVacation(app.store, undefined);
    const schedule = jest.spyOn(app.services.notifications, 'schedule');
    addTask(app.store, { title: 'Bank', dueDate: '2027-01-12', reminderOn: true });
    await waitForSync();
    completeTask(app.store, COMPLETE_DENTIST);
    await waitForSync();
    await relaunchStore(app);
    expect(schedule).not.toHaveBeenCalled();
  });

  it('cancels a request that was still in flight when it started', async () => {
    const app = await startApp(buildData());
    const { notifications } = app.services;
    const scheduleNow = notifications.schedule;
    notifications.schedule = (item) =>
      new Promise((resolve) => setTimeout(() => resolve(scheduleNow(item)), 2000));
    addTask(app.store, { title: 'Bank', dueDate: '2027-01-12', reminderOn: true });
    await waitForSync();
    startVacation(app.store, undefined);
    await jest.advanceTimersByTimeAsync(3000);
    expect(getScheduled(app)).toEqual([]);
  });

  it('restores the schedule at the first launch after it ends', async () => {
    const app = await startApp();
    startVacation(app.store, '2027-01-12');
    await relaunchStore(app, 2 * DAY_MS);
    expect(getScheduled(app, 'rundown')).toHaveLength(7);
  });
});

describe('rate limits', () => {
  it('send no second kept promise after the first was delivered and its task reopened', async () => {
    const app = await startApp();
    const completionId = completeTask(app.store, COMPLETE_DENTIST) ?? '';
    await jest.advanceTimersByTimeAsync(10_000);
    reopenTask(app.store, completionId);
    completeTask(app.store, COMPLETE_DENTIST);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getDelivered(app, 'promise')).toHaveLength(1);
  });

  it('still allow a kept promise after undo cancelled the first', async () => {
    const app = await startApp();
    const completionId = completeTask(app.store, COMPLETE_DENTIST) ?? '';
    await jest.advanceTimersByTimeAsync(4900);
    reopenTask(app.store, completionId);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getDelivered(app, 'promise')).toHaveLength(0);
    completeTask(app.store, COMPLETE_DENTIST);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getDelivered(app, 'promise')).toHaveLength(1);
  });

  it('do not repeat a delivered greeting after a flight west', async () => {
    const app = await startApp();
    // The greeting is at 11:10, and 12:00 in New York is 06:00 in Pago Pago.
    await relaunchStore(app, buildMoment('2027-01-13 12:00').now - Date.now(), 'Pacific/Pago_Pago');
    await relaunchStore(app, DAY_MS);
    expect(getDelivered(app, 'greeting')).toMatchObject([{ date: '2027-01-13', time: '11:10' }]);
  });
});
