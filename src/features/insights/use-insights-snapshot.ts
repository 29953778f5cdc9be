import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { AppData } from '@/core/domain/app-data';
import type { LocalDate } from '@/core/domain/local-date';
import type { AppState } from '@/core/store/app-store';
import { useAppStore } from '@/core/store/store-context';

export interface InsightsSnapshot extends Pick<AppData, 'completions' | 'tasks' | 'lists'> {
  today: LocalDate;
}

function selectSnapshot({
  data: { completions, tasks, lists },
  moment: { today },
}: AppState): InsightsSnapshot {
  return { completions, tasks, lists, today };
}

/** Follows the store only while the screen is focused, so the hidden tab computes nothing. */
export function useInsightsSnapshot(): InsightsSnapshot {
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

  return snapshot;
}
