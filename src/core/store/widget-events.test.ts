import { buildData, buildMoment, buildTask, MONDAY_MORNING } from '@test/builders';
import { launchStore, relaunchStore, type RunningApp } from '@test/running-app';
import { createTestServices, setLocalTime } from '@test/test-store';
import { buildWidgetEvent } from '@test/widget';
import type { AppData } from '@/core/domain/app-data';
import { DAY_MS, MINUTE_MS } from '@/core/domain/local-date';
import type { WidgetEvent } from '@/core/domain/widget/widget-event';
import { completeTask, reopenTask } from './task-actions';
import { WIDGET_SYNC_DELAY_MS } from './widget-sync';

const MONDAY = '2027-01-11';
const task = buildTask({ title: 'Invoice', dueDate: MONDAY, effort: 'large' });
const dailyTask = { ...task, repeatRule: { kind: 'daily' } } as const;
let app: RunningApp;

function buildCompletionEvent(dateTime: string, overrides: Partial<WidgetEvent> = {}) {
  return buildWidgetEvent(dateTime, {
    type: 'completion',
    taskId: 'Invoice',
    occurrenceDate: MONDAY,
    ...overrides,
  });
}

async function launchWithEvents(dateTime: string, data: AppData, events: WidgetEvent[]) {
  const services = await createTestServices(data);
  events.forEach(services.widgetStore.writeEvent);
  setLocalTime(dateTime);
  app = await launchStore(services);
}

function getData(): AppData {
  return app.store.getState().data;
}

afterEach(() => app.stop());

describe('timing', () => {
  it('completes at the time of the tap, and decays from then', async () => {
    await launchWithEvents('2027-01-11 13:00', buildData({ tasks: [task] }), [
      buildCompletionEvent('2027-01-11 10:00'),
    ]);

    expect(getData().completions).toMatchObject([
      { via: 'widget', hourOfDay: 10, scoreBefore: 50 },
    ]);
    expect(getData().pet.moodScore).toBeCloseTo(59);
  });

  it('records petting at the time of the tap', async () => {
    await launchWithEvents('2027-01-11 13:00', buildData(), [buildWidgetEvent('2027-01-11 10:00')]);

    expect(getData().petInteractions).toMatchObject([
      { via: 'widget', at: buildMoment('2027-01-11 10:00').now },
    ]);
  });

  it('applies events in time order, whatever the order of their files', async () => {
    await launchWithEvents('2027-01-12 13:00', buildData({ tasks: [dailyTask] }), [
      buildCompletionEvent('2027-01-12 10:00', { occurrenceDate: '2027-01-12' }),
      buildCompletionEvent('2027-01-11 10:00'),
    ]);

    expect(getData().completions.map(({ localDate }) => localDate)).toEqual([MONDAY, '2027-01-12']);
  });

  it('prevents the noon penalty with a completion before noon', async () => {
    const tasks = [{ ...task, effort: 'tiny' as const }, buildTask({ dueDate: '2027-01-10' })];
    await launchWithEvents('2027-01-11 13:00', buildData({ tasks }), [
      buildCompletionEvent('2027-01-11 10:00'),
    ]);

    expect(getData().pet.moodScore).toBe(50);
  });

  it('keeps the date of a tap that was made before a flight', async () => {
    await launchWithEvents('2027-01-11 22:00', buildData({ tasks: [dailyTask] }), []);
    app.services.widgetStore.writeEvent(buildCompletionEvent('2027-01-11 22:30'));

    await relaunchStore(app, DAY_MS / 2, 'Europe/Berlin');

    expect(getData().completions).toMatchObject([{ localDate: MONDAY, hourOfDay: 22 }]);
  });

  it('does not decay twice for an event older than the last update', async () => {
    const data = buildData({ tasks: [task], pet: { moodScore: 70 } });
    await launchWithEvents('2027-01-11 09:00', data, [buildCompletionEvent('2027-01-11 05:00')]);

    expect(getData().pet.moodScore).toBeCloseTo(85);
  });

  it('does not treat the launch as a return after an event that is two days old', async () => {
    await launchWithEvents('2027-01-11 09:00', buildData(), [buildWidgetEvent('2027-01-09 09:00')]);

    expect(getData().pet.lastReturn).toBeUndefined();
  });

  it('applies an event that arrives in the foreground on the next minute tick', async () => {
    await launchWithEvents('2027-01-11 09:00', buildData({ tasks: [task] }), []);
    app.services.widgetStore.writeEvent(buildCompletionEvent('2027-01-11 09:00'));

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(getData().completions).toHaveLength(1);
  });
});

