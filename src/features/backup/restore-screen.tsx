import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { isWelcomeDone } from '@/core/domain/settings';
import { requestNotificationPermission } from '@/core/store/notification-actions';
import { pickExport, restoreExport, type PickedExport } from '@/core/store/restore-actions';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { PetFace } from '@/features/pet';
import { Button } from '@/ui/components/button';
import { ConfirmSheet } from '@/ui/components/confirm-sheet';
import { Screen } from '@/ui/components/screen';
import { ScrollContent } from '@/ui/components/scroll-content';
import { useShowToast } from '@/ui/components/toast-context';
import { playHaptic } from '@/ui/motion';
import { StackHeader } from '@/ui/navigation/stack-header';
import { FailureNotice } from './failure-notice';
import { JobProgress } from './job-progress';
import { describeRestoreFailure } from './restore-failure';
import { RestoreIntro } from './restore-intro';
import { RestoreReview } from './restore-review';
import { useJob } from './use-job';

const TOAST_FACE_SIZE = 28;

export function RestoreScreen(): ReactElement {
  const store = useAppStore();
  const showToast = useShowToast();
  const isSetUp = useAppState((state) => isWelcomeDone(state.data.settings));
  const { progress, error, runJob, cancelJob } = useJob();
  const [picked, setPicked] = useState<PickedExport>();
  const [isConfirming, setIsConfirming] = useState(false);

  function chooseFile(): void {
    setPicked(undefined);
    runJob(async (job) => {
      // Canceling the picker returns to the previous file, whose temporary copy is still there.
      setPicked((await pickExport(store, job)) ?? picked);
    });
  }

  function restoreFile(file: PickedExport): void {
    setIsConfirming(false);
    runJob(async (job) => {
      await restoreExport(store, file, job);
      playHaptic('success');
      const leading = <PetFace size={TOAST_FACE_SIZE} />;
      showToast({ message: `Restored. ${file.data.pet.name} is glad to see you.`, leading });
      router.dismissTo('/');
      // The restore takes the place of the welcome flow, which would have asked.
      if (!isSetUp) await requestNotificationPermission(store);
    });
  }

  function renderFooter(): ReactElement {
    if (progress !== undefined) {
      const label = picked ? 'Restoring your data' : 'Opening your file';
      return <JobProgress label={label} progress={progress} onCancel={cancelJob} />;
    }
    if (!picked) return <Button label="Choose file" onPress={chooseFile} />;
    return (
      <>
        <Button
          label="Restore"
          onPress={() => (isSetUp ? setIsConfirming(true) : restoreFile(picked))}
        />
        <Button variant="plain" label="Choose another file" onPress={chooseFile} />
      </>
    );
  }

  return (
    <Screen>
      <StackHeader title="Restore from export" />
      <ScrollContent footer={renderFooter()}>
        {error ? <FailureNotice {...describeRestoreFailure(error)} /> : null}
        {picked ? <RestoreReview picked={picked} /> : <RestoreIntro />}
      </ScrollContent>
      {picked && isConfirming ? (
        <ConfirmSheet
          title="Replace what’s on this phone?"
          message="Your tasks, journal, letters, pet and settings will be replaced by the ones in this file. This can’t be undone."
          confirmLabel="Replace and restore"
          cancelLabel="Keep what I have"
          onConfirm={() => restoreFile(picked)}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </Screen>
  );
}
