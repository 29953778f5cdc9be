import { ExtensionStorage } from '@bacons/apple-targets';
import { Directory, File, Paths } from 'expo-file-system';
import type { WidgetEventFile, WidgetStore } from './widget-store';

// targets/widget/SharedStore.swift uses the same three values.
const SNAPSHOT_KEY = 'widgetSnapshot';
const EVENT_DIRECTORY_NAME = 'widget-events';
/** An atomic write goes through a temporary file, which does not have this extension. */
const EVENT_FILE_EXTENSION = '.json';

/** The result of `operation`, or no items if it throws. The next sync repeats the operation. */
function tryFileOperation<T>(operation: () => T[]): T[] {
  try {
    return operation();
  } catch {
    return [];
  }
}

export function createIosWidgetStore(appGroupId: string): WidgetStore {
  const storage = new ExtensionStorage(appGroupId);

  /** Undefined until a widget has created the directory. */
  function findEventDirectory(): Directory | undefined {
    const container = Paths.appleSharedContainers[appGroupId];
    const directory = container && new Directory(container, EVENT_DIRECTORY_NAME);
    return directory?.exists ? directory : undefined;
  }

  function listEventFiles(): File[] {
    return tryFileOperation(() => findEventDirectory()?.list() ?? [])
      .filter((entry) => entry instanceof File)
      .filter((file) => file.name.endsWith(EVENT_FILE_EXTENSION));
  }

  return {
    readSnapshot: () => storage.get(SNAPSHOT_KEY) ?? undefined,
    writeSnapshot(json) {
      storage.set(SNAPSHOT_KEY, json);
      ExtensionStorage.reloadWidget();
    },
    readEventFiles: () =>
      listEventFiles().flatMap((file) =>
        tryFileOperation<WidgetEventFile>(() => [{ name: file.name, text: file.textSync() }]),
      ),
    deleteEventFiles(names) {
      const nameSet = new Set(names);
      for (const file of listEventFiles()) {
        if (nameSet.has(file.name)) tryFileOperation(() => [file.delete()]);
      }
    },
    deleteAllEventFiles: () => findEventDirectory()?.delete(),
  };
}
