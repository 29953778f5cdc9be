import { ExportFileError, type ExportFileFault } from '@/core/storage/export-file-error';
import { MAX_JSON_MEGABYTES, MAX_PHOTO_MEGABYTES } from '@/core/storage/read-export';
import { describeKey } from './collection-labels';
import type { Failure } from './failure-notice';

const FAILURES: Record<Exclude<ExportFileFault['cause'], 'invalid'>, Failure> = {
  empty: {
    title: 'This file is empty',
    message: 'It may not have finished downloading. Get it again, or choose another export.',
  },
  notText: {
    title: 'This file can’t be read',
    message: 'An export is a zip or a UTF-8 text file. If you edited it, save it again as UTF-8.',
  },
  foreign: {
    title: 'This isn’t a Pet Do List export',
    message: 'Look for a .json or .zip file whose name starts with “pet-do-list”.',
  },
  truncated: {
    title: 'This file is cut short or damaged',
    message: 'Part of it is missing, or an edit broke it. Get it again, or choose another export.',
  },
  newer: {
    title: 'This export is from a newer version',
    message: 'Update Pet Do List from the App Store, then choose it again.',
  },
  severalExports: {
    title: 'This zip holds several exports',
    message: 'Unzip it, then choose the one you want.',
  },
  damagedZip: {
    title: 'This zip file is damaged',
    message: 'Part of it changed after it was made. Get it again, or choose another export.',
  },
  unsupportedZip: {
    title: 'This zip file can’t be opened',
    message: 'It has a password or unusual compression. Unzip it, then compress it again in Files.',
  },
  timestampsInSeconds: {
    title: 'The times in this export were changed',
    message:
      'They are in seconds, and an export keeps them in milliseconds. Choose the original file.',
  },
  jsonTooLarge: {
    title: 'This file is too large',
    message: `An export can hold up to ${MAX_JSON_MEGABYTES} MB of text.`,
  },
  photoTooLarge: {
    title: 'A photo in this file is too large',
    message: `Each photo can be up to ${MAX_PHOTO_MEGABYTES} MB.`,
  },
};

const STORAGE_FAILURE: Failure = {
  title: 'The restore didn’t finish',
  message: 'Check that this phone has some free storage, then try again.',
};

function describeInvalidValue([name, ...rest]: PropertyKey[]): Failure {
  const title = 'Part of this export is damaged';
  if (name === undefined) return { title, message: 'Its version, date or contents can’t be read.' };
  const position = rest.map((key) => (typeof key === 'number' ? `item ${key + 1}` : String(key)));
  const detail = position.length > 0 ? ` (${position.join(', ')})` : '';
  return { title, message: `Something in your ${describeKey(name)} can’t be read${detail}.` };
}

function describeFault(fault: ExportFileFault): Failure {
  return fault.cause === 'invalid' ? describeInvalidValue(fault.path) : FAILURES[fault.cause];
}

export function describeRestoreFailure(error: unknown): Failure {
  const { title, message } =
    error instanceof ExportFileError ? describeFault(error.fault) : STORAGE_FAILURE;
  return { title, message: `${message} Nothing on this phone was changed.` };
}
