import type { ReactElement } from 'react';
import { useAppState } from '@/core/store/store-context';
import { Pet } from '@/features/pet';
import { Button } from '@/ui/components/button';
import { EmptyState } from '@/ui/components/empty-state';
import { Screen } from '@/ui/components/screen';
import { ScrollContent } from '@/ui/components/scroll-content';

const PET_SIZE = 168;

interface ErrorScreenProps {
  onRetry: () => void;
  onOpenHome: () => void;
  onOpenFeedback: () => void;
}

export function ErrorScreen({
  onRetry,
  onOpenHome,
  onOpenFeedback,
}: ErrorScreenProps): ReactElement {
  const isWriteFailing = useAppState((state) => state.isWriteFailing);
  return (
    <Screen>
      <ScrollContent isCentered>
        <EmptyState
          illustration={<Pet mood="calm" size={PET_SIZE} />}
          title="Something went wrong"
          message={
            isWriteFailing
              ? 'This screen couldn’t be shown. Your latest changes aren’t saved yet, so keep the app open and try again.'
              : 'This screen couldn’t be shown. Your tasks and all your data are safe.'
          }
        >
          <Button label="Try again" onPress={onRetry} />
          <Button variant="secondary" label="Go to Home" onPress={onOpenHome} />
          <Button variant="plain" label="Send feedback" onPress={onOpenFeedback} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
