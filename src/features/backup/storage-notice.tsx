import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { dismissStorageProblems } from '@/core/store/storage-problem-actions';
import { Button } from '@/ui/components/button';
import { Notice } from '@/ui/components/notice';

/** Tells the user about collections that did not load whole. Renders nothing otherwise. */
export function StorageNotice(): ReactElement | null {
  const store = useAppStore();
  const problems = useAppState((state) => state.data.storageProblems);
  if (problems.length === 0) return null;

  const isUnavailable = problems.some(({ kind }) => kind === 'unavailable');
  return (
    <Notice
      icon={LifeBuoy}
      title="Some saved data didn’t open"
      message={
        isUnavailable
          ? 'It hasn’t been changed. Close and reopen the app to try again, or continue without it.'
          : 'Part of it was damaged. A copy was kept on this phone, and everything else is here.'
      }
    >
      <Button
        isCompact
        label={isUnavailable ? 'Continue without it' : 'OK'}
        onPress={() => dismissStorageProblems(store)}
      />
    </Notice>
  );
}
