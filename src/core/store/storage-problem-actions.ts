import { repairCompletions } from '@/core/domain/completion-repair';
import { EXPORTED_NAMES, type ExportedData } from '@/core/domain/exported-data';
import { acceptLosses, applyRecovery } from '@/core/domain/recovery';
import { hasProblem, isUnavailable, type StorageProblem } from '@/core/domain/storage-problem';
import { readBackupCollections } from '@/core/storage/backups';
import { readCollection } from '@/core/storage/read-collection';
import type { AppStore } from './app-store';
import { refreshTime, updateData } from './update-data';

/** Records the user's answer to the notice, which also allows writes to `unavailable` keys again. */
export function dismissStorageProblems(store: AppStore): void {
  updateData(store, acceptLosses);
}

export function selectRecoverableNames(problems: StorageProblem[]): (keyof ExportedData)[] {
  return EXPORTED_NAMES.filter((name) => hasProblem(problems, name));
}

/**
 * Merges each collection that has a problem with its newest readable copy. Resolves to whether all
 * were recovered; the others keep their problem. It is not gated by membership.
 */
export async function recoverCollections(store: AppStore): Promise<boolean> {
  const { storage, files } = store.services;
  const problems = store.getState().data.storageProblems;
  const names = selectRecoverableNames(problems);
  let recovered = await readBackupCollections(files, names);
  // A key that is readable again is at least as new as any backup.
  for (const name of names.filter((candidate) => isUnavailable(problems, candidate))) {
    const { value } = await readCollection(storage, name);
    if (value) recovered = { ...recovered, [name]: value };
  }
  // A restore, a deletion or another answer has happened during the reads.
  if (store.getState().data.storageProblems !== problems) return true;

  const lostNames: string[] = names.filter((name) => !recovered[name]);
  const storageProblems = problems.filter(({ id }) => lostNames.includes(id));
  updateData(store, (data, { now, timeZone }) => {
    const merged = { ...applyRecovery(data, recovered, now), storageProblems };
    // A backup can predate the latest Completions.
    return lostNames.length === 0 ? repairCompletions(merged, timeZone) : merged;
  });
  refreshTime(store);
  return lostNames.length === 0;
}
