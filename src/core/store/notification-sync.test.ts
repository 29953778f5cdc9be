import fc from 'fast-check';
import type { AppData } from '@/core/domain/app-data';
import { addDays, countDaysBetween, DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/domain/local-date';
import type { NotificationItem } from '@/core/domain/notifications/notification';
import { getOccurrenceDate } from '@/core/domain/task';
import type { FakeServices } from '@dev/fake-services';
import { buildData, buildMoment, buildTask, MONDAY_MORNING } from '@test/builders';
import { createTestServices, loadStoredData, setLocalTime } from '@test/test-store';
import { createAppStore, type AppStore } from './app-store';
import { requestNotificationPermission, snoozeReminder } from './notification-actions';
import { NOTIFICATION_SYNC_DELAY_MS } from './notification-sync';
import { updateSettings } from './settings-actions';
import { startSubscribers } from './start-subscribers';
import { addTask, completeTask, reopenTask } from './task-actions';
import { returnFromVacation, startVacation } from './vacation-actions';

const DENTIST = buildTask({
  title: 'Dentist',
  dueDate: '2027-01-11',
  dueTime: '11:00',
  reminderOn: true,
});
const COMPLETE_DENTIST = { taskId: 'Dentist', occurrenceDate: '2027-01-11' };

interface RunningApp {
  services: FakeServices;
  store: AppStore;
  stop: () => void;
}

function waitForSync(): Promise<void> {
  return jest.advanceTimersByTimeAsync(NOTIFICATION_SYNC_DELAY_MS);
}

async function launchApp(services: FakeServices): Promise<RunningApp> {
  const store = await createAppStore(services);
  const stop = startSubscribers(store);
  await waitForSync();
  return { services, store, stop };
}

async function startApp(data: AppData = buildData({ tasks: [DENTIST] })): Promise<RunningApp> {
  return launchApp(await createTestServices(data));
}

/** Closes the app, lets `durationMs` pass, and launches it in `timeZone`. */
async function relaunchApp(app: RunningApp, durationMs = 0, timeZone?: string): Promise<void> {
  const { services } = app;
  services.lifecycle.emit(false);
  await waitForSync();
  app.stop();
  jest.setSystemTime(Date.now() + durationMs);
  services.notifications.deliverDueItems();
  if (timeZone) services.clock.state.setState({ timeZone });
  Object.assign(app, await launchApp(services));
}

function getScheduled({ services }: RunningApp, kind?: string): NotificationItem[] {
  const { scheduled } = services.notifications.state.getState();
  return scheduled.filter((item) => kind === undefined || item.kind === kind);
}

function getDelivered({ services }: RunningApp, kind: string): NotificationItem[] {
  services.notifications.deliverDueItems();
  return services.notifications.state.getState().delivered.filter((item) => item.kind === kind);
}

describe('syncing', () => {
  it('schedules the rundowns, greetings and reminders after launch', async () => {
    expect(getScheduled(await startApp())).toHaveLength(10);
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
    await relaunchApp(app);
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
    await relaunchApp(app, 10 * MINUTE_MS);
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
    const app = await launchApp(services);
    expect(getScheduled(app)).toHaveLength(0);
    await requestNotificationPermission(app.store);
    await waitForSync();
    expect(getScheduled(app)).toHaveLength(9);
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
    await relaunchApp(app);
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
    await relaunchApp(app, 2 * DAY_MS);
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
    await relaunchApp(app, buildMoment('2027-01-13 12:00').now - Date.now(), 'Pacific/Pago_Pago');
    await relaunchApp(app, DAY_MS);
    expect(getDelivered(app, 'greeting')).toMatchObject([{ date: '2027-01-13', time: '11:10' }]);
  });
});

describe('any sequence of actions', () => {
  type Step = (app: RunningApp) => unknown;
  const TIME_ZONES = ['Pacific/Pago_Pago', 'America/New_York', 'Europe/Berlin', 'Pacific/Auckland'];

  function completeTaskAt({ store }: RunningApp, index: number): void {
    const { data, moment } = store.getState();
    const task = data.tasks[index % data.tasks.length];
    completeTask(store, { taskId: task.id, occurrenceDate: getOccurrenceDate(task, moment.today) });
  }

  function addDailyReminder({ store }: RunningApp, dayOffset: number): void {
    const dueDate = addDays(store.getState().moment.today, dayOffset);
    const repeatRule = { kind: 'daily' } as const;
    addTask(store, { title: 'Daily', dueDate, dueTime: '23:30', repeatRule, reminderOn: true });
  }

  function snoozeFirstTask({ store }: RunningApp): void {
    const { id, dueDate = '' } = store.getState().data.tasks[0];
    snoozeReminder(store, { taskId: id, occurrenceDate: dueDate });
  }

  function undoLatestCompletion({ store }: RunningApp): void {
    reopenTask(store, store.getState().data.completions.at(-1)?.id ?? '');
  }

  /** Steps that are named in a counterexample by `name` and their generated input. */
  function defineStep<T>(
    name: string,
    input: fc.Arbitrary<T>,
    run: (app: RunningApp, input: T) => unknown,
  ) {
    return input.map((value): Step =>
      Object.assign((app: RunningApp) => run(app, value), {
        [fc.toStringMethod]: () => `${name}(${fc.stringify(value)})`,
      }),
    );
  }

  const noInput = fc.constant(undefined);
  const toggles = fc.record({ notifyGreetings: fc.boolean(), notifyPromises: fc.boolean() });
  const relaunchInput = fc.tuple(fc.integer({ min: -6, max: 48 }), fc.constantFrom(...TIME_ZONES));
  const step = fc.oneof(
    { weight: 4, arbitrary: defineStep('complete', fc.nat(5), completeTaskAt) },
    { weight: 2, arbitrary: defineStep('undo', noInput, undoLatestCompletion) },
    {
      weight: 3,
      arbitrary: defineStep('wait', fc.nat(20), (_, seconds) =>
        jest.advanceTimersByTimeAsync(seconds * 1000),
      ),
    },
    {
      weight: 5,
      arbitrary: defineStep('relaunch', relaunchInput, (app, [hours, zone]) =>
        relaunchApp(app, hours * HOUR_MS, zone),
      ),
    },
    defineStep('add', fc.nat(3), addDailyReminder),
    defineStep('snooze', noInput, snoozeFirstTask),
    defineStep('toggle', toggles, ({ store }, changes) => updateSettings(store, changes)),
    defineStep('leave', noInput, ({ store }) =>
      startVacation(store, store.getState().moment.today),
    ),
    defineStep('return', noInput, ({ store }) => returnFromVacation(store)),
  );

  /** Runs `check` after each step of each generated sequence. */
  function assertAfterEachStep(check: (app: RunningApp) => void): Promise<void> {
    const tasks = [{ ...DENTIST, dueTime: '23:00', repeatRule: { kind: 'daily' as const } }];
    const steps = fc.array(step, { minLength: 20, maxLength: 40 });
    const property = fc.asyncProperty(steps, async (sequence) => {
      jest.clearAllTimers();
      jest.setSystemTime(MONDAY_MORNING.now);
      const app = await startApp(buildData({ tasks }));
      for (const runStep of sequence) {
        await runStep(app);
        await waitForSync();
        check(app);
      }
      app.stop();
    });
    return fc.assert(property, { numRuns: 20 });
  }

  function listDates(app: RunningApp, kind: string): string[] {
    return [...getDelivered(app, kind), ...getScheduled(app, kind)].map(({ date }) => date).sort();
  }

  it('leaves nothing scheduled during a vacation', () =>
    assertAfterEachStep((app) => {
      if (app.store.getState().data.vacation.active) expect(getScheduled(app)).toEqual([]);
    }));

  it('never exceeds 60 requests', () =>
    assertAfterEachStep((app) => expect(getScheduled(app).length).toBeLessThanOrEqual(60)));

  it('never exceeds 2 greetings in any 7 days', () =>
    assertAfterEachStep((app) => {
      const dates = listDates(app, 'greeting');
      const spans = dates.slice(2).map((date, index) => countDaysBetween(dates[index], date));
      expect(spans.filter((dayCount) => dayCount < 7)).toEqual([]);
    }));

  it('keeps greetings from 10:00 to 20:00', () =>
    assertAfterEachStep((app) => {
      const times = getScheduled(app, 'greeting').map(({ time }) => time);
      expect(times.filter((time) => time < '10:00' || time > '20:00')).toEqual([]);
    }));

  it('never exceeds 1 kept promise a day', () =>
    assertAfterEachStep((app) => {
      const dates = listDates(app, 'promise');
      expect(dates).toEqual([...new Set(dates)]);
    }));
});
