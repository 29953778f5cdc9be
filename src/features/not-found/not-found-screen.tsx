import type { ReactElement } from 'react';
import { Screen } from '@/ui/components/screen';
import { NotFoundState } from './not-found-state';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <NotFoundState
        title="That link leads nowhere"
        message="I looked everywhere for it. Your tasks are right where you left them."
      />
    </Screen>
  );
}
