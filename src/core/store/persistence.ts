import type { AppData } from '@/core/domain/app-data';
import type { AppStore } from './app-store';
import { subscribeToData } from './subscribe-to-data';

/** Long enough for the frame that shows the change to be drawn first. */
const WRITE_CHANGES_DELAY_MS = 40;
/** Serializing a whole collection is slow on large data, so it waits until the user pauses. */
const WRITE_COLLECTIONS_DELAY_MS = 3000;

/**
 * Writes everything now, and resolves to whether that succeeded. A failure is shown to the user and
 * is retried after the next change to the data, which the minute tick guarantees.
 */
export async function saveNow(store: AppStore): Promise<boolean> {
  try {
    await store.writer.writeCollections(store.getState().data);
    store.setState({ isWriteFailing: false });
    return true;
  } catch {
    store.setState({ isWriteFailing: true });
    return false;
  }
}

/** Shows `data` in place of all data, and stores it with `writeBase`. Resolves as `saveNow` does. */
export function replaceData(
  store: AppStore,
  data: AppData,
  writeBase: () => Promise<void>,
): Promise<boolean> {
  store.writer.reset(data, writeBase);
  store.setState({ data, petEvent: undefined });
  return saveNow(store);
}

export function startPersistence(store: AppStore): () => void {
  const stopWritingChanges = subscribeToData(store, WRITE_CHANGES_DELAY_MS, () => {
    store.writer
      .writeChanges(store.getState().data)
      .catch(() => store.setState({ isWriteFailing: true }));
  });
  const stopWritingCollections = subscribeToData(
    store,
    WRITE_COLLECTIONS_DELAY_MS,
    () => void saveNow(store),
  );
  return () => {
    stopWritingChanges();
    stopWritingCollections();
  };
}
