import { createInitialData, type AppData } from '@/core/domain/app-data';
import { createInbox } from '@/core/domain/task-list';
import { buildCompletion, buildData, buildTask, MONDAY_MORNING } from '@test/builders';
import { launchStore, relaunchStore, type RunningApp } from '@test/running-app';
import { createTestServices } from '@test/test-store';
import { buildWidgetEvent } from '@test/widget';
import { addEntry, deleteEntry, restoreEntry } from './journal-actions';
import { addList } from './list-actions';
import { recordPetting } from './pet-actions';
import { updateSettings } from './settings-actions';
import { addTask, completeTask, deleteTask, reopenTask, updateTask } from './task-actions';
import { updateData } from './update-data';

const TASK = buildTask();
const COMPLETION_INPUT = { taskId: TASK.id, occurrenceDate: undefined };
const LETTER = {
  id: 'letter',
  weekStart: '2027-01-04',
  body: 'Dear you',
  stats: { completed: 0, effortPoints: 0, journalCount: 0 },
  read: false,
  createdAt: 0,
};

async function launchApp(data = buildData({ tasks: [TASK] })): Promise<RunningApp> {
  return launchStore(await createTestServices(data));
}

function changeData({ store }: RunningApp, changes: Partial<AppData>): void {
  updateData(store, (data) => ({ ...data, ...changes }));
}

function getQueue({ store }: RunningApp) {
  return store.getState().data.analyticsCounts;
}

function getRequests({ services }: RunningApp) {
  return services.analytics.state.getState().requests;
}

describe('counting', () => {
  it('counts each task action once', async () => {
    const app = await launchApp();
    addTask(app.store, { title: 'One' });
    addTask(app.store, { title: 'Two' });
    completeTask(app.store, COMPLETION_INPUT);
    deleteTask(app.store, TASK.id);
    expect(getQueue(app)).toEqual({ task_added: 2, task_completed: 1, task_deleted: 1 });
  });

  it('counts nothing for an edit or an undo', async () => {
    const completion = buildCompletion('2027-01-11 08:00');
    const app = await launchApp(buildData({ tasks: [TASK], completions: [completion] }));
    updateTask(app.store, TASK.id, { title: 'Water the ferns' });
    reopenTask(app.store, completion.id);
    expect(getQueue(app)).toEqual({});
  });

  it('counts a widget tap as well as its action', async () => {
    const app = await launchApp();
    recordPetting(app.store, 'widget');
    completeTask(app.store, { ...COMPLETION_INPUT, via: 'widget' });
    expect(getQueue(app)).toEqual({ pet_petted: 1, task_completed: 1, widget_used: 2 });
  });

  it.each<[string, Partial<AppData>]>([
    ['letter_read', { letters: [{ ...LETTER, read: true }] }],
    [
      'vacation_started',
      { vacation: { active: true, startedAt: 0, startsOn: '2027-01-11', pastPeriods: [] } },
    ],
  ])('counts %s', async (event, changes) => {
    const app = await launchApp(buildData({ letters: [LETTER] }));
    changeData(app, changes);
    expect(getQueue(app)).toEqual({ [event]: 1 });
  });

  it('counts a new list and a new journal entry', async () => {
    const app = await launchApp();
    addList(app.store, { name: 'Work', colorHex: '#DF7F67' });
    addEntry(app.store, { date: '2027-01-11', text: 'Snow' });
    expect(getQueue(app)).toEqual({ list_created: 1, journal_entry_added: 1 });
  });

  it('counts nothing for undoing the deletion of a journal entry', async () => {
    const entry = { id: 'a', date: '2027-01-11', text: 'Snow', createdAt: 0, updatedAt: 0 };
    const app = await launchApp(buildData({ journalEntries: [entry] }));
    deleteEntry(app.store, entry.id);
    restoreEntry(app.store, entry);
    expect(getQueue(app)).toEqual({});
  });

  it('counts each widget event that is applied at launch', async () => {
    const services = await createTestServices(buildData({ tasks: [TASK] }));
    services.widgetStore.writeEvent(buildWidgetEvent('2027-01-11 09:00'));
    services.widgetStore.writeEvent(
      buildWidgetEvent('2027-01-11 09:00', { id: 'tap', type: 'completion', taskId: TASK.id }),
    );
    const app = await launchStore(services);
    expect(getQueue(app)).toEqual({ pet_petted: 1, task_completed: 1, widget_used: 2 });
  });

  it('counts an import of 1,000 reminders into a new list as one event', async () => {
    const app = await launchApp(buildData());
    changeData(app, {
      lists: [createInbox(0), { ...createInbox(0), id: 'groceries', isInbox: false }],
      tasks: Array.from({ length: 1000 }, (_, index) => ({
        ...TASK,
        id: String(index),
        source: 'reminders',
      })),
    });
    expect(getQueue(app)).toEqual({ reminders_imported: 1 });
  });

  it('neither counts restored records nor keeps restored counts', async () => {
    const app = await launchApp(buildData());
    changeData(app, buildData({ tasks: [TASK], analyticsCounts: { task_added: 9 } }));
    expect(getQueue(app)).toEqual({});
  });

  it('counts nothing for the deletion of all data', async () => {
    const app = await launchApp();
    recordPetting(app.store);
    changeData(app, createInitialData(MONDAY_MORNING));
    expect(getQueue(app)).toEqual({});
  });

  it('counts nothing before the welcome flow is done', async () => {
    const app = await launchStore(await createTestServices());
    recordPetting(app.store);
    expect(getQueue(app)).toEqual({});
  });

  it('empties the queue when analytics is switched off', async () => {
    const app = await launchApp();
    recordPetting(app.store);
    updateSettings(app.store, { analyticsOn: false });
    expect(getQueue(app)).toEqual({});
  });
});

describe('sending', () => {
  it('sends the queue once, at the next launch', async () => {
    const app = await launchApp();
    recordPetting(app.store);
    await relaunchStore(app);
    await relaunchStore(app);
    expect(getRequests(app)).toEqual([
      { url: 'https://analytics.invalid/counts', counts: { pet_petted: 1 } },
    ]);
  });

  it('sends the queue on a return to the foreground', async () => {
    const app = await launchApp();
    recordPetting(app.store);
    app.services.lifecycle.emit(true);
    expect(getRequests(app)).toHaveLength(1);
  });

  it('drops the counts when the network is unavailable', async () => {
    const app = await launchApp();
    recordPetting(app.store);
    app.services.analytics.state.setState({ isOffline: true });
    await relaunchStore(app);
    app.services.analytics.state.setState({ isOffline: false });
    await relaunchStore(app);
    expect(getRequests(app)).toEqual([]);
  });

  it('does not send a stored queue while analytics is off', async () => {
    const settings = { analyticsOn: false };
    const app = await launchApp(buildData({ settings, analyticsCounts: { task_added: 1 } }));
    expect(getRequests(app)).toEqual([]);
  });

  it('does not send a stored name that is outside the closed set', async () => {
    const services = await createTestServices(buildData());
    await services.storage.setItem('analyticsCounts', '{"Call the dentist":1}');
    expect(getRequests(await launchStore(services))).toEqual([]);
  });

  it('counts and sends nothing in a build with no URL', async () => {
    const services = await createTestServices(buildData());
    const buildConfig = { ...services.buildConfig, analyticsUrl: undefined };
    const app = await launchStore({ ...services, buildConfig });
    recordPetting(app.store);
    await relaunchStore(app);
    expect([getQueue(app), getRequests(app)]).toEqual([{}, []]);
  });
});
