import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { DirectoryName, FileService } from './file-service';

/** Where the pickers, the image manipulator and expo-image write, under the cache directory. */
const LIBRARY_CACHE_NAMES = [
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
  'com.hackemist.SDImageCache',
];

function getDirectory(name: DirectoryName): Directory {
  return new Directory(name === 'temporary' ? Paths.cache : Paths.document, name);
}

function getFile(directory: DirectoryName, name: string): File {
  return new File(getDirectory(directory), name);
}

/** Returns the file after creating its directory. */
function prepareFile(directory: DirectoryName, name: string): File {
  getDirectory(directory).create({ idempotent: true, intermediates: true });
  return getFile(directory, name);
}

function listEntries(directory: Directory): (File | Directory)[] {
  return directory.exists ? directory.list() : [];
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const iosFileService: FileService = {
  getUri: (directory, name) => getFile(directory, name).uri,
  list: async (directory) => listEntries(getDirectory(directory)).map((entry) => entry.name),
  exists: async (directory, name) => getFile(directory, name).exists,
  getSize: async (directory, name) => getFile(directory, name).size,
  copyFromUri: async (uri, directory, name) =>
    new File(uri).copy(prepareFile(directory, name), { overwrite: true }),
  move: async (from, name, to, newName) =>
    getFile(from, name).move(prepareFile(to, newName), { overwrite: true }),
  delete: async (directory, name) => deleteEntry(getFile(directory, name)),
  clearDirectory: async (directory) => deleteEntry(getDirectory(directory)),
  async clearLibraryCaches() {
    for (const name of LIBRARY_CACHE_NAMES) deleteEntry(new Directory(Paths.cache, name));
    // The system document picker copies each picked file to tmp/<bundle identifier>-Inbox.
    const systemTemporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
    for (const entry of listEntries(systemTemporaryDirectory))
      if (entry.name.endsWith('-Inbox')) deleteEntry(entry);
  },
  // Foundation decodes the file. Expo's TextDecoder is JavaScript, and supports only UTF-8.
  readText: async (directory, name) => getFile(directory, name).text(),
  openReader(directory, name) {
    const file = getFile(directory, name);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      read(offset, length) {
        // An empty buffer can have a null pointer, so none is passed to or from native code.
        if (length === 0) return new Uint8Array();
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },
  openWriter(directory, name) {
    const file = prepareFile(directory, name);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write(bytes) {
        if (bytes.length > 0) handle.writeBytes(bytes);
      },
      close: () => handle.close(),
    };
  },
};
