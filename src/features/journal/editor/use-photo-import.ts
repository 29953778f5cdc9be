import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { discardDraftPhotos, importPhoto } from '@/core/store/journal-photos';
import { useAppStore } from '@/core/store/store-context';
import { requireAccess } from '@/core/store/update-data';

export type PhotoImportStatus = 'idle' | 'importing' | 'failed';

interface PhotoImport {
  status: PhotoImportStatus;
  startImport: () => void;
  /** Waits for a running import. Resolves to false if it fails or the editor closes meanwhile. */
  waitForImport: () => Promise<boolean>;
}

/** Imports photos for one editor, and discards those that were not saved when it unmounts. */
export function usePhotoImport(onImported: (fileName: string) => void): PhotoImport {
  const store = useAppStore();
  const [status, setStatus] = useState<PhotoImportStatus>('idle');
  const [draftFileNames] = useState(() => new Set<string>());
  const runningImportRef = useRef<Promise<boolean>>(undefined);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      void Promise.resolve(runningImportRef.current).then(() =>
        discardDraftPhotos(store, [...draftFileNames]),
      );
    };
  }, [store, draftFileNames]);

  async function runImport(): Promise<boolean> {
    setStatus('importing');
    try {
      const fileName = await importPhoto(store);
      if (fileName) {
        draftFileNames.add(fileName);
        onImported(fileName);
      }
      setStatus('idle');
      return isMountedRef.current;
    } catch {
      setStatus('failed');
      return false;
    } finally {
      runningImportRef.current = undefined;
    }
  }

  function startImport(): void {
    if (runningImportRef.current || !requireAccess(store)) return;
    Keyboard.dismiss();
    runningImportRef.current = runImport();
  }

  return { status, startImport, waitForImport: async () => runningImportRef.current ?? true };
}