describe('access', () => {
  const expiresAt = buildMoment('2027-01-11 12:00').now - 3 * DAY_MS;
  const data = buildData({ tasks: [task], membership: { status: 'active', expiresAt } });

  it('applies a tap from before the lapse', async () => {
    await launchWithEvents('2027-01-11 13:00', data, [buildCompletionEvent('2027-01-11 11:59')]);

    expect(getData().completions).toHaveLength(1);
  });

  it('drops a tap from after the lapse without opening the Paywall', async () => {
    await launchWithEvents('2027-01-11 13:00', data, [buildCompletionEvent('2027-01-11 12:01')]);

    expect(app.store.getState()).toMatchObject({ refusedEditCount: 0, data: { completions: [] } });
  });
});

describe('exactly once', () => {
  const event = buildCompletionEvent('2027-01-11 09:00');

  it('completes once for a double tap', async () => {
    await launchWithEvents('2027-01-11 09:01', buildData({ tasks: [dailyTask] }), [
      event,
      { ...event, id: 'second tap' },
    ]);

    expect(getData().completions).toHaveLength(1);
  });

  it('records a duplicated petting event once', async () => {
    const petting = buildWidgetEvent('2027-01-11 09:00');
    await launchWithEvents('2027-01-11 09:01', buildData(), [petting, petting]);

    expect(getData().petInteractions).toHaveLength(1);
  });

  it('completes once for the widget and a notification', async () => {
    await launchWithEvents('2027-01-11 09:01', buildData({ tasks: [dailyTask] }), [event]);

    completeTask(app.store, { taskId: 'Invoice', occurrenceDate: MONDAY });

    expect(getData().completions).toHaveLength(1);
  });

  it('ignores an event that is replayed after its completion was undone', async () => {
    await launchWithEvents('2027-01-11 09:01', buildData({ tasks: [task] }), [event]);
    reopenTask(app.store, getData().completions[0].id);
    await jest.advanceTimersByTimeAsync(WIDGET_SYNC_DELAY_MS);
    app.services.widgetStore.writeEvent(event);

    await relaunchStore(app);

    expect(getData()).toMatchObject({ completions: [], tasks: [{ status: 'open' }] });
  });

  it('remembers every event whose file could not be deleted', async () => {
    const events = Array.from({ length: 80 }, (_, index) =>
      buildWidgetEvent('2027-01-11 09:00', { id: `${index}` }),
    );
    await launchWithEvents('2027-01-11 09:01', buildData(), events);
    app.services.widgetStore.state.setState({ canDeleteFiles: false });
    app.services.widgetStore.writeEvent(buildWidgetEvent('2027-01-11 09:01'));

    await relaunchStore(app);
    await relaunchStore(app);

    expect(getData().petInteractions).toHaveLength(81);
  });
});

it.each([
  ['from before "Delete all data"', { generation: String(MONDAY_MORNING.now - DAY_MS) }],
  ['for a deleted task', { taskId: 'Deleted' }],
  ['for an unknown task', { taskId: 'Unknown' }],
  ['for another occurrence', { occurrenceDate: '2027-01-04' }],
  ['with an unknown time zone', { timeZone: 'Mars/Olympus' }],
  ['with a negative timestamp', { at: -1 }],
])('drops an event %s', async (_description, overrides) => {
  const tasks = [task, buildTask({ title: 'Deleted', dueDate: MONDAY, status: 'deleted' })];
  await launchWithEvents('2027-01-11 09:01', buildData({ tasks }), [
    buildCompletionEvent('2027-01-11 09:00', overrides),
  ]);

  await jest.advanceTimersByTimeAsync(WIDGET_SYNC_DELAY_MS);

  expect(getData().tasks).toEqual(tasks);
  expect(getData()).toMatchObject({ completions: [], pet: { moodScore: 50 } });
  expect(app.services.widgetStore.readEventFiles()).toEqual([]);
});

it('keeps an event until its task can be read again', async () => {
  const services = await createTestServices(buildData({ tasks: [task] }));
  services.widgetStore.writeEvent(buildCompletionEvent('2027-01-11 09:00'));
  services.storage.state.setState({ unreadableKeys: ['tasks'] });
  app = await launchStore(services);
  await jest.advanceTimersByTimeAsync(WIDGET_SYNC_DELAY_MS);
  services.storage.state.setState({ unreadableKeys: [] });

  await relaunchStore(app);

  expect(getData().completions).toHaveLength(1);
});
