export interface WidgetEventFile {
  name: string;
  text: string;
}

/**
 * The storage that the app shares with its widgets. Only the app writes the snapshot, and only the
 * widgets create event files. Calls are synchronous, so events can be applied before the first render.
 */
export interface WidgetStore {
  readSnapshot(): string | undefined;
  /** Stores `json`, or removes the snapshot if it is undefined, and reloads the widgets. */
  writeSnapshot(json: string | undefined): void;
  /** In no particular order. A file that cannot be read now is left for a later call. */
  readEventFiles(): WidgetEventFile[];
  /** A file that cannot be deleted now is listed again by `readEventFiles`. */
  deleteEventFiles(names: string[]): void;
  /** Throws if the files cannot be deleted. */
  deleteAllEventFiles(): void;
}
