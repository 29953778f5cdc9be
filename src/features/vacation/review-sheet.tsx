import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { AbsenceTask } from '@/core/domain/absence-tasks';
import { formatCount } from '@/core/domain/format';
import type { ReviewChoice } from '@/core/domain/return-review';
import { getDayIndex, selectVariant } from '@/core/domain/variants';
import { useAppState } from '@/core/store/store-context';
import { PetFace } from '@/features/pet';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { Chip } from '@/ui/components/chip';
import { Sheet } from '@/ui/components/sheet';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/ui/theme';
import { AbsenceTaskList } from './absence-task-list';
import { AbsenceTaskRow } from './absence-task-row';
import { useReviewSubmit } from './use-review-submit';
import { REVIEW_LINES } from './vacation-lines';

/** Leaves room for the three choices on a 667-point screen. */
const LIST_HEIGHT_RATIO = 0.34;
/** With large text the list follows the choices, and the sheet scrolls to it. */
const LARGE_TEXT_LIST_HEIGHT_RATIO = 0.6;
/** With more tasks than this, spreading them is the emphasized choice. */
const MAX_SINGLE_DAY_TASK_COUNT = 4;

/** Skips are applied together with the choice, so that one undo reverses everything. */
export function ReviewSheet({ reviewTasks }: { reviewTasks: AbsenceTask[] }): ReactElement | null {
  const { isSubmitted, submitAnswer } = useReviewSubmit();
  const today = useAppState((state) => state.moment.today);
  const [skippedTaskIds, setSkippedTaskIds] = useState<string[]>([]);
  const isTextLarge = useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
  const isSpreadSuggested = reviewTasks.length > MAX_SINGLE_DAY_TASK_COUNT;
  if (isSubmitted) return null;

  function submitChoice(choice: ReviewChoice): void {
    submitAnswer({ reviewTasks, skippedTaskIds, choice });
  }

  function toggleSkip(taskId: string): void {
    setSkippedTaskIds((ids) =>
      ids.includes(taskId) ? ids.filter((id) => id !== taskId) : [...ids, taskId],
    );
  }

  function renderRow({ task, dueDate }: AbsenceTask): ReactElement {
    const isSkipped = skippedTaskIds.includes(task.id);
    const label = isSkipped ? 'Keep' : 'Skip';
    const skipChip = task.repeatRule ? (
      <Chip
        label={label}
        accessibilityLabel={`${label} ${task.title}`}
        onPress={() => toggleSkip(task.id)}
      />
    ) : null;
    return (
      <AbsenceTaskRow task={task} dueDate={dueDate} isSkipped={isSkipped} trailing={skipChip} />
    );
  }

  const taskList = (
    <AbsenceTaskList
      absenceTasks={reviewTasks}
      maxHeightRatio={isTextLarge ? LARGE_TEXT_LIST_HEIGHT_RATIO : LIST_HEIGHT_RATIO}
      renderRow={renderRow}
    />
  );

  return (
    <Sheet title="Welcome back" isContentDraggable={false} onClose={() => submitChoice('leave')}>
      <View style={styles.intro}>
        <PetFace mood="happy" size={52} />
        <View style={styles.introText}>
          <AppText variant="bodyMedium">{selectVariant(REVIEW_LINES, getDayIndex(today))}</AppText>
          <AppText variant="caption" color="textSecondary">
            {`${formatCount(reviewTasks.length, 'task')} came due while you were away.`}
          </AppText>
        </View>
      </View>
      {isTextLarge ? null : taskList}
      <View style={styles.choices}>
        <Button
          variant={isSpreadSuggested ? 'secondary' : 'primary'}
          icon={Sun}
          label="Move to today"
          onPress={() => submitChoice('today')}
        />
        <Button
          variant={isSpreadSuggested ? 'primary' : 'secondary'}
          icon={CalendarRange}
          label="Spread over the week"
          onPress={() => submitChoice('spread')}
        />
        <Button variant="plain" label="Leave as they are" onPress={() => submitChoice('leave')} />
      </View>
      {isTextLarge ? taskList : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  intro: { marginTop: -spacing.xs, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  introText: { flex: 1 },
  choices: { gap: spacing.xs },
});
