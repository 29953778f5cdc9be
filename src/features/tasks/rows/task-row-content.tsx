import Flag from 'lucide-react-native/icons/flag';
import FlagTriangleRight from 'lucide-react-native/icons/flag-triangle-right';
import Repeat from 'lucide-react-native/icons/repeat';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Priority, Task } from '@/core/domain/task';
import { AppText } from '@/ui/components/app-text';
import { ColorDot } from '@/ui/components/color-dot';
import { Icon } from '@/ui/components/icon';
import { EFFORT_ICONS } from '../task-labels';
import type { TaskSummary } from './task-summary';

const MAX_TITLE_LINE_COUNT = 3;

/** Each level has its own shape, so color is not the only signal. */
const PRIORITY_MARKS: Record<Priority, ReactElement | null> = {
  none: null,
  low: <Icon icon={FlagTriangleRight} size={17} color="textSecondary" />,
  medium: <Icon icon={Flag} size={17} color="accent" />,
  high: <Icon icon={Flag} size={17} color="accent" isFilled />,
};

interface TaskRowContentProps {
  task: Task;
  summary: TaskSummary;
  isChecked: boolean;
  isHighlighted: boolean;
}

export const TaskRowContent = memo(function TaskRowContent({
  task,
  summary,
  isChecked,
  isHighlighted,
}: TaskRowContentProps): ReactElement {
  return (
    <>
      <View style={styles.text}>
        {isHighlighted ? (
          <AppText variant="eyebrow" color="primary">
            Start with this one
          </AppText>
        ) : null}
        <AppText
          variant="bodyMedium"
          color={isChecked ? 'textSecondary' : 'textPrimary'}
          numberOfLines={MAX_TITLE_LINE_COUNT}
          style={isChecked && styles.checkedTitle}
        >
          {task.title}
        </AppText>
        <View style={styles.details}>
          {summary.listColor ? <ColorDot color={summary.listColor} /> : null}
          <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.caption}>
            {summary.caption}
          </AppText>
          {task.repeatRule ? <Icon icon={Repeat} size={13} color="textSecondary" /> : null}
          {task.notes ? <Icon icon={TextAlignStart} size={13} color="textSecondary" /> : null}
        </View>
      </View>
      {PRIORITY_MARKS[task.priority]}
      <Icon icon={EFFORT_ICONS[task.effort]} size={17} color="textSecondary" />
    </>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1 },
  checkedTitle: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  caption: { flexShrink: 1 },
});
