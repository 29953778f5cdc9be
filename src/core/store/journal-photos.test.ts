import { buildData } from '@test/builders';
import { buildEntry } from '@test/journal-entries';
import { createTestStore } from '@test/test-store';
import type { FakeServices } from '@dev/fake-services';
import { createAppStore } from './app-store';
import { addEntry, deleteEntry, restoreEntry, updateEntry } from './journal-actions';
import { discardDraftPhotos, importPhoto } from './journal-photos';
import { startSubscribers } from './start-subscribers';

/** A minute tick and the cleanup that follows it. */
const CLEANUP_TIMEOUT_MS = 62_000;
const ENTRY = buildEntry({ id: 'walk', photoFileName: 'lake-0.jpg' });

async function startStore(journalEntries = [ENTRY]) {
  const store = await createTestStore(buildData({ journalEntries }));
  const stop = startSubscribers(store);
  return { store, stop, services: store.services };
}

async function listFilesAfterCleanup(services: FakeServices): Promise<string[]> {
  await jest.advanceTimersByTimeAsync(CLEANUP_TIMEOUT_MS);
  return [...services.files.contents.keys()].filter((path) => !path.startsWith('backups/'));
}

it('keeps only the copy in the photo directory of a saved photo', async () => {
  const { store, services } = await startStore([]);
  addEntry(store, { text: 'Snow', date: '2027-01-11', photoFileName: await importPhoto(store) });
  discardDraftPhotos(store, ['id-1.jpg']);
  expect(await listFilesAfterCleanup(services)).toEqual(['photos/id-1.jpg']);
});

it('keeps a draft photo for as long as its editor is open', async () => {
  const { store, services } = await startStore([]);
  await importPhoto(store);
  expect(await listFilesAfterCleanup(services)).toEqual(['photos/id-1.jpg']);
});

it('deletes at launch the draft photo of a run that was killed', async () => {
  const { store, stop, services } = await startStore([]);
  await importPhoto(store);
  stop();
  startSubscribers(await createAppStore(services));
  expect(await listFilesAfterCleanup(services)).toEqual([]);
});

it('leaves no file when the copy fails', async () => {
  const { store, services } = await startStore([]);
  jest.spyOn(services.files, 'copyFromUri').mockRejectedValueOnce(new Error('disk is full'));
  await expect(importPhoto(store)).rejects.toThrow('disk is full');
  expect(await listFilesAfterCleanup(services)).toEqual([]);
});

it('deletes a replaced photo', async () => {
  const { store, services } = await startStore();
  updateEntry(store, 'walk', { ...ENTRY, photoFileName: await importPhoto(store) });
  expect(await listFilesAfterCleanup(services)).toEqual(['photos/id-1.jpg']);
});

it('deletes the photo of a deleted entry and forgets its name', async () => {
  const { store, services } = await startStore();
  deleteEntry(store, 'walk');
  expect(await listFilesAfterCleanup(services)).toEqual([]);
  expect(store.getState().data.unusedPhotos).toEqual([]);
});

it('keeps the photo when the deletion is undone after a trip to the background', async () => {
  const { store, services } = await startStore();
  deleteEntry(store, 'walk');
  services.lifecycle.emit(false);
  await jest.advanceTimersByTimeAsync(4000);
  services.lifecycle.emit(true);
  restoreEntry(store, ENTRY);
  expect(await listFilesAfterCleanup(services)).toEqual(['photos/lake-0.jpg']);
});

it('deletes the photo after a relaunch during the undo period', async () => {
  const { store, stop, services } = await startStore();
  deleteEntry(store, 'walk');
  await jest.advanceTimersByTimeAsync(100);
  stop();
  startSubscribers(await createAppStore(services));
  expect(await listFilesAfterCleanup(services)).toEqual([]);
});

it('keeps the photo while the deletion of its entry cannot be stored', async () => {
  const { store, services } = await startStore();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk is full'));
  deleteEntry(store, 'walk');
  expect(await listFilesAfterCleanup(services)).toEqual(['photos/lake-0.jpg']);
});

it('retries a file deletion that failed', async () => {
  const { store, services } = await startStore();
  jest.spyOn(services.files, 'delete').mockRejectedValueOnce(new Error('file is busy'));
  deleteEntry(store, 'walk');
  await jest.advanceTimersByTimeAsync(CLEANUP_TIMEOUT_MS);
  expect(await listFilesAfterCleanup(services)).toEqual([]);
});

it('keeps the photos of a journal whose key was lost', async () => {
  const { stop, services } = await startStore();
  stop();
  await services.storage.removeItem('journalEntries');
  startSubscribers(await createAppStore(services));
  expect(await listFilesAfterCleanup(services)).toEqual(['photos/lake-0.jpg']);
});
