import { useFocusEffect } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppStore } from '@/core/store/store-context';
import { useShowToast } from '@/ui/components/toast-context';
import { RowsContext } from './rows-context';
import { createRowsStore } from './rows-store';
import { createTaskActions } from './task-actions';
import { TaskMenu } from './task-menu';

/** Gives the task rows of one screen their data, their actions and their long-press menu. */
export function RowsProvider({ children }: { children: ReactNode }): ReactElement {
  const appStore = useAppStore();
  const showToast = useShowToast();
  const [value] = useState(() => {
    const store = createRowsStore(appStore);
    return { store, actions: createTaskActions(appStore, store, showToast) };
  });
  const menuTask = useStore(value.store, (state) => state.menuTask);
  useFocusEffect(value.store.connect);

  return (
    <RowsContext value={value}>
      {children}
      {menuTask ? <TaskMenu task={menuTask} /> : null}
    </RowsContext>
  );
}
