import { useEffect, useState } from 'react';
import type { StorageProblem } from '@/core/domain/storage-problem';
import { hasBackup } from '@/core/storage/backups';
import { recoverCollections, selectRecoverableNames } from '@/core/store/storage-problem-actions';
import { useAppStore } from '@/core/store/store-context';
import { useShowToast } from '@/ui/components/toast-context';

interface Recovery {
  /** Whether a backup covers one of the problems. Undefined until the backups are listed. */
  isBackedUp: boolean | undefined;
  isRecovering: boolean;
  recoverData: () => void;
}

export function useRecovery(problems: StorageProblem[]): Recovery {
  const store = useAppStore();
  const showToast = useShowToast();
  const [isBackupFound, setIsBackupFound] = useState<boolean>();
  const [isRecovering, setIsRecovering] = useState(false);

  useEffect(() => {
    // If the backups cannot be listed, recovery stays on offer.
    hasBackup(store.services.files).then(setIsBackupFound, () => setIsBackupFound(true));
  }, [store]);

  async function recoverData(): Promise<void> {
    setIsRecovering(true);
    const isRecovered = await recoverCollections(store).catch(() => false);
    setIsRecovering(false);
    showToast({
      message: isRecovered
        ? 'Your data is back.'
        : 'Some of it still didn’t open. Try again later, or restore from an export.',
    });
  }

  return {
    isBackedUp: isBackupFound && selectRecoverableNames(problems).length > 0,
    isRecovering,
    recoverData: () => void recoverData(),
  };
}
