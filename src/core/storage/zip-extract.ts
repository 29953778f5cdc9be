import { Inflate, ZipPassThrough } from 'fflate';
import type { FileReader, FileWriter } from '@/core/services/files/file-service';
import { ExportFileError } from './export-file-error';
import { readChunks } from './file-chunks';
import type { ProgressReporter } from './job';
import { readDataOffset, type ZipEntry } from './zip-index';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

function* inflateChunks(chunks: Iterable<Uint8Array>): Generator<Uint8Array> {
  const outputs: Uint8Array[] = [];
  const inflater = new Inflate((output) => outputs.push(output));
  for (const chunk of chunks) {
    try {
      inflater.push(chunk);
    } catch {
      throw new ExportFileError({ cause: 'damagedZip' });
    }
    yield* outputs.splice(0);
  }
}

/** Streams `entry` to `writer`. Throws `ExportFileError` unless its size and CRC are as declared. */
export async function extractZipEntry(
  reader: FileReader,
  entry: ZipEntry,
  writer: FileWriter,
  reportProgress: ProgressReporter,
): Promise<void> {
  if (entry.isEncrypted || ![STORED_METHOD, DEFLATE_METHOD].includes(entry.method))
    throw new ExportFileError({ cause: 'unsupportedZip' });
  const chunks = readChunks(reader, readDataOffset(reader, entry), entry.compressedSize);
  // It computes the size and CRC of the bytes that pass through it.
  const output = new ZipPassThrough(entry.path);
  output.ondata = (_error, bytes) => writer.write(bytes);
  for (const bytes of entry.method === DEFLATE_METHOD ? inflateChunks(chunks) : chunks) {
    if (output.size + bytes.length > entry.size) throw new ExportFileError({ cause: 'damagedZip' });
    output.push(bytes);
    await reportProgress(bytes.length);
  }
  output.push(new Uint8Array(), true);
  if (output.size !== entry.size || output.crc >>> 0 !== entry.crc)
    throw new ExportFileError({ cause: 'damagedZip' });
}
