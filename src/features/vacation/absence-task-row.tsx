import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AbsenceTask } from '@/core/domain/absence-tasks';
import { formatRelativeDate } from '@/core/domain/format';
import { getFollowingOccurrence } from '@/core/domain/task-edits';
import { useAppState } from '@/core/store/store-context';
import { summarizeTask, TaskRowContent } from '@/features/tasks';
import { sizes, spacing } from '@/ui/theme';

interface AbsenceTaskRowProps extends AbsenceTask {
  /** Shows the following occurrence in place of `dueDate`. */
  isSkipped?: boolean;
  trailing?: ReactNode;
}

/** A read-only task row. */
export function AbsenceTaskRow(props: AbsenceTaskRowProps): ReactElement {
  const { task, dueDate, isSkipped = false, trailing } = props;
  const lists = useAppState((state) => state.data.lists);
  const today = useAppState((state) => state.moment.today);
  const locale = useAppState((state) => state.locale);
  const followingDate = isSkipped ? getFollowingOccurrence(task, today) : undefined;
  const skipText = followingDate && `Next: ${formatRelativeDate(followingDate, today, locale)}`;
  const taskSummary = summarizeTask({ ...task, dueDate }, 'dateAndTime', { lists, today, locale });
  const summary = skipText
    ? { ...taskSummary, caption: skipText, spokenText: `Skipped, ${skipText}` }
    : taskSummary;

  return (
    <View style={styles.row}>
      <View accessible aria-label={`${task.title}, ${summary.spokenText}`} style={styles.content}>
        <TaskRowContent task={task} summary={summary} isChecked={isSkipped} isHighlighted={false} />
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
