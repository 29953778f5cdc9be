import { COLLECTION_NAMES, type AppData } from '@/core/domain/app-data';
import { isUnavailable } from '@/core/domain/storage-problem';
import type { KeyValueStorage } from '@/core/services/key-value-storage/key-value-storage';
import { diffData, mergeChanges, type Changes } from './changes';
import { FORMAT_VERSION, FORMAT_VERSION_KEY, PENDING_CHANGES_KEY } from './keys';
import type { LoadedData } from './load-data';

/** Calls run in order. A call that rejects loses nothing: the next call writes its changes too. */
export interface DataWriter {
  /** Makes `data` durable with one atomic write of the changed records. */
  writeChanges(data: AppData): Promise<void>;
  /** Does `writeChanges`, then rewrites each changed collection and clears the pending changes. */
  writeCollections(data: AppData): Promise<void>;
  /**
   * Drops the pending changes and makes `data` the base of later writes. `writeBase` must store
   * `data`. Each later write runs it first, until it has succeeded once.
   */
  reset(data: AppData, writeBase: () => Promise<void>): void;
  /** Runs `write` when no other write is in progress. */
  enqueue(write: () => Promise<void>): Promise<void>;
}

export function createDataWriter(storage: KeyValueStorage, loaded: LoadedData): DataWriter {
  let previousData = loaded.data;
  let pendingChanges = loaded.pendingChanges;
  let storedChanges: Changes | undefined;
  let isVersionStored = false;
  let writePendingBase: (() => Promise<void>) | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  function enqueue(write: () => Promise<void>): Promise<void> {
    const result = queue.then(write);
    queue = result.catch(() => undefined);
    return result;
  }

  async function storePendingChanges(): Promise<void> {
    if (pendingChanges === storedChanges) return;
    if (Object.keys(pendingChanges).length === 0) await storage.removeItem(PENDING_CHANGES_KEY);
    else await storage.setItem(PENDING_CHANGES_KEY, JSON.stringify(pendingChanges));
    storedChanges = pendingChanges;
  }

  async function writeChanges(data: AppData): Promise<void> {
    await writePendingBase?.();
    writePendingBase = undefined;
    if (data !== previousData) {
      pendingChanges = mergeChanges(pendingChanges, diffData(previousData, data));
      previousData = data;
    }
    if (!isVersionStored) {
      await storage.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
      isVersionStored = true;
    }
    await storePendingChanges();
  }

  async function writeCollections(data: AppData): Promise<void> {
    await writeChanges(data);
    const remainingChanges: Changes = {};
    for (const name of COLLECTION_NAMES) {
      if (!pendingChanges[name]) continue;
      if (!isUnavailable(data.storageProblems, name))
        await storage.setItem(name, JSON.stringify(data[name]));
      else remainingChanges[name] = pendingChanges[name];
    }
    pendingChanges = remainingChanges;
    await storePendingChanges();
  }

  function reset(data: AppData, writeBase: () => Promise<void>): void {
    void enqueue(async () => {
      previousData = data;
      pendingChanges = {};
      writePendingBase = writeBase;
    });
  }

  return {
    reset,
    enqueue,
    writeChanges: (data) => enqueue(() => writeChanges(data)),
    writeCollections: (data) => enqueue(() => writeCollections(data)),
  };
}
