import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import type { WeeklyLetter } from '@/core/domain/letters/letter';
import { findRecord } from '@/core/domain/records';
import { isLetterAvailable, markLetterRead } from '@/core/store/letter-actions';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { NotFoundState } from '@/features/not-found';
import { Deferred } from '@/ui/components/deferred';
import { Screen } from '@/ui/components/screen';
import { ScrollContent } from '@/ui/components/scroll-content';
import { FadeIn } from '@/ui/motion';
import { StackHeader } from '@/ui/navigation/stack-header';
import { LetterPaper } from './letter-paper';

function OpenLetter({ letter }: { letter: WeeklyLetter }): ReactElement {
  const store = useAppStore();
  const { id, read } = letter;
  useEffect(() => {
    if (!read) markLetterRead(store, id);
  }, [store, id, read]);
  return (
    <ScrollContent>
      <Deferred>
        <FadeIn>
          <LetterPaper letter={letter} />
        </FadeIn>
      </Deferred>
    </ScrollContent>
  );
}

export function LetterScreen(): ReactElement {
  const store = useAppStore();
  const { id } = useLocalSearchParams<{ id: string }>();
  const letter = useAppState((state) => findRecord(state.data.letters, id));
  return (
    <Screen>
      <StackHeader title="Your week" />
      {letter ? <OpenLetter key={id} letter={letter} /> : null}
      {isLetterAvailable(store, id) ? null : (
        <NotFoundState
          title="That letter isn’t here"
          message="I checked under every cushion. The ones I’ve written are all in Letters."
        />
      )}
    </Screen>
  );
}
