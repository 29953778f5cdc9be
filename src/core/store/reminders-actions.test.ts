import type { ReminderSampleName } from '@dev/scenarios/reminder-samples';
import { buildData } from '@test/builders';
import { createTestStore, loadStoredData, setLocalTime } from '@test/test-store';
import { saveNow, startPersistence } from './persistence';
import { importReminders } from './reminders-actions';

async function createImportFixture(sampleName: ReminderSampleName = 'Typical reminders') {
  const store = await createTestStore(buildData());
  store.services.reminders.state.setState({ permission: 'granted', sampleName });
  return { store, lists: await store.services.reminders.getLists() };
}

it('adds nothing if the last list cannot be read', async () => {
  const { store, lists } = await createImportFixture();
  const deletedList = { id: 'deleted', title: 'Deleted', reminderCount: 1 };
  await expect(importReminders(store, [...lists, deletedList])).rejects.toThrow('listId deleted');
  expect(store.getState().data).toMatchObject({ tasks: [], lists: [{ name: 'Inbox' }] });
});

it('adds nothing if it is aborted during the last read', async () => {
  const { store, lists } = await createImportFixture();
  const controller = new AbortController();
  const pendingImport = importReminders(store, lists.slice(0, 1), { signal: controller.signal });
  controller.abort();
  await pendingImport;
  expect(store.getState().data.tasks).toEqual([]);
});

it('is refused if the membership lapses during the reads', async () => {
  const { store, lists } = await createImportFixture();
  const onListStart = () => setLocalTime('2029-01-01 09:00');
  await expect(importReminders(store, lists, { onListStart })).resolves.toBeUndefined();
  expect(store.getState()).toMatchObject({ refusedEditCount: 1, data: { tasks: [] } });
});

it('adds each reminder once when two imports overlap', async () => {
  const { store, lists } = await createImportFixture('500 reminders');
  await Promise.all([importReminders(store, lists), importReminders(store, lists)]);
  expect(store.getState().data.tasks).toHaveLength(500);
});

it('writes each collection once for 5,000 reminders', async () => {
  const { store, lists } = await createImportFixture('5,000 reminders');
  const setItem = jest.spyOn(store.services.storage, 'setItem');
  const stopPersistence = startPersistence(store);
  await importReminders(store, lists);
  await jest.advanceTimersByTimeAsync(10_000);
  stopPersistence();
  const keys = setItem.mock.calls.map(([key]) => key);
  expect(keys.filter((key) => key === 'lists' || key === 'tasks')).toEqual(['lists', 'tasks']);
});

it.each([
  [0, 0, 1],
  [2, 500, 11],
  [3, 500, 11],
])('after a crash that follows %i writes, loads %i tasks', async (writes, taskCount, listCount) => {
  const { store, lists } = await createImportFixture('500 reminders');
  await importReminders(store, lists);
  store.services.storage.state.setState({ remainingWriteCount: writes });
  await saveNow(store);
  store.services.storage.state.setState({ remainingWriteCount: null });
  const data = await loadStoredData(store.services);
  expect([data.tasks.length, data.lists.length]).toEqual([taskCount, listCount]);
});
