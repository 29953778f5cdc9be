import { useEffect, useState } from 'react';
import type { PetEvent } from '@/core/store/app-store';
import type { PetReaction } from './motion/reactions';

const SPEECH_TIMEOUT_MS = 4000;

interface ReactionState {
  /** The latest event or greeting since mount. */
  reaction?: PetReaction;
  /** The event that the pet is still speaking about. */
  recentEvent?: PetEvent;
  /** The number of events since mount. */
  eventCount: number;
}

function createGreeting(greetedAt: number): PetReaction {
  return { id: `greeting-${greetedAt}`, kind: 'greeting' };
}

/** Follows the store's latest `event` and the current greeting. An event from before mount is ignored. */
export function usePetReaction(
  event: PetEvent | undefined,
  greetedAt: number | undefined,
): ReactionState {
  const [seen, setSeen] = useState<{ event?: PetEvent; greetedAt?: number }>({ event });
  const [state, setState] = useState<ReactionState>({ eventCount: 0 });

  if (event !== seen.event) {
    setSeen({ ...seen, event });
    setState({ reaction: event, recentEvent: event, eventCount: state.eventCount + 1 });
  } else if (greetedAt !== undefined && greetedAt !== seen.greetedAt) {
    setSeen({ ...seen, greetedAt });
    setState({ reaction: createGreeting(greetedAt), eventCount: state.eventCount });
  }

  useEffect(() => {
    if (!state.recentEvent) return;
    const timeout = setTimeout(
      () => setState({ ...state, recentEvent: undefined }),
      SPEECH_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [state]);

  return state;
}
