import { useMemo, useState } from 'react';
import { selectCompletedEntries } from '@/core/domain/completed-entries';
import { createSearchPredicate } from '@/core/domain/search';
import type { TaskFilter } from './list-picker';
import { useRowsState } from './rows/rows-context';
import type { TaskItem } from './rows/task-items';
import {
  buildCompletedItems,
  buildOpenItems,
  selectSortedOpenTasks,
  type SortOrder,
} from './task-sections';

/** The history has no upper bound, so its rows and date headings are built a page at a time. */
const COMPLETED_PAGE_SIZE = 300;

interface TaskItems {
  items: TaskItem[];
  /** The number of records that match the filter and the query. */
  matchCount: number;
  loadNextPage?: () => void;
}

function useOpenItems(filter: TaskFilter, order: SortOrder, query: string): TaskItems | undefined {
  const tasks = useRowsState((state) => state.tasks);
  const today = useRowsState((state) => state.today);
  const isActive = filter.kind !== 'completed';
  const listId = filter.kind === 'list' ? filter.listId : undefined;
  const sortedTasks = useMemo(
    () => (isActive ? selectSortedOpenTasks(tasks, order, today) : undefined),
    [isActive, tasks, order, today],
  );
  return useMemo(() => {
    if (!sortedTasks) return undefined;
    const isMatch = createSearchPredicate(query);
    const matches = sortedTasks.filter(
      (task) => (!listId || task.listId === listId) && isMatch(task),
    );
    return { items: buildOpenItems(matches, order, today), matchCount: matches.length };
  }, [sortedTasks, listId, query, order, today]);
}

function useCompletedItems(isActive: boolean, query: string): TaskItems {
  const tasks = useRowsState((state) => state.tasks);
  const completions = useRowsState((state) => state.completions);
  const today = useRowsState((state) => state.today);
  const locale = useRowsState((state) => state.locale);
  const [rowLimit, setRowLimit] = useState(COMPLETED_PAGE_SIZE);
  const entries = useMemo(
    () => (isActive ? selectCompletedEntries(tasks, completions) : []),
    [isActive, tasks, completions],
  );
  return useMemo(() => {
    const isMatch = createSearchPredicate(query);
    const matches = entries.filter((entry) => isMatch(entry.task));
    return {
      items: buildCompletedItems(matches.slice(0, rowLimit), today, locale),
      matchCount: matches.length,
      loadNextPage:
        matches.length > rowLimit ? () => setRowLimit(rowLimit + COMPLETED_PAGE_SIZE) : undefined,
    };
  }, [entries, query, rowLimit, today, locale]);
}

/** The headings and rows of the Tasks screen. */
export function useTaskItems(filter: TaskFilter, order: SortOrder, query: string): TaskItems {
  const completedItems = useCompletedItems(filter.kind === 'completed', query);
  return useOpenItems(filter, order, query) ?? completedItems;
}
