import fc from 'fast-check';
import { buildData, buildTask, MONDAY_MORNING } from '@test/builders';
import { launchStore, relaunchStore, type RunningApp } from '@test/running-app';
import { createTestServices, loadStoredData } from '@test/test-store';
import { buildWidgetEvent, completeOnWidget, readPublishedSnapshot } from '@test/widget';
import { createInitialData } from '@/core/domain/app-data';
import { DAY_MS, MINUTE_MS } from '@/core/domain/local-date';
import { getOccurrenceDate } from '@/core/domain/task';
import { saveNow } from './persistence';
import { addTask, completeTask } from './task-actions';
import { clearWidgetData } from './widget-actions';
import { WIDGET_SYNC_DELAY_MS } from './widget-sync';

const MONDAY = '2027-01-11';
const tasks = [
  buildTask({ title: 'Once', dueDate: MONDAY }),
  buildTask({ title: 'Daily', dueDate: MONDAY, repeatRule: { kind: 'daily' } }),
  buildTask({
    title: 'Every 2 days',
    dueDate: MONDAY,
    repeatRule: { kind: 'everyN', interval: 2 },
  }),
];
let app: RunningApp;

function waitForWidgetSync(): Promise<void> {
  return jest.advanceTimersByTimeAsync(WIDGET_SYNC_DELAY_MS + 1000);
}

async function launchApp(): Promise<void> {
  app = await launchStore(await createTestServices(buildData({ tasks, pet: { moodScore: 73 } })));
  await waitForWidgetSync();
}

function getReloadCount(): number {
  return app.services.widgetStore.state.getState().reloadCount;
}

beforeEach(launchApp);
afterEach(() => app.stop());

describe('the snapshot', () => {
  it('is published at once when the app leaves the foreground', () => {
    addTask(app.store, { title: 'New', dueDate: MONDAY });

    app.services.lifecycle.emit(false);

    expect(readPublishedSnapshot(app.services)?.days[0].dueCount).toBe(4);
  });

  it('is not published again for minute ticks or a relaunch', async () => {
    await jest.advanceTimersByTimeAsync(MINUTE_MS + WIDGET_SYNC_DELAY_MS);
    const reloadCount = getReloadCount();

    await jest.advanceTimersByTimeAsync(45 * MINUTE_MS);
    await relaunchStore(app, MINUTE_MS);
    await waitForWidgetSync();

    expect(getReloadCount()).toBe(reloadCount);
  });

  it('is not published again for a task that no widget shows', async () => {
    addTask(app.store, { title: 'Someday' });
    await waitForWidgetSync();

    expect(getReloadCount()).toBe(1);
  });

  it('replaces a snapshot of another version', async () => {
    app.services.widgetStore.writeSnapshot('{"version":0}');

    await relaunchStore(app);
    await waitForWidgetSync();

    expect(readPublishedSnapshot(app.services)?.version).toBe(1);
  });

  it('holds no lone surrogate', async () => {
    addTask(app.store, { title: 'Cut \uD83D', dueDate: MONDAY, priority: 'high' });
    await waitForWidgetSync();

    expect(readPublishedSnapshot(app.services)?.days[0].tasks[0].title).toBe('Cut \uFFFD');
  });

  it('is removed when the data is reset', async () => {
    app.store.setState({ data: createInitialData(MONDAY_MORNING) });
    await waitForWidgetSync();

    expect(app.services.widgetStore.readSnapshot()).toBeUndefined();
  });
});

describe('an event file', () => {
  it('is deleted after its effect is saved and published', async () => {
    const event = completeOnWidget(app.services, 'Once');
    app.services.lifecycle.emit(true);
    await waitForWidgetSync();

    expect((await loadStoredData(app.services)).completions).toHaveLength(1);
    expect(readPublishedSnapshot(app.services)?.handledEventIds).toEqual([event?.id]);
    expect(app.services.widgetStore.readEventFiles()).toEqual([]);
  });

  it('is kept while its effect cannot be saved', async () => {
    completeOnWidget(app.services, 'Once');
    app.services.storage.state.setState({ remainingWriteCount: 0 });
    app.services.lifecycle.emit(true);
    await waitForWidgetSync();

    expect(app.services.widgetStore.readEventFiles()).toHaveLength(1);
  });

  it('is kept until its event is applied', () => {
    addTask(app.store, { title: 'New' });
    completeOnWidget(app.services, 'Once');

    app.services.lifecycle.emit(false);

    expect(app.services.widgetStore.readEventFiles()).toHaveLength(1);
  });

  it('is deleted if it is unreadable', async () => {
    app.services.widgetStore.state.setState({ eventFiles: [{ name: 'a.json', text: '{"id":' }] });
    app.services.lifecycle.emit(true);
    await waitForWidgetSync();

    expect(app.services.widgetStore.readEventFiles()).toEqual([]);
  });
});

