import { useState, type ReactElement } from 'react';
import { AccessGate } from '@/features/membership';
import { Screen } from '@/ui/components/screen';
import { StackHeader } from '@/ui/navigation/stack-header';
import { ImportIntro } from './import-intro';
import { ImportProgress } from './import-progress';
import { ImportSummary } from './import-summary';
import { DeniedState, FailedState, LoadingState, NoListsState } from './import-states';
import { ListChooser } from './list-chooser';
import { useImportFlow } from './use-import-flow';

function ImportSteps(): ReactElement {
  const { step, requestPermission, reloadLists, startImport } = useImportFlow();
  // Held here so that the selection survives a failed or canceled import.
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  function renderStep(): ReactElement | null {
    switch (step.name) {
      case 'checking':
        return null;
      case 'intro':
      case 'prompting':
        return (
          <ImportIntro isPrompting={step.name === 'prompting'} onContinue={requestPermission} />
        );
      case 'denied':
        return <DeniedState />;
      case 'loading':
        return <LoadingState />;
      case 'noLists':
        return <NoListsState onRetry={reloadLists} />;
      case 'failed':
        return <FailedState onRetry={reloadLists} />;
      case 'choosing':
        return (
          <ListChooser
            lists={step.lists}
            selectedIds={selectedIds}
            onSelectionChange={setSelectedIds}
            onImport={startImport}
          />
        );
      case 'importing':
        return (
          <ImportProgress lists={step.lists} listIndex={step.listIndex} onCancel={reloadLists} />
        );
      case 'finished':
        return <ImportSummary result={step.result} onChooseAgain={reloadLists} />;
    }
  }

  return (
    <Screen>
      <StackHeader title="Import from Reminders" />
      {renderStep()}
    </Screen>
  );
}

export function RemindersImportScreen(): ReactElement {
  return (
    <AccessGate>
      <ImportSteps />
    </AccessGate>
  );
}
