import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { CompletedEntry } from '@/core/domain/completed-entries';
import type { Task } from '@/core/domain/task';
import { createStyles, sizes, spacing } from '@/ui/theme';
import { CHECK_TARGET_WIDTH, CheckCircle } from './check-circle';
import { Collapse } from './collapse';
import { useRowsState, useTaskActions } from './rows-context';
import { SwipeRow } from './swipe-row';
import { TaskRowContent } from './task-row-content';
import { summarizeTask } from './task-summary';

const LONG_PRESS_DELAY_MS = 350;

interface TaskRowProps extends Partial<Omit<CompletedEntry, 'task'>> {
  rowKey: string;
  task: Task;
  isDateShown: boolean;
}

/** An open task or, when `completion` is given, one completion of a task. */
export const TaskRow = memo(function TaskRow(props: TaskRowProps): ReactElement {
  const { rowKey, task, completion, isLatest = true, isDateShown } = props;
  const styles = useStyles();
  const actions = useTaskActions();
  const { lists, today, locale, transition, isHighlighted } = useRowsState(
    useShallow(({ lists, today, locale, transitions, highlightedTaskId }) => ({
      lists,
      today,
      locale,
      transition: transitions.get(rowKey),
      isHighlighted: highlightedTaskId === rowKey,
    })),
  );
  const openDetail = isDateShown ? 'dateAndTime' : 'time';
  const scheduleDetail = completion ? 'none' : openDetail;
  const summary = useMemo(
    () => summarizeTask(task, scheduleDetail, { lists, today, locale }),
    [task, scheduleDetail, lists, today, locale],
  );

  const isToggled = transition === 'toggled' || transition === 'toggledLeaving';
  const isChecked = Boolean(completion) !== isToggled;
  // Deleting a repeating task from its history would also remove its future occurrences.
  const canDelete = !completion || task.status === 'completed';
  const toggleRow = useCallback(
    () =>
      completion ? actions.reopenRow({ task, completion, isLatest }) : actions.completeRow(task),
    [actions, task, completion, isLatest],
  );
  const deleteRow = useCallback(() => actions.deleteRow(rowKey, task), [actions, rowKey, task]);
  const openMenu = completion || transition ? undefined : () => actions.openMenu(task);

  const rowActions = [
    { name: 'toggle', label: completion ? 'Reopen' : 'Complete', run: isLatest && toggleRow },
    { name: 'delete', label: 'Delete', run: canDelete && deleteRow },
    { name: 'menu', label: 'More actions', run: openMenu },
  ].filter(({ run }) => run);

  function runAccessibilityAction(actionName: string): void {
    const run = rowActions.find(({ name }) => name === actionName)?.run;
    if (run) run();
  }

  const row = (
    <SwipeRow
      rowKey={rowKey}
      onComplete={completion ? undefined : toggleRow}
      onDelete={canDelete ? deleteRow : undefined}
    >
      {(isSwiping) => (
        <>
          <Pressable
            role="button"
            aria-label={task.title}
            accessibilityValue={{ text: summary.spokenText }}
            accessibilityActions={rowActions.map(({ name, label }) => ({ name, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              runAccessibilityAction(nativeEvent.actionName)
            }
            disabled={isSwiping}
            delayLongPress={LONG_PRESS_DELAY_MS}
            onPress={() => actions.openEditor(task)}
            onLongPress={openMenu}
            style={({ pressed }) => [
              styles.body,
              isHighlighted && styles.highlighted,
              pressed && styles.pressed,
            ]}
          >
            <TaskRowContent
              task={task}
              summary={summary}
              isChecked={isChecked}
              isHighlighted={isHighlighted}
            />
          </Pressable>
          <CheckCircle
            label={task.title}
            isChecked={isChecked}
            isJustChecked={isChecked && transition === 'toggled'}
            isLocked={!isLatest}
            onPress={isSwiping ? undefined : toggleRow}
          />
        </>
      )}
    </SwipeRow>
  );
  const isLeaving = transition === 'toggledLeaving' || transition === 'deletedLeaving';
  return isLeaving ? <Collapse>{row}</Collapse> : row;
});

const useStyles = createStyles(({ colors }) => ({
  body: {
    minHeight: sizes.row,
    paddingVertical: 10,
    paddingLeft: CHECK_TARGET_WIDTH,
    paddingRight: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  highlighted: { backgroundColor: colors.primaryContainer },
  pressed: { backgroundColor: colors.inputBackground },
}));
