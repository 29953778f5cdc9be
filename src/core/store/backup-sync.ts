import { hasExportedChanges } from '@/core/domain/exported-data';
import { isWelcomeDone } from '@/core/domain/settings';
import { hasBackup, writeBackup } from '@/core/storage/backups';
import type { AppStore } from './app-store';
import { saveNow } from './persistence';

/** Writes a backup when the app leaves the foreground with changes. A failure is retried then too. */
export function startBackupSync(store: AppStore): () => void {
  const { files, clock, lifecycle } = store.services;
  let backedUpData = store.getState().data;

  async function writeBackupIfNeeded(): Promise<void> {
    const { data } = store.getState();
    if (!isWelcomeDone(data.settings) || data.storageProblems.length > 0) return;
    if (!hasExportedChanges(backedUpData, data) && (await hasBackup(files))) return;
    await writeBackup(files, { exportedAt: clock.getNow(), data });
    backedUpData = data;
  }
  async function saveAndBackUp(): Promise<void> {
    // The writer's queue keeps a backup from being written after a deletion that started later.
    if (await saveNow(store)) await store.writer.enqueue(writeBackupIfNeeded);
  }

  return lifecycle.subscribe((isForeground) => {
    if (!isForeground) saveAndBackUp().catch(() => undefined);
  });
}
