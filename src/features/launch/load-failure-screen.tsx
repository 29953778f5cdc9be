import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { NewerFormatError } from '@/core/storage/load-data';
import { DataHero } from '@/features/backup';
import { Button } from '@/ui/components/button';
import { Screen } from '@/ui/components/screen';
import { ScrollContent } from '@/ui/components/scroll-content';

interface LoadFailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function LoadFailureScreen({ error, onRetry }: LoadFailureScreenProps): ReactElement {
  return (
    <Screen>
      {error instanceof NewerFormatError ? (
        <ScrollContent isCentered>
          <DataHero
            mood="calm"
            icon={CircleArrowUp}
            title="Please update Pet Do List"
            message="Your tasks were saved by a newer version of the app. They’re all still here, untouched. Update from the App Store to open them."
          />
        </ScrollContent>
      ) : (
        <ScrollContent isCentered footer={<Button label="Try again" onPress={onRetry} />}>
          <DataHero
            mood="calm"
            icon={LifeBuoy}
            title="Your tasks didn’t open"
            message="The phone’s storage couldn’t be read just now. Nothing was changed."
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
