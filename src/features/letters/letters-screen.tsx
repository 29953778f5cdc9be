import type { ReactElement } from 'react';
import { useAppState } from '@/core/store/store-context';
import { Deferred } from '@/ui/components/deferred';
import { Screen } from '@/ui/components/screen';
import { StackHeader } from '@/ui/navigation/stack-header';
import { EmptyArchive } from './empty-archive';
import { LetterList } from './letter-list';

export function LettersScreen(): ReactElement {
  const letters = useAppState((state) => state.data.letters);
  return (
    <Screen>
      <StackHeader title="Letters" />
      <Deferred>
        {letters.length === 0 ? <EmptyArchive /> : <LetterList letters={letters} />}
      </Deferred>
    </Screen>
  );
}
