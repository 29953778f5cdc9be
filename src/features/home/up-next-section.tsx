import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/core/domain/format';
import { selectTodayTasks } from '@/core/domain/task-selectors';
import { useAppStore } from '@/core/store/store-context';
import { QuickAdd } from '@/features/quick-add';
import { buildRowItems, ListHeading, RowFrame, TaskItemView } from '@/features/tasks';
import { Chip } from '@/ui/components/chip';
import { useShowToast } from '@/ui/components/toast-context';
import { UpNextMessage } from './up-next-message';
import type { HomeTasks } from './use-home-tasks';
import type { SmallTaskPicker } from './use-small-task-picker';

/** Today's other tasks follow in their own section, so quick add stays near the top. */
export const UP_NEXT_ROW_LIMIT = 7;
/** "Pick something small" is offered when more tasks than this are left. */
const PICK_THRESHOLD = 5;

interface UpNextSectionProps extends SmallTaskPicker {
  homeTasks: HomeTasks;
}

/** The first of today's tasks, and quick add. It is not virtualized, so typed text is never lost. */
export const UpNextSection = memo(function UpNextSection({
  homeTasks,
  pickSmallTask,
  registerRow,
}: UpNextSectionProps): ReactElement {
  const store = useAppStore();
  const showToast = useShowToast();
  const { today, todayTasks } = homeTasks;
  const taskCount = todayTasks.length;
  const rows = buildRowItems(todayTasks.slice(0, UP_NEXT_ROW_LIMIT), { hasTrailingRow: true });

  // A task that sorts past the limit does not appear beside the field.
  const confirmDistantTask = useCallback(
    (taskId: string) => {
      const currentTasks = selectTodayTasks(store.getState().data.tasks, today);
      const index = currentTasks.findIndex(({ id }) => id === taskId);
      if (index >= UP_NEXT_ROW_LIMIT) showToast({ message: 'Task added · Also today' });
    },
    [store, showToast, today],
  );

  const pickChip = useMemo(
    () => <Chip label="Pick something small" icon={Sparkles} onPress={pickSmallTask} />,
    [pickSmallTask],
  );

  return (
    <>
      <ListHeading
        title="Up next"
        detail={taskCount > 0 ? formatCount(taskCount, 'left', 'left') : undefined}
        control={taskCount > PICK_THRESHOLD ? pickChip : undefined}
      />
      {rows.map((item) => (
        <View key={item.key} ref={(view) => registerRow(item.key, view)}>
          <TaskItemView item={item} />
        </View>
      ))}
      {taskCount === 0 ? (
        <RowFrame isFirst>
          <UpNextMessage homeTasks={homeTasks} />
        </RowFrame>
      ) : null}
      <RowFrame isLast>
        <QuickAdd defaultDueDate={today} onAdded={confirmDistantTask} />
      </RowFrame>
    </>
  );
});
