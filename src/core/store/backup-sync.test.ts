import { strToU8 } from 'fflate';
import { buildCompletion, buildData, buildTask } from '@test/builders';
import { buildPhotoEntry, getUserContent, openTestStore, reopenStore } from '@test/exports';
import { setLocalTime } from '@test/test-store';
import { createInbox } from '../domain/task-list';
import { startBackupSync } from './backup-sync';
import { saveNow } from './persistence';
import { recoverCollections } from './storage-problem-actions';
import { addTask, completeTask } from './task-actions';
import { refreshTime } from './update-data';

const DATA = buildData({
  lists: [
    { ...createInbox(0), colorHex: '#DF7F67' },
    { ...createInbox(0), id: 'work', name: 'Work', isInbox: false },
  ],
  tasks: [buildTask({ title: 'Report', listId: 'work' })],
  completions: [buildCompletion('2027-01-10 09:00')],
  journalEntries: [buildPhotoEntry('Snow', 'snow.jpg')],
  pet: { name: 'Mochi' },
});
const getTitles = (store) => store.getState().data.tasks.map(({ title }) => title);
const getProblems = (store) => store.getState().data.storageProblems;
const listBackups = (store) => store.services.files.list('backups');

async function runThenLeaveForeground(store, action = () => undefined) {
  const stop = startBackupSync(store);
  action();
  store.services.lifecycle.emit(false);
  await jest.advanceTimersByTimeAsync(0);
  stop();
}

async function openBackedUpStore() {
  const store = await openTestStore(DATA, { 'snow.jpg': Uint8Array.of(1) });
  await runThenLeaveForeground(store);
  return store;
}

async function relaunchWithCorruptKey({ services }, key) {
  await services.storage.setItem(key, '[{"id":"a","tit');
  return reopenStore(services);
}

describe('backups', () => {
  it('keeps the last two', async () => {
    const store = await openBackedUpStore();
    await runThenLeaveForeground(store, () => addTask(store, { title: 'Second' }));
    await runThenLeaveForeground(store, () => addTask(store, { title: 'Third' }));
    expect(await listBackups(store)).toEqual(['backup-2.json', 'backup-3.json']);
  });

  it('writes none for the minute tick', async () => {
    const store = await openBackedUpStore();
    setLocalTime('2027-01-11 09:05');
    await runThenLeaveForeground(store, () => refreshTime(store));
    expect(await listBackups(store)).toEqual(['backup-1.json']);
  });

  it('writes none while a problem is unanswered', async () => {
    const store = await relaunchWithCorruptKey(await openBackedUpStore(), 'tasks');
    await runThenLeaveForeground(store, () => addTask(store, { title: 'New' }));
    expect(await listBackups(store)).toEqual(['backup-1.json']);
  });

  it('does not use a backup that a full disk cut short', async () => {
    const store = await openBackedUpStore();
    await runThenLeaveForeground(store, () => {
      addTask(store, { title: 'New' });
      store.services.storage.state.setState({ remainingWriteCount: 8 });
    });
    expect(await listBackups(store)).toEqual(['backup-1.json', 'incomplete']);
  });

  it('reads none at a normal launch, though some collections were never used', async () => {
    const store = await openTestStore();
    await runThenLeaveForeground(store, () =>
      store.setState(({ data }) => ({ data: { ...data, settings: DATA.settings } })),
    );
    const readText = jest.spyOn(store.services.files, 'readText');
    await reopenStore(store.services);
    expect(await listBackups(store)).toEqual(['backup-1.json']);
    expect(readText).not.toHaveBeenCalled();
  });
});

describe('recovery', () => {
  it('merges the backup with newer records', async () => {
    const store = await relaunchWithCorruptKey(await openBackedUpStore(), 'tasks');
    addTask(store, { title: 'New' });
    await recoverCollections(store);
    expect(getTitles(store)).toEqual(['Report', 'New']);
  });

  it('leaves the other collections alone', async () => {
    const earlierStore = await openBackedUpStore();
    await earlierStore.services.storage.setItem('journalEntries', '[]');
    const store = await relaunchWithCorruptKey(earlierStore, 'tasks');
    await recoverCollections(store);
    expect(store.getState().data.journalEntries).toEqual([]);
  });

  it('returns tasks to their lists, and the original Inbox', async () => {
    const store = await relaunchWithCorruptKey(await openBackedUpStore(), 'lists');
    await recoverCollections(store);
    expect(store.getState().data).toMatchObject({ lists: DATA.lists, tasks: [{ listId: 'work' }] });
  });

  it('keeps completions in time order', async () => {
    const store = await relaunchWithCorruptKey(await openBackedUpStore(), 'completions');
    completeTask(store, { taskId: 'Report' });
    await recoverCollections(store);
    expect(store.getState().data.completions.map(({ localDate }) => localDate)).toEqual([
      '2027-01-10',
      '2027-01-11',
    ]);
  });

  it('reports a missing key at each launch until the user answers', async () => {
    const { services } = await openBackedUpStore();
    await services.storage.removeItem('tasks');
    await saveNow(await reopenStore(services));
    expect(getProblems(await reopenStore(services))).toEqual([{ id: 'tasks', kind: 'missing' }]);
  });

  it('recovers every collection when every key is missing', async () => {
    const earlierStore = await openBackedUpStore();
    await earlierStore.services.storage.clear();
    const store = await reopenStore(earlierStore.services);
    await recoverCollections(store);
    await saveNow(store);
    expect(getUserContent(await reopenStore(store.services))).toEqual(getUserContent(earlierStore));
  });

  it('falls back to the older backup', async () => {
    const earlierStore = await openBackedUpStore();
    earlierStore.services.files.contents.set('backups/backup-2.json', strToU8('{"form'));
    const store = await relaunchWithCorruptKey(earlierStore, 'tasks');
    await recoverCollections(store);
    expect(getTitles(store)).toEqual(['Report']);
  });

  it('keeps the problem when no backup can be read', async () => {
    const earlierStore = await openBackedUpStore();
    earlierStore.services.files.contents.set('backups/backup-1.json', strToU8('{"form'));
    const store = await relaunchWithCorruptKey(earlierStore, 'tasks');
    await recoverCollections(store);
    expect(getProblems(store)).toEqual([{ id: 'tasks', kind: 'corrupt' }]);
  });

  it('prefers a key that is readable again to the older backup', async () => {
    const earlierStore = await openBackedUpStore();
    const { storage } = earlierStore.services;
    addTask(earlierStore, { title: 'After the backup' });
    await saveNow(earlierStore);
    storage.state.setState({ unreadableKeys: ['tasks'] });
    const store = await reopenStore(earlierStore.services);
    storage.state.setState({ unreadableKeys: [] });
    await recoverCollections(store);
    expect(getTitles(store)).toEqual(['Report', 'After the backup']);
  });

  it('reports corrupt pending changes', async () => {
    const store = await relaunchWithCorruptKey(await openBackedUpStore(), 'pendingChanges');
    expect(getProblems(store)).toEqual([{ id: 'pendingChanges', kind: 'corrupt' }]);
  });
});
