import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { createExport, type ExportKind } from '@/core/store/export-actions';
import { useAppStore } from '@/core/store/store-context';
import { useMood } from '@/core/store/use-mood';
import { Button } from '@/ui/components/button';
import { Screen } from '@/ui/components/screen';
import { ScrollContent } from '@/ui/components/scroll-content';
import { StackHeader } from '@/ui/navigation/stack-header';
import { CountGrid } from './count-grid';
import { DataHero } from './data-hero';
import { FailureNotice } from './failure-notice';
import { JobProgress } from './job-progress';
import { useDataCounts } from './use-data-counts';
import { useJob } from './use-job';

const PROGRESS_LABELS: Record<ExportKind, string> = {
  json: 'Packing your data',
  zip: 'Packing your photos',
};

/** It never says that the file was saved, because the share sheet does not report that. */
export function ExportScreen(): ReactElement {
  const store = useAppStore();
  const mood = useMood();
  const counts = useDataCounts();
  const { progress, error, runJob, cancelJob } = useJob();
  const [kind, setKind] = useState<ExportKind>('json');
  const hasPhotos = counts.photos > 0;

  function exportData(chosenKind: ExportKind): void {
    setKind(chosenKind);
    runJob(async (job) => {
      const uri = await createExport(store, chosenKind, job);
      job.onProgress?.(1);
      await store.services.sharing.shareFile(uri);
    });
  }

  const buttons = hasPhotos ? (
    <>
      <Button icon={Images} label="Export with photos" onPress={() => exportData('zip')} />
      <Button variant="plain" label="Export without photos" onPress={() => exportData('json')} />
    </>
  ) : (
    <Button icon={Share} label="Export" onPress={() => exportData('json')} />
  );
  return (
    <Screen>
      <StackHeader title="Export data" />
      <ScrollContent
        footer={
          progress === undefined ? (
            buttons
          ) : (
            <JobProgress label={PROGRESS_LABELS[kind]} progress={progress} onCancel={cancelJob} />
          )
        }
      >
        {error ? (
          <FailureNotice
            title="The export didn’t finish"
            message="Your data hasn’t changed. Check that this phone has some free storage, then try again."
          />
        ) : null}
        <DataHero
          mood={mood}
          icon={Share}
          title="Everything, in one file"
          message="Keep it as a spare copy, or restore it on another phone."
        />
        <CountGrid
          title="On this phone"
          counts={counts}
          footer="It has no password, so keep it somewhere private."
        />
      </ScrollContent>
    </Screen>
  );
}
