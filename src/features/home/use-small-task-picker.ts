import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';
import { selectLowestEffortTasks, selectTodayTasks } from '@/core/domain/task-selectors';
import { useRowsStore, type TaskItem } from '@/features/tasks';
import { useIsMotionReduced } from '@/ui/motion';

/** The distance from the top of the list at which the picked row comes to rest. */
const PICKED_ROW_OFFSET = 240;

export interface SmallTaskPicker {
  /** Highlights a lowest-effort task and scrolls to it. The next call moves on to another. */
  pickSmallTask: () => void;
  /** A ref callback for the rows in the list's header, which have no index to scroll to. */
  registerRow: (taskId: string, view: View | null) => void;
}

export function useSmallTaskPicker(
  listRef: RefObject<FlashListRef<TaskItem> | null>,
  headerRef: RefObject<View | null>,
): SmallTaskPicker {
  const rowsStore = useRowsStore();
  const animated = !useIsMotionReduced();
  const headerRowsRef = useRef(new Map<string, View>());

  const registerRow = useCallback<SmallTaskPicker['registerRow']>((taskId, view) => {
    if (view) headerRowsRef.current.set(taskId, view);
    else headerRowsRef.current.delete(taskId);
  }, []);

  const scrollToTask = useCallback(
    (taskId: string) => {
      const list = listRef.current;
      const headerRow = headerRowsRef.current.get(taskId);
      if (headerRow && headerRef.current) {
        headerRow.measureLayout(headerRef.current, (_left, top) =>
          list?.scrollToOffset({ offset: Math.max(top - PICKED_ROW_OFFSET, 0), animated }),
        );
        return;
      }
      const item = list?.props.data?.find(({ key }) => key === taskId);
      if (item) list?.scrollToItem({ item, viewOffset: -PICKED_ROW_OFFSET, animated });
    },
    [listRef, headerRef, animated],
  );

  const pickSmallTask = useCallback(() => {
    const { tasks, today, highlightedTaskId } = rowsStore.getState();
    const candidates = selectLowestEffortTasks(selectTodayTasks(tasks, today));
    const currentIndex = candidates.findIndex(({ id }) => id === highlightedTaskId);
    const task = candidates[(currentIndex + 1) % candidates.length];
    if (!task) return;
    rowsStore.setState({ highlightedTaskId: task.id });
    AccessibilityInfo.announceForAccessibility(`Start with ${task.title}`);
    scrollToTask(task.id);
  }, [rowsStore, scrollToTask]);

  return { pickSmallTask, registerRow };
}
