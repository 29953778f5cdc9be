import type { Services } from '@/core/services/services';
import { clearTemporaryFiles, readCommittedReplacement } from '@/core/storage/replacement';
import { createAppStore, type AppStore } from './app-store';
import { finishDeletion } from './deletion-actions';
import { finishRestore } from './restore-actions';

/** Loads the store and finishes an interrupted restore or deletion. Rejects as `loadData` does. */
export async function openStore(services: Services): Promise<AppStore> {
  const { files } = services;
  const replacement = await readCommittedReplacement(files);
  const store = await createAppStore(services);
  if (replacement?.kind === 'deletion') await finishDeletion(store);
  else if (replacement) await finishRestore(store, replacement.data);
  else await Promise.allSettled([files.clearDirectory('staging')]);
  await clearTemporaryFiles(files);
  return store;
}
