/**
 * `photos`: journal photos. `backups`: automatic backups. `staging`: a restore or deletion in
 * progress. `temporary`: files that the system may purge.
 */
export type DirectoryName = 'photos' | 'backups' | 'staging' | 'temporary';

export interface FileReader {
  size: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  read(offset: number, length: number): Uint8Array;
  close(): void;
}

export interface FileWriter {
  write(bytes: Uint8Array): void;
  close(): void;
}

/** The app's own files. Each `name` is a bare file name. Any call but `getUri` can fail. */
export interface FileService {
  /** A URI for display or sharing. It can change between launches, so store `name` instead. */
  getUri(directory: DirectoryName, name: string): string;
  list(directory: DirectoryName): Promise<string[]>;
  exists(directory: DirectoryName, name: string): Promise<boolean>;
  getSize(directory: DirectoryName, name: string): Promise<number>;
  /** Copies a file that a picker returned, replacing any file with that name. */
  copyFromUri(uri: string, directory: DirectoryName, name: string): Promise<void>;
  /** Renames atomically. A file at the destination is deleted first. */
  move(from: DirectoryName, name: string, to: DirectoryName, newName: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  delete(directory: DirectoryName, name: string): Promise<void>;
  clearDirectory(directory: DirectoryName): Promise<void>;
  /** Deletes the copies that the pickers and the image libraries keep. */
  clearLibraryCaches(): Promise<void>;
  /** Decodes UTF-8, or UTF-16 with a byte order mark. Rejects on any other content. */
  readText(directory: DirectoryName, name: string): Promise<string>;
  openReader(directory: DirectoryName, name: string): FileReader;
  /** Creates or empties the file. Writes are not atomic. */
  openWriter(directory: DirectoryName, name: string): FileWriter;
}
