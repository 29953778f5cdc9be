import Flag from 'lucide-react-native/icons/flag';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AbsenceTask } from '@/core/domain/absence-tasks';
import { formatRelativeDate } from '@/core/domain/format';
import { findRecord } from '@/core/domain/records';
import { getFollowingOccurrence } from '@/core/domain/task-edits';
import { useAppState } from '@/core/store/store-context';
import { AppText } from '@/ui/components/app-text';
import { ColorDot } from '@/ui/components/color-dot';
import { Icon } from '@/ui/components/icon';
import { sizes, spacing } from '@/ui/theme';

interface AbsenceTaskRowProps extends AbsenceTask {
  /** Shows the following occurrence in place of `dueDate`. */
  isSkipped?: boolean;
  trailing?: ReactNode;
}

/** A read-only task row. */
export function AbsenceTaskRow(props: AbsenceTaskRowProps): ReactElement {
  const { task, dueDate, isSkipped, trailing } = props;
  const list = useAppState((state) => findRecord(state.data.lists, task.listId));
  const today = useAppState((state) => state.moment.today);
  const locale = useAppState((state) => state.locale);
  const followingDate = isSkipped ? getFollowingOccurrence(task, today) : undefined;
  const dateText = formatRelativeDate(followingDate ?? dueDate, today, locale);
  const detail = followingDate ? `Skipped · Next: ${dateText}` : dateText;
  const isHighPriority = task.priority === 'high';
  const labelParts = [
    task.title,
    list?.name,
    detail,
    task.repeatRule && 'repeats',
    isHighPriority && 'high priority',
  ];

  return (
    <View style={styles.row}>
      <View accessible aria-label={labelParts.filter(Boolean).join(', ')} style={styles.text}>
        <AppText
          variant="bodyMedium"
          color={isSkipped ? 'textSecondary' : 'textPrimary'}
          numberOfLines={1}
          style={isSkipped && styles.skipped}
        >
          {task.title}
        </AppText>
        <View style={styles.details}>
          {list ? <ColorDot color={list.colorHex} /> : null}
          {list && !isSkipped ? (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.listName}
            >
              {list.name}
            </AppText>
          ) : null}
          <AppText variant="caption" color="textSecondary" style={styles.detail}>
            {list && !isSkipped ? `· ${detail}` : detail}
          </AppText>
          {task.repeatRule ? <Icon icon={Repeat} size={13} color="textSecondary" /> : null}
        </View>
      </View>
      {isHighPriority ? <Icon icon={Flag} size={16} color="accent" isFilled /> : null}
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
  text: { flex: 1 },
  skipped: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  listName: { maxWidth: '40%' },
  detail: { flexShrink: 1 },
});
