import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { RowsState, RowsStore } from './rows-store';
import type { TaskActions } from './task-actions';

interface RowsContextValue {
  store: RowsStore;
  actions: TaskActions;
}

export const RowsContext = createContext<RowsContextValue | undefined>(undefined);

function useRowsContext(): RowsContextValue {
  const value = use(RowsContext);
  if (!value) throw new Error('Task rows require a RowsProvider');
  return value;
}

export function useRowsStore(): RowsStore {
  return useRowsContext().store;
}

/** `selector` must return a stable reference. */
export function useRowsState<T>(selector: (state: RowsState) => T): T {
  return useStore(useRowsStore(), selector);
}

export function useTaskActions(): TaskActions {
  return useRowsContext().actions;
}
