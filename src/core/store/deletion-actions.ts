import { createInitialData } from '@/core/domain/app-data';
import {
  commitDeletion,
  eraseKeysAndFiles,
  removeDeletionMarker,
  writeAllCollections,
} from '@/core/storage/replacement';
import { readMoment, type AppStore } from './app-store';
import { refreshEntitlement } from './membership-actions';
import { replaceData } from './persistence';
import { clearWidgetData } from './widget-actions';

/**
 * Clears the copies that the system and the libraries hold, and resolves to whether that succeeded.
 * A failure does not keep the deletion marker, which would block every later write.
 */
async function clearExternalCopies(store: AppStore): Promise<boolean> {
  const { files, notifications } = store.services;
  const results = await Promise.allSettled([
    files.clearLibraryCaches(),
    notifications.cancelAll(),
    Promise.resolve(store).then(clearWidgetData),
  ]);
  return results.every(({ status }) => status === 'fulfilled');
}

/** Applies a committed deletion. Resolves to whether everything is gone, and never rejects. */
export async function finishDeletion(store: AppStore): Promise<boolean> {
  const { storage, files, clock } = store.services;
  const data = createInitialData(readMoment(clock));
  let areCopiesCleared = false;
  const isSaved = await replaceData(store, data, async () => {
    await eraseKeysAndFiles(storage, files);
    areCopiesCleared = await clearExternalCopies(store);
    await writeAllCollections(storage, data);
    await removeDeletionMarker(files);
  });
  void refreshEntitlement(store);
  return isSaved && areCopiesCleared;
}

/** Resolves as `finishDeletion` does, or rejects and deletes nothing. It is not gated by membership. */
export async function deleteAllData(store: AppStore): Promise<boolean> {
  await commitDeletion(store.services.files);
  return finishDeletion(store);
}
