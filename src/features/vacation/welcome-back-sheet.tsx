import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { selectReviewTasks } from '@/core/domain/absence-tasks';
import { hasAccess } from '@/core/domain/access';
import type { Timestamp } from '@/core/domain/moment';
import type { PetReturn } from '@/core/domain/pet';
import type { AppState } from '@/core/store/app-store';
import { useAppState } from '@/core/store/store-context';
import { ReviewSheet } from './review-sheet';

/** How long the pet's greeting on Home is left uncovered. */
const GREETING_DURATION_MS = 2000;

function selectPendingReturn({ data, moment }: AppState): PetReturn | undefined {
  const { lastReturn } = data.pet;
  const isReviewable = !data.vacation.active && hasAccess(data, moment.now);
  return isReviewable && lastReturn?.isReviewPending ? lastReturn : undefined;
}

/** Mounted once on Home. It opens after a return during which tasks came due. */
export function WelcomeBackSheet(): ReactElement | null {
  const isFocused = useIsFocused();
  const pendingReturn = useAppState(selectPendingReturn);
  const tasks = useAppState((state) => state.data.tasks);
  const today = useAppState((state) => state.moment.today);
  const [seenGreetedAt, setSeenGreetedAt] = useState<Timestamp>();
  const greetedAt = isFocused ? pendingReturn?.greetedAt : undefined;
  const isGreetingSeen = greetedAt !== undefined && greetedAt === seenGreetedAt;
  const absentFrom = isGreetingSeen ? pendingReturn?.absentFrom : undefined;
  const reviewTasks = useMemo(
    () => (absentFrom ? selectReviewTasks(tasks, absentFrom, today) : []),
    [tasks, absentFrom, today],
  );

  useEffect(() => {
    if (greetedAt === undefined) return undefined;
    const timer = setTimeout(() => setSeenGreetedAt(greetedAt), GREETING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [greetedAt]);

  return reviewTasks.length > 0 ? <ReviewSheet reviewTasks={reviewTasks} /> : null;
}
