import {
  holdDraftPhoto,
  releaseDraftPhotos,
  selectRemovablePhotos,
} from '@/core/domain/journal-edits';
import { removeRecord } from '@/core/domain/records';
import type { AppStore } from './app-store';
import { subscribeToData } from './subscribe-to-data';
import { updateDataWithoutActivity } from './update-data';

const CLEANUP_DELAY_MS = 1000;

/** Schedules the deletion of those among `fileNames` that were imported and not saved. */
export function discardDraftPhotos(store: AppStore, fileNames: string[]): void {
  if (fileNames.length === 0) return;
  updateDataWithoutActivity(store, (data) =>
    releaseDraftPhotos(data, fileNames, store.services.clock.getNow()),
  );
}

/**
 * Copies a photo of the user's choice into the photo directory as a draft. Resolves to its file
 * name, or to undefined if the user cancels. The caller ends the draft with `discardDraftPhotos`.
 */
export async function importPhoto(store: AppStore): Promise<string | undefined> {
  const { photoPicker, files, createId } = store.services;
  const uri = await photoPicker.pickPhoto();
  if (uri === undefined) return undefined;
  const fileName = `${createId()}.jpg`;
  updateDataWithoutActivity(store, (data) => holdDraftPhoto(data, fileName));
  try {
    try {
      // The name is stored before the file exists, so a crash cannot leave an untracked file.
      await store.writer.writeChanges(store.getState().data);
      await files.copyFromUri(uri, 'photos', fileName);
    } finally {
      await files.clearLibraryCaches();
    }
  } catch (error) {
    discardDraftPhotos(store, [fileName]);
    throw error;
  }
  return fileName;
}

async function deleteRemovablePhotos(store: AppStore): Promise<void> {
  const { clock, files } = store.services;
  const { data } = store.getState();
  const fileNames = selectRemovablePhotos(data, clock.getNow());
  if (fileNames.length === 0) return;
  // Until this write succeeds, the stored entries can still refer to the files.
  await store.writer.writeChanges(data);
  for (const fileName of fileNames) {
    if (!selectRemovablePhotos(store.getState().data, clock.getNow()).includes(fileName)) continue;
    await files.delete('photos', fileName);
    updateDataWithoutActivity(store, (current) => ({
      ...current,
      unusedPhotos: removeRecord(current.unusedPhotos, fileName),
    }));
  }
}

/**
 * Deletes the files in `unusedPhotos` once they are removable. The minute tick changes the data, so
 * a file that is not removable yet, or whose deletion failed, is tried again within a minute.
 */
export function startPhotoCleanup(store: AppStore): () => void {
  // No editor is open at launch, so any draft belongs to an earlier run.
  const fileNames = store.getState().data.unusedPhotos.map(({ id }) => id);
  discardDraftPhotos(store, fileNames);
  return subscribeToData(store, CLEANUP_DELAY_MS, () => {
    deleteRemovablePhotos(store).catch(() => undefined);
  });
}
