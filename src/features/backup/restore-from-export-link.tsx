import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { StorageProblem } from '@/core/domain/storage-problem';
import { useAppState } from '@/core/store/store-context';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { Sheet } from '@/ui/components/sheet';
import { useRecovery } from './use-recovery';

/** Losing the settings leads to the welcome flow, where Home's notice cannot be seen. */
function RecoveryOffer({ problems }: { problems: StorageProblem[] }): ReactElement | null {
  const { isBackedUp, isRecovering, recoverData } = useRecovery(problems);
  const [isClosed, setIsClosed] = useState(false);
  if (!isBackedUp || isClosed) return null;
  return (
    <Sheet title="Your data is still here" onClose={() => setIsClosed(true)}>
      <AppText color="textSecondary">
        Your saved data didn’t open just now, but this phone has an automatic backup of it.
      </AppText>
      <Button label="Recover" isLoading={isRecovering} onPress={recoverData} />
    </Sheet>
  );
}

export function RestoreFromExportLink(): ReactElement {
  const problems = useAppState((state) => state.data.storageProblems);
  return (
    <>
      <Button
        isCompact
        variant="plain"
        label="Restore from export"
        onPress={() => router.push('/restore')}
      />
      {problems.length > 0 ? <RecoveryOffer problems={problems} /> : null}
    </>
  );
}
