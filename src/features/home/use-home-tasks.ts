import { useMemo } from 'react';
import { selectCompletedEntries, type CompletedEntry } from '@/core/domain/completed-entries';
import type { LocalDate } from '@/core/domain/local-date';
import type { Task } from '@/core/domain/task';
import { selectOverdueTasks, selectTodayTasks } from '@/core/domain/task-selectors';
import { useRowsState } from '@/features/tasks';

export interface HomeTasks {
  today: LocalDate;
  todayTasks: Task[];
  overdueTasks: Task[];
  doneEntries: CompletedEntry[];
  hasAnyTask: boolean;
}

export function useHomeTasks(): HomeTasks {
  const tasks = useRowsState((state) => state.tasks);
  const completions = useRowsState((state) => state.completions);
  const today = useRowsState((state) => state.today);
  return useMemo(
    () => ({
      today,
      todayTasks: selectTodayTasks(tasks, today),
      overdueTasks: selectOverdueTasks(tasks, today),
      doneEntries: selectCompletedEntries(
        tasks,
        completions.filter((completion) => completion.localDate === today),
      ),
      hasAnyTask: tasks.some((task) => task.status !== 'deleted'),
    }),
    [tasks, completions, today],
  );
}
