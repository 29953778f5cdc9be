import type { FileReader, FileWriter } from '@/core/services/files/file-service';

/** Deflate expands at most 1,032 times, so one chunk never inflates to more than 34 MB. */
const CHUNK_SIZE = 32 * 1024;

export function* readChunks(
  reader: FileReader,
  start = 0,
  length = reader.size,
): Generator<Uint8Array> {
  for (let offset = 0; offset < length; offset += CHUNK_SIZE)
    yield reader.read(start + offset, Math.min(CHUNK_SIZE, length - offset));
}

/** Closes `handle` when `operation` ends, however it ends. */
export async function withHandle<Handle extends FileReader | FileWriter, Result>(
  handle: Handle,
  operation: (handle: Handle) => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation(handle);
  } finally {
    handle.close();
  }
}
