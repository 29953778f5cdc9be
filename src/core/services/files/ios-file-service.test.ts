import { iosFileService as files } from './ios-file-service';

/** The existing paths, with the bytes of each file. A directory has null. */
const mockEntries = new Map<string, number[] | null>();

// As in the library's Swift source, deleting, listing or opening a missing path throws, and so does
// writing into a missing directory.
jest.mock('expo-file-system', () => {
  const getParent = (uri) => uri.slice(0, uri.lastIndexOf('/'));
  function requireEntry(uri) {
    if (!mockEntries.has(uri)) throw new Error(`path ${uri} does not exist`);
    return mockEntries.get(uri);
  }
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
    }
    get exists() {
      return mockEntries.has(this.uri);
    }
    delete() {
      requireEntry(this.uri);
      for (const uri of mockEntries.keys())
        if (`${uri}/`.startsWith(`${this.uri}/`)) mockEntries.delete(uri);
    }
  }
  class Directory extends Entry {
    create() {
      mockEntries.set(this.uri, null);
    }
    list() {
      requireEntry(this.uri);
      const uris = [...mockEntries.keys()].filter((uri) => getParent(uri) === this.uri);
      return uris.map((uri) => new Entry(uri));
    }
  }
  class File extends Entry {
    create() {
      requireEntry(getParent(this.uri));
      mockEntries.set(this.uri, []);
    }
    async move(destination) {
      destination.create();
      mockEntries.set(destination.uri, requireEntry(this.uri));
      this.delete();
    }
    open() {
      const bytes = requireEntry(this.uri);
      return {
        offset: 0,
        readBytes(length) {
          return bytes.slice(this.offset, this.offset + length);
        },
        writeBytes: (chunk) => bytes.push(...chunk),
      };
    }
  }
  const Paths = { cache: 'app/Caches', document: { uri: 'app/Documents', parentDirectory: 'app' } };
  return { Directory, File, FileMode: {}, Paths };
});

beforeEach(() => mockEntries.clear());

it('lists a directory that does not exist as empty', async () => {
  expect(await files.list('backups')).toEqual([]);
});

it('ignores the deletion of a missing file', async () => {
  await expect(files.delete('photos', 'a.jpg')).resolves.toBeUndefined();
});

it('reads at an offset what was written in chunks', () => {
  const writer = files.openWriter('temporary', 'export');
  writer.write(Uint8Array.of(1, 2));
  writer.write(Uint8Array.of(3, 4));
  expect(files.openReader('temporary', 'export').read(1, 2)).toEqual([2, 3]);
});

it('creates the destination directory of a move', async () => {
  files.openWriter('temporary', 'marker');
  await files.move('temporary', 'marker', 'staging', 'marker');
  expect(mockEntries.has('app/Documents/staging/marker')).toBe(true);
});

it('clears the pickers’ copies and no other cache', async () => {
  const uris = ['Caches/ImagePicker', 'Caches/Snapshots', 'tmp', 'tmp/com.example.app-Inbox'];
  for (const uri of uris) mockEntries.set(`app/${uri}`, null);
  await files.clearLibraryCaches();
  expect([...mockEntries.keys()]).toEqual(['app/Caches/Snapshots', 'app/tmp']);
});
