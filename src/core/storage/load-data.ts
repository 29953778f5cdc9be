import {
  COLLECTION_NAMES,
  createInitialData,
  type AppData,
  type CollectionName,
} from '@/core/domain/app-data';
import { repairLists } from '@/core/domain/list-repair';
import type { Moment } from '@/core/domain/moment';
import { isUnavailable, type StorageProblem } from '@/core/domain/storage-problem';
import type { KeyValueStorage } from '@/core/services/key-value-storage/key-value-storage';
import { applyChange, changesSchema, diffData, mergeChanges, type Changes } from './changes';
import { FORMAT_VERSION, FORMAT_VERSION_KEY, PENDING_CHANGES_KEY } from './keys';
import { parseJson, readCollection, validateCollection, writeBakKey } from './read-collection';

export interface LoadedData {
  data: AppData;
  /** The changes in `data` that the collections' own keys do not hold yet. */
  pendingChanges: Changes;
}

export class NewerFormatError extends Error {
  constructor(storedVersion: number) {
    super(
      `stored formatVersion ${storedVersion} is newer than supported version ${FORMAT_VERSION}`,
    );
    this.name = 'NewerFormatError';
  }
}

interface CollectionStatus {
  name: CollectionName;
  isStored: boolean;
  problem?: StorageProblem['kind'];
}

async function readPendingChanges(storage: KeyValueStorage): Promise<Changes> {
  const payload = await storage.getItem(PENDING_CHANGES_KEY);
  if (payload === null) return {};
  const result = changesSchema.safeParse(parseJson(payload));
  if (result.success) return result.data;
  await writeBakKey(storage, PENDING_CHANGES_KEY, payload);
  return {};
}

/** Sets `data[name]` to the stored collection with its pending change replayed. */
async function loadCollection<Name extends CollectionName>(
  storage: KeyValueStorage,
  name: Name,
  pendingChanges: Changes,
  data: AppData,
): Promise<CollectionStatus> {
  const { value, problem } = await readCollection(storage, name);
  if (value) data[name] = value;
  // A pending object that was derived from the default must not replace the one that is readable again.
  if (value && !Array.isArray(value) && isUnavailable(data.storageProblems, name))
    delete pendingChanges[name];
  const change = pendingChanges[name];
  if (change)
    data[name] = validateCollection(name, applyChange(data[name], change)).value ?? data[name];
  return { name, isStored: value !== undefined, problem };
}

/** Adds this launch's problems, and drops `unavailable` for collections that are readable again. */
function updateProblems(
  problems: StorageProblem[],
  statuses: CollectionStatus[],
): StorageProblem[] {
  return statuses.flatMap(({ name, isStored, problem }) => {
    if (problem) return [{ id: name, kind: problem }];
    return problems.filter(({ id, kind }) => id === name && !(kind === 'unavailable' && isStored));
  });
}

/**
 * Loads every collection and replays the pending changes. Rejects with `NewerFormatError` before
 * writing anything if the data comes from a newer release, and with the storage error if the format
 * version or the pending changes cannot be read.
 */
export async function loadData(storage: KeyValueStorage, moment: Moment): Promise<LoadedData> {
  const storedVersion = Number(await storage.getItem(FORMAT_VERSION_KEY));
  if (storedVersion > FORMAT_VERSION) throw new NewerFormatError(storedVersion);

  const storedChanges = await readPendingChanges(storage);
  const storedData = createInitialData(moment);
  const loadByName = (name: CollectionName): Promise<CollectionStatus> =>
    loadCollection(storage, name, storedChanges, storedData);
  // The problems of earlier launches affect how the other collections are replayed.
  const problemsStatus = await loadByName('storageProblems');
  const otherNames = COLLECTION_NAMES.filter((name) => name !== 'storageProblems');
  const statuses = [problemsStatus, ...(await Promise.all(otherNames.map(loadByName)))];
  const storageProblems = updateProblems(storedData.storageProblems, statuses);
  const data = { ...repairLists(storedData, moment.now), storageProblems };

  // A damaged collection is rewritten, so that the next launch does not copy it again.
  const rewrites: Changes = {};
  for (const { name, problem } of statuses) {
    if (!problem || problem === 'unavailable') continue;
    rewrites[name] = Array.isArray(data[name])
      ? { upserts: [], removedIds: [] }
      : { value: data[name] };
  }
  const pendingChanges = [rewrites, diffData(storedData, data)].reduce(mergeChanges, storedChanges);
  return { data, pendingChanges };
}
