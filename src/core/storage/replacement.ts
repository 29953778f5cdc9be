import { COLLECTION_NAMES, type AppData } from '@/core/domain/app-data';
import { selectPhotoNames, type ExportedData } from '@/core/domain/exported-data';
import type { JournalEntry } from '@/core/domain/journal-entry';
import type { FileService } from '@/core/services/files/file-service';
import type { KeyValueStorage } from '@/core/services/key-value-storage/key-value-storage';
import { moveToBackups } from './backups';
import { parseExport } from './export-json';
import { FORMAT_VERSION, FORMAT_VERSION_KEY, PENDING_CHANGES_KEY } from './keys';
import { VALIDATED_JSON_NAME } from './read-export';

// A restore or a deletion is committed by one rename, which puts its marker in the staging
// directory. Before that, no data has changed. After it, every step can be repeated, and each
// launch repeats them until the marker is gone.
const RESTORE_MARKER_NAME = 'restore.json';
const DELETION_MARKER_NAME = 'deletion';

export type Replacement = { kind: 'restore'; data: ExportedData } | { kind: 'deletion' };

/** The restore or deletion that an earlier launch committed and did not finish. */
export async function readCommittedReplacement(
  files: FileService,
): Promise<Replacement | undefined> {
  const names = await files.list('staging');
  if (names.includes(DELETION_MARKER_NAME)) return { kind: 'deletion' };
  if (!names.includes(RESTORE_MARKER_NAME)) return undefined;
  const { data } = parseExport(await files.readText('staging', RESTORE_MARKER_NAME));
  return { kind: 'restore', data };
}

/** Never rejects: the next launch calls it again. */
export async function clearTemporaryFiles(files: FileService): Promise<void> {
  await Promise.allSettled([files.clearDirectory('temporary'), files.clearLibraryCaches()]);
}

export function commitRestore(files: FileService): Promise<void> {
  return files.move('temporary', VALIDATED_JSON_NAME, 'staging', RESTORE_MARKER_NAME);
}

export async function moveStagedPhotos(files: FileService): Promise<void> {
  for (const name of await files.list('staging'))
    if (name !== RESTORE_MARKER_NAME) await files.move('staging', name, 'photos', name);
}

export async function writeAllCollections(storage: KeyValueStorage, data: AppData): Promise<void> {
  await storage.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  for (const name of COLLECTION_NAMES) await storage.setItem(name, JSON.stringify(data[name]));
  await storage.removeItem(PENDING_CHANGES_KEY);
}

export async function deleteUnusedPhotos(
  files: FileService,
  entries: JournalEntry[],
): Promise<void> {
  const usedNames = new Set(selectPhotoNames(entries));
  for (const name of await files.list('photos'))
    if (!usedNames.has(name)) await files.delete('photos', name);
}

/** The marker becomes the newest backup, so that a recovery does not bring back replaced data. */
export async function removeRestoreMarker(files: FileService): Promise<void> {
  if (await files.exists('staging', RESTORE_MARKER_NAME))
    await moveToBackups(files, 'staging', RESTORE_MARKER_NAME);
}

export async function commitDeletion(files: FileService): Promise<void> {
  // This makes room for the marker on a full disk.
  await clearTemporaryFiles(files);
  files.openWriter('temporary', DELETION_MARKER_NAME).close();
  await files.move('temporary', DELETION_MARKER_NAME, 'staging', DELETION_MARKER_NAME);
}

/** Deletes every key, and every file of the app but the deletion marker. */
export async function eraseKeysAndFiles(
  storage: KeyValueStorage,
  files: FileService,
): Promise<void> {
  await storage.clear();
  await files.clearDirectory('backups');
  await files.clearDirectory('photos');
  await files.clearDirectory('temporary');
  for (const name of await files.list('staging'))
    if (name !== DELETION_MARKER_NAME) await files.delete('staging', name);
}

export function removeDeletionMarker(files: FileService): Promise<void> {
  return files.delete('staging', DELETION_MARKER_NAME);
}
