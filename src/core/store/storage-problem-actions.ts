import type { AppStore } from './app-store';
import { updateData } from './update-data';

/** Records the user's answer to the notice, which also allows writes to `unavailable` keys again. */
export function dismissStorageProblems(store: AppStore): void {
  updateData(store, (data) => ({ ...data, storageProblems: [] }));
}
