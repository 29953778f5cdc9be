import type { ReactElement } from 'react';
import { Pet } from '@/features/pet';
import { Button } from '@/ui/components/button';
import { EmptyState } from '@/ui/components/empty-state';
import { ScrollContent } from '@/ui/components/scroll-content';
import { goBack } from '@/ui/navigation/go-back';

/** The whole body of a screen whose route or record does not exist. */
export function NotFoundState({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <ScrollContent isCentered>
      <EmptyState illustration={<Pet mood="calm" size={180} />} title={title} message={message}>
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    </ScrollContent>
  );
}
