import type { ReactElement } from 'react';
import { NewerFormatError } from '@/core/storage/load-data';
import { Button } from '@/ui/components/button';
import { EmptyState } from '@/ui/components/empty-state';
import { Screen } from '@/ui/components/screen';
import { ScrollContent } from '@/ui/components/scroll-content';

export function LoadFailureScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  return (
    <Screen>
      <ScrollContent isCentered>
        {error instanceof NewerFormatError ? (
          <EmptyState
            title="Please update Pet Do List"
            message="Your tasks were saved by a newer version of the app. They’re all still here, untouched. Update from the App Store to open them."
          />
        ) : (
          <EmptyState
            title="Your tasks didn’t open"
            message="The phone’s storage couldn’t be read just now. Nothing was changed."
          >
            <Button label="Try again" onPress={onRetry} />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
