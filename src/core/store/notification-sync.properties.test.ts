import fc from 'fast-check';
import { addDays, countDaysBetween, HOUR_MS } from '@/core/domain/local-date';
import { getOccurrenceDate } from '@/core/domain/task';
import { buildData, buildTask, MONDAY_MORNING } from '@test/builders';
import {
  getDelivered,
  getScheduled,
  launchStore,
  relaunchStore,
  waitForSync,
  type RunningApp,
} from '@test/running-app';
import { createTestServices } from '@test/test-store';
import { snoozeReminder } from './notification-actions';
import { updateSettings } from './settings-actions';
import { addTask, completeTask, reopenTask } from './task-actions';
import { returnFromVacation, startVacation } from './vacation-actions';

type Step = (app: RunningApp) => unknown;
const TIME_ZONES = ['Pacific/Pago_Pago', 'America/New_York', 'Europe/Berlin', 'Pacific/Auckland'];

function completeTaskAtIndex({ store }: RunningApp, index: number): void {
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
const toggles = fc.record({
  notifyGreetings: fc.boolean(),
  notifyPromises: fc.boolean(),
  notifyLetter: fc.boolean(),
});
const relaunchInput = fc.tuple(fc.integer({ min: -6, max: 48 }), fc.constantFrom(...TIME_ZONES));
const step = fc.oneof(
  { weight: 4, arbitrary: defineStep('complete', fc.nat(5), completeTaskAtIndex) },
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
      relaunchStore(app, hours * HOUR_MS, zone),
    ),
  },
  defineStep('add', fc.nat(3), addDailyReminder),
  defineStep('snooze', noInput, snoozeFirstTask),
  defineStep('toggle', toggles, ({ store }, changes) => updateSettings(store, changes)),
  defineStep('leave', noInput, ({ store }) => startVacation(store, store.getState().moment.today)),
  defineStep('return', noInput, ({ store }) => returnFromVacation(store)),
);

/** Runs `check` after each step of each generated sequence. */
function assertAfterEachStep(check: (app: RunningApp) => void): Promise<void> {
  const tasks = [
    buildTask({
      dueDate: '2027-01-11',
      dueTime: '23:00',
      repeatRule: { kind: 'daily' },
      reminderOn: true,
    }),
  ];
  const steps = fc.array(step, { minLength: 20, maxLength: 40 });
  const property = fc.asyncProperty(steps, async (sequence) => {
    jest.clearAllTimers();
    jest.setSystemTime(MONDAY_MORNING.now);
    const app = await launchStore(await createTestServices(buildData({ tasks })));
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

describe('any sequence of actions', () => {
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

  it.each([
    ['kept promise', 'promise'],
    ['letter notice', 'letter'],
  ])('never exceeds 1 %s a day', (_, kind) =>
    assertAfterEachStep((app) => {
      const dates = listDates(app, kind);
      expect(dates).toEqual([...new Set(dates)]);
    }),
  );
});
