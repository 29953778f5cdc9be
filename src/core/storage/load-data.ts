import {
  COLLECTION_NAMES,
  createInitialData,
  type AppData,
  type CollectionName,
} from '@/core/domain/app-data';
import { EXPORTED_NAMES } from '@/core/domain/exported-data';
import { repairLists } from '@/core/domain/list-repair';
import type { Moment } from '@/core/domain/moment';
import { isWelcomeDone } from '@/core/domain/settings';
import { hasProblem, isUnavailable, type StorageProblem } from '@/core/domain/storage-problem';
import type { FileService } from '@/core/services/files/file-service';
import type { KeyValueStorage } from '@/core/services/key-value-storage/key-value-storage';
import { findLostCollections } from './backups';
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

/** Resolves to undefined if the payload is corrupt. */
async function readPendingChanges(storage: KeyValueStorage): Promise<Changes | undefined> {
  const payload = await storage.getItem(PENDING_CHANGES_KEY);
  if (payload === null) return {};
  const result = changesSchema.safeParse(parseJson(payload));
  if (result.success) return result.data;
  await writeBakKey(storage, PENDING_CHANGES_KEY, payload);
  return undefined;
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

/** The collections whose key is gone, less those that already have a problem. */
function listMissingNames(
  statuses: CollectionStatus[],
  problems: StorageProblem[],
): CollectionName[] {
  return statuses
    .filter(({ name, isStored }) => !isStored && !hasProblem(problems, name))
    .map(({ name }) => name);
}

/** The collections among `missingNames` that are known to have been stored. */
async function findLostNames(
  missingNames: CollectionName[],
  data: AppData,
  pendingChanges: Changes,
  files?: FileService,
): Promise<CollectionName[]> {
  const exportedNames = EXPORTED_NAMES.filter((name) => missingNames.includes(name));
  const lostNames = files ? await findLostCollections(files, exportedNames) : [];
  // No backup has the membership, but it is stored from the first launch, before the welcome flow.
  const isMembershipLost =
    missingNames.includes('membership') &&
    !pendingChanges.membership &&
    isWelcomeDone(data.settings);
  return isMembershipLost ? [...lostNames, 'membership'] : lostNames;
}

/**
 * Loads every collection and replays the pending changes. Rejects with `NewerFormatError` before
 * writing anything if the data comes from a newer release, and with the storage error if the format
 * version or the pending changes cannot be read. With `files`, it compares missing keys with the
 * backups.
 */
export async function loadData(
  storage: KeyValueStorage,
  moment: Moment,
  files?: FileService,
): Promise<LoadedData> {
  const storedVersion = Number(await storage.getItem(FORMAT_VERSION_KEY));
  if (storedVersion > FORMAT_VERSION) throw new NewerFormatError(storedVersion);

  const validChanges = await readPendingChanges(storage);
  const storedChanges = validChanges ?? {};
  const storedData = createInitialData(moment);
  const loadByName = (name: CollectionName): Promise<CollectionStatus> =>
    loadCollection(storage, name, storedChanges, storedData);
  // The problems of earlier launches affect how the other collections are replayed.
  const problemsStatus = await loadByName('storageProblems');
  const otherNames = COLLECTION_NAMES.filter((name) => name !== 'storageProblems');
  const statuses = [problemsStatus, ...(await Promise.all(otherNames.map(loadByName)))];
  const storageProblems = updateProblems(storedData.storageProblems, statuses);
  const missingNames = listMissingNames(statuses, storageProblems);
  for (const id of await findLostNames(missingNames, storedData, storedChanges, files))
    storageProblems.push({ id, kind: 'missing' });
  if (!validChanges || hasProblem(storedData.storageProblems, PENDING_CHANGES_KEY))
    storageProblems.push({ id: PENDING_CHANGES_KEY, kind: 'corrupt' });
  const data = { ...repairLists(storedData, moment.now), storageProblems };

  // A damaged collection is rewritten, so that the next launch does not copy it again. A missing
  // one is written, so that a key that is missing later has been lost.
  const rewrites: Changes = {};
  for (const { name, isStored, problem } of statuses) {
    if (problem === 'unavailable' || (isStored && !problem)) continue;
    rewrites[name] = Array.isArray(data[name])
      ? { upserts: [], removedIds: [] }
      : { value: data[name] };
  }
  const pendingChanges = [rewrites, diffData(storedData, data)].reduce(mergeChanges, storedChanges);
  return { data, pendingChanges };
}