it('clears the snapshot and the events', () => {
  completeOnWidget(app.services, 'Once');

  clearWidgetData(app.store);

  expect(app.services.widgetStore.state.getState()).toMatchObject({
    snapshotJson: null,
    eventFiles: [],
  });
});

describe('any interleaving of widget events, app actions and crashes', () => {
  const taskIndex = fc.nat(tasks.length - 1);
  const stepArbitrary = fc.oneof(
    fc.record({ type: fc.constant('complete on widget'), taskIndex }),
    fc.record({ type: fc.constant('complete in app'), taskIndex }),
    fc.record({ type: fc.constant('pet on widget') }),
    fc.record({ type: fc.constant('foreground') }),
    fc.record({ type: fc.constant('wait'), durationMs: fc.constantFrom(50, 2000, 3000) }),
    fc.record({ type: fc.constant('limit writes'), writeCount: fc.nat(5) }),
    fc.record({ type: fc.constant('set deletion'), canDeleteFiles: fc.boolean() }),
    fc.record({ type: fc.constant('crash'), closedMs: fc.constantFrom(0, DAY_MS) }),
  );

  /** Stops the app with no final write, and launches it after `closedMs` on a working disk. */
  async function crashApp(closedMs: number): Promise<void> {
    app.stop();
    jest.setSystemTime(Date.now() + closedMs);
    app.services.storage.state.setState({ remainingWriteCount: null });
    app = await launchStore(app.services);
  }

  it('completes each occurrence once and records each petting once', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 25, size: 'max' }), async (steps) => {
        app.stop();
        jest.setSystemTime(MONDAY_MORNING.now);
        await launchApp();
        const { services } = app;
        const expectedKeys = new Set<string>();
        let expectedPettingCount = 0;

        for (const step of steps) {
          if (step.type === 'complete on widget') {
            const event = completeOnWidget(services, tasks[step.taskIndex].title);
            if (event) expectedKeys.add(`${event.taskId} ${event.occurrenceDate}`);
          } else if (step.type === 'complete in app') {
            const { data, moment } = app.store.getState();
            const task = data.tasks[step.taskIndex];
            const occurrenceDate = getOccurrenceDate(task, moment.today);
            const id = completeTask(app.store, { taskId: task.id, occurrenceDate });
            // An app action counts once it is durable, which the next step may prevent otherwise.
            services.storage.state.setState({ remainingWriteCount: null });
            await saveNow(app.store);
            if (id) expectedKeys.add(`${task.id} ${occurrenceDate}`);
          } else if (step.type === 'pet on widget') {
            const overrides = { id: services.createId(), at: Date.now() };
            services.widgetStore.writeEvent(buildWidgetEvent('2027-01-11 09:00', overrides));
            expectedPettingCount += 1;
          } else if (step.type === 'foreground') services.lifecycle.emit(true);
          else if (step.type === 'wait') await jest.advanceTimersByTimeAsync(step.durationMs);
          else if (step.type === 'limit writes')
            services.storage.state.setState({ remainingWriteCount: step.writeCount });
          else if (step.type === 'set deletion')
            services.widgetStore.state.setState({ canDeleteFiles: step.canDeleteFiles });
          else await crashApp(step.closedMs);
        }
        services.widgetStore.state.setState({ canDeleteFiles: true });
        await crashApp(0);
        await waitForWidgetSync();

        const { completions, petInteractions } = await loadStoredData(services);
        const keys = completions.map(({ taskId, occurrenceDate }) => `${taskId} ${occurrenceDate}`);
        expect(keys.sort()).toEqual([...expectedKeys].sort());
        expect(petInteractions).toHaveLength(expectedPettingCount);
        expect(services.widgetStore.readEventFiles()).toEqual([]);
      }),
    );
  });
});
