import type { AppData } from '@/core/domain/app-data';
import { selectCompletedEntries } from '@/core/domain/completed-entries';
import { DAY_MS } from '@/core/domain/local-date';
import type { FakeServices } from '@dev/fake-services';
import type { FakeStorage } from '@dev/storage.fake';
import { buildCompletion, buildData, buildMoment, buildTask } from '@test/builders';
import { launchStore, relaunchStore, type RunningApp } from '@test/running-app';
import { createTestServices, loadStoredData, setLocalTime } from '@test/test-store';
import { buildWidgetEvent } from '@test/widget';
import { recordPetting } from './pet-actions';
import { finishWelcome } from './settings-actions';
import { dismissStorageProblems, recoverCollections } from './storage-problem-actions';
import { completeTask, reopenTask } from './task-actions';

const CORRUPT_PAYLOAD = '{"a';
let app: RunningApp;

async function launchWithCorruptKey(data: AppData, key: keyof AppData): Promise<void> {
  const services = await createTestServices(data);
  await services.storage.setItem(key, CORRUPT_PAYLOAD);
  app = await launchStore(services);
}

function getData(): AppData {
  return app.store.getState().data;
}

afterEach(() => app.stop());

describe('lost settings of a user who switched analytics off', () => {
  beforeEach(async () => {
    await launchWithCorruptKey(buildData({ settings: { analyticsOn: false } }), 'settings');
    finishWelcome(app.store, 'Mochi', '08:00');
  });

  it('count nothing before the notice is answered', () => {
    recordPetting(app.store);
    expect(getData().analyticsCounts).toEqual({});
  });

  it('leave analytics off when they are given up', () => {
    dismissStorageProblems(app.store);
    expect(getData().settings.analyticsOn).toBe(false);
  });
});

describe('lost completions', () => {
  const completedAt = buildMoment('2027-01-11 08:00').now;
  const data = buildData({
    tasks: [buildTask({ status: 'completed', completedAt })],
    completions: [buildCompletion('2027-01-11 08:00')],
    pet: { moodScore: 70 },
  });

  it('are recreated for completed tasks when they are given up', async () => {
    await launchWithCorruptKey(data, 'completions');
    dismissStorageProblems(app.store);
    expect(selectCompletedEntries(getData().tasks, getData().completions)).toMatchObject([
      {
        task: { title: 'Water the plants' },
        completion: { localDate: '2027-01-11', hourOfDay: 8 },
      },
    ]);
  });

  it('cost no score when a task is reopened', async () => {
    await launchWithCorruptKey(data, 'completions');
    dismissStorageProblems(app.store);
    reopenTask(app.store, getData().completions[0].id);
    expect(getData()).toMatchObject({
      tasks: [{ status: 'open' }],
      pet: { moodScore: expect.closeTo(70) },
    });
  });

  it('are recreated for a task that was completed after the backup', async () => {
    app = await launchStore(await createTestServices(buildData({ tasks: [buildTask()] })));
    await relaunchStore(app);
    completeTask(app.store, { taskId: 'Water the plants', occurrenceDate: undefined });
    await jest.advanceTimersByTimeAsync(10_000);
    app.stop();
    await app.services.storage.setItem('completions', CORRUPT_PAYLOAD);
    app = await launchStore(app.services);
    await recoverCollections(app.store);
    expect(getData().completions).toMatchObject([{ taskId: 'Water the plants' }]);
  });
});

describe.each<[string, (storage: FakeStorage) => Promise<void>]>([
  ['corrupt', (storage) => storage.setItem('membership', CORRUPT_PAYLOAD)],
  ['gone', (storage) => storage.removeItem('membership')],
])('a membership whose key is %s', (_, damageKey) => {
  const welcomeDoneAt = buildMoment('2027-01-11 09:00').now - 30 * DAY_MS;
  const widgetCompletion = buildWidgetEvent('2027-01-11 10:00', {
    type: 'completion',
    taskId: 'Water the plants',
    generation: String(welcomeDoneAt),
  });
  let services: FakeServices;

  beforeEach(async () => {
    services = await createTestServices(
      buildData({ tasks: [buildTask()], settings: { welcomeDoneAt } }),
    );
    await damageKey(services.storage);
    setLocalTime('2027-01-11 11:00');
  });

  it('is read again, with no return from a lapse', async () => {
    app = await launchStore(services);
    expect([getData().membership.status, getData().pet.lastReturn]).toEqual(['active', undefined]);
  });

  it('does not cost a widget completion', async () => {
    services.widgetStore.writeEvent(widgetCompletion);
    app = await launchStore(services);
    expect(getData().completions).toMatchObject([{ via: 'widget', hourOfDay: 10 }]);
  });

  it('keeps a widget completion until the App Store can be reached', async () => {
    services.widgetStore.writeEvent(widgetCompletion);
    services.membership.state.setState({ isUnreachable: true });
    app = await launchStore(services);
    await relaunchStore(app);
    services.membership.state.setState({ isUnreachable: false });
    await relaunchStore(app);
    expect(getData().completions).toMatchObject([{ via: 'widget', hourOfDay: 10 }]);
  });
});

it('reports no lost membership when only the pending changes of the first launch were written', async () => {
  app = await launchStore(await createTestServices());
  finishWelcome(app.store, 'Mochi', '08:00');
  await app.store.writer.writeChanges(getData());
  expect((await loadStoredData(app.services)).storageProblems).toEqual([]);
});
