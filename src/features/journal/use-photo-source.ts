import { useState } from 'react';
import type { JournalEntry } from '@/core/domain/journal-entry';
import { useAppState, useAppStore } from '@/core/store/store-context';

interface PhotoSource {
  /** Undefined once the file has failed to load. */
  uri: string | undefined;
  reportLoadError: () => void;
}

/** A failure lasts until a recycled row gets another photo, or a restore replaces the entries. */
export function usePhotoSource(fileName: string): PhotoSource {
  const { files } = useAppStore().services;
  const entries = useAppState((state) => state.data.journalEntries);
  const [failure, setFailure] = useState<{ fileName: string; entries: JournalEntry[] }>();
  const hasFailed = failure?.fileName === fileName && failure.entries === entries;
  return {
    uri: hasFailed ? undefined : files.getUri('photos', fileName),
    reportLoadError: () => setFailure({ fileName, entries }),
  };
}
