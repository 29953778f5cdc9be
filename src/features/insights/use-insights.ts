import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { buildInsights, type Insights } from '@/core/domain/insights/insights';
import type { LocalDate } from '@/core/domain/local-date';
import type { AppState } from '@/core/store/app-store';
import { useAppStore } from '@/core/store/store-context';

function selectSnapshot({ data: { completions, tasks, lists }, moment: { today } }: AppState) {
  return { completions, tasks, lists, today };
}

/** Follows the store only while the screen is focused, so the hidden tab computes nothing. */
export function useInsights(): { insights: Insights; today: LocalDate } {
  const store = useAppStore();
  const [snapshot, setSnapshot] = useState(() => selectSnapshot(store.getState()));

  useFocusEffect(
    useCallback(() => {
      function updateSnapshot(): void {
        const current = selectSnapshot(store.getState());
        setSnapshot((previous) => (shallow(previous, current) ? previous : current));
      }
      updateSnapshot();
      return store.subscribe(updateSnapshot);
    }, [store]),
  );

  const insights = useMemo(() => buildInsights(snapshot, snapshot.today), [snapshot]);
  return { insights, today: snapshot.today };
}
