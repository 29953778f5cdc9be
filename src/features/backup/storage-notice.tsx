import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState, type ReactElement } from 'react';
import type { StorageProblem } from '@/core/domain/storage-problem';
import {
  dismissStorageProblems,
  selectRecoverableNames,
} from '@/core/store/storage-problem-actions';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { Button } from '@/ui/components/button';
import { ConfirmSheet } from '@/ui/components/confirm-sheet';
import { Notice } from '@/ui/components/notice';
import { describeKeys } from './collection-labels';
import { useRecovery } from './use-recovery';

function describeProblems(
  problems: StorageProblem[],
  isBackedUp: boolean,
  canRetry: boolean,
): string {
  const scope = `This affects your ${describeKeys(problems.map(({ id }) => id))}.`;
  if (isBackedUp)
    return `${scope} An automatic backup can bring it back, and anything newer stays.`;
  if (canRetry) return `${scope} It hasn’t been changed, and it may open on another try.`;
  return `${scope} Everything else is here. If you have an export, you can restore it in You.`;
}

function ProblemNotice({ problems }: { problems: StorageProblem[] }): ReactElement | null {
  const store = useAppStore();
  const { isBackedUp, isRecovering, recoverData } = useRecovery(problems);
  const [isConfirming, setIsConfirming] = useState(false);
  if (isBackedUp === undefined) return null;

  const unavailableProblems = problems.filter(({ kind }) => kind === 'unavailable');
  const canRetry = selectRecoverableNames(unavailableProblems).length > 0;
  const dismissNotice = (): void => dismissStorageProblems(store);
  return (
    <Notice
      icon={LifeBuoy}
      title="Some saved data didn’t open"
      message={describeProblems(problems, isBackedUp, canRetry)}
    >
      {isBackedUp || canRetry ? (
        <>
          <Button
            isCompact
            label={isBackedUp ? 'Recover' : 'Try again'}
            isLoading={isRecovering}
            onPress={recoverData}
          />
          <Button
            isCompact
            variant="plain"
            label="Go without it"
            onPress={() => setIsConfirming(true)}
          />
        </>
      ) : (
        <Button isCompact label="OK" onPress={dismissNotice} />
      )}
      {isConfirming ? (
        <ConfirmSheet
          title="Go on without it?"
          message="The app will save over what didn’t open, so it can’t be recovered later."
          confirmLabel="Go on without it"
          cancelLabel="Not now"
          onConfirm={dismissNotice}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </Notice>
  );
}

/** Tells the user about collections that did not load whole. Renders nothing otherwise. */
export function StorageNotice(): ReactElement | null {
  const problems = useAppState((state) => state.data.storageProblems);
  return problems.length > 0 ? <ProblemNotice problems={problems} /> : null;
}
