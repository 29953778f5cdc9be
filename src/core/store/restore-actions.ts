import { applyExport, selectPhotoNames, type ExportedData } from '@/core/domain/exported-data';
import { throwIfAborted, type Job } from '@/core/storage/job';
import { readExport, stagePhotos, type ValidatedExport } from '@/core/storage/read-export';
import {
  clearTemporaryFiles,
  commitRestore,
  deleteUnusedPhotos,
  moveStagedPhotos,
  removeRestoreMarker,
  writeAllCollections,
} from '@/core/storage/replacement';
import type { AppStore } from './app-store';
import { replaceData, saveNow } from './persistence';
import { refreshTime } from './update-data';
import { clearWidgetData } from './widget-actions';

export interface PickedExport extends ValidatedExport {
  fileName: string;
  /** The photos that journal entries refer to and that are neither in the file nor on the phone. */
  missingPhotoCount: number;
}

/** Resolves to undefined if the user cancels the picker. Rejects as `readExport` does. */
export async function pickExport(store: AppStore, job: Job): Promise<PickedExport | undefined> {
  const { documentPicker, files } = store.services;
  const document = await documentPicker.pickDocument();
  if (!document) return undefined;
  try {
    const validated = await readExport(files, document.uri, job);
    const storedNames = new Set(await files.list('photos'));
    const missingNames = selectPhotoNames(validated.data.journalEntries).filter(
      (name) => !validated.photoEntries.has(name) && !storedNames.has(name),
    );
    return { ...validated, fileName: document.name, missingPhotoCount: missingNames.length };
  } catch (error) {
    await clearTemporaryFiles(files);
    throw error;
  }
}

/** Applies a committed restore. Never rejects: a failed write is shown and retried like any other. */
export async function finishRestore(store: AppStore, exported: ExportedData): Promise<void> {
  const { storage, files, clock } = store.services;
  // The photos arrive before the entries that show them. A failure is retried below.
  await Promise.allSettled([moveStagedPhotos(files)]);
  const data = applyExport(store.getState().data, exported, clock.getNow());
  const saving = replaceData(store, data, async () => {
    await writeAllCollections(storage, data);
    await moveStagedPhotos(files);
    await deleteUnusedPhotos(files, store.getState().data.journalEntries);
    await removeRestoreMarker(files);
  });
  refreshTime(store);
  await Promise.allSettled([saving, Promise.resolve(store).then(clearWidgetData)]);
}

/** Replaces all data with `picked`, or rejects and changes nothing. It is not gated by membership. */
export async function restoreExport(
  store: AppStore,
  picked: ValidatedExport,
  job: Job,
): Promise<void> {
  const { files } = store.services;
  // This also finishes an earlier restore or deletion, which still needs the staging directory.
  if (!(await saveNow(store))) throw new Error('cannot restore while writes are failing');
  try {
    await files.clearDirectory('staging');
    await stagePhotos(files, picked, job);
    throwIfAborted(job);
    await commitRestore(files);
  } catch (error) {
    await Promise.allSettled([files.clearDirectory('staging')]);
    throw error;
  }
  await finishRestore(store, picked.data);
  await clearTemporaryFiles(files);
}
