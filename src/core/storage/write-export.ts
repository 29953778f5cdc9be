import { Zip, ZipPassThrough } from 'fflate';
import { selectPhotoNames } from '@/core/domain/exported-data';
import type { FileService, FileWriter } from '@/core/services/files/file-service';
import { encodeExport, type ExportDocument } from './export-json';
import { readChunks, withHandle } from './file-chunks';
import { createProgressReporter, type Job, type ProgressReporter } from './job';

export const EXPORT_BASE_NAME = 'pet-do-list';
export const ZIP_PHOTO_DIRECTORY = 'photos/';
/** Progress needs the size of the JSON before it is written. */
const ESTIMATED_RECORD_SIZE = 250;

function estimateJsonSize({ data }: ExportDocument): number {
  const recordCount = data.tasks.length + data.completions.length + data.journalEntries.length;
  return recordCount * ESTIMATED_RECORD_SIZE;
}

async function writeChunks(
  chunks: Iterable<Uint8Array>,
  write: FileWriter['write'],
  reportProgress: ProgressReporter,
): Promise<void> {
  for (const chunk of chunks) {
    write(chunk);
    await reportProgress(chunk.length);
  }
}

export function writeJsonExport(
  writer: FileWriter,
  document: ExportDocument,
  job: Job,
): Promise<void> {
  const reportProgress = createProgressReporter(job, estimateJsonSize(document));
  return writeChunks(encodeExport(document), (bytes) => writer.write(bytes), reportProgress);
}

/** Entries are stored uncompressed: JPEG does not shrink, and deflate is slow without a JIT. */
export async function writeZipExport(
  writer: FileWriter,
  document: ExportDocument,
  job: Job,
  files: FileService,
): Promise<void> {
  const storedNames = new Set(await files.list('photos'));
  const photoNames = selectPhotoNames(document.data.journalEntries).filter((name) =>
    storedNames.has(name),
  );
  let totalSize = estimateJsonSize(document);
  for (const name of photoNames) totalSize += await files.getSize('photos', name);
  const reportProgress = createProgressReporter(job, totalSize);

  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    writer.write(bytes);
  });
  async function addEntry(path: string, chunks: Iterable<Uint8Array>): Promise<void> {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    await writeChunks(chunks, (bytes) => entry.push(bytes), reportProgress);
    entry.push(new Uint8Array(), true);
  }

  await addEntry(`${EXPORT_BASE_NAME}.json`, encodeExport(document));
  for (const name of photoNames) {
    await withHandle(files.openReader('photos', name), (reader) =>
      addEntry(ZIP_PHOTO_DIRECTORY + name, readChunks(reader)),
    );
  }
  zip.end();
}
