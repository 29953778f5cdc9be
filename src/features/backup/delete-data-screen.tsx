import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { deleteAllData } from '@/core/store/deletion-actions';
import { useAppStore } from '@/core/store/store-context';
import { Button } from '@/ui/components/button';
import { ListRow } from '@/ui/components/list-row';
import { RowGroup } from '@/ui/components/row-group';
import { Screen } from '@/ui/components/screen';
import { ScrollContent } from '@/ui/components/scroll-content';
import { useShowToast } from '@/ui/components/toast-context';
import { StackHeader } from '@/ui/navigation/stack-header';
import { CountGrid } from './count-grid';
import { DeleteDataSheet } from './delete-data-sheet';
import { FailureNotice } from './failure-notice';
import { useDataCounts } from './use-data-counts';
import { useJob } from './use-job';

// It is brief because it covers the name field of the welcome flow.
const COMPLETE_TOAST = { message: 'All your data was deleted.', durationMs: 2500 };
const INCOMPLETE_TOAST = {
  message: 'Some data isn’t deleted yet. Close and reopen the app to finish.',
};

/** The pet is left out, so that it never seems to plead. The route guard then opens the welcome flow. */
export function DeleteDataScreen(): ReactElement {
  const store = useAppStore();
  const showToast = useShowToast();
  const counts = useDataCounts();
  const { progress, error, runJob } = useJob();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteData(): void {
    Keyboard.dismiss();
    setIsConfirming(false);
    runJob(async () => {
      const isComplete = await deleteAllData(store);
      showToast(isComplete ? COMPLETE_TOAST : INCOMPLETE_TOAST);
    });
  }

  return (
    <Screen>
      <StackHeader title="Delete all data" />
      <ScrollContent
        footer={
          <>
            <Button
              variant="destructive"
              label="Delete all data"
              isLoading={progress !== undefined}
              onPress={() => setIsConfirming(true)}
            />
            <Button
              variant="plain"
              label="Export a copy first"
              onPress={() => router.push('/export')}
            />
          </>
        }
      >
        {error ? (
          <FailureNotice
            title="Nothing was deleted"
            message="The phone’s storage couldn’t be written to. Free up a little space, then try again."
          />
        ) : null}
        <CountGrid
          title="What gets deleted"
          counts={counts}
          footer="Also your pet, settings, drafts, automatic backups, widget data and notifications. The app starts again from the welcome."
        />
        <RowGroup title="What stays">
          <ListRow
            icon={BadgeCheck}
            title="Your membership"
            subtitle="This doesn’t cancel it. Manage it in You or the App Store."
          />
          <ListRow
            icon={FolderOpen}
            title="Copies outside the app"
            subtitle="Exports you saved, your photo library and iPhone backups."
          />
        </RowGroup>
      </ScrollContent>
      {isConfirming ? (
        <DeleteDataSheet onConfirm={deleteData} onClose={() => setIsConfirming(false)} />
      ) : null}
    </Screen>
  );
}
