import { strFromU8, strToU8 } from 'fflate';
import { buildData, buildTask } from '@test/builders';
import { buildPhotoEntry, exportBytes, openTestStore, reopenStore } from '@test/exports';
import { startBackupSync } from './backup-sync';
import { deleteAllData } from './deletion-actions';
import { addTask } from './task-actions';

const SECRET = 'Zanzibar';

/** Puts `SECRET` in every location that holds the user's text. */
async function openFullStore() {
  const data = buildData({
    tasks: [buildTask({ title: SECRET })],
    journalEntries: [buildPhotoEntry(SECRET, 'a.jpg')],
    feedbackDraft: { category: 'idea', message: SECRET },
    pet: { name: SECRET },
  });
  const store = await openTestStore(data, { 'a.jpg': strToU8(SECRET) });
  const { services } = store;
  startBackupSync(store);
  services.lifecycle.emit(false);
  await jest.advanceTimersByTimeAsync(0);
  addTask(store, { title: SECRET });
  await store.writer.writeChanges(store.getState().data);
  await services.storage.setItem('tasks.bak', SECRET);
  await exportBytes(store, 'zip');
  services.files.addPickedFile('picked.jpg', strToU8(SECRET));
  services.widgetStore.writeSnapshot(SECRET);
  services.notifications.state.setState({ scheduled: [{ id: 'a', title: SECRET }] });
  return store;
}

async function findSecret({ storage, files, widgetStore, notifications }) {
  const keys = await storage.getAllKeys();
  const texts = [
    ...(await Promise.all(keys.map(async (key) => [key, await storage.getItem(key)]))),
    ...[...files.contents].map(([path, bytes]) => [path, strFromU8(bytes, true)]),
    ['widget', widgetStore.readSnapshot()],
    ['notifications', JSON.stringify(notifications.state.getState())],
  ];
  return texts.filter(([, text]) => text?.includes(SECRET)).map(([location]) => location);
}

it('leaves the user’s text in no key, file, widget or notification', async () => {
  const store = await openFullStore();
  expect(await findSecret(store.services)).toHaveLength(12);
  await deleteAllData(store);
  expect(await findSecret(store.services)).toEqual([]);
});

it('reads the entitlement again', async () => {
  const store = await openFullStore();
  await deleteAllData(store);
  await jest.advanceTimersByTimeAsync(0);
  expect(store.getState().data.membership.status).toBe('active');
});

it('leaves no backup that started at the same time', async () => {
  const store = await openFullStore();
  store.services.lifecycle.emit(false);
  await deleteAllData(store);
  await jest.advanceTimersByTimeAsync(0);
  expect(await findSecret(store.services)).toEqual([]);
});

it('offers no recovery at the next launch', async () => {
  const store = await openFullStore();
  await deleteAllData(store);
  expect((await reopenStore(store.services)).getState().data.storageProblems).toEqual([]);
});

it('reports a cache that cannot be cleared, and still saves', async () => {
  const store = await openFullStore();
  jest.spyOn(store.services.files, 'clearLibraryCaches').mockRejectedValue(new Error('denied'));
  expect(await deleteAllData(store)).toBe(false);
  expect(store.getState().isWriteFailing).toBe(false);
});

async function relaunchAfterCrash(remainingWriteCount) {
  const store = await openFullStore();
  store.services.storage.state.setState({ remainingWriteCount });
  await deleteAllData(store).catch(() => undefined);
  store.services.storage.state.setState({ remainingWriteCount: null });
  return reopenStore(store.services);
}

// The fourth write commits the deletion.
it.each([0, 1, 2, 3])('keeps the data after a crash that follows %i writes', async (writeCount) => {
  const store = await relaunchAfterCrash(writeCount);
  expect(store.getState().data.tasks).toHaveLength(2);
});

it.each(Array.from({ length: 45 }, (_, index) => index + 4))(
  'finishes at launch after a crash that follows %i writes',
  async (writeCount) => {
    const store = await relaunchAfterCrash(writeCount);
    expect(await findSecret(store.services)).toEqual([]);
  },
);
