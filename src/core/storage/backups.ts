import type { ExportedData, ExportedName } from '@/core/domain/exported-data';
import type { DirectoryName, FileService } from '@/core/services/files/file-service';
import { encodeExport, parseEnvelope, type ExportDocument } from './export-json';
import { withHandle } from './file-chunks';
import { validateCollection } from './read-collection';

const KEPT_BACKUP_COUNT = 2;
const INCOMPLETE_FILE_NAME = 'incomplete';
const BACKUP_NAME_PATTERN = /^backup-(\d+)\.json$/;

function getBackupName(sequenceNumber: number): string {
  return `backup-${sequenceNumber}.json`;
}

/** Newest first. Backups are numbered, not dated, because the clock can be set back. */
async function listSequenceNumbers(files: FileService): Promise<number[]> {
  return (await files.list('backups'))
    .flatMap((name) => BACKUP_NAME_PATTERN.exec(name)?.[1] ?? [])
    .map(Number)
    .sort((first, second) => second - first);
}

export async function hasBackup(files: FileService): Promise<boolean> {
  return (await listSequenceNumbers(files)).length > 0;
}

/** Atomically makes a complete export file the newest backup. */
export async function moveToBackups(
  files: FileService,
  directory: DirectoryName,
  name: string,
): Promise<void> {
  const [latestNumber = 0] = await listSequenceNumbers(files);
  await files.move(directory, name, 'backups', getBackupName(latestNumber + 1));
  for (const sequenceNumber of (await listSequenceNumbers(files)).slice(KEPT_BACKUP_COUNT))
    await files.delete('backups', getBackupName(sequenceNumber));
}

/** It waits for no timer, since iOS suspends the app soon after it leaves the foreground. */
export async function writeBackup(files: FileService, document: ExportDocument): Promise<void> {
  try {
    await withHandle(files.openWriter('backups', INCOMPLETE_FILE_NAME), (writer) => {
      for (const chunk of encodeExport(document)) writer.write(chunk);
    });
    await moveToBackups(files, 'backups', INCOMPLETE_FILE_NAME);
  } finally {
    await files.delete('backups', INCOMPLETE_FILE_NAME);
  }
}

/** Each collection in `names`, from the newest backup in which it is readable. */
export async function readBackupCollections(
  files: FileService,
  names: ExportedName[],
): Promise<Partial<ExportedData>> {
  let collections: Partial<ExportedData> = {};
  for (const sequenceNumber of await listSequenceNumbers(files)) {
    const remainingNames = names.filter((name) => !collections[name]);
    if (remainingNames.length === 0) break;
    const backup = await files
      .readText('backups', getBackupName(sequenceNumber))
      .then(parseEnvelope)
      .catch(() => undefined);
    for (const name of remainingNames)
      collections = { ...collections, [name]: validateCollection(name, backup?.data[name]).value };
  }
  return collections;
}

/**
 * The collections among `missingNames` that have been lost. Every key is written before a backup
 * is, so a normal launch has no missing name and reads no file.
 */
export async function findLostCollections(
  files: FileService,
  missingNames: ExportedName[],
): Promise<ExportedName[]> {
  if (missingNames.length === 0 || !(await hasBackup(files))) return [];
  const collections = await readBackupCollections(files, missingNames);
  // A collection counts as lost when no backup can be read, which keeps the backups for a retry.
  return missingNames.filter((name) => {
    const collection = collections[name];
    return !Array.isArray(collection) || collection.length > 0;
  });
}
