import { formatRelativeDate, formatTime } from '@/core/domain/format';
import { findRecord } from '@/core/domain/records';
import { describeRepeatRule } from '@/core/domain/repeat-description';
import { getOccurrenceDate, type Task } from '@/core/domain/task';
import { EFFORT_LABELS, PRIORITY_LABELS } from '../task-labels';
import type { RowsState } from './rows-store';

export interface TaskSummary {
  listColor?: string;
  /** The line under the title: "Inbox · Tomorrow · 2:30 PM". */
  caption: string;
  /** `caption` and what the row's icons show, for VoiceOver. */
  spokenText: string;
}

export type ScheduleDetail = 'none' | 'time' | 'dateAndTime';

export function summarizeTask(
  task: Task,
  scheduleDetail: ScheduleDetail,
  { lists, today, locale }: Pick<RowsState, 'lists' | 'today' | 'locale'>,
): TaskSummary {
  const list = findRecord(lists, task.listId);
  const date = scheduleDetail === 'dateAndTime' ? getOccurrenceDate(task, today) : undefined;
  const time = scheduleDetail === 'none' ? undefined : task.dueTime;
  const captionParts = [
    list?.name,
    date && formatRelativeDate(date, today, locale),
    time && formatTime(time, locale),
  ].filter(Boolean);
  const iconParts = [
    task.repeatRule && describeRepeatRule(task.repeatRule, locale),
    task.priority !== 'none' && `${PRIORITY_LABELS[task.priority]} priority`,
    `${EFFORT_LABELS[task.effort]} effort`,
    task.notes && 'Has notes',
  ].filter(Boolean);
  return {
    listColor: list?.colorHex,
    caption: captionParts.join(' · '),
    spokenText: [...captionParts, ...iconParts].join(', '),
  };
}
