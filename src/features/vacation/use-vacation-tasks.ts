import { useMemo } from 'react';
import { planMoveToDate, selectVacationTasks, type AbsenceTask } from '@/core/domain/absence-tasks';
import { formatCount, formatDate } from '@/core/domain/format';
import { addDays, type LocalDate } from '@/core/domain/local-date';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { rescheduleTasks } from '@/core/store/task-actions';
import { useShowToast } from '@/ui/components/toast-context';

interface VacationTasks {
  absenceTasks: AbsenceTask[];
  /** "Move to Mon, Jan 18". */
  moveLabel: string;
  /** Moves the tasks to the first day after the vacation and offers undo. */
  moveTasks: () => void;
}

/** The tasks due from today through `endsOn`. Undefined for a vacation with no planned end. */
export function useVacationTasks(endsOn: LocalDate | undefined): VacationTasks | undefined {
  const store = useAppStore();
  const showToast = useShowToast();
  const tasks = useAppState((state) => state.data.tasks);
  const today = useAppState((state) => state.moment.today);
  const locale = useAppState((state) => state.locale);
  const absenceTasks = useMemo(
    () => (endsOn ? selectVacationTasks(tasks, endsOn, today) : []),
    [tasks, endsOn, today],
  );
  if (!endsOn) return undefined;

  const returnDate = addDays(endsOn, 1);
  const returnDateText = formatDate(returnDate, 'short', locale);

  function moveTasks(): void {
    if (absenceTasks.length === 0) return;
    const previousDueDates = rescheduleTasks(store, planMoveToDate(absenceTasks, returnDate));
    if (!previousDueDates) return;
    showToast({
      message: `${formatCount(absenceTasks.length, 'task')} moved to ${returnDateText}`,
      action: { label: 'Undo', onPress: () => rescheduleTasks(store, previousDueDates) },
    });
  }

  return { absenceTasks, moveLabel: `Move to ${returnDateText}`, moveTasks };
}
