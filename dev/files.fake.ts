import { strFromU8, strToU8 } from 'fflate';
import type { DirectoryName, FileService } from '@/core/services/files/file-service';
import type { FakeStorage } from './storage.fake';

const URI_PREFIX = 'fake-file:///';
const LIBRARY_CACHE_DIRECTORY = 'library-cache';

/** `bytes` is undefined after a deletion. */
type ChangeListener = (path: string, bytes: Uint8Array | undefined) => void;

export interface FakeFiles extends FileService {
  /** The content of each file by `directory/name`. */
  contents: Map<string, Uint8Array>;
  /** Adds a file as a picker does, and returns its URI. */
  addPickedFile(name: string, bytes: Uint8Array): string;
  /** Reads a URI from `getUri` or `addPickedFile`, a base64 data URI, or a URL. */
  readUri(uri: string): Promise<Uint8Array>;
  subscribe(listener: ChangeListener): () => void;
}

function concatBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Selects the encoding by the byte order mark, as Foundation does. */
export function decodeText(bytes: Uint8Array): string {
  const encodings: Record<string, string> = { '255,254': 'utf-16le', '254,255': 'utf-16be' };
  const encoding = encodings[bytes.subarray(0, 2).join()] ?? 'utf-8';
  return new TextDecoder(encoding, { fatal: true }).decode(bytes);
}

/** Files in memory. They share the write limit of `storage`, as they share a disk on the phone. */
export function createFakeFiles(storage: FakeStorage): FakeFiles {
  const contents = new Map<string, Uint8Array>();
  const listeners = new Set<ChangeListener>();
  const dataUris = new WeakMap<Uint8Array, string>();

  function readFile(path: string): Uint8Array {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`file ${path} does not exist`);
    return bytes;
  }
  function setFile(path: string, bytes: Uint8Array | undefined): void {
    if (bytes) contents.set(path, bytes);
    else contents.delete(path);
    listeners.forEach((listener) => listener(path, bytes));
  }
  function listNames(directory: string): string[] {
    const paths = [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
    return paths.map((path) => path.slice(directory.length + 1));
  }
  function deleteFile(directory: string, name: string): void {
    if (!contents.has(`${directory}/${name}`)) return;
    storage.countWrite(name);
    setFile(`${directory}/${name}`, undefined);
  }
  async function clearDirectory(directory: string): Promise<void> {
    listNames(directory).forEach((name) => deleteFile(directory, name));
  }
  async function readUri(uri: string): Promise<Uint8Array> {
    if (uri.startsWith(URI_PREFIX)) return readFile(uri.slice(URI_PREFIX.length));
    if (uri.startsWith('data:')) return strToU8(atob(uri.slice(uri.indexOf(',') + 1)), true);
    return new Uint8Array(await (await fetch(uri)).arrayBuffer());
  }
  function getUri(directory: DirectoryName, name: string): string {
    const bytes = directory === 'photos' && contents.get(`photos/${name}`);
    if (!bytes) return `${URI_PREFIX}${directory}/${name}`;
    const uri = dataUris.get(bytes) ?? `data:image/jpeg;base64,${btoa(strFromU8(bytes, true))}`;
    dataUris.set(bytes, uri);
    return uri;
  }

  return {
    contents,
    getUri,
    readUri,
    clearDirectory,
    list: async (directory) => listNames(directory),
    exists: async (directory, name) => contents.has(`${directory}/${name}`),
    getSize: async (directory, name) => readFile(`${directory}/${name}`).length,
    delete: async (directory, name) => deleteFile(directory, name),
    clearLibraryCaches: () => clearDirectory(LIBRARY_CACHE_DIRECTORY),
    readText: async (directory, name) => decodeText(readFile(`${directory}/${name}`)),
    async copyFromUri(uri, directory, name) {
      const bytes = await readUri(uri);
      storage.countWrite(name);
      setFile(`${directory}/${name}`, bytes);
    },
    async move(from, name, to, newName) {
      storage.countWrite(newName);
      setFile(`${to}/${newName}`, readFile(`${from}/${name}`));
      setFile(`${from}/${name}`, undefined);
    },
    openReader(directory, name) {
      const bytes = readFile(`${directory}/${name}`);
      return {
        size: bytes.length,
        read: (offset, length) => bytes.slice(offset, offset + length),
        close: () => undefined,
      };
    },
    openWriter(directory, name) {
      storage.countWrite(name);
      const chunks: Uint8Array[] = [];
      return {
        write(bytes) {
          storage.countWrite(name);
          chunks.push(bytes);
        },
        close: () => setFile(`${directory}/${name}`, concatBytes(chunks)),
      };
    },
    addPickedFile(name, bytes) {
      setFile(`${LIBRARY_CACHE_DIRECTORY}/${name}`, bytes);
      return `${URI_PREFIX}${LIBRARY_CACHE_DIRECTORY}/${name}`;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
