import { strFromU8 } from 'fflate';
import type { FileReader } from '@/core/services/files/file-service';
import { ExportFileError } from './export-file-error';

// fflate's streaming `Unzip` finds the end of an entry by scanning for a header signature, so it
// cuts short a photo that contains those four bytes, and it checks no CRC. `unzipSync` needs the
// whole archive in memory. So entries are located here, through the central directory, with the
// field offsets of PKWARE's APPNOTE.TXT, section 4.3.

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_EXTRA_ID = 1;
/** A 32-bit field with this value has its real value in the Zip64 extra field. */
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_SIZE = 0xffff;

export interface ZipEntry {
  path: string;
  isEncrypted: boolean;
  method: number;
  crc: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

function readView(reader: FileReader, offset: number, length: number): DataView {
  if (offset + length > reader.size) throw new ExportFileError({ cause: 'damagedZip' });
  const bytes = reader.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readRecord(reader: FileReader, offset: number, record: typeof END_RECORD): DataView {
  const view = readView(reader, offset, record.size);
  if (view.getUint32(0, true) !== record.signature)
    throw new ExportFileError({ cause: 'damagedZip' });
  return view;
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

export function isZip(reader: FileReader): boolean {
  return reader.size >= 4 && readView(reader, 0, 4).getUint32(0, true) === LOCAL_HEADER.signature;
}

function findDirectory(reader: FileReader): { offset: number; entryCount: number } {
  const tailSize = Math.min(reader.size, ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_SIZE);
  const tail = readView(reader, reader.size - tailSize, tailSize);
  let end = tailSize - END_RECORD.size;
  while (end >= ZIP64_LOCATOR.size && tail.getUint32(end, true) !== END_RECORD.signature) end -= 1;
  const locator = end - ZIP64_LOCATOR.size;
  if (locator < 0) throw new ExportFileError({ cause: 'truncated' });
  if (tail.getUint32(locator, true) !== ZIP64_LOCATOR.signature)
    return { offset: tail.getUint32(end + 16, true), entryCount: tail.getUint16(end + 10, true) };
  const record = readRecord(reader, getUint64(tail, locator + 8), ZIP64_END_RECORD);
  return { offset: getUint64(record, 48), entryCount: getUint64(record, 32) };
}

/** The values of the Zip64 block in `extra`, in the order size, compressed size, header offset. */
function readZip64Values(extra: DataView): number[] {
  let offset = 0;
  while (offset + 4 <= extra.byteLength) {
    const start = offset + 4;
    const length = Math.min(extra.getUint16(offset + 2, true), extra.byteLength - start);
    if (extra.getUint16(offset, true) === ZIP64_EXTRA_ID)
      return Array.from({ length: length >> 3 }, (_, index) => getUint64(extra, start + index * 8));
    offset = start + length;
  }
  return [];
}

function parseEntry(header: DataView, name: Uint8Array, extra: DataView): ZipEntry {
  const zip64Values = readZip64Values(extra);
  function takeValue(fieldOffset: number): number {
    const value = header.getUint32(fieldOffset, true);
    return value === ZIP64_PLACEHOLDER ? (zip64Values.shift() ?? value) : value;
  }
  return {
    // The names of an export are ASCII. Some Windows tools separate them with backslashes.
    path: strFromU8(name, true).replace(/\\/g, '/'),
    isEncrypted: (header.getUint16(8, true) & 1) === 1,
    method: header.getUint16(10, true),
    crc: header.getUint32(16, true),
    size: takeValue(24),
    compressedSize: takeValue(20),
    headerOffset: takeValue(42),
  };
}

/** Throws `ExportFileError` if the archive is truncated or damaged. */
export function* readZipEntries(reader: FileReader): Generator<ZipEntry> {
  const directory = findDirectory(reader);
  let offset = directory.offset;
  for (let index = 0; index < directory.entryCount; index += 1) {
    const header = readRecord(reader, offset, CENTRAL_HEADER);
    const nameSize = header.getUint16(28, true);
    const extraSize = header.getUint16(30, true);
    const commentSize = header.getUint16(32, true);
    const nameOffset = offset + CENTRAL_HEADER.size;
    const extra = readView(reader, nameOffset + nameSize, extraSize);
    yield parseEntry(header, reader.read(nameOffset, nameSize), extra);
    offset = nameOffset + nameSize + extraSize + commentSize;
  }
}

export function readDataOffset(reader: FileReader, entry: ZipEntry): number {
  const header = readRecord(reader, entry.headerOffset, LOCAL_HEADER);
  const variableSize = header.getUint16(26, true) + header.getUint16(28, true);
  const dataOffset = entry.headerOffset + LOCAL_HEADER.size + variableSize;
  if (dataOffset + entry.compressedSize > reader.size)
    throw new ExportFileError({ cause: 'damagedZip' });
  return dataOffset;
}
