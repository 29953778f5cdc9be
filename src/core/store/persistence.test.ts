import fc from 'fast-check';
import { buildData, buildTask } from '@test/builders';
import { createTestServices, createTestStore, loadStoredData } from '@test/test-store';
import { createInbox } from '../domain/task-list';
import { NewerFormatError } from '../storage/load-data';
import { createAppStore } from './app-store';
import { saveNow, startPersistence } from './persistence';
import { dismissStorageProblems } from './storage-problem-actions';
import { addTask, completeTask, deleteTask, reopenTask } from './task-actions';

const TRUNCATED_PAYLOAD = '[{"id":"a","tit';
const getTitles = (data) => data.tasks.map((task) => task.title);
const loadTitles = async (services) => getTitles(await loadStoredData(services));

async function launchWithPayload(key, payload, data = buildData()) {
  const services = await createTestServices(data);
  await services.storage.setItem(key, payload);
  return createAppStore(services);
}

describe('writing', () => {
  it('makes an action durable within 50 ms', async () => {
    const store = await createTestStore(buildData());
    startPersistence(store);
    addTask(store, { title: 'Buy milk' });
    await jest.advanceTimersByTimeAsync(50);
    expect(await loadTitles(store.services)).toEqual(['Buy milk']);
  });

  it('writes the collections when the app leaves the foreground', async () => {
    const store = await createTestStore(buildData());
    startPersistence(store);
    addTask(store, { title: 'Buy milk' });
    store.services.lifecycle.emit(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(JSON.parse(await store.services.storage.getItem('tasks'))).toMatchObject([
      { title: 'Buy milk' },
    ]);
    expect(await store.services.storage.getItem('pendingChanges')).toBeNull();
  });

  it('reports a failed write and keeps the change in the state', async () => {
    const store = await createTestStore(buildData());
    startPersistence(store);
    store.services.storage.state.setState({ remainingWriteCount: 0 });
    addTask(store, { title: 'Buy milk' });
    await jest.advanceTimersByTimeAsync(50);
    expect(store.getState()).toMatchObject({
      isWriteFailing: true,
      data: { tasks: [{ title: 'Buy milk' }] },
    });
  });

  it('writes a failed change with the next write', async () => {
    const store = await createTestStore(buildData());
    store.services.storage.state.setState({ remainingWriteCount: 0 });
    addTask(store, { title: 'Buy milk' });
    await saveNow(store);
    store.services.storage.state.setState({ remainingWriteCount: null });
    await saveNow(store);
    expect(await loadTitles(store.services)).toEqual(['Buy milk']);
  });

  it('relaunches to the state before or after the action for a crash after any write', async () => {
    const actions = {
      add: (store) => addTask(store, { title: 'New' }),
      complete: (store, task) =>
        completeTask(store, { taskId: task.id, occurrenceDate: task.dueDate }),
      undo: (store) => reopenTask(store, store.getState().data.completions.at(-1)?.id),
      delete: (store, task) => deleteTask(store, task.id),
    };
    const step = fc.record({
      name: fc.constantFrom(...Object.keys(actions)),
      index: fc.nat(1),
      isCheckpoint: fc.boolean(),
    });
    const runStep = (store, { name, index }) =>
      actions[name](store, store.getState().data.tasks[index]);
    const tasks = [
      buildTask({ title: 'Once' }),
      buildTask({ title: 'Daily', dueDate: '2027-01-11', repeatRule: { kind: 'daily' } }),
    ];

    await fc.assert(
      fc.asyncProperty(
        fc.array(step),
        step,
        fc.nat(7),
        async (earlierSteps, lastStep, remainingWriteCount) => {
          const store = await createTestStore(buildData({ tasks }));
          for (const earlierStep of earlierSteps) {
            runStep(store, earlierStep);
            await store.writer[earlierStep.isCheckpoint ? 'writeCollections' : 'writeChanges'](
              store.getState().data,
            );
          }
          const dataBefore = store.getState().data;
          runStep(store, lastStep);
          store.services.storage.state.setState({ remainingWriteCount });
          await saveNow(store);
          expect([dataBefore, store.getState().data]).toContainEqual(
            await loadStoredData(store.services),
          );
        },
      ),
      { numRuns: 300 },
    );
  });
});

describe('a corrupt collection', () => {
  it('keeps its payload under the .bak key and accepts new records', async () => {
    const store = await launchWithPayload('tasks', TRUNCATED_PAYLOAD);
    addTask(store, { title: 'Buy milk' });
    await saveNow(store);
    expect(await loadTitles(store.services)).toEqual(['Buy milk']);
    expect(await store.services.storage.getItem('tasks.bak')).toBe(TRUNCATED_PAYLOAD);
  });

  it('goes to a numbered .bak key the second time', async () => {
    const { services } = await launchWithPayload('tasks', TRUNCATED_PAYLOAD);
    await services.storage.setItem('tasks', 'null');
    await createAppStore(services);
    expect(await services.storage.getItem('tasks.bak')).toBe(TRUNCATED_PAYLOAD);
    expect(await services.storage.getItem('tasks.bak.2')).toBe('null');
  });

  it('is copied only once across relaunches', async () => {
    const store = await launchWithPayload('tasks', TRUNCATED_PAYLOAD);
    await saveNow(store);
    await createAppStore(store.services);
    expect(await store.services.storage.getItem('tasks.bak.2')).toBeNull();
  });

  it('is still reported after a relaunch until the user answers', async () => {
    const store = await launchWithPayload('tasks', TRUNCATED_PAYLOAD);
    await saveNow(store);
    expect((await loadStoredData(store.services)).storageProblems).toEqual([
      { id: 'tasks', kind: 'corrupt' },
    ]);
  });

  it('loses only the invalid record', async () => {
    const payload = JSON.stringify([
      buildTask({ title: 'Valid' }),
      buildTask({ title: 'Invalid', dueDate: '2027-02-31' }),
    ]);
    const store = await launchWithPayload('tasks', payload);
    expect(getTitles(store.getState().data)).toEqual(['Valid']);
    expect(await store.services.storage.getItem('tasks.bak')).toBe(payload);
  });

  it('recreates Inbox and moves orphaned tasks there', async () => {
    const store = await launchWithPayload(
      'lists',
      '{',
      buildData({ tasks: [buildTask({ listId: 'work' })] }),
    );
    expect(store.getState().data).toMatchObject({
      lists: [{ id: 'inbox' }],
      tasks: [{ listId: 'inbox' }],
    });
  });
});

describe('a rejected read', () => {
  async function launchWithUnreadableKey(key, data) {
    const services = await createTestServices(data);
    services.storage.state.setState({ unreadableKeys: [key] });
    const store = await createAppStore(services);
    services.storage.state.setState({ unreadableKeys: [] });
    return store;
  }

  it('keeps both old and new records when the next launch can read the key', async () => {
    const store = await launchWithUnreadableKey(
      'tasks',
      buildData({ tasks: [buildTask({ title: 'Old' })] }),
    );
    addTask(store, { title: 'New' });
    await saveNow(store);
    expect(await loadStoredData(store.services)).toMatchObject({
      tasks: [{ title: 'Old' }, { title: 'New' }],
      storageProblems: [],
    });
  });

  it('does not replace a stored object with its default', async () => {
    const store = await launchWithUnreadableKey('pet', buildData({ pet: { name: 'Mochi' } }));
    addTask(store, { title: 'New' });
    await saveNow(store);
    expect((await loadStoredData(store.services)).pet.name).toBe('Mochi');
  });

  it('writes the key after the user answers the notice', async () => {
    const store = await launchWithUnreadableKey('tasks', buildData());
    addTask(store, { title: 'New' });
    dismissStorageProblems(store);
    await saveNow(store);
    expect(JSON.parse(await store.services.storage.getItem('tasks'))).toMatchObject([
      { title: 'New' },
    ]);
  });

  it('returns tasks to their list once the lists are readable again', async () => {
    const lists = [createInbox(0), { ...createInbox(0), id: 'work', name: 'Work', isInbox: false }];
    const store = await launchWithUnreadableKey(
      'lists',
      buildData({ lists, tasks: [buildTask({ listId: 'work' })] }),
    );
    await saveNow(store);
    expect((await loadStoredData(store.services)).tasks[0].listId).toBe('work');
  });
});

it('leaves data from a newer format version untouched', async () => {
  const services = await createTestServices();
  await services.storage.setItem('formatVersion', '2');
  await services.storage.setItem('tasks', '{"newShape":true}');
  await expect(createAppStore(services)).rejects.toThrow(NewerFormatError);
  expect(await services.storage.getAllKeys()).toEqual(['formatVersion', 'tasks']);
});
