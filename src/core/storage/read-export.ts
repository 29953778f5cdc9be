import { selectPhotoNames } from '@/core/domain/exported-data';
import type { FileReader, FileService } from '@/core/services/files/file-service';
import { ExportFileError } from './export-file-error';
import { parseExport, type ExportDocument } from './export-json';
import { withHandle } from './file-chunks';
import { createProgressReporter, type Job } from './job';
import { EXPORT_BASE_NAME, ZIP_PHOTO_DIRECTORY } from './write-export';
import { extractZipEntry } from './zip-extract';
import { isZip, readZipEntries, type ZipEntry } from './zip-index';

const MEGABYTE = 1_000_000;
export const MAX_JSON_MEGABYTES = 100;
export const MAX_PHOTO_MEGABYTES = 20;

// Both files are in the temporary directory.
const PICKED_FILE_NAME = 'picked';
export const VALIDATED_JSON_NAME = 'validated.json';

/** A valid export that has not been applied. Its JSON is in the file `VALIDATED_JSON_NAME`. */
export interface ValidatedExport extends ExportDocument {
  /** The zip entry of each photo that a journal entry refers to, by the photo's name. */
  photoEntries: Map<string, ZipEntry>;
}

function getDirectoryPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

/** It may be in a top directory. Finder's `__MACOSX/._name` entries do not match. */
function isExportJson({ path }: ZipEntry): boolean {
  const name = path.slice(getDirectoryPath(path).length);
  return name.startsWith(EXPORT_BASE_NAME) && name.endsWith('.json');
}

function assertJsonSize(size: number): void {
  if (size > MAX_JSON_MEGABYTES * MEGABYTE) throw new ExportFileError({ cause: 'jsonTooLarge' });
}

async function readJson(files: FileService, name: string): Promise<ExportDocument> {
  const text = await files.readText('temporary', name).catch(() => {
    throw new ExportFileError({ cause: 'notText' });
  });
  return parseExport(text);
}

async function readZip(files: FileService, reader: FileReader, job: Job): Promise<ValidatedExport> {
  const entries = [...readZipEntries(reader)];
  const [jsonEntry, ...otherJsonEntries] = entries.filter(isExportJson);
  if (!jsonEntry) throw new ExportFileError({ cause: 'foreign' });
  if (otherJsonEntries.length > 0) throw new ExportFileError({ cause: 'severalExports' });
  assertJsonSize(jsonEntry.size);
  await withHandle(files.openWriter('temporary', VALIDATED_JSON_NAME), (writer) =>
    extractZipEntry(reader, jsonEntry, writer, createProgressReporter(job, jsonEntry.size)),
  );
  const document = await readJson(files, VALIDATED_JSON_NAME);

  // File names come from the validated journal entries, and never from a path in the archive.
  const photoDirectory = getDirectoryPath(jsonEntry.path) + ZIP_PHOTO_DIRECTORY;
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  const photoEntries = new Map<string, ZipEntry>();
  for (const name of selectPhotoNames(document.data.journalEntries)) {
    const entry = entriesByPath.get(photoDirectory + name);
    if (!entry) continue;
    if (entry.size > MAX_PHOTO_MEGABYTES * MEGABYTE)
      throw new ExportFileError({ cause: 'photoTooLarge' });
    photoEntries.set(name, entry);
  }
  return { ...document, photoEntries };
}

/** Writes only temporary files. Rejects with `ExportFileError` if the file cannot be restored. */
export async function readExport(
  files: FileService,
  uri: string,
  job: Job,
): Promise<ValidatedExport> {
  await files.copyFromUri(uri, 'temporary', PICKED_FILE_NAME);
  const zipExport = await withHandle(files.openReader('temporary', PICKED_FILE_NAME), (reader) =>
    isZip(reader) ? readZip(files, reader, job) : undefined,
  );
  if (zipExport) return zipExport;

  assertJsonSize(await files.getSize('temporary', PICKED_FILE_NAME));
  await files.move('temporary', PICKED_FILE_NAME, 'temporary', VALIDATED_JSON_NAME);
  return { ...(await readJson(files, VALIDATED_JSON_NAME)), photoEntries: new Map() };
}

/** Extracts the photos to the staging directory. Rejects with `ExportFileError` if one is damaged. */
export async function stagePhotos(
  files: FileService,
  { photoEntries }: ValidatedExport,
  job: Job,
): Promise<void> {
  if (photoEntries.size === 0) return;
  const totalSize = [...photoEntries.values()].reduce((sum, entry) => sum + entry.size, 0);
  const reportProgress = createProgressReporter(job, totalSize);
  await withHandle(files.openReader('temporary', PICKED_FILE_NAME), async (reader) => {
    for (const [name, entry] of photoEntries) {
      await withHandle(files.openWriter('staging', name), (writer) =>
        extractZipEntry(reader, entry, writer, reportProgress),
      );
    }
  });
}
