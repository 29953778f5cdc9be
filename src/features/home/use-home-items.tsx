import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, useState } from 'react';
import type { Task } from '@/core/domain/task';
import { ActionRow, buildRowItems, useTaskActions, type TaskItem } from '@/features/tasks';
import { Chip } from '@/ui/components/chip';
import { UP_NEXT_ROW_LIMIT } from './up-next-section';
import type { HomeTasks } from './use-home-tasks';

const COLLAPSED_OVERDUE_ROW_LIMIT = 5;

function buildRemainingItems(todayTasks: Task[]): TaskItem[] {
  const remainingTasks = todayTasks.slice(UP_NEXT_ROW_LIMIT);
  if (remainingTasks.length === 0) return [];
  return [
    { type: 'heading', key: 'heading-remaining', title: 'Also today' },
    ...buildRowItems(remainingTasks),
  ];
}

interface OverdueOptions {
  isExpanded: boolean;
  onToggleExpanded: () => void;
  onMoveToToday: () => void;
}

function buildOverdueItems(overdueTasks: Task[], options: OverdueOptions): TaskItem[] {
  if (overdueTasks.length === 0) return [];
  const { isExpanded, onToggleExpanded, onMoveToToday } = options;
  const isExpandable = overdueTasks.length > COLLAPSED_OVERDUE_ROW_LIMIT;
  const shownTasks = isExpanded ? overdueTasks : overdueTasks.slice(0, COLLAPSED_OVERDUE_ROW_LIMIT);
  const items: TaskItem[] = [
    {
      type: 'heading',
      key: 'heading-overdue',
      title: 'From earlier',
      control: <Chip label="Move to today" onPress={onMoveToToday} />,
    },
    ...buildRowItems(shownTasks, { isDateShown: true, hasTrailingRow: isExpandable }),
  ];
  if (!isExpandable) return items;
  const element = (
    <ActionRow
      label={isExpanded ? 'Show fewer' : 'Show all'}
      icon={isExpanded ? ChevronUp : ChevronDown}
      onPress={onToggleExpanded}
    />
  );
  return [...items, { type: 'element', key: 'toggle-overdue', element }];
}

function buildDoneItems(doneEntries: HomeTasks['doneEntries']): TaskItem[] {
  if (doneEntries.length === 0) return [];
  return [
    { type: 'heading', key: 'heading-done', title: 'Done today', detail: `${doneEntries.length}` },
    ...buildRowItems(doneEntries),
  ];
}

/** The sections under "Up next". */
export function useHomeItems({
  today,
  todayTasks,
  overdueTasks,
  doneEntries,
}: HomeTasks): TaskItem[] {
  const actions = useTaskActions();
  const [isExpanded, setIsExpanded] = useState(false);
  return useMemo(
    () => [
      ...buildRemainingItems(todayTasks),
      ...buildOverdueItems(overdueTasks, {
        isExpanded,
        onToggleExpanded: () => setIsExpanded(!isExpanded),
        onMoveToToday: () => actions.moveToDate(overdueTasks, today),
      }),
      ...buildDoneItems(doneEntries),
    ],
    [actions, today, todayTasks, overdueTasks, doneEntries, isExpanded],
  );
}
